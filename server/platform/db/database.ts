import type {Kysely} from 'kysely';
import type {Draw} from './counters.ts';
import type {Tables} from './tables.ts';

export type Db = Kysely<Tables>;

export type LockMode = 'exclusive' | 'shared';

export interface Transaction {
  db: Db;
  /** Held until the transaction ends. SQLite has one writer, and ignores it. */
  lock(name: string, mode?: LockMode): Promise<void>;
  /** Runs last, so that a row which many writes change is locked only briefly. */
  beforeCommit(action: () => Promise<void>): void;
  /** Runs once the transaction is on disk, and never if it is rolled back. */
  afterCommit(action: () => void): void;
}

export type Row = Record<string, unknown>;

/** The steps of backing up and restoring that differ between the databases. */
export interface WholeStore {
  tableNames(db: Db): Promise<string[]>;
  /** Every row as of one moment, a few at a time, while writes go on. */
  snapshot(): AsyncIterable<{table: string; rows: Row[]}>;
  dropTables(db: Db): Promise<void>;
  /** Lets `load` insert in any order. Foreign keys are checked afterwards. */
  loadUnordered(db: Db, load: () => Promise<void>): Promise<void>;
}

export interface TransactOptions {
  /** The organisation whose lock the work takes. It gets a share of the connections. */
  orgId?: string;
  /** Lifts PostgreSQL's deadlines, for a migration or a restore. */
  isLong?: boolean;
}

export interface Database {
  engine: 'sqlite' | 'postgres';
  /** For reading only. It sees committed data. */
  db: Db;
  /** Resolves when the work is durable. The work may run more than once. */
  transact<Result>(
    work: (tx: Transaction) => Promise<Result>,
    options?: TransactOptions,
  ): Promise<Result>;
  /**
   * Takes a run of numbers that nobody else gets, and gives the first. Writers
   * do not wait for each other's commits, so one that is undone may leave a gap.
   */
  drawNumbers(tx: Transaction, draw: Draw): Promise<number>;
  whole: WholeStore;
  close(): Promise<void>;
}
