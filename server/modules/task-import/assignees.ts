import {nameKey} from '../../../contract/departments.ts';
import {inEachLanguage} from '../../../contract/language.ts';
import {fold} from '../../../contract/text.ts';
import {indexBy} from '../../platform/index-by.ts';
import {wordsOf} from '../../platform/words.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import type {Findings, Place, Question} from '../sheet-import/findings.ts';

const mostOffered = 300;

/** Finds the colleagues that a cell names, by what the address book shows of them. */
export class Assignees {
  private readonly active: MemberRow[];
  private readonly byId: Map<string, MemberRow>;
  private readonly byName: Map<string, MemberRow[]>;
  private readonly byEmail: Map<string, MemberRow[]>;
  private readonly questions = new Map<string, Question>();

  constructor(
    people: MemberRow[],
    private readonly findings: Findings,
  ) {
    this.active = people.filter(({active}) => active);
    this.byId = new Map(people.map(person => [person.id, person]));
    this.byName = indexBy(this.active, ({display_name}) => fold(display_name));
    this.byEmail = indexBy(this.active, ({email}) => email);
  }

  private only(written: string): MemberRow | undefined {
    const found =
      this.byEmail.get(fold(written)) ?? this.byName.get(fold(written));
    return found?.length === 1 ? found[0] : undefined;
  }

  nameOf(id: string): string {
    return this.byId.get(id)?.display_name ?? '';
  }

  split(cell = ''): string[] {
    return this.only(cell) ? [cell] : cell.split(/\s*[,;]\s*/).filter(Boolean);
  }

  /** The names in a cell, without asking about any. */
  namesIn(cell: string | undefined): string[] {
    return this.split(cell).map(
      written => this.only(written)?.display_name ?? written,
    );
  }

  /** Those whose name is most like it come first, so that Trello's "aliak7" leads to Ali Ak. */
  private question(written: string): Question {
    const key = nameKey(written);
    const likeness = ({display_name}: MemberRow): number =>
      wordsOf(display_name).filter(word => key.includes(word)).length;
    const offered = this.active
      .map(person => ({person, rank: likeness(person)}))
      .sort((a, b) => b.rank - a.rank)
      .slice(0, mostOffered)
      .map(({person: {id, display_name, position, email}}) => ({
        value: id,
        label: inEachLanguage(() =>
          [display_name, position ?? email].filter(Boolean).join(' · '),
        ),
      }));
    return {
      key: `assignee:${fold(written)}`,
      text: {
        en: `Who gets the tasks of “${written}”?`,
        tr: `“${written}” adına yazılı görevler kime atansın?`,
      },
      options: [
        {value: 'nobody', label: {en: 'Nobody', tr: 'Kimseye'}},
        ...offered,
      ],
    };
  }

  private ask(place: Place, written: string): MemberRow | undefined {
    const question = this.questions.get(written) ?? this.question(written);
    this.questions.set(written, question);
    return this.byId.get(this.findings.ask(place, 'assignees', question) ?? '');
  }

  idsIn(place: Place, cell: string | undefined): string[] {
    const people = this.split(cell).map(
      written => this.only(written) ?? this.ask(place, written),
    );
    return [...new Set(people.flatMap(person => person?.id ?? []))];
  }
}
