import {
  requestStatusNames,
  type ApprovalStep,
} from '../../../contract/approvals.ts';
import {addDays, dateIn, dayFirst} from '../../../contract/dates.ts';
import type {Language, Phrase} from '../../../contract/language.ts';
import {
  addWorkingDays,
  amountPhrase,
  daysPhrase,
  lengthPhrase,
} from '../../../contract/leave-count.ts';
import {spanPhrase} from '../../../contract/leave-spans.ts';
import {maxLeaveLength, type LeaveDetail} from '../../../contract/leave.ts';
import type {MemberReading} from '../../platform/context.ts';
import {Download} from '../../platform/http/download.ts';
import {listColleagues, loadMemberRow} from '../members/members.queries.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import {loadOrganisation} from '../organisations/organisations.queries.ts';
import {loadDepartments} from '../departments/departments.queries.ts';
import {found} from '../../platform/http/refusal.ts';
import {readDetail} from './detail.ts';
import {annualFactsOf} from './papers/form-facts.ts';
import {findSeenRequest} from './requests.queries.ts';
import {loadWorkCalendars} from '../holidays/work-calendars.ts';

const title: Phrase = {en: 'Leave form', tr: 'İzin Formu'};

const signatures: Phrase[] = [
  {en: 'Employee', tr: 'Çalışan'},
  {en: 'Manager', tr: 'Yönetici'},
  {en: 'Human resources', tr: 'İnsan Kaynakları'},
];

async function backAtWork(
  context: MemberReading,
  {end, half, to_time}: LeaveDetail,
  {org_id, work_days}: MemberRow,
): Promise<string> {
  const horizon = addDays(end, maxLeaveLength);
  const calendarOf = await loadWorkCalendars(context, org_id, end, horizon);
  const calendar = calendarOf(work_days);
  return to_time || (half === 'morning' && calendar(end).kind === 'work')
    ? end
    : addWorkingDays(end, 1, calendar);
}

async function describeSteps(
  context: MemberReading,
  steps: ApprovalStep[],
): Promise<string> {
  const {items} = await listColleagues(context);
  const {language, caller} = context;
  return steps
    .filter(({state, round}) => round === 1 && state !== 'skipped')
    .map(({approver_id, decided_by, decision, decided_at, reason}) =>
      [
        items.find(({id}) => id === (decided_by ?? approver_id))?.display_name,
        requestStatusNames[decision][language],
        decided_at && dayFirst(dateIn(decided_at, caller.time_zone)),
        reason,
      ]
        .filter(Boolean)
        .join(' · '),
    )
    .join('\n');
}

function describeBalances({balances}: LeaveDetail, language: Language): string {
  return balances
    .map(
      ({year, remaining, unit}) =>
        `${year}: ${amountPhrase(remaining, unit)[language]}`,
    )
    .join('\n');
}

export async function printLeaveForm(
  context: MemberReading,
  {id}: {id: string},
): Promise<Download> {
  const {caller, language} = context;
  const leave = await readDetail(context, {id});
  const owner = await loadMemberRow(
    context,
    caller.org_id,
    leave.membership_id,
  );
  // Only the owner and administrators may read what is in the person's record.
  const isInsider = owner.id === caller.id || caller.roles.includes('admin');
  const record = isInsider ? owner : undefined;
  const {earned_on, road_days, away_until} = await annualFactsOf(
    context,
    leave,
  );
  const departments = await loadDepartments(context, caller.org_id);
  const {address} = found(await findSeenRequest(context, id)).row;
  const rows: [Phrase, string | null | undefined][] = [
    [{en: 'Name', tr: 'Adı soyadı'}, owner.display_name],
    [{en: 'National id', tr: 'T.C. kimlik no'}, record?.national_id],
    [
      {en: 'Department', tr: 'Departman'},
      departments.get(owner.department_id ?? '')?.name,
    ],
    [{en: 'Position', tr: 'Unvanı'}, owner.position],
    [{en: 'Staff no', tr: 'Sicil no'}, record?.staff_no],
    [
      {en: 'Hire date', tr: 'İşe giriş tarihi'},
      record?.hire_date && dayFirst(record.hire_date),
    ],
    [
      {en: 'Entitlement date', tr: 'İzne hak kazandığı tarih'},
      record && earned_on && dayFirst(earned_on),
    ],
    [{en: 'Leave type', tr: 'İzin türü'}, leave.type_names[language]],
    [{en: 'Dates', tr: 'İzin tarihleri'}, spanPhrase(leave)[language]],
    [{en: 'Length', tr: 'İzin süresi'}, lengthPhrase(leave)[language]],
    [
      {en: 'Road leave', tr: 'Yol izni'},
      road_days ? daysPhrase(road_days)[language] : null,
    ],
    [
      {en: 'Back at work', tr: 'İşe başlama tarihi'},
      dayFirst(
        await backAtWork(
          context,
          {...leave, end: away_until ?? leave.end},
          owner,
        ),
      ),
    ],
    [{en: 'Address on leave', tr: 'İzindeki adres'}, record && address],
    [
      {en: 'Balance when printed', tr: 'Güncel kalan izin'},
      describeBalances(leave, language),
    ],
    // The form is passed round to be signed, so it has no note about health.
    [{en: 'Note', tr: 'Açıklama'}, leave.health ? null : leave.note],
    [
      {en: 'Requested on', tr: 'Talep tarihi'},
      dayFirst(dateIn(leave.created_at, caller.time_zone)),
    ],
    [{en: 'Status', tr: 'Durum'}, requestStatusNames[leave.status][language]],
    [
      {en: 'Approvals', tr: 'Onaylar'},
      await describeSteps(context, leave.steps),
    ],
  ];
  const {drawSignedForm} = await import('./draw-form.ts');
  const content = await drawSignedForm({
    organisation: (await loadOrganisation(context, caller.org_id)).name,
    title: title[language],
    rows: rows.flatMap(([label, value]) =>
      value ? [[label[language], value]] : [],
    ),
    signatures: signatures.map(caption => caption[language]),
  });
  return new Download(content, {
    name: `${title[language]} ${owner.display_name} ${leave.start}.pdf`,
    mime: 'application/pdf',
  });
}
