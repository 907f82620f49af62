import {sql, type SqlBool} from 'kysely';
import {inEachLanguage, type Phrase} from '../../../contract/language.ts';
import type {NotificationSubject} from '../../../contract/notifications.ts';
import {statusNames, type Status} from '../../../contract/resources.ts';
import type {MemberWriting} from '../../platform/context.ts';
import type {Revision} from '../../platform/module.ts';
import {notify} from '../notifications/notify.ts';
import {tellMembers} from '../../platform/realtime/realtime.ts';
import type {Stored} from '../../schema/tables/resources.ts';
import type {Role} from '../../../contract/roles.ts';
import {activeMembersWithRole} from '../members/members.queries.ts';

type Notifier<Row> = (
  tx: MemberWriting,
  row: Row,
  memberIds: (string | null)[],
  title: Phrase,
) => Promise<void>;

/** Notifies people about a record, but never of what they did themselves. */
export function notifierFor<Row extends Stored>(
  subject_type: NotificationSubject,
  nameOf: (row: Row) => string,
): Notifier<Row> {
  return (tx, row, memberIds, title) =>
    notify(
      tx,
      memberIds.filter(id => id !== null).filter(id => id !== tx.caller.id),
      {
        org_id: row.org_id,
        type: 'other',
        subject_type,
        subject_id: row.id,
        title,
        body: inEachLanguage(() => nameOf(row)),
      },
    );
}

/** Takes back the notifications of a record: everyone's, or those of some members. */
export async function withdrawNotices(
  tx: MemberWriting,
  id: string,
  memberIds?: string[],
): Promise<void> {
  if (memberIds?.length === 0) {
    return;
  }
  const withdrawn = await tx.db
    .deleteFrom('notifications')
    // Spelled as in the partial index, so that both engines use it.
    .where(sql<SqlBool>`type = 'other' and subject_id = ${id}`)
    .$if(memberIds !== undefined, rows =>
      rows.where('membership_id', 'in', memberIds ?? []),
    )
    .returning('membership_id')
    .execute();
  tellMembers(
    tx,
    withdrawn.map(row => row.membership_id),
    {topics: ['notifications']},
  );
}

/** "Your idea: Accepted", if the change moved the status or wrote a reply. */
export function answerTitle(
  noun: Phrase,
  {before, after}: Revision<{status: Status; response: string}>,
): Phrase | undefined {
  if (before && before.status !== after.status) {
    const status = statusNames[after.status];
    return inEachLanguage(language => `${noun[language]}: ${status[language]}`);
  }
  return after.response && after.response !== before?.response
    ? {en: `${noun.en}: New reply`, tr: `${noun.tr}: Yeni yanıt`}
    : undefined;
}

export async function idsWithRole(
  tx: MemberWriting,
  role: Role,
): Promise<string[]> {
  const members = await activeMembersWithRole(tx, tx.caller.org_id, role);
  return members.map(member => member.id);
}
