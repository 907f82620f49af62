import {
  DummyDriver,
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type LimitNode,
  type QueryResult,
} from 'kysely';
import type {Db} from './database.ts';

/** Writes the one SQL text that both engines are given. */
class PortableCompiler extends SqliteQueryCompiler {
  protected override getCurrentParameterPlaceholder(): string {
    return `$${this.numParameters}`;
  }

  /** Adds zero, since SQLite plans a statement on every run if its limit is a bare parameter. */
  protected override visitLimit(node: LimitNode): void {
    super.visitLimit(node);
    this.append(' + 0');
  }
}

export type Statement = Pick<CompiledQuery, 'sql' | 'parameters'>;

export type RunQuery = (statement: Statement) => Promise<QueryResult<unknown>>;

class DirectDriver extends DummyDriver {
  readonly #connection: DatabaseConnection;

  constructor(run: RunQuery) {
    super();
    this.#connection = {
      executeQuery: run as DatabaseConnection['executeQuery'],
      streamQuery: () => {
        throw new Error('Read large results a page at a time');
      },
    };
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    return this.#connection;
  }
}

const engines = new WeakMap<Db, RunQuery>();

/** A query builder that hands each query to an engine. */
export function queryBuilder(run: RunQuery): Db {
  const db: Db = new Kysely({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => new DirectDriver(run),
      createIntrospector: builder => new SqliteIntrospector(builder),
      createQueryCompiler: () => new PortableCompiler(),
    },
  });
  engines.set(db, run);
  return db;
}

/** The engine behind a builder, for a query that is already compiled. */
export function engineOf(db: Db): RunQuery {
  return engines.get(db) as RunQuery;
}

/** Arrays and objects are stored as JSON, in columns of type json. */
export function storable(value: unknown): unknown {
  return typeof value === 'object' && value !== null
    ? JSON.stringify(value)
    : value;
}
