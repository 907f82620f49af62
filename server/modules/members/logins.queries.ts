import type {Reading, Writing} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';

/** In every organisation, since one login is one account. */
export async function takenUserNames({db}: Reading): Promise<Set<string>> {
  const rows = await db
    .selectFrom('memberships')
    .select('login')
    .where('login', 'not like', '%@%')
    .union(
      db.selectFrom('users').select('login').where('login', 'not like', '%@%'),
    )
    .execute();
  return new Set(rows.map(row => row.login));
}

export async function loginsWithAccounts(
  {db}: Reading,
  logins: string[],
): Promise<Set<string>> {
  const found = new Set<string>();
  for (const batch of batches(logins)) {
    const rows = await db
      .selectFrom('users')
      .select('login')
      .where('login', 'in', batch)
      .execute();
    rows.forEach(({login}) => found.add(login));
  }
  return found;
}

export async function setAccountLogin(
  {db}: Writing,
  userId: string,
  login: string,
): Promise<void> {
  await db.updateTable('users').set({login}).where('id', '=', userId).execute();
}
