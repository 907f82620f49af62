import {
  passesWorkplace,
  type WorkplaceFilter,
} from '../../../contract/departments.ts';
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
import {guide, guideName} from './template-guide.ts';
import {departmentWriter} from './workplaces.ts';

const sheetName: Phrase = {en: 'People', tr: 'Personel'};

interface Lookups {
  logins: Map<string, string>;
  departments: Departments;
  openingBalances: Map<string, number>;
}

function peopleSheet(
  people: MemberRow[],
  {logins, departments, openingBalances}: Lookups,
  language: Language,
): Sheet {
  const departmentName = departmentWriter(departments);
  const cellsOf = (person: MemberRow): Record<ImportColumn, Cell> => ({
    ...person,
    phone: person.phone_hidden ? null : person.phone,
    hire_date: person.hire_date && {date: person.hire_date},
    leaving_date: person.leaving_date && {date: person.leaving_date},
    department_id: departmentName(person.department_id),
    birth_date: person.birth_date && {date: person.birth_date},
    manager_id: logins.get(person.manager_id ?? ''),
    opening_balance: openingBalances.get(person.id),
    remaining_leave: null,
    ...valuesInWords(person, language),
  });
  return sheet(
    sheetName,
    people.map(cellsOf),
    // An export that is read back in must not start the balances again.
    importColumns
      .filter(column => people.length === 0 || column !== 'remaining_leave')
      .map(column => ({
        title: columnTitles[column],
        width: 22,
        value: cells => cells[column],
      })),
  );
}

export async function exportPeople(
  context: MemberReading,
  {format, ...workplace}: WorkplaceFilter & {format: 'xlsx' | 'csv'},
): Promise<Download> {
  const {language, caller} = context;
  const everyone = await allMemberRows(context, caller.org_id);
  const departments = await loadDepartments(context, caller.org_id);
  const people = peopleSheet(
    everyone.filter(person => passesWorkplace(departments, workplace, person)),
    {
      logins: new Map(everyone.map(({id, login}) => [id, login])),
      departments,
      openingBalances: await readOpeningBalances(context),
    },
    language,
  );
  const name = sheetName[language].toLowerCase();
  return format === 'csv'
    ? csvDownload(name, people, language)
    : xlsxDownload(name, [people], language);
}

export function peopleTemplate({language}: MemberReading): Promise<Download> {
  const help = sheet(guideName, importColumns, [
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
    [
      peopleSheet(
        [],
        {logins: new Map(), departments: new Map(), openingBalances: new Map()},
        language,
      ),
      help,
    ],
    language,
  );
}
