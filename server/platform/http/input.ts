import type * as z from 'zod';
import {fieldLabels} from '../../../contract/field-labels.ts';
import {inEachLanguage, type Phrase} from '../../../contract/language.ts';
import {checkInput} from '../../../contract/validation.ts';
import {Refusal} from './refusal.ts';

/** Gives the parsed input, or refuses it with a message that names each field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  labels: Record<string, Phrase> = {},
): z.output<Schema> {
  const en = checkInput(schema, input, 'en');
  if (en.ok) {
    return en.value;
  }
  const tr = checkInput(schema, input, 'tr');
  const problems = Object.entries(en.fields).map(
    ([path, message]): [string, Phrase] => [
      path,
      {en: message, tr: (!tr.ok && tr.fields[path]) || message},
    ],
  );
  const known: Record<string, Phrase> = {...fieldLabels, ...labels};
  const summary = inEachLanguage(language =>
    problems
      .map(([path, phrase]) => {
        const [name = ''] = path.split('.');
        const label = known[name]?.[language] ?? name;
        return label ? `${label}: ${phrase[language]}` : phrase[language];
      })
      .join(' '),
  );
  throw new Refusal(
    422,
    'invalid_input',
    summary,
    Object.fromEntries(problems),
  );
}
