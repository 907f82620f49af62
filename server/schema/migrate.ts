import {sql} from 'kysely';
import {CommandError} from '../platform/command-error.ts';
import type {Database, Db, Transaction} from '../platform/db/database.ts';
import {migrations, type Migration} from './migrations/index.ts';

/** Both engines then order text by code point, as `sortKey` expects. */
function statementsFor(engine: Database['engine'], script: string): string[] {
  const portable = script.replace(/--.*/g, '');
  const native =
    engine === 'postgres'
      ? portable.replace(/\btext\b/g, 'text collate "C"')
      : portable;
  return native.split(';').filter(statement => statement.trim());
}

async function apply(
  db: Db,
  engine: Database['engine'],
  migration: Migration,
): Promise<void> {
  if (typeof migration !== 'string') {
    return migration(db, engine);
  }
  for (const statement of statementsFor(engine, migration)) {
    await sql.raw(statement).execute(db);
  }
}

export function refuseUnknownMigrations(names: string[]): void {
  if (names.some(name => !(name in migrations))) {
    throw new CommandError(
      'This data was written by a newer release. Upgrade to open it.',
    );
  }
}

/** Applies those of the named migrations that are missing, and says whether any was. */
export async function applyMigrations(
  db: Db,
  engine: Database['engine'],
  wanted = Object.keys(migrations),
): Promise<boolean> {
  await sql`create table if not exists migrations (name text primary key)`.execute(
    db,
  );
  const rows = await db.selectFrom('migrations').select('name').execute();
  const applied = rows.map(row => row.name);
  refuseUnknownMigrations(applied);
  if (engine === 'postgres') {
    // PostgreSQL cannot alter a table while checks of its keys are put off.
    await sql`set constraints all immediate`.execute(db);
  }
  for (const [name, migration] of Object.entries(migrations)) {
    if (wanted.includes(name) && !applied.includes(name)) {
      await apply(db, engine, migration);
      await db.insertInto('migrations').values({name}).execute();
    }
  }
  return wanted.some(name => !applied.includes(name));
}

type Rebuild = (tx: Transaction) => Promise<void>;

/**
 * Applies the missing migrations. Derived data is rebuilt after them, by
 * today's code on today's tables, so no migration has to repeat its rules in SQL.
 */
export async function upgrade(
  tx: Transaction,
  engine: Database['engine'],
  rebuildDerivedData: Rebuild,
): Promise<void> {
  if (await applyMigrations(tx.db, engine)) {
    await rebuildDerivedData(tx);
  }
}

/** Brings the store up to date in one transaction: all of it or none. */
export function migrate(
  database: Database,
  rebuildDerivedData: Rebuild,
): Promise<void> {
  return database.transact(
    async tx => {
      await tx.lock('migrations');
      await upgrade(tx, database.engine, rebuildDerivedData);
    },
    {isLong: true},
  );
}
