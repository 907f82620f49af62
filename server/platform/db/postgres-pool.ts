import pg from 'pg';
import {storable, type RunQuery} from './dialect.ts';
import {preparedName} from './prepared.ts';

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export const poolSize = 10;

/** Each is longer than the one before, so that the cause ends before its victims do. */
export const usualDeadlines = {
  /** PostgreSQL ends the transaction of a node that has frozen, and frees its locks. */
  idleMs: 15_000,
  lockMs: 20_000,
  statementMs: 30_000,
  /** The server drops a connection on which PostgreSQL has gone silent. */
  answerMs: 35_000,
};

export type Deadlines = typeof usualDeadlines;

/** Lifts PostgreSQL's deadlines until the transaction ends. */
export const withoutDeadlines = `
  set local idle_in_transaction_session_timeout = 0;
  set local lock_timeout = 0;
  set local statement_timeout = 0`;

/** pg reads `query_timeout` from each query too, though its types omit that. */
export function timed(text: string, deadlines?: Deadlines): pg.QueryConfig {
  return {text, query_timeout: deadlines?.answerMs} as pg.QueryConfig;
}

export function openPool(
  url: string,
  onFault: (error: unknown) => void,
  {deadlines = usualDeadlines, max = poolSize, name = ''} = {},
): pg.Pool {
  // As statements, since a connection pooler refuses them as start-up options.
  const setUp = `
    set idle_in_transaction_session_timeout = ${deadlines.idleMs};
    set lock_timeout = ${deadlines.lockMs};
    set statement_timeout = ${deadlines.statementMs};
    ${name && `set application_name = ${pg.escapeLiteral(name)}`}`;
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 15_000,
    onConnect: client => client.query(timed(setUp, deadlines)),
    max,
    types,
    // Lets a transaction start several reads at once on its one connection.
    pipeline: true,
  });
  pool.on('error', onFault);
  // A lost connection also rejects its query, which is where it is handled.
  pool.on('connect', client => client.on('error', () => undefined));
  return pool;
}

export function runnerOn(
  connection: pg.Pool | pg.PoolClient,
  deadlines?: Deadlines,
): RunQuery {
  return async ({sql, parameters}) => {
    const query = timed(sql, deadlines);
    query.values = parameters.map(storable);
    query.name = preparedName(sql);
    const {rows, rowCount} = await connection.query(query);
    return {rows, numAffectedRows: BigInt(rowCount ?? 0)};
  };
}
