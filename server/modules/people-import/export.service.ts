import {type Language, type Phrase} from '../../../contract/language.ts';
import {
  columnTitles,
  importColumns,
  type ImportColumn,
} from '../../../contract/people-import.ts';
import type {MemberReading} from '../../platform/context.ts';
import type {Download} from '../../platform/http/download.ts';
import {
  loadDepartments,
  type Departments,
} from '../departments/departments.queries.ts';
import {readOpeningBalances} from '../leave/opening-balances.ts';
import {allMemberRows} from '../members/members.queries.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import {
  csvDownload,
  sheet,
  xlsxDownload,
  type Cell,
  type Sheet,
} from '../../platform/sheets/sheets.ts';
import {valuesInWords} from './person-values.ts';
import {departmentWriter} from './workplaces.ts';

const sheetName: Phrase = {en: 'People', tr: 'Personel'};

const guide: Record<ImportColumn, Phrase> = {
  display_name: {
    en: 'Required. Every other column may be left empty or removed.',
    tr: 'Zorunlu. Diğer sütunlar boş bırakılabilir ya da silinebilir.',
  },
  email: {
    en: 'The person signs in with it. Without one they get a user name.',
    tr: 'Kişi bu adresle giriş yapar. Adresi olmayana kullanıcı adı verilir.',
  },
  staff_no: {
    en: 'As on the payslips. Format the column as text to keep leading zeros.',
    tr: 'Bordroda yazdığı gibi. Baştaki sıfırlar için sütunu metin olarak biçimlendirin.',
  },
  position: {en: 'Shown in the address book.', tr: 'Rehberde görünür.'},
  national_id: {
    en: 'The 11 digits of a Turkish national id. Only the person and administrators see it.',
    tr: '11 haneli numara. Yalnızca kişinin kendisi ve kurum yöneticileri görür.',
  },
  department_id: {
    en: 'A new name adds the department. For one inside another: Production > Welding.',
    tr: 'Yeni bir ad yazarsanız departman eklenir. Alt departman için: Üretim > Kaynak.',
  },
  site: {
    en: 'The factory, branch or office.',
    tr: 'Çalıştığı fabrika, şube ya da ofis.',
  },
  leaving_date: {
    en: 'The last day of employment. The person is deactivated after it.',
    tr: 'Son çalışma günü. Kişi bu tarihten sonra pasife alınır.',
  },
  hire_date: {
    en: 'Day first: 31.12.2024. It decides the annual leave entitlement.',
    tr: '31.12.2024 biçiminde. Yıllık izin hakkı buna göre hesaplanır.',
  },
  birth_date: {en: 'Day first: 31.12.1990.', tr: '31.12.1990 biçiminde.'},
  manager_id: {
    en: 'Their e-mail address or staff number. The manager may be on any row.',
    tr: 'Yöneticinin e-postası ya da sicil numarası. Yönetici herhangi bir satırda olabilir.',
  },
  opening_balance: {
    en: 'Annual leave left from earlier years, in whole or half days.',
    tr: 'Önceki yıllardan kalan yıllık izin; tam ya da yarım gün olarak.',
  },
  phone: {en: 'Shown in the address book.', tr: 'Rehberde görünür.'},
  roles: {
    en: 'Manager, Quality or Administrator, separated by commas.',
    tr: 'Yönetici, Kalite ya da Kurum yöneticisi; virgülle ayırın.',
  },
  work_days: {
    en: 'Only where they differ from the organisation’s: Mon-Sat.',
    tr: 'Yalnızca kurumunkinden farklıysa: Pzt-Cmt.',
  },
  login: {
    en: 'Only to choose it yourself.',
    tr: 'Yalnızca kendiniz belirlemek isterseniz.',
  },
  active: {
    en: 'No for someone who has left.',
    tr: 'İşten ayrılanlar için Hayır.',
  },
};

function peopleSheet(
  people: MemberRow[],
  departments: Departments,
  openingBalances: Map<string, number>,
  language: Language,
): Sheet {
  const logins = new Map(people.map(person => [person.id, person.login]));
  const departmentName = departmentWriter(departments);
  const cellsOf = (person: MemberRow): Record<ImportColumn, Cell> => ({
    ...person,
    hire_date: person.hire_date && {date: person.hire_date},
    leaving_date: person.leaving_date && {date: person.leaving_date},
    department_id: departmentName(person.department_id),
    birth_date: person.birth_date && {date: person.birth_date},
    manager_id: logins.get(person.manager_id ?? ''),
    opening_balance: openingBalances.get(person.id),
    ...valuesInWords(person, language),
  });
  return sheet(
    sheetName,
    people.map(cellsOf),
    importColumns.map(column => ({
      title: columnTitles[column],
      width: 22,
      value: cells => cells[column],
    })),
  );
}

export async function exportPeople(
  context: MemberReading,
  {format}: {format: 'xlsx' | 'csv'},
): Promise<Download> {
  const {language, caller} = context;
  const people = peopleSheet(
    await allMemberRows(context, caller.org_id),
    await loadDepartments(context, caller.org_id),
    await readOpeningBalances(context),
    language,
  );
  const name = sheetName[language].toLowerCase();
  return format === 'csv'
    ? csvDownload(name, people, language)
    : xlsxDownload(name, [people], language);
}

export function peopleTemplate({language}: MemberReading): Promise<Download> {
  const help = sheet({en: 'Guide', tr: 'Açıklamalar'}, importColumns, [
    {
      title: {en: 'Column', tr: 'Sütun'},
      width: 22,
      value: column => columnTitles[column][language],
    },
    {
      title: {en: 'What to write', tr: 'Ne yazılır'},
      width: 90,
      value: column => guide[column][language],
    },
  ]);
  const name = language === 'tr' ? 'personel-sablonu' : 'people-template';
  return xlsxDownload(
    name,
    [peopleSheet([], new Map(), new Map(), language), help],
    language,
  );
}
