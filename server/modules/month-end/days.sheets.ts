import {isEmployed} from '../../../contract/employment.ts';
import type {Language, Phrase} from '../../../contract/language.ts';
import type {CountedDay, WorkCalendar} from '../../../contract/leave-count.ts';
import {sheet, type Column, type Sheet} from '../../platform/sheets/sheets.ts';
import type {LeaveTypeRow} from '../../schema/tables/leave.ts';
import {sumOf} from './month-lines.ts';
import {
  nameColumns,
  recordColumns,
  type PersonsMonth,
} from './person-columns.ts';

const marks = {
  rest: {
    code: {en: 'OFF', tr: 'HT'},
    meaning: {en: 'Day off', tr: 'Hafta tatili'},
  },
  holiday: {
    code: {en: 'HOL', tr: 'RT'},
    meaning: {en: 'Holiday', tr: 'Resmî tatil'},
  },
  overtime: {
    code: {en: 'OT', tr: 'FM'},
    meaning: {
      en: 'Overtime in hours and minutes, on the date on which it began',
      tr: 'Fazla mesai (saat:dakika); başladığı güne yazılır',
    },
  },
  half: {
    code: {en: '½', tr: '½'},
    meaning: {en: 'Half a day', tr: 'Yarım gün'},
  },
  notEmployed: {
    code: {en: '×', tr: '×'},
    meaning: {en: 'Not employed on that date', tr: 'O tarihte çalışan değil'},
  },
};

const notes: Phrase[] = [
  {
    en: 'This file holds approved absences and overtime, not attendance. An empty day does not show that the person worked.',
    tr: 'Bu dosya onaylanmış izinleri ve fazla mesaileri içerir; devam kaydı değildir. Boş gün, kişinin çalıştığını göstermez.',
  },
  {
    en: 'Corrections are changes to months that were already sent. They are not part of the totals: add them.',
    tr: 'Düzeltmeler, daha önce gönderilen aylardaki değişikliklerdir. Toplamlara dahil değildir; ayrıca eklenmelidir.',
  },
];

/** A type's initials. Where those are taken, its code has more of the first word, and at last a number. */
export function leaveCodes(
  types: LeaveTypeRow[],
  language: Language,
): Map<string, string> {
  const taken = new Set(Object.values(marks).map(({code}) => code[language]));
  const codes = new Map<string, string>();
  for (const [index, {id, names}] of types.entries()) {
    const [first = '', ...others] =
      names[language].toLocaleUpperCase(language).match(/[\p{L}\p{N}’']+/gu) ??
      [];
    const last = others.at(-1)?.[0] ?? '';
    const code =
      [1, 2, 3]
        .map(length => first.slice(0, length) + last)
        .find(each => each && !taken.has(each)) ?? `#${index + 1}`;
    taken.add(code);
    codes.set(id, code);
  }
  return codes;
}

function asClock(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

interface Spelling {
  codes: Map<string, string>;
  language: Language;
}

/** A holiday is shown as one even on a day off, as its overtime is counted. */
function kindOf(calendar: WorkCalendar, date: string): CountedDay['kind'] {
  return calendar(date, true).kind === 'holiday'
    ? 'holiday'
    : calendar(date).kind;
}

function dayCell(
  {person, leave, overtime}: PersonsMonth,
  date: string,
  kind: CountedDay['kind'],
  {codes, language}: Spelling,
): string | null {
  const mark = (name: keyof typeof marks): string => marks[name].code[language];
  const parts: string[] = [];
  let daysTaken = 0;
  for (const {leave_type_id, dates} of leave) {
    const {days = 0, minutes = 0} = dates.find(day => day.date === date) ?? {};
    const code = codes.get(leave_type_id);
    if (minutes > 0) {
      parts.push(`${code} ${asClock(minutes)}`);
    } else if (days > 0) {
      parts.push(`${days < 1 ? mark('half') : ''}${code}`);
    }
    daysTaken += days;
  }
  if (!isEmployed(person, date)) {
    parts.push(mark('notEmployed'));
  } else if (kind === 'half_holiday') {
    parts.push(mark('half') + mark('holiday'));
  } else if (kind !== 'work' && daysTaken === 0) {
    parts.push(mark(kind));
  }
  const worked = sumOf(overtime, line =>
    line.date === date ? line.minutes : 0,
  );
  if (worked > 0) {
    parts.push(`${mark('overtime')} ${asClock(worked)}`);
  }
  return parts.join(' + ') || null;
}

/** People by days: the puantaj. */
export function daysSheet(
  months: PersonsMonth[],
  dates: string[],
  calendarOf: (workDays: number[] | null) => WorkCalendar,
  spelling: Spelling,
): Sheet {
  const weeks = new Map(
    months.map(({person}) => [String(person.work_days), person.work_days]),
  );
  const dayColumn = (date: string): Column<PersonsMonth> => {
    const kinds = new Map(
      [...weeks].map(([key, week]) => [key, kindOf(calendarOf(week), date)]),
    );
    const title = String(Number(date.slice(8)));
    return {
      title: {en: title, tr: title},
      width: 14,
      value: row =>
        dayCell(
          row,
          date,
          kinds.get(String(row.person.work_days)) ?? 'work',
          spelling,
        ),
    };
  };
  return sheet({en: 'Days', tr: 'Puantaj'}, months, [
    ...nameColumns,
    ...recordColumns,
    ...dates.map(dayColumn),
  ]);
}

export function keySheet(
  types: LeaveTypeRow[],
  {codes, language}: Spelling,
): Sheet {
  const rows = [
    ...notes.map(meaning => ({code: undefined, meaning})),
    ...types.map(({id, names}) => ({code: codes.get(id), meaning: names})),
    ...Object.values(marks).map(({code, meaning}) => ({
      code: code[language],
      meaning,
    })),
  ];
  return sheet({en: 'Key', tr: 'Açıklamalar'}, rows, [
    {title: {en: 'Code', tr: 'Kod'}, width: 8, value: row => row.code},
    {
      title: {en: 'Meaning', tr: 'Anlamı'},
      width: 110,
      value: row => row.meaning[language],
    },
  ]);
}
