import {stopWith} from '../platform/command-error.ts';
import type {Settings} from '../platform/settings.ts';
import {openStore, type Store} from '../platform/store.ts';

async function holdsData({database: {db, whole}}: Store): Promise<boolean> {
  const tables = await whole.tableNames(db);
  // Only a server that was started but never set up has tables and no data.
  return tables.includes('organisations')
    ? (await db.selectFrom('organisations').select('id').limit(1).execute())
        .length > 0
    : tables.length > 0;
}

export async function withStore(
  settings: Settings,
  work: (store: Store, hasData: boolean) => Promise<void>,
): Promise<void> {
  const store = await openStore(settings, console.error);
  try {
    await work(
      store,
      await holdsData(store).catch(stopWith('Cannot open the database')),
    );
  } finally {
    await store.database.close();
  }
}
