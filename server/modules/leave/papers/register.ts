import {dayFirst} from '../../../../contract/dates.ts';
import type {ParsedInputOf} from '../../../../contract/endpoint.ts';
import {
  formatNumber,
  type Language,
  type Phrase,
} from '../../../../contract/language.ts';
import type {leaveRecordApi} from '../../../../contract/leave-records.ts';
import type {GapCause} from '../../../../contract/leave-service.ts';
import type {MemberReading} from '../../../platform/context.ts';
import {Download} from '../../../platform/http/download.ts';
import {brokenRule, found} from '../../../platform/http/refusal.ts';
import {
  sheet,
  xlsxDownload,
  type Cell,
  type Column,
} from '../../../platform/sheets/sheets.ts';
import {todayOf} from '../../../platform/today.ts';
import {workerPool} from '../../../platform/workers/worker-pool.ts';
import {loadMemberRow} from '../../members/members.queries.ts';
import {loadOrganisation} from '../../organisations/organisations.queries.ts';
import {everyMemberId, type BalanceFacts} from '../balance-facts.queries.ts';
import {eachPersonsFacts, recordsOf} from '../balance-records.ts';
import {
  registerOf,
  type RegisteredLeave,
  type RegisterYear,
} from './register-rows.ts';
import type {RegisterTasks} from './register.worker.ts';

type Person = BalanceFacts['member'];

/** A year is spelt out on its first line only, so that its days are summed once. */
interface Line {
  person: Person;
  year?: RegisterYear;
  leave?: RegisteredLeave;
}

const title: Phrase = {
  en: 'Annual leave register',
  tr: 'Yıllık Ücretli İzin Kayıt Belgesi',
};

const dated = (date: string | null | undefined): Cell => date && {date};

const headColumns: Column<Pick<Line, 'person'>>[] = [
  {
    title: {en: 'Name', tr: 'Adı soyadı'},
    width: 26,
    value: ({person}) => person.display_name,
  },
  {
    title: {en: 'Staff no', tr: 'Sicil no'},
    value: ({person}) => person.staff_no,
  },
  {
    title: {en: 'National id', tr: 'T.C. kimlik no'},
    value: ({person}) => person.national_id,
  },
  {
    title: {en: 'Hire date', tr: 'İşe giriş tarihi'},
    value: ({person}) => dated((person.earlier_spells[0] ?? person).hire_date),
  },
];

const causes: [GapCause, Phrase][] = [
  ['sickness', {en: 'Sickness', tr: 'Hastalık'}],
  ['military', {en: 'Military service', tr: 'Askerlik'}],
  ['force_majeure', {en: 'Force majeure', tr: 'Zorlayıcı sebep'}],
  ['absence', {en: 'Absence', tr: 'Devamsızlık'}],
  ['break', {en: 'Break in service', tr: 'Hizmete ara verme'}],
  ['other', {en: 'Unpaid leave, other', tr: 'Ücretsiz izin, diğer'}],
];

const lineColumns: Column<Line>[] = [
  {
    title: {en: 'Previous entitlement', tr: 'Önceki hak ediş tarihi'},
    width: 13,
    value: ({year}) => dated(year?.from),
  },
  ...causes.map(([cause, {en, tr}]) => ({
    title: {en: `${en} (not counted)`, tr: `${tr} (sayılmayan)`},
    width: 12,
    value: ({year}: Line) => year?.uncounted?.[cause],
  })),
  {
    title: {en: 'Entitlement date', tr: 'Hak ediş tarihi'},
    width: 13,
    value: ({year}) => dated(year?.date),
  },
  {
    title: {en: 'Years of service', tr: 'Kıdem yılı'},
    width: 9,
    value: ({year}) => year?.completed,
  },
  {
    title: {en: 'Days earned', tr: 'Hak edilen gün'},
    width: 9,
    value: ({year}) => year?.earned,
  },
  {
    title: {en: 'Leave from', tr: 'İzin başlangıcı'},
    width: 13,
    value: ({leave}) => dated(leave?.start),
  },
  {
    title: {en: 'Leave until', tr: 'İzin bitişi'},
    width: 13,
    value: ({leave}) => dated(leave?.end),
  },
  {
    title: {en: 'Days taken', tr: 'Kullanılan gün'},
    width: 10,
    value: ({leave}) => leave?.days,
  },
  {
    title: {en: 'Road leave', tr: 'Yol izni'},
    width: 8,
    value: ({leave}) => leave?.road_days || null,
  },
  {
    title: {en: 'Signature', tr: 'İşçinin imzası'},
    width: 20,
    value: () => null,
  },
];

function linesOf(facts: BalanceFacts, today: string): Line[] {
  const person = facts.member;
  const annual = found(recordsOf(facts)[0]);
  return registerOf(facts, annual, today).flatMap(year => [
    {person, year, leave: year.leaves[0]},
    ...year.leaves.slice(1).map(leave => ({person, leave})),
  ]);
}

function printed(cell: Cell, language: Language): string {
  if (typeof cell === 'number') {
    return formatNumber(cell, language);
  }
  return (typeof cell === 'string' ? cell : cell && dayFirst(cell.date)) ?? '';
}

const inWorker = workerPool<RegisterTasks>('register', import.meta.url);

async function asPdf(
  context: MemberReading,
  people: {person: Person; lines: Line[]}[],
): Promise<Buffer> {
  const {language, caller} = context;
  const content = await inWorker('drawRegisters', {
    title: title[language],
    organisation: (await loadOrganisation(context, caller.org_id)).name,
    columns: lineColumns.map(column => ({
      title: column.title[language],
      width: column.width ?? 0,
    })),
    registers: people.map(({person, lines}) => ({
      head: headColumns.map(column => [
        column.title[language],
        printed(column.value({person}), language),
      ]),
      rows: lines.map(line =>
        lineColumns.map(column => printed(column.value(line), language)),
      ),
    })),
  });
  return Buffer.from(content);
}

export async function printRegister(
  context: MemberReading,
  {
    format,
    membership_id,
    ...workplace
  }: ParsedInputOf<typeof leaveRecordApi.register>,
): Promise<Download> {
  const {caller, language} = context;
  const today = todayOf(context);
  const one =
    membership_id &&
    (await loadMemberRow(context, caller.org_id, membership_id));
  const ids = one
    ? [one.id]
    : await everyMemberId(context, caller.org_id, workplace);
  if (ids.length === 0) {
    throw brokenRule('nobody_chosen', {
      en: 'Nobody works in the chosen department or site.',
      tr: 'Seçilen departmanda ya da iş yerinde çalışan yok.',
    });
  }
  const people = [];
  for await (const facts of eachPersonsFacts(context, caller.org_id, ids)) {
    people.push({person: facts.member, lines: linesOf(facts, today)});
  }
  const name = `${title[language]} ${one ? one.display_name : today}`;
  if (format === 'pdf') {
    const file = {name: `${name}.pdf`, mime: 'application/pdf'};
    return new Download(await asPdf(context, people), file);
  }
  const table = sheet(
    {en: 'Register', tr: 'İzin kayıtları'},
    people.flatMap(({lines}) => lines),
    [...headColumns, ...lineColumns.map(column => ({...column, width: 24}))],
  );
  return xlsxDownload(name, [table], language);
}
