import {endSessions} from '../accounts/sessions.ts';
import type {MemberWriting, Writing} from '../../platform/context.ts';
import {clash} from '../../platform/http/refusal.ts';
import {revisedMemberRow} from '../members/member-rows.ts';
import {checkMember} from '../members/members.service.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import {saveMember} from '../members/save-member.ts';
import {tellUser} from '../../platform/realtime/realtime.ts';
import {todayOf} from '../../platform/today.ts';

export async function checkMayBeErased(
  tx: MemberWriting,
  member: MemberRow,
): Promise<void> {
  await checkMember(tx, {before: member, after: {...member, active: false}});
  const account = await tx.db
    .selectFrom('users')
    .select('is_operator')
    .where('id', '=', member.user_id)
    .executeTakeFirst();
  if (account?.is_operator) {
    throw clash('operator_account', {
      en: "The account of the server's operator cannot be deleted.",
      tr: 'Sunucu sorumlusunun hesabı silinemez.',
    });
  }
}

/** Reactivating and inviting the person again must not hand their payslips to anyone. */
async function closePayslips(
  {db}: Writing,
  owner: {id: string} | {user_id: string},
): Promise<void> {
  const memberships = db
    .selectFrom('memberships')
    .select('id')
    .where(eb => eb.and(owner));
  for (const table of ['payslips', 'earlier_receipts'] as const) {
    await db
      .updateTable(table)
      .set({account_deleted: true})
      .where('membership_id', 'in', memberships)
      .execute();
  }
}

/** An ended membership elsewhere keeps no account alive: nobody could ask there. */
async function deleteAccountIfUnused(
  tx: Writing,
  userId: string,
): Promise<void> {
  await tx.lock(`account:${userId}`);
  const elsewhere = await tx.db
    .selectFrom('memberships')
    .select('id')
    .where('user_id', '=', userId)
    .where('active', '=', true)
    .executeTakeFirst();
  if (elsewhere) {
    tellUser(tx, userId, {topics: ['memberships']});
    return;
  }
  await endSessions(tx, userId);
  await closePayslips(tx, {user_id: userId});
  await tx.db
    .updateTable('memberships')
    .set({user_id: null})
    .where('user_id', '=', userId)
    .execute();
  await tx.db.deleteFrom('users').where('id', '=', userId).execute();
}

/** The name and staff record stay, for the leave and payroll that must be kept. */
export async function eraseMember(
  tx: MemberWriting,
  before: MemberRow,
): Promise<void> {
  const after = revisedMemberRow(
    {...before, user_id: null},
    {active: false, login: `deleted-${before.id}`, email: null, phone: null},
    todayOf(tx),
  );
  await saveMember(tx, {before, after});
  await closePayslips(tx, {id: before.id});
  await tx.db
    .deleteFrom('notifications')
    .where('membership_id', '=', before.id)
    .execute();
  if (before.user_id) {
    await deleteAccountIfUnused(tx, before.user_id);
  }
}
