import {fieldLabels} from '../../../contract/field-labels.ts';
import {
  inEachLanguage,
  type Language,
  type Phrase,
} from '../../../contract/language.ts';
import {sumDays} from '../../../contract/leave-count.ts';
import {dayTypes, type DayType} from '../../../contract/overtime.ts';
import {sheet, type Column, type Sheet} from '../../platform/sheets/sheets.ts';
import type {LeaveTypeRow} from '../../schema/tables/leave.ts';
import type {OvertimeLine} from '../../schema/tables/month-end.ts';
import {sumOf} from './month-lines.ts';
import {
  nameColumns,
  recordColumns,
  type PersonsMonth,
} from './person-columns.ts';

// Payroll programs read these sheets by position, so a new column goes at the end.

const units = {
  days: {en: 'days', tr: 'gün'},
  minutes: {en: 'minutes', tr: 'dakika'},
};

const overtimeNames: Record<DayType, Phrase> = {
  working_day: {en: 'Overtime on working days', tr: 'İş günü fazla mesaisi'},
  day_off: {en: 'Overtime on days off', tr: 'Hafta tatili mesaisi'},
  holiday: {en: 'Overtime on holidays', tr: 'Resmî tatil mesaisi'},
};

function withUnit(name: Phrase, unit: keyof typeof units): Phrase {
  return inEachLanguage(
    language => `${name[language]} (${units[unit][language]})`,
  );
}

function splitColumns<Row>(
  linesOf: (row: Row) => OvertimeLine[],
): Column<Row>[] {
  return dayTypes.map(type => ({
    title: withUnit(overtimeNames[type], 'minutes'),
    width: 34,
    value: row => sumOf(linesOf(row), line => line.minutes_by_day_type[type]),
  }));
}

function leaveTotal({id, names, unit}: LeaveTypeRow): Column<PersonsMonth> {
  const amount = unit === 'days' ? 'days' : 'minutes';
  return {
    title: withUnit(names, amount),
    width: 22,
    value: ({leave}) =>
      sumOf(leave, line =>
        line.leave_type_id === id ? sumOf(line.dates, day => day[amount]) : 0,
      ),
  };
}

/** A row for each person and a column for each type, the same every month. */
export function totalsSheet(
  months: PersonsMonth[],
  types: LeaveTypeRow[],
): Sheet {
  const minutesOf = ({overtime}: PersonsMonth): number =>
    sumOf(overtime, line => line.minutes);
  return sheet({en: 'Totals', tr: 'Toplamlar'}, months, [
    ...nameColumns,
    ...types.filter(({unit}) => unit === 'days').map(leaveTotal),
    {
      title: {en: 'Overtime (minutes)', tr: 'Fazla mesai (dakika)'},
      width: 22,
      value: minutesOf,
    },
    {
      title: {en: 'Overtime (hours)', tr: 'Fazla mesai (saat)'},
      value: row => Math.round(minutesOf(row) / 0.6) / 100,
    },
    ...splitColumns<PersonsMonth>(row => row.overtime),
    ...types.filter(({unit}) => unit === 'hours').map(leaveTotal),
    {
      title: {en: 'Lines under Corrections', tr: 'Düzeltme satırı sayısı'},
      width: 24,
      value: row => row.corrections.length,
    },
    ...recordColumns,
  ]);
}

function namesOf(
  types: LeaveTypeRow[],
  language: Language,
): Map<string | undefined, string> {
  return new Map(types.map(type => [type.id, type.names[language]]));
}

export function leaveSheet(
  months: PersonsMonth[],
  types: LeaveTypeRow[],
  language: Language,
): Sheet {
  const names = namesOf(types, language);
  const rows = months.flatMap(({person, leave}) =>
    leave.map(line => ({person, ...line})),
  );
  return sheet({en: 'Leave', tr: 'İzinler'}, rows, [
    ...nameColumns,
    {
      title: {en: 'Leave type', tr: 'İzin türü'},
      value: line => names.get(line.leave_type_id),
    },
    {title: fieldLabels.start, value: line => ({date: line.start})},
    {title: fieldLabels.end, value: line => ({date: line.end})},
    {
      title: {en: 'Days in this month', tr: 'Bu aya düşen gün'},
      value: line => sumDays(line.dates),
    },
    {title: {en: 'Days in all', tr: 'Toplam gün'}, value: line => line.days},
    {
      title: {
        en: 'Calendar days in this month',
        tr: 'Bu aya düşen takvim günü',
      },
      width: 28,
      value: line => sumOf(line.dates, day => day.calendar_days),
    },
    {title: {en: 'From', tr: 'Başlangıç saati'}, value: line => line.from_time},
    {title: {en: 'To', tr: 'Bitiş saati'}, value: line => line.to_time},
    {
      title: {en: 'Minutes', tr: 'Dakika'},
      value: line => sumOf(line.dates, day => day.minutes),
    },
    ...recordColumns,
  ]);
}

export function overtimeSheet(months: PersonsMonth[]): Sheet {
  const rows = months.flatMap(({person, overtime}) =>
    overtime.map(line => ({person, ...line})),
  );
  return sheet({en: 'Overtime', tr: 'Fazla mesailer'}, rows, [
    ...nameColumns,
    {title: fieldLabels.date, value: ({date}) => ({date})},
    {title: fieldLabels.start, value: line => line.start},
    {title: fieldLabels.end, value: line => line.end},
    {title: {en: 'Minutes', tr: 'Dakika'}, value: line => line.minutes},
    {title: fieldLabels.reason, width: 50, value: line => line.reason},
    ...splitColumns<OvertimeLine>(line => [line]),
    ...recordColumns,
  ]);
}

export function correctionsSheet(
  months: PersonsMonth[],
  types: LeaveTypeRow[],
  language: Language,
): Sheet {
  const names = namesOf(types, language);
  const rows = months.flatMap(({person, corrections}) =>
    corrections.map(line => ({person, ...line})),
  );
  return sheet({en: 'Corrections', tr: 'Düzeltmeler'}, rows, [
    ...nameColumns,
    {title: fieldLabels.date, value: ({date}) => ({date})},
    {
      title: {en: 'Type', tr: 'Tür'},
      width: 28,
      value: ({day_type, leave_type_id}) =>
        day_type ? overtimeNames[day_type][language] : names.get(leave_type_id),
    },
    {title: {en: 'Change in days', tr: 'Gün farkı'}, value: line => line.days},
    {
      title: {en: 'Change in calendar days', tr: 'Takvim günü farkı'},
      width: 24,
      value: line => line.calendar_days,
    },
    {
      title: {en: 'Change in minutes', tr: 'Dakika farkı'},
      value: line => line.minutes,
    },
    ...recordColumns,
  ]);
}
