import {requestStatusNames} from '../../../contract/approvals.ts';
import {wallClock} from '../../../contract/dates.ts';
import {spellsOf} from '../../../contract/employment.ts';
import {fieldLabels} from '../../../contract/field-labels.ts';
import type {Phrase} from '../../../contract/language.ts';
import {memberLabels, roleNames} from '../../../contract/members.ts';
import {averageScore} from '../../../contract/performance.ts';
import {statusNames} from '../../../contract/resources.ts';
import type {MemberReading} from '../../platform/context.ts';
import type {Download} from '../../platform/http/download.ts';
import {
  sheet,
  xlsxDownload,
  type Cell,
  type Column,
  type Sheet,
} from '../../platform/sheets/sheets.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import {loadDepartments} from '../departments/departments.queries.ts';
import {leaveBalances} from '../leave/balances.ts';
import {loadMemberRow} from '../members/members.queries.ts';
import {ownReceiptsSheet} from '../payslips/receipts-file.ts';
import {loadOwnRecords} from './own-record.queries.ts';

const labels = {...fieldLabels, ...memberLabels};

function column<Row>(
  title: Phrase,
  value: Column<Row>['value'],
  width = 18,
): Column<Row> {
  return {title, value, width};
}

function day(date: string | null): Cell {
  return date && {date};
}

async function detailsSheet(
  context: MemberReading,
  me: MemberRow,
): Promise<Sheet> {
  const {org_id, manager_id, department_id} = me;
  const {language} = context;
  const manager =
    manager_id &&
    (await loadMemberRow(context, org_id, manager_id)).display_name;
  const departments = await loadDepartments(context, org_id);
  const details: [Phrase, Cell][] = [
    [labels.display_name, me.display_name],
    [labels.login, me.login],
    [labels.email, me.email],
    [labels.phone, me.phone],
    [labels.staff_no, me.staff_no],
    [labels.national_id, me.national_id],
    [labels.birth_date, day(me.birth_date)],
    [labels.position, me.position],
    [labels.department_id, departments.get(department_id ?? '')?.name],
    [labels.site, me.site],
    [labels.manager_id, manager],
    [labels.roles, me.roles.map(role => roleNames[role][language]).join(', ')],
    ...spellsOf(me).flatMap((spell): [Phrase, Cell][] => [
      [labels.hire_date, day(spell.hire_date)],
      [labels.leaving_date, day(spell.leaving_date)],
    ]),
  ];
  return sheet({en: 'Details', tr: 'Bilgiler'}, details, [
    column({en: 'Field', tr: 'Alan'}, ([label]) => label[language], 24),
    column({en: 'Value', tr: 'Değer'}, ([, value]) => value, 36),
  ]);
}

export async function ownRecordFile(
  context: MemberReading,
  me: MemberRow,
): Promise<Download> {
  const {language, caller} = context;
  const records = await loadOwnRecords(context);
  const at = (instant: string | null): Cell =>
    instant && wallClock(instant, caller.time_zone);
  const status = (row: {status: keyof typeof requestStatusNames}): Cell =>
    requestStatusNames[row.status][language];
  const sheets = [
    await detailsSheet(context, me),
    sheet(
      {en: 'Leave balances', tr: 'İzin bakiyeleri'},
      await leaveBalances(context, me.id),
      [
        column(
          {en: 'Leave type', tr: 'İzin türü'},
          row => row.type_names[language],
        ),
        column(labels.year, row => row.year),
        column({en: 'Entitled', tr: 'Hak edilen'}, row => row.entitled),
        column({en: 'Used', tr: 'Kullanılan'}, row => row.used),
        column({en: 'Remaining', tr: 'Kalan'}, row => row.remaining),
      ],
    ),
    sheet({en: 'Leave', tr: 'İzinler'}, records.leave, [
      column({en: 'Leave type', tr: 'İzin türü'}, row => row.names[language]),
      column(labels.start, row => day(row.start)),
      column(labels.end, row => day(row.end)),
      column({en: 'Days', tr: 'Gün'}, row => row.days),
      column(labels.status, status),
      column(labels.note, row => row.note, 40),
    ]),
    sheet({en: 'Overtime', tr: 'Fazla mesai'}, records.overtime, [
      column(labels.date, row => day(row.date)),
      column(labels.start, row => row.start),
      column(labels.end, row => row.end),
      column(labels.status, status),
      column(labels.reason, row => row.reason, 40),
    ]),
    sheet({en: 'Vehicle requests', tr: 'Araç talepleri'}, records.trips, [
      column({en: 'Plate', tr: 'Plaka'}, row => row.plate),
      column(labels.start, row => at(row.from_at)),
      column(labels.end, row => at(row.to_at)),
      column(labels.status, status),
      column({en: 'Destination', tr: 'Gidilecek yer'}, row => row.destination),
      column({en: 'Purpose', tr: 'Amaç'}, row => row.purpose, 40),
    ]),
    await ownReceiptsSheet(context),
    sheet({en: 'Inventory', tr: 'Zimmetler'}, records.inventory, [
      column({en: 'Item', tr: 'Demirbaş'}, row => row.title, 32),
      column({en: 'Serial no', tr: 'Seri no'}, row => row.serial_no),
      column({en: 'Handed over', tr: 'Teslim tarihi'}, row =>
        day(row.assigned_on),
      ),
      column(labels.status, row => statusNames[row.status][language]),
    ]),
    sheet({en: 'Evaluations', tr: 'Değerlendirmeler'}, records.evaluations, [
      column(labels.period, row => row.period),
      column({en: 'Average score', tr: 'Ortalama puan'}, row =>
        averageScore(row.scores),
      ),
      column({en: 'Comment', tr: 'Görüş'}, row => row.comment, 60),
    ]),
    sheet({en: 'Goals', tr: 'Hedefler'}, records.goals, [
      column(labels.title, row => row.title, 40),
      column(labels.date, row => day(row.target_date)),
      column({en: 'Progress (%)', tr: 'İlerleme (%)'}, row => row.progress),
    ]),
    sheet({en: 'Changes', tr: 'Değişiklikler'}, records.changes, [
      column(labels.date, row => at(row.created_at)),
      column(labels.description, row => row.summary[language], 80),
    ]),
  ];
  const name = {en: 'my-record', tr: 'özlük-bilgilerim'}[language];
  return xlsxDownload(name, sheets, language);
}
