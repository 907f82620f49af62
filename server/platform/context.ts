import type {FastifyBaseLogger} from 'fastify';
import type {Endpoint} from '../../contract/endpoint.ts';
import type {Language} from '../../contract/language.ts';
import type {Access, Role} from '../../contract/roles.ts';
import type {
  Database,
  Db,
  LockMode,
  Transaction,
  TransactOptions,
} from './db/database.ts';
import type {Module} from './module.ts';
import type {Realtime} from './realtime/realtime.ts';
import type {Settings} from './settings.ts';
import type {FileStore} from './storage/file-store.ts';

export interface Credentials {
  token: unknown;
  orgId: unknown;
}

/** Each tells who is calling, or refuses them. */
export interface Gate {
  admit(
    services: Services,
    endpoint: Endpoint,
    credentials: Credentials,
  ): Promise<Caller | AccountCaller | undefined>;
  admitMember(
    services: Services,
    credentials: Credentials,
  ): Promise<Caller & AccountCaller>;
  /**
   * Checks a caller again once their write has its lock, since the write before
   * it may have taken their right away.
   */
  readmit<Who extends Caller | AccountCaller>(
    tx: Writing,
    access: Access,
    caller: Who,
  ): Promise<Who>;
}

export interface Services extends Gate {
  settings: Settings;
  database: Database;
  files: FileStore;
  realtime: Realtime;
  modules: Module[];
  log: FastifyBaseLogger;
  /** The time that the rules go by. Tokens expire by the system's clock. */
  clock(): Date;
}

export interface AccountCaller {
  user_id: string;
  session_id: string;
  is_operator: boolean;
}

/** A person inside one organisation. `id` is their membership. */
export interface Caller {
  id: string;
  org_id: string;
  user_id: string;
  display_name: string;
  roles: Role[];
  manager_id: string | null;
  time_zone: string;
  /** Missing for an API token, and when no request made the call. */
  session_id?: string;
  /** A program is calling. It must never be shown pay, messages or health data. */
  api_token?: {id: string; name: string};
}

export interface Reading {
  db: Db;
  services: Services;
  now: Date;
}

export type Writing = Reading & Transaction;

export interface CalledBy<Who> {
  caller: Who;
  language: Language;
}

export type MemberReading = Reading & CalledBy<Caller>;
export type MemberWriting = Writing & CalledBy<Caller>;
export type AccountReading = Reading & CalledBy<AccountCaller>;
export type AccountWriting = Writing & CalledBy<AccountCaller>;

export function reading(services: Services): Reading {
  return {db: services.database.db, services, now: services.clock()};
}

export function transact<Result>(
  services: Services,
  work: (tx: Writing) => Promise<Result>,
  options?: TransactOptions,
): Promise<Result> {
  return services.database.transact(
    tx => work({...tx, services, now: services.clock()}),
    options,
  );
}

/** Writes to one organisation take turns, so a check holds until its write. */
export function lockOrganisation(
  tx: Transaction,
  orgId: string,
  mode?: LockMode,
): Promise<void> {
  return tx.lock(`organisation:${orgId}`, mode);
}

export function transactIn<Result>(
  services: Services,
  orgId: string,
  work: (tx: Writing) => Promise<Result>,
): Promise<Result> {
  return transact(
    services,
    async tx => {
      await lockOrganisation(tx, orgId);
      return work(tx);
    },
    {orgId},
  );
}
