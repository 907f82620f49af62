import type {Reading, Writing} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import type {Revision} from '../../platform/module.ts';
import {loadUser} from './accounts.service.ts';

// A seal is an instant: payslips published before it do not open. This file
// records when administrators changed a way into an account, and derives seals
// from those dates.

/** A mailed link is sealed from when an administrator last changed its address. */
export async function sealOnMail(
  context: Reading,
  userId: string,
  recipient: string,
): Promise<string> {
  const user = await loadUser(context, userId);
  return recipient === user.login
    ? user.login_changed_at
    : user.email_changed_at;
}

/**
 * A provider is sealed from when it was chosen. Someone who joined after that
 * gets no seal from it, just as with a first invitation.
 */
export async function sealOnProvider(
  context: Reading,
  userId: string,
  chosenAt: string,
): Promise<string> {
  const {created_at, login_changed_at} = await loadUser(context, userId);
  return chosenAt > created_at && chosenAt > login_changed_at
    ? chosenAt
    : login_changed_at;
}

type Change = (revision: Revision<MemberRow>) => boolean;

function changes(field: 'login' | 'email'): Change {
  return ({before, after}) => !!before && before[field] !== after[field];
}

export function changesAddress(revision: Revision<MemberRow>): boolean {
  return changes('login')(revision) || changes('email')(revision);
}

/**
 * A colleague may unseal only what was published after they joined or stopped
 * being an administrator. Otherwise an administrator could make an account and
 * use it to confirm their own takeover.
 */
function startsAsWitness({before, after}: Revision<MemberRow>): boolean {
  return (
    !before?.user_id ||
    (before.roles.includes('admin') && !after.roles.includes('admin'))
  );
}

export async function recordSealDates(
  {db, now}: Writing,
  _orgId: string,
  revisions: Revision<MemberRow>[],
): Promise<void> {
  for (const [column, applies] of [
    ['login_changed_at', changes('login')],
    ['email_changed_at', changes('email')],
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
