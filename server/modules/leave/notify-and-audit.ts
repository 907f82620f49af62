import {inEachLanguage, type Phrase} from '../../../contract/language.ts';
import {lengthPhrase} from '../../../contract/leave-count.ts';
import {spanPhrase} from '../../../contract/leave-spans.ts';
import {joinLines} from '../approvals/wording.ts';
import {audit} from '../audit/audit.ts';
import type {MemberWriting, Writing} from '../../platform/context.ts';
import {loadMemberRow} from '../members/members.queries.ts';
import {notify} from '../notifications/notify.ts';
import {tellOrganisation} from '../../platform/realtime/realtime.ts';
import type {LeaveRow} from '../../schema/tables/leave.ts';

/** Everyone's calendar shows approved leave. */
export function tellAbsences(tx: Writing, orgId: string): void {
  tellOrganisation(tx, orgId, {topics: ['absences']});
}

/** Audits what the caller did to a request, and tells its owner if not them. */
export async function auditAndNotifyOwner(
  tx: MemberWriting,
  row: LeaveRow,
  title: Phrase,
  reason?: string | null,
): Promise<void> {
  const {id, org_id, membership_id} = row;
  const {display_name} = await loadMemberRow(tx, org_id, membership_id);
  const dates = inEachLanguage(
    language => `${spanPhrase(row)[language]}, ${lengthPhrase(row)[language]}`,
  );
  await audit(tx, {
    area: 'leave',
    subject_id: id,
    summary: inEachLanguage(language =>
      [`${display_name}: ${title[language]}`, dates[language], reason]
        .filter(Boolean)
        .join(' · '),
    ),
  });
  if (membership_id !== tx.caller.id) {
    await notify(tx, [membership_id], {
      org_id,
      type: 'leave',
      subject_type: 'leave',
      subject_id: id,
      title,
      body: joinLines(dates, reason),
    });
  }
}
