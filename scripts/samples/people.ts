import writeXlsx from 'write-excel-file/node';
import {addDays, dayFirst} from '../../contract/dates.ts';

// Fictional people, for tests and the benchmark.

export interface SamplePerson {
  display_name: string;
  staff_no: string;
  /** Every fifth person has none. */
  email: string;
  hire_date: string;
  /** A staff number. Each manager has ten reports. */
  manager: string;
  opening_balance: number;
}

const firstNames =
  'Çağrı Işıl İbrahim Ömer Şule Gül Murat Elif Burak Zeynep Hakan Ayşe Uğur'.split(
    ' ',
  );
const surnames =
  'Yıldız Şahin Özkan Işık Ünal Doğan Erdem Güneş Koç Aydın Çelik'.split(' ');

const staffNo = (index: number): string => String(index + 1).padStart(5, '0');

/** Last person first, so that managers come after their reports. */
export function samplePeople(
  count: number,
  domain = 'sample.example',
): SamplePerson[] {
  return Array.from({length: count}, (_, index) => ({
    display_name: `${firstNames[index % firstNames.length]} ${surnames[index % surnames.length]}`,
    staff_no: staffNo(index),
    email: index % 5 === 4 ? '' : `person${index + 1}@${domain}`,
    hire_date: addDays('2005-01-03', (index * 37) % 7000),
    manager: index === 0 ? '' : staffNo(Math.floor((index - 1) / 10)),
    opening_balance: (index % 30) / 2,
  })).reverse();
}

const header = [
  'Ad Soyad',
  'Sicil No',
  'E-posta',
  'İşe Giriş Tarihi',
  'Yönetici',
  'Devreden İzin',
];

/** As Turkish Excel writes it: semicolons, day-first dates and decimal commas. */
export function peopleCsv(people: SamplePerson[]): Buffer {
  const rows = people.map(person => [
    person.display_name,
    person.staff_no,
    person.email,
    dayFirst(person.hire_date),
    person.manager,
    String(person.opening_balance).replace('.', ','),
  ]);
  return Buffer.from(
    [header, ...rows].map(row => `${row.join(';')}\r\n`).join(''),
  );
}

export function peopleXlsx(people: SamplePerson[]): Promise<Buffer> {
  const rows = people.map(person => [
    person.display_name,
    person.staff_no,
    person.email,
    {value: new Date(person.hire_date), format: 'dd.mm.yyyy'},
    person.manager,
    person.opening_balance,
  ]);
  return writeXlsx([header, ...rows]).toBuffer();
}
