import type {Summary} from '../../../contract/approvals.ts';
import {inEachLanguage, type Phrase} from '../../../contract/language.ts';
import {daysPhrase, spanPhrase} from '../../../contract/leave-count.ts';
import {joinLines} from '../approvals/wording.ts';
import {audit} from '../audit/audit.ts';
import type {MemberWriting, Writing} from '../../platform/context.ts';
import {found} from '../../platform/http/refusal.ts';
import {loadMemberRow} from '../members/members.queries.ts';
import {notify} from '../notifications/notify.ts';
import {tellOrganisation} from '../../platform/realtime/realtime.ts';
import type {LeaveRow, LeaveTypeRow} from '../../schema/tables/leave.ts';
import {loadLeaveTypes} from './types.queries.ts';

/** The line that approvers see. */
export function summaryOf(
  {start, end, half, days}: LeaveRow,
  type: LeaveTypeRow,
): Summary {
  return {type: 'leave', leave_type_name: type.names, start, end, half, days};
}

/** The same for any request of an organisation. */
export async function summariser(
  tx: Writing,
  orgId: string,
): Promise<(row: LeaveRow) => Summary> {
  const types = await loadLeaveTypes(tx, orgId);
  return row =>
    summaryOf(row, found(types.find(({id}) => id === row.leave_type_id)));
}

/** Everyone's calendar shows approved leave. */
export function tellAbsences(tx: Writing, orgId: string): void {
  tellOrganisation(tx, orgId, {topics: ['absences']});
}

/** Audits what the caller did to a request, and tells its owner if not them. */
export async function announce(
  tx: MemberWriting,
  row: LeaveRow,
  title: Phrase,
  reason?: string | null,
): Promise<void> {
  const {id, org_id, membership_id} = row;
  const {display_name} = await loadMemberRow(tx, org_id, membership_id);
  const dates = inEachLanguage(
    language =>
      `${spanPhrase(row)[language]}, ${daysPhrase(row.days)[language]}`,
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
