import type {
  Endpoint,
  fileReply,
  ParsedInputOf,
  ReplyOf,
} from '../../../contract/endpoint.ts';
import type {Access} from '../../../contract/roles.ts';
import type {
  AccountCaller,
  CalledBy,
  Caller,
  Reading,
  Writing,
} from '../context.ts';
import type {LockMode} from '../db/database.ts';
import type {Download} from './download.ts';
import type {UploadedFile} from './uploads.ts';
import type {WrittenJson} from './written-json.ts';

type CallerWith<Who extends Access> = Who extends 'public'
  ? undefined
  : Who extends 'account' | 'operator'
    ? AccountCaller
    : Caller;

type Result<E extends Endpoint> = E['reply'] extends typeof fileReply
  ? Download
  : ReplyOf<E> | WrittenJson<ReplyOf<E>>;

type Handler<E extends Endpoint, Context> = (
  context: Context & CalledBy<CallerWith<E['access']>>,
  input: ParsedInputOf<E>,
) => Promise<Result<E>>;

export interface Staging<Who> extends Reading, CalledBy<Who> {
  /** Removed from disk when the request ends. */
  uploads: UploadedFile[];
  /** The request's one transaction. Its result must be the reply. */
  commit<Reply>(
    work: (tx: Writing & CalledBy<Who>) => Promise<Reply>,
  ): Promise<Reply>;
}

export interface Route {
  endpoint: Endpoint;
  organisationLock(input: unknown): LockMode;
  handle(context: Staging<unknown>, input: unknown): Promise<unknown>;
}

interface WriteOptions<E extends Endpoint> {
  /**
   * Lets PostgreSQL run this write beside others like it. It must then take
   * `lock` on whatever it checks, in the same order as they do.
   */
  concurrent?: boolean | ((input: ParsedInputOf<E>) => boolean);
}

/** For a write with slow preparation: files, hashing, another server. */
export function staged<E extends Endpoint>(
  endpoint: E,
  handle: Handler<E, Staging<CallerWith<E['access']>>>,
  {concurrent = false}: WriteOptions<E> = {},
): Route {
  const shares =
    typeof concurrent === 'function' ? concurrent : () => concurrent;
  return {
    endpoint,
    organisationLock: (input: ParsedInputOf<E>) =>
      shares(input) ? 'shared' : 'exclusive',
    handle: handle as Route['handle'],
  };
}

export function read<E extends Endpoint>(
  endpoint: E,
  handle: Handler<E, Reading>,
): Route {
  return staged(endpoint, handle);
}

/** Runs in one transaction, and once per Idempotency-Key. */
export function write<E extends Endpoint>(
  endpoint: E,
  handle: Handler<E, Writing>,
  options?: WriteOptions<E>,
): Route {
  return staged(
    endpoint,
    (context, input) => context.commit(tx => handle(tx, input)),
    options,
  );
}
