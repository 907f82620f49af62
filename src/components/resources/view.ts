import type {ParseKeys, TFunction} from 'i18next';
import type {ComponentType, ReactNode} from 'react';
import type {Control, FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Membership} from '../../../contract/accounts.ts';
import type {Language} from '../../../contract/language.ts';
import type {
  Resource,
  ResourceTypes,
  Status,
} from '../../../contract/resources.ts';
import {useLanguage} from '../../context/language';
import {useDirectory, useMembership, useViewer} from '../../store/session';
import type {Directory} from '../../store/session/session.hooks';
import type {Tone} from '../../themes';
import type {Format} from '../format';
import {useFormat} from '../../hooks/use-format';
import type {TaskViewer} from '../../../contract/tasks-rules.ts';

/** What a declaration needs to put a record into words. */
export interface Words extends Directory {
  viewer: TaskViewer;
  t: TFunction;
  format: Format;
  language: Language;
  me: Membership;
}

export function useWords(): Words {
  const {t} = useTranslation();
  const [format, language, me] = [useFormat(), useLanguage(), useMembership()];
  return {viewer: useViewer(), ...useDirectory(), t, format, language, me};
}

export interface InputProps {
  control: Control<FieldValues>;
  name: string;
  label: string;
  optional: boolean;
}

/** How one sort of value is entered, and how a record's page shows it. */
export interface FieldKind<Value> {
  Input: (props: InputProps) => ReactNode;
  /** A line of the page's facts. */
  fact?: (value: Value, words: Words) => string | null;
  /** The value in words where there is no `fact`, for choosing between two versions. */
  inWords?: (value: Value, words: Words) => string | null;
  /** A section of its own, under the field's name. */
  section?: (value: Value) => ReactNode;
}

export interface Mark {
  label: string;
  tone: Tone;
}

export interface Summary {
  title: string;
  /** Joined into one line, without the empty ones. */
  caption?: (string | null | false)[];
  mark?: Mark | false;
  /** The card's body. Text is cut to a few lines. */
  preview?: ReactNode;
}

type TextsIn<Key> = Key extends `${infer Prefix}.singular` ? Prefix : never;

/** The key of a resource's texts: tab, singular, add, empty and emptyHint. */
type TextsKey = TextsIn<ParseKeys>;

export interface ViewDeclaration<T extends ResourceTypes> {
  api: Resource<T>;
  texts: TextsKey;
  icon: string;
  /** In the order of the form and the page. */
  fields: {[Name in keyof T['values']]?: FieldKind<T['values'][Name]>};
  summary(item: T['item'], words: Words): Summary;
  /** What a new record starts with, besides the contract's defaults. `day` is the one that the list shows. */
  preset?(words: Words, day: string): Partial<T['values']>;
  /** Narrows who is offered the add button. */
  mayAdd?(words: Words): boolean;
  /** The list's filters, and what stands above it. */
  useListing?(day: string): {filters?: T['filters']; header?: ReactNode};
  /** Lists what is upcoming, and then what is past. The resource needs `whenFilter`. */
  dated?: true;
  /** Stands under the form's fields. `id` is that of the record being changed. */
  FormNote?: ComponentType<{control: Control<FieldValues>; id?: string}>;
  /** The choices of a status that is changed on the record's page. */
  statuses?: readonly Status[];
  /** More of the record's page. */
  Extra?: ComponentType<{item: T['item']}>;
}

export type ResourceView = ViewDeclaration<
  ResourceTypes & {values: Record<string, unknown>}
>;

/** Checks a declaration against its resource, then lets it stand among others. */
export function resourceView<T extends ResourceTypes>(
  declaration: ViewDeclaration<T>,
): ResourceView {
  return declaration as unknown as ResourceView;
}
