import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import {fieldLabels} from '../../../contract/field-labels.ts';
import {inEachLanguage, type Language} from '../../../contract/language.ts';
import type {monthEndApi, MonthEndSheet} from '../../../contract/month-end.ts';
import type {MemberReading} from '../../platform/context.ts';
import type {Download} from '../../platform/http/download.ts';
import type {LeaveTypeRow} from '../../schema/tables/leave.ts';
import {loadLeaveTypes} from '../leave/types.queries.ts';
import {
  csvDownload,
  sheet,
  xlsxDownload,
  type Column,
  type Sheet,
} from '../../platform/sheets/sheets.ts';
import {
  everyoneOnRecord,
  loadMonth,
  type Month,
  type Whose,
} from './month-end.queries.ts';

const person: Column<Whose>[] = [
  {
    title: {en: 'Staff no', tr: 'Sicil no'},
    width: 12,
    value: row => row.staff_no,
  },
  {title: fieldLabels.display_name, width: 28, value: row => row.display_name},
];

function tally<Line>(
  lines: Line[],
  keyOf: (line: Line) => string,
  amountOf: (line: Line) => number,
): (key: string) => number {
  const sums = new Map<string, number>();
  for (const line of lines) {
    sums.set(keyOf(line), (sums.get(keyOf(line)) ?? 0) + amountOf(line));
  }
  return key => sums.get(key) ?? 0;
}

/** A row for each person and a column for each type, the same every month. */
function totalsSheet(
  {leave, overtime}: Month,
  everyone: (Whose & {active: boolean})[],
  types: LeaveTypeRow[],
): Sheet {
  const daysOf = tally(
    leave,
    line => line.membership_id + line.leave_type_id,
    line => line.days_in_month,
  );
  const minutesOf = tally(
    overtime,
    line => line.membership_id,
    line => line.minutes,
  );
  const named = new Set(
    [...leave, ...overtime].map(line => line.membership_id),
  );
  const rows = everyone.filter(
    row => row.active || named.has(row.membership_id),
  );
  const unit = {en: 'days', tr: 'gün'};
  return sheet<Whose>({en: 'Totals', tr: 'Toplamlar'}, rows, [
    ...person,
    ...types.map<Column<Whose>>(({id, names}) => ({
      title: inEachLanguage(
        language => `${names[language]} (${unit[language]})`,
      ),
      width: 22,
      value: row => daysOf(row.membership_id + id),
    })),
    {
      title: {en: 'Overtime (minutes)', tr: 'Fazla mesai (dakika)'},
      width: 22,
      value: row => minutesOf(row.membership_id),
    },
    {
      title: {en: 'Overtime (hours)', tr: 'Fazla mesai (saat)'},
      value: row => Math.round(minutesOf(row.membership_id) / 0.6) / 100,
    },
  ]);
}

function leaveSheet(
  {leave}: Month,
  types: LeaveTypeRow[],
  language: Language,
): Sheet {
  const names = new Map(types.map(type => [type.id, type.names[language]]));
  return sheet({en: 'Leave', tr: 'İzinler'}, leave, [
    ...person,
    {
      title: {en: 'Leave type', tr: 'İzin türü'},
      value: line => names.get(line.leave_type_id),
    },
    {title: fieldLabels.start, value: line => ({date: line.start})},
    {title: fieldLabels.end, value: line => ({date: line.end})},
    {
      title: {en: 'Days in this month', tr: 'Bu aya düşen gün'},
      value: line => line.days_in_month,
    },
    {title: {en: 'Days in all', tr: 'Toplam gün'}, value: line => line.days},
    {
      title: {
        en: 'Calendar days in this month',
        tr: 'Bu aya düşen takvim günü',
      },
      width: 28,
      value: line => line.calendar_days_in_month,
    },
  ]);
}

function overtimeSheet({overtime}: Month): Sheet {
  return sheet({en: 'Overtime', tr: 'Fazla mesailer'}, overtime, [
    ...person,
    {title: fieldLabels.date, value: ({date}) => ({date})},
    {title: fieldLabels.start, value: line => line.start},
    {title: fieldLabels.end, value: line => line.end},
    {title: {en: 'Minutes', tr: 'Dakika'}, value: line => line.minutes},
    {title: fieldLabels.reason, width: 50, value: line => line.reason},
  ]);
}

export async function exportMonth(
  context: MemberReading,
  {period, format, sheet: wanted}: ParsedInputOf<typeof monthEndApi.file>,
): Promise<Download> {
  const {caller, language} = context;
  const month = await loadMonth(context, period);
  const types = await loadLeaveTypes(context, caller.org_id);
  const sheets: Record<MonthEndSheet, Sheet> = {
    totals: totalsSheet(month, await everyoneOnRecord(context), types),
    leave: leaveSheet(month, types, language),
    overtime: overtimeSheet(month),
  };
  const name = `${{en: 'Month-end', tr: 'Ay sonu'}[language]} ${period}`;
  const one = sheets[wanted];
  return format === 'xlsx'
    ? xlsxDownload(name, Object.values(sheets), language)
    : csvDownload(`${name} ${one.name[language]}`, one, language);
}
