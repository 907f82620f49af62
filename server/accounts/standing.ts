import type {Reading, Writing} from '../context.ts';
import {batches} from '../db/batches.ts';
import type {MemberRow} from '../members/members.tables.ts';
import type {Revision} from '../module.ts';

/** The seal on whatever is sent to the account's address, or vouched for by it. */
export async function addressChangedAt(
  {db}: Reading,
  userId: string,
): Promise<string> {
  const user = await db
    .selectFrom('users')
    .select('address_changed_at')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return user.address_changed_at;
}

export function changesAddress({before, after}: Revision<MemberRow>): boolean {
  return (
    before !== undefined &&
    (before.login !== after.login || before.email !== after.email)
  );
}

/** An account that an administrator made or held cannot vouch for earlier times. */
function startsAsWitness({before, after}: Revision<MemberRow>): boolean {
  return (
    !before?.user_id ||
    (before.roles.includes('admin') && !after.roles.includes('admin'))
  );
}

export async function noteStanding(
  {db, now}: Writing,
  _orgId: string,
  revisions: Revision<MemberRow>[],
): Promise<void> {
  for (const [column, applies] of [
    ['address_changed_at', changesAddress],
    ['witness_since', startsAsWitness],
  ] as const) {
    const userIds = revisions
      .filter(applies)
      .flatMap(({after}) => after.user_id ?? []);
    for (const batch of batches(userIds)) {
      await db
        .updateTable('users')
        .set(column, now.toISOString())
        .where('id', 'in', batch)
        .execute();
    }
  }
}
