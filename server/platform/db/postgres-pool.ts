import pg from 'pg';
import {storable, type RunQuery} from './dialect.ts';
import {preparedName} from './prepared.ts';

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function openPool(
  url: string,
  onFault: (error: unknown) => void,
  max = 10,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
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

export function runnerOn(connection: pg.Pool | pg.PoolClient): RunQuery {
  return async ({sql, parameters}) => {
    const {rows, rowCount} = await connection.query({
      text: sql,
      values: parameters.map(storable),
      name: preparedName(sql),
    });
    return {rows, numAffectedRows: BigInt(rowCount ?? 0)};
  };
}
