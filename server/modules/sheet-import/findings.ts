import {
  inEachLanguage,
  type Language,
  type Phrase,
} from '../../../contract/language.ts';
import {
  importLimits,
  type ImportChoices,
  type ImportProblem,
  type ImportQuestion,
  type RowPlace,
  type SheetReport,
} from '../../../contract/sheet-import.ts';
import {brokenRule} from '../../platform/http/refusal.ts';
import type {
  ReadSheet,
  SheetRow,
} from '../../platform/sheets/reading/read-sheet.ts';

export type Place = Omit<SheetRow<never>, 'fields'>;

export interface Question {
  key: string;
  text: Phrase;
  options: {value: string; label: Phrase}[];
}

const problemsInMessage = 5;

export function placeInWords({sheet, row}: RowPlace): Phrase {
  const before = sheet ? `${sheet}, ` : '';
  return {
    en: `${before}${sheet ? 'row' : 'Row'} ${row}`,
    tr: `${before}${row}. satır`,
  };
}

/** What stands in the way of an import, and what its user is asked. */
export class Findings {
  private readonly problems: ImportProblem[];
  private readonly questions = new Map<string, ImportQuestion>();

  constructor(
    private readonly sheet: ReadSheet<unknown>,
    private readonly answers: ImportChoices['answers'],
    private readonly language: Language,
  ) {
    this.problems = [...sheet.problems];
  }

  complain(
    place: Place,
    heading: string,
    phrase: Phrase,
    question?: string,
  ): void {
    this.problems.push({
      sheet: place.sheet,
      row: place.row,
      column: place.titles[heading] ?? null,
      message: phrase[this.language],
      question,
    });
  }

  /** Shows a question that may be left open, and gives its answer. */
  offer({key, text, options}: Question, fallback?: string): string | undefined {
    const given = this.answers?.[key] ?? fallback;
    const answer = options.find(({value}) => value === given)?.value;
    this.questions.set(key, {
      key,
      text: text[this.language],
      options: options.map(({value, label}) => ({
        value,
        label: label[this.language],
      })),
      answer: answer ?? null,
    });
    return answer;
  }

  /** Gives the answer. An open question is a problem of the first row that raises it. */
  ask(
    place: Place,
    heading: string,
    question: Question,
    fallback?: string,
  ): string | undefined {
    const earlier = this.questions.get(question.key);
    if (earlier) {
      return earlier.answer ?? undefined;
    }
    const answer = this.offer(question, fallback);
    if (answer === undefined) {
      this.complain(place, heading, question.text, question.key);
    }
    return answer;
  }

  private inOrder(): ImportProblem[] {
    const sheets = this.sheet.layout.sheets.map(({name}) => name);
    const rank = ({sheet}: RowPlace): number => sheets.indexOf(sheet ?? '');
    return this.problems.toSorted((a, b) => rank(a) - rank(b) || a.row - b.row);
  }

  report(): Omit<SheetReport, 'dry_run' | 'added' | 'unchanged'> {
    const {layout} = this.sheet;
    const questions = [...this.questions.values()];
    // Past the limit, answered questions make room for open ones.
    const listed =
      questions.length > importLimits.listed
        ? questions.toSorted((a, b) => Number(!b.answer) - Number(!a.answer))
        : questions;
    return {
      problem_count: this.problems.length,
      problems: this.inOrder().slice(0, importLimits.listed),
      questions: listed.slice(0, importLimits.listed),
      ignored_columns: layout.columns
        .filter(({holds}) => !holds)
        .map(({title}) => title),
      layout,
    };
  }

  /** A file with any problem saves nothing. */
  refuseIfAny(): void {
    if (this.problems.length === 0) {
      return;
    }
    const more = this.problems.length - problemsInMessage;
    const start = {en: 'Nothing was saved.', tr: 'Hiçbir şey kaydedilmedi.'};
    const end = {
      en: `There are ${more} more problems.`,
      tr: `${more} sorun daha var.`,
    };
    const first = this.inOrder().slice(0, problemsInMessage);
    const phrase = inEachLanguage(language =>
      [
        start[language],
        ...first.map(
          problem =>
            `${placeInWords(problem)[language]}${problem.column ? `, ${problem.column}` : ''}: ${problem.message}`,
        ),
        ...(more > 0 ? [end[language]] : []),
      ].join(' '),
    );
    throw brokenRule('import_problems', phrase);
  }
}

/** The reply to a saved import is kept for repeats of the request, so it holds nothing from the file's rows. */
export function withoutRows<Report extends SheetReport>(
  report: Report,
): Report {
  const layout = {
    sheets: report.layout.sheets,
    columns: [],
    slashed_date: null,
  };
  return {...report, questions: [], layout};
}
