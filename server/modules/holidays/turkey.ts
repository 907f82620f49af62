import {addDays} from '../../../contract/dates.ts';
import type {Holiday} from '../../../contract/holidays.ts';
import type {Phrase} from '../../../contract/language.ts';

type Day = Omit<Holiday, 'id'>;

/** Law 2429, as it has stood since 2017. */
const nationalDays: Record<string, Phrase> = {
  '01-01': {tr: 'Yılbaşı', en: 'New Year’s Day'},
  '04-23': {
    tr: 'Ulusal Egemenlik ve Çocuk Bayramı',
    en: 'National Sovereignty and Children’s Day',
  },
  '05-01': {tr: 'Emek ve Dayanışma Günü', en: 'Labour and Solidarity Day'},
  '05-19': {
    tr: 'Atatürk’ü Anma, Gençlik ve Spor Bayramı',
    en: 'Atatürk Commemoration, Youth and Sports Day',
  },
  '07-15': {
    tr: 'Demokrasi ve Millî Birlik Günü',
    en: 'Democracy and National Unity Day',
  },
  '08-30': {tr: 'Zafer Bayramı', en: 'Victory Day'},
};

const republicDay: Phrase = {tr: 'Cumhuriyet Bayramı', en: 'Republic Day'};
const ramadanFeast: Phrase = {tr: 'Ramazan Bayramı', en: 'Ramadan Feast'};
const sacrificeFeast: Phrase = {tr: 'Kurban Bayramı', en: 'Feast of Sacrifice'};

/** The first day of each feast, as far as the Diyanet's calendar is confirmed. */
const feasts: [year: number, ramadan: string, sacrifice: string][] = [
  [2017, '06-25', '09-01'],
  [2018, '06-15', '08-21'],
  [2019, '06-04', '08-11'],
  [2020, '05-24', '07-31'],
  [2021, '05-13', '07-20'],
  [2022, '05-02', '07-09'],
  [2023, '04-21', '06-28'],
  [2024, '04-10', '06-16'],
  [2025, '03-30', '06-06'],
  [2026, '03-20', '05-27'],
  [2027, '03-09', '05-16'],
  [2028, '02-26', '05-05'],
  [2029, '02-14', '04-24'],
  [2030, '02-04', '04-13'],
  [2031, '01-24', '04-02'],
  [2032, '01-14', '03-22'],
];

function withEve(first: string, length: number, names: Phrase): Day[] {
  return [
    {
      date: addDays(first, -1),
      names: {tr: `${names.tr} arifesi`, en: `Eve of ${names.en}`},
      half_day: true,
    },
    ...Array.from({length}, (_, offset) => ({
      date: addDays(first, offset),
      names,
      half_day: false,
    })),
  ];
}

/** Two can share a date. */
export function turkishHolidays(): Day[] {
  return feasts.flatMap(([year, ramadan, sacrifice]) => [
    ...Object.entries(nationalDays).map(([day, names]) => ({
      date: `${year}-${day}`,
      names,
      half_day: false,
    })),
    ...withEve(`${year}-10-29`, 1, republicDay),
    ...withEve(`${year}-${ramadan}`, 3, ramadanFeast),
    ...withEve(`${year}-${sacrifice}`, 4, sacrificeFeast),
  ]);
}
