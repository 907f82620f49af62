import pg from 'pg';
import {storable, type RunQuery} from './dialect.ts';
import {preparedName} from './prepared.ts';

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function openPool(
  url: string,
  onFault: (error: unknown) => void,
  options: Pick<pg.PoolConfig, 'max' | 'onConnect'>,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    types,
    pipeline: true,
    ...options,
  });
  pool.on('error', onFault);
  // A lost connection also rejects its query, which is where it is handled.
  pool.on('connect', client => client.on('error', () => undefined));
  return pool;
}

type Send = (text: string, values?: unknown[]) => Promise<pg.QueryResult>;

/** Statements in a row leave as one packet, without waiting for answers. */
export function sender(client: pg.PoolClient): Send {
  const {stream} = client.connection;
  return (text, values) => {
    if (stream.writableCorked === 0) {
      stream.cork();
      process.nextTick(() => stream.uncork());
    }
    return new Promise((resolve, reject) => {
      // Given a config object instead, pg spends as long copying it as sending it.
      const query = new pg.Query(text, values, (error, result) =>
        error ? reject(error) : resolve(result),
      );
      client.query(Object.assign(query, {name: preparedName(text)}));
    });
  };
}

export function runner(send: Send): RunQuery {
  return async ({sql, parameters}) => {
    const {rows, rowCount} = await send(sql, parameters.map(storable));
    return {rows, numAffectedRows: BigInt(rowCount ?? 0)};
  };
}

export interface Lease {
  send: Send;
  /** The connection goes back to the pool when this falls to zero. */
  unanswered: number;
}

/** One connection of the pool, for as long as it has statements to answer. */
export function lease(pool: pg.Pool): Lease {
  const connecting = pool.connect();
  let broken = false;
  const leased: Lease = {
    unanswered: 0,
    async send(text, values) {
      leased.unanswered += 1;
      let client: pg.PoolClient | undefined;
      try {
        client = await connecting;
        return await sender(client)(text, values);
      } catch (error) {
        broken = true;
        throw error;
      } finally {
        leased.unanswered -= 1;
        if (leased.unanswered === 0) {
          client?.release(broken);
        }
      }
    },
  };
  return leased;
}
