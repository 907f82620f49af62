import {useTranslation} from 'react-i18next';
import type {EditEndpoint, FieldValues} from '../../contract/edits.ts';
import {fieldLabels} from '../../contract/field-labels.ts';
import {date, id, instant} from '../../contract/fields.ts';
import type {Phrase} from '../../contract/language.ts';
import {useAskWhichToKeep} from '../context/clashes';
import {useLanguage} from '../context/language';
import {useDirectory} from '../store/session';
import {useFormat} from './use-format';

/** A field's value in words. `undefined` leaves it to the usual wording. */
export type ValueText = (name: string, value: unknown) => string | undefined;

function useUsualText(): (name: string, value: unknown) => string {
  const {t} = useTranslation();
  const format = useFormat();
  const {nameOf} = useDirectory();
  const ofString = (text: string): string => {
    if (id.safeParse(text).success) {
      return nameOf(text);
    }
    if (date.safeParse(text).success) {
      return format.date(text);
    }
    return instant.safeParse(text).success ? format.dateTime(text) : text;
  };
  return function textOf(name, value): string {
    switch (typeof value) {
      case 'string':
        return ofString(value);
      case 'number':
        return name === 'work_days'
          ? format.weekday(value)
          : format.number(value);
      case 'boolean':
        return t(value ? 'common.yes' : 'common.no');
      default:
        return Object.values(value ?? {})
          .map(part => textOf(name, part))
          .join(', ');
    }
  };
}

type SettleClash = <Input extends {base?: FieldValues}>(
  input: Input,
  current: FieldValues,
) => Promise<Input | undefined>;

/**
 * Shows both values of each field that clashes, and gives the edit to send in
 * place of `input`. Gives nothing if the user backs out.
 */
export function useSettleClash(
  {labels}: Pick<EditEndpoint, 'labels'>,
  ownText?: ValueText,
): SettleClash {
  const language = useLanguage();
  const ask = useAskWhichToKeep();
  const usualText = useUsualText();
  const known: Record<string, Phrase> = {...fieldLabels, ...labels};
  const textOf = (name: string, value: unknown): string =>
    ownText?.(name, value) ?? usualText(name, value);
  return async (input, current) => {
    const keptAsSaved = await ask(
      Object.entries(current).map(([name, value]) => ({
        name,
        label: known[name]?.[language] ?? name,
        mine: textOf(name, Reflect.get(input, name)),
        theirs: textOf(name, value),
      })),
    );
    return (
      keptAsSaved && {
        ...input,
        ...Object.fromEntries(keptAsSaved.map(name => [name, current[name]])),
        base: {...input.base, ...current},
      }
    );
  };
}
