import {fold} from '../../../contract/text.ts';
import type {SheetRow} from '../../platform/sheets/reading/read-sheet.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import {finderOf} from '../people-import/identities.ts';
import type {Findings, Question} from '../sheet-import/findings.ts';
import type {LeaveFields} from './leave-sheet.ts';

const identifiers = [
  'national_id',
  'staff_no',
  'email',
  'display_name',
] as const;

const mostOffered = 20;

function whose(written: string, candidates: MemberRow[]): Question {
  return {
    key: `person:${fold(written)}`,
    text: {
      en:
        candidates.length > 0
          ? `Whose leave is written as “${written}”?`
          : `“${written}” is not among the saved people. Import them first, or leave their rows out.`,
      tr:
        candidates.length > 0
          ? `“${written}” adına yazılı izinler kimin?`
          : `“${written}” kayıtlı kişiler arasında yok. Önce kişiyi ekleyin ya da satırlarını aktarmayın.`,
    },
    options: [
      ...candidates
        .slice(0, mostOffered)
        .map(({id, display_name, staff_no, login}) => {
          const label = `${display_name} (${staff_no ?? login})`;
          return {value: id, label: {en: label, tr: label}};
        }),
      {
        value: 'skip',
        label: {en: 'Leave these rows out', tr: 'Bu satırlar aktarılmasın'},
      },
    ],
  };
}

/** A row is someone's only if every name and number in it fits them, and nobody else. */
export function ownerFinder(
  people: MemberRow[],
  findings: Findings,
): (row: SheetRow<LeaveFields>) => MemberRow | undefined {
  const find = finderOf(people);
  return row => {
    const given = identifiers.flatMap(field => {
      const value = row.fields[field];
      return value ? {field, value, holders: find[field](value)} : [];
    });
    if (!given[0]) {
      findings.complain(row, 'display_name', {
        en: 'The row does not say whose leave it is.',
        tr: 'Satırda iznin kime ait olduğu yazmıyor.',
      });
      return undefined;
    }
    const candidates = [...new Set(given.flatMap(({holders}) => holders))];
    const fitting = candidates.filter(person =>
      given.every(
        ({field, holders}) =>
          holders.includes(person) || (!person[field] && holders.length === 0),
      ),
    );
    if (fitting.length === 1) {
      return fitting[0];
    }
    const written = given
      .map(({value}) => value)
      .reverse()
      .join(', ');
    const answer = findings.ask(
      row,
      given[0].field,
      whose(written, candidates),
    );
    return candidates.find(({id}) => id === answer);
  };
}
