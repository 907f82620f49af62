import {randomUUID} from 'node:crypto';
import pg from 'pg';
import {startPostgres} from '../../scripts/postgres.ts';

export const onPostgres = process.env.TEST_DATABASE === 'postgres';

async function administer(clusterUrl: string, statement: string) {
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database, in the test run's cluster or else in one of its own. */
export async function emptyPostgres() {
  const shared = process.env.TEST_POSTGRES_URL;
  if (!shared) {
    return startPostgres();
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(shared, `create database ${name}`);
  return {
    url: shared.replace(/[^/]*$/, name),
    stop: () => administer(shared, `drop database ${name} with (force)`),
  };
}
