import assert from 'node:assert/strict';
import {eventually} from './eventually.ts';
import type {TestServer} from './server.ts';

/** What may change although a request is refused. */
function isBookkeeping(table: string, row) {
  return (
    table === 'sign_in_failures' ||
    // An upload is stored before its transaction, and swept away if unused.
    (table === 'stored_files' && row.discard_at !== null)
  );
}

/** Columns that count use and wrong guesses. */
const counters = {
  last_seen: undefined,
  failures: undefined,
  locked_until: undefined,
};

/** Gives the function that reads every row of the store, once it is at rest. */
export async function snapshotsOf({services: {database}}: TestServer) {
  const {db} = database;
  const tables = await database.whole.tableNames(db);
  const rowsOf = async table =>
    (await db.selectFrom(table).selectAll().execute())
      .filter(row => !isBookkeeping(table, row))
      .map(row => `${table} ${JSON.stringify({...row, ...counters})}`);
  return async () => {
    await eventually(async () =>
      assert.doesNotMatch(String(await rowsOf('payslip_batches')), /"reading"/),
    );
    return new Set((await Promise.all(tables.map(rowsOf))).flat());
  };
}

export function differences(before: Set<string>, after: Set<string>) {
  return [
    ...[...before].filter(row => !after.has(row)).map(row => `- ${row}`),
    ...[...after].filter(row => !before.has(row)).map(row => `+ ${row}`),
  ];
}
