import {inEachLanguage, type Phrase} from '../../../contract/language.ts';
import {fold} from '../../../contract/text.ts';
import {indexBy} from '../../platform/index-by.ts';
import type {SheetRow} from '../../platform/sheets/reading/read-sheet.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import {
  placeInWords,
  type Findings,
  type Question,
} from '../sheet-import/findings.ts';
import type {PersonFields} from './people-sheet.ts';

type Row = SheetRow<PersonFields>;

/** Keeps a file in which everyone has one name from taking quadratic time. */
const mostNamesakes = 20;

/** Another staff number does not, since it may be a correction. Nor does a leaver's later hire date. */
function tellsApart(saved: MemberRow, fields: PersonFields): boolean {
  const differs = (
    field: 'national_id' | 'birth_date' | 'email' | 'login' | 'hire_date',
  ): boolean =>
    Boolean(saved[field] && fields[field] && saved[field] !== fields[field]);
  return (
    differs('national_id') ||
    differs('birth_date') ||
    differs('login') ||
    (saved.active && (differs('email') || differs('hire_date')))
  );
}

function described({staff_no, login, active}: MemberRow): Phrase {
  return {
    en: [staff_no && `staff no ${staff_no}`, login, !active && 'has left']
      .filter(Boolean)
      .join(', '),
    tr: [staff_no && `sicil no ${staff_no}`, login, !active && 'ayrılmış']
      .filter(Boolean)
      .join(', '),
  };
}

const answerFor = (namesakes: MemberRow[], person: MemberRow): string =>
  namesakes.length === 1 ? 'same' : person.id;

function whoIs(row: Row, namesakes: MemberRow[]): Question {
  const {display_name, staff_no, email} = row.fields;
  const name = [display_name, staff_no ?? email].filter(Boolean).join(', ');
  const place = placeInWords(row);
  return {
    key: `person:${row.sheet ?? ''}:${row.row}`,
    text: {
      en: `${place.en} (${name}): someone of this name is already saved. Who is this?`,
      tr: `${place.tr} (${name}): bu adla kayıtlı biri zaten var. Bu kişi kim?`,
    },
    options: [
      ...namesakes.map(person => ({
        value: answerFor(namesakes, person),
        label: inEachLanguage(
          language =>
            `${{en: 'The saved person', tr: 'Kayıtlı kişi'}[language]} (${described(person)[language]})`,
        ),
      })),
      {value: 'new', label: {en: 'Someone new', tr: 'Yeni biri'}},
    ],
  };
}

function whoAreAll(count: number): Question {
  return {
    key: 'namesakes',
    text: {
      en: `${count} rows have the name of a saved person. Answer for all at once, or one by one below.`,
      tr: `${count} satırdaki ad, kayıtlı birinin adıyla aynı. Hepsini birden ya da aşağıda tek tek yanıtlayın.`,
    },
    options: [
      {
        value: 'same',
        label: {en: 'They are the saved people', tr: 'Kayıtlı kişiler'},
      },
      {value: 'new', label: {en: 'They are all new', tr: 'Hepsi yeni'}},
    ],
  };
}

/**
 * A row that matched nobody may still be a saved person whom no other row is
 * about, under a corrected staff number. Gives the rows for which the user says so.
 */
export function settleNamesakes(
  unmatched: Row[],
  unclaimed: MemberRow[],
  findings: Findings,
): Map<Row, MemberRow | undefined> {
  const byName = indexBy(unclaimed, person => fold(person.display_name));
  const doubtful = unmatched
    .map(row => ({
      row,
      namesakes: (byName.get(fold(row.fields.display_name)) ?? [])
        .slice(0, mostNamesakes)
        .filter(person => !tellsApart(person, row.fields)),
    }))
    .filter(({namesakes}) => namesakes.length > 0);
  const forAll =
    doubtful.length > 2
      ? findings.offer(whoAreAll(doubtful.length))
      : undefined;
  return new Map(
    doubtful.map(({row, namesakes}) => {
      const answer = findings.ask(
        row,
        'display_name',
        whoIs(row, namesakes),
        forAll,
      );
      return [
        row,
        namesakes.find(person => answerFor(namesakes, person) === answer),
      ];
    }),
  );
}
