import {sql} from 'kysely';
import {CommandError} from '../command-error.ts';
import type {Database} from './database.ts';
import {migrations} from './migrations/index.ts';

/** Both engines then order text by code point, as `sortKey` expects. */
function statementsFor(engine: Database['engine'], script: string): string[] {
  const portable = script.replace(/--.*/g, '');
  const native =
    engine === 'postgres'
      ? portable.replace(/\btext\b/g, 'text collate "C"')
      : portable;
  return native.split(';').filter(statement => statement.trim());
}

/** Applies what is missing in one transaction: all of it or none. */
export async function migrate(database: Database): Promise<void> {
  await database.transact(async ({db, lock}) => {
    await lock('migrations');
    await sql`create table if not exists migrations (name text primary key)`.execute(
      db,
    );
    const rows = await db.selectFrom('migrations').select('name').execute();
    const applied = new Set(rows.map(row => row.name));
    if (rows.some(row => !(row.name in migrations))) {
      throw new CommandError(
        'This store was written by a newer release. Upgrade to open it.',
      );
    }
    for (const [name, script] of Object.entries(migrations)) {
      if (!applied.has(name)) {
        for (const statement of statementsFor(database.engine, script)) {
          await sql.raw(statement).execute(db);
        }
        await db.insertInto('migrations').values({name}).execute();
      }
    }
  });
}
