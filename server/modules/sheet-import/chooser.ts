import {nameKey} from '../../../contract/departments.ts';
import type {Phrase} from '../../../contract/language.ts';
import {indexBy} from '../../platform/index-by.ts';
import type {Findings, Place} from './findings.ts';

export interface Choice<Result> {
  value: string;
  label: Phrase;
  /** What else a cell may call it, besides its label. */
  names: string[];
  result: Result;
}

/** Gives nothing while its question is open. */
export type Chooser<Result> = (
  place: Place,
  written: string,
) => Result | undefined;

/** Gives the function that finds what a cell names, and asks once for each word that it does not know. */
export function chooser<Result>(
  findings: Findings,
  heading: string,
  choices: Choice<Result>[],
  question: (written: string) => Phrase,
): Chooser<Result> {
  const byName = indexBy(
    choices.flatMap(choice =>
      [
        ...new Set(
          [...Object.values(choice.label), ...choice.names].map(nameKey),
        ),
      ].map(key => ({key, choice})),
    ),
    ({key}) => key,
  );
  const byValue = new Map(choices.map(choice => [choice.value, choice]));
  return (place, written) => {
    const [known, ...others] = byName.get(nameKey(written)) ?? [];
    if (known && others.length === 0) {
      return known.choice.result;
    }
    const key = `${heading}:${nameKey(written)}`;
    const answer = findings.ask(place, heading, {
      key,
      text: question(written),
      options: choices,
    });
    return byValue.get(answer ?? '')?.result;
  };
}
