import type {Cancelling, RequestFilters} from '../../../contract/approvals.ts';
import {dayFirst, yearOf} from '../../../contract/dates.ts';
import type {Page} from '../../../contract/fields.ts';
import {inEachLanguage} from '../../../contract/language.ts';
import {
  minutesOf,
  shiftsOverlap,
  type NewOvertime,
  type OvertimeDetail,
  type OvertimeEntry,
  type OvertimeOfSeveral,
  type Shift,
} from '../../../contract/overtime.ts';
import {requestApproval} from '../approvals/engine.ts';
import {cancelPlainRequest} from '../approvals/plain-requests.ts';
import {audit} from '../audit/audit.ts';
import type {MemberReading, MemberWriting} from '../../platform/context.ts';
import {newId} from '../../platform/db/ids.ts';
import {clash, forbidden, found, Refusal} from '../../platform/http/refusal.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import {outsideEmployment} from '../members/employment.ts';
import {leadersOf} from '../members/managers.queries.ts';
import {chosenMember} from '../members/members.queries.ts';
import {notify} from '../notifications/notify.ts';
import {loadOrganisation} from '../organisations/organisations.queries.ts';
import {withDayTypes} from './day-types.ts';
import {
  insertEntry,
  listEntries,
  loadEntry,
  minutesInYear,
  shiftsAround,
} from './overtime.queries.ts';
import {warningsAbout} from './warnings.ts';

export async function listOvertime(
  context: MemberReading,
  filters: RequestFilters,
): Promise<Page<OvertimeEntry>> {
  const page = await listEntries(context, filters);
  return {...page, items: await withDayTypes(context, page.items)};
}

export async function showOvertime(
  context: MemberReading,
  {id}: {id: string},
): Promise<OvertimeDetail> {
  const stored = await loadEntry(context, id);
  const entry = found((await withDayTypes(context, [stored]))[0]);
  const year = yearOf(entry.date);
  const year_minutes = await minutesInYear(context, entry.membership_id, year);
  const warnings = await warningsAbout(context, entry, year_minutes);
  return {...entry, year_minutes, warnings};
}

function hoursOf({date, start, end}: Shift): string {
  return `${dayFirst(date)} ${start} – ${end}`;
}

/** Oneself; for a manager or head those whom they lead; for an administrator anyone. */
async function whoWorked(
  context: MemberReading,
  memberId: string,
  field: string,
): Promise<MemberRow> {
  const {id, roles} = context.caller;
  const mayEnter =
    memberId === id ||
    roles.includes('admin') ||
    (await leadersOf(context, [memberId])).includes(id);
  if (!mayEnter) {
    throw forbidden();
  }
  return chosenMember(context, memberId, field);
}

/** A refusal about someone else begins with their name. */
async function checkFits(
  context: MemberReading,
  member: MemberRow,
  shift: Shift,
): Promise<void> {
  const nearby = await shiftsAround(context, member.id, shift.date);
  const other = nearby.find(each => shiftsOverlap(each, shift));
  const refusal =
    outsideEmployment(member, shift.date) ??
    (other &&
      clash('overtime_overlap', {
        en: `This overlaps the overtime of ${hoursOf(other)}.`,
        tr: `Bu kayıt ${hoursOf(other)} tarihli fazla mesaiyle çakışıyor.`,
      }));
  if (refusal) {
    const name =
      member.id === context.caller.id ? '' : `${member.display_name}: `;
    const phrase = inEachLanguage(language => name + refusal.phrase[language]);
    throw new Refusal(refusal.status, refusal.code, phrase);
  }
}

async function auditAndNotifyOwner(
  tx: MemberWriting,
  member: MemberRow,
  id: string,
  shift: Shift,
): Promise<void> {
  const hours = hoursOf(shift);
  await audit(tx, {
    area: 'approvals',
    subject_id: id,
    summary: {
      en: `${member.display_name}: overtime entered on their behalf · ${hours}`,
      tr: `${member.display_name}: adına fazla mesai girildi · ${hours}`,
    },
  });
  await notify(tx, [member.id], {
    org_id: member.org_id,
    type: 'overtime',
    subject_type: 'overtime',
    subject_id: id,
    title: {
      en: 'Overtime was entered for you',
      tr: 'Adınıza fazla mesai girildi',
    },
    body: {en: hours, tr: hours},
  });
}

async function record(
  tx: MemberWriting,
  member: MemberRow,
  fields: Omit<NewOvertime, 'membership_id'>,
): Promise<OvertimeDetail> {
  await checkFits(tx, member, fields);
  const {org_id} = member;
  const {date, start, end} = fields;
  const id = newId();
  const minutes = minutesOf(fields);
  await insertEntry(tx, {
    ...fields,
    id,
    org_id,
    membership_id: member.id,
    minutes,
    work_days:
      member.work_days ?? (await loadOrganisation(tx, org_id)).work_days,
    filed_by: tx.caller.id,
    status: 'pending',
    cancellation: null,
    created_at: tx.now.toISOString(),
  });
  if (member.id !== tx.caller.id) {
    await auditAndNotifyOwner(tx, member, id, fields);
  }
  await requestApproval(tx, {
    org_id,
    subject_id: id,
    requester_id: member.id,
    summary: {type: 'overtime', date, start, end, minutes},
  });
  return showOvertime(tx, {id});
}

export async function recordOvertime(
  tx: MemberWriting,
  {membership_id = tx.caller.id, ...fields}: NewOvertime,
): Promise<OvertimeDetail> {
  return record(
    tx,
    await whoWorked(tx, membership_id, 'membership_id'),
    fields,
  );
}

export async function recordForSeveral(
  tx: MemberWriting,
  {membership_ids, ...fields}: OvertimeOfSeveral,
): Promise<{items: OvertimeDetail[]}> {
  const items: OvertimeDetail[] = [];
  for (const id of new Set(membership_ids)) {
    items.push(
      await record(tx, await whoWorked(tx, id, 'membership_ids'), fields),
    );
  }
  return {items};
}

export async function cancelOvertime(
  tx: MemberWriting,
  {id, reason}: Cancelling,
): Promise<OvertimeDetail> {
  const entry = await loadEntry(tx, id);
  const withdrawable = entry.status === 'pending';
  await cancelPlainRequest(tx, 'overtime_entries', entry, {
    reason,
    withdrawable,
  });
  return showOvertime(tx, {id});
}
