import type {Cancelling} from '../../../contract/approvals.ts';
import {dayFirst, yearOf} from '../../../contract/dates.ts';
import {formatNumber} from '../../../contract/language.ts';
import {
  minutesOf,
  shiftsOverlap,
  yearlyLimitMinutes,
  type NewOvertime,
  type OvertimeDetail,
} from '../../../contract/overtime.ts';
import {requestApproval} from '../approvals/engine.ts';
import {cancelPlainRequest} from '../approvals/plain-requests.ts';
import type {MemberReading, MemberWriting} from '../../platform/context.ts';
import {newId} from '../../platform/db/ids.ts';
import {clash} from '../../platform/http/refusal.ts';
import {outsideEmployment} from '../members/employment.ts';
import {loadMemberRow} from '../members/members.queries.ts';
import {loadOvertime, minutesInYear, shiftsAround} from './overtime.queries.ts';

export async function showOvertime(
  context: MemberReading,
  {id}: {id: string},
): Promise<OvertimeDetail> {
  const entry = await loadOvertime(context, id);
  const year = yearOf(entry.date);
  const year_minutes = await minutesInYear(context, entry.membership_id, year);
  const hours = formatNumber(year_minutes / 60, context.language);
  const limit = yearlyLimitMinutes / 60;
  const message = {
    en: `Overtime in ${year} comes to ${hours} hours, above the yearly limit of ${limit}.`,
    tr: `${year} yılındaki fazla mesai toplamı ${hours} saat; yıllık ${limit} saat sınırı aşıldı.`,
  }[context.language];
  return {
    ...entry,
    year_minutes,
    warnings:
      year_minutes > yearlyLimitMinutes
        ? [{code: 'yearly_overtime_limit', message}]
        : [],
  };
}

export async function recordOvertime(
  tx: MemberWriting,
  fields: NewOvertime,
): Promise<OvertimeDetail> {
  const {org_id, id: membership_id} = tx.caller;
  const {date, start, end} = fields;
  const member = await loadMemberRow(tx, org_id, membership_id);
  const outside = outsideEmployment(member, date);
  if (outside) {
    throw outside;
  }
  const nearby = await shiftsAround(tx, membership_id, date);
  const other = nearby.find(shift => shiftsOverlap(shift, fields));
  if (other) {
    const when = `${dayFirst(other.date)} ${other.start} – ${other.end}`;
    throw clash('overtime_overlap', {
      en: `This overlaps your overtime of ${when}.`,
      tr: `Bu kayıt ${when} tarihli fazla mesainizle çakışıyor.`,
    });
  }
  const id = newId();
  const minutes = minutesOf(fields);
  await tx.db
    .insertInto('overtime_entries')
    .values({
      ...fields,
      id,
      org_id,
      membership_id,
      minutes,
      status: 'pending',
      created_at: tx.now.toISOString(),
    })
    .execute();
  await requestApproval(tx, {
    org_id,
    subject_id: id,
    requester_id: membership_id,
    summary: {type: 'overtime', date, start, end, minutes},
  });
  return showOvertime(tx, {id});
}

export async function cancelOvertime(
  tx: MemberWriting,
  {id, reason}: Cancelling,
): Promise<OvertimeDetail> {
  const entry = await loadOvertime(tx, id);
  const withdrawable = entry.status === 'pending';
  await cancelPlainRequest(tx, 'overtime_entries', entry, {
    reason,
    withdrawable,
  });
  return showOvertime(tx, {id});
}
