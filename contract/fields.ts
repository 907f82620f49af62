import * as z from 'zod';
import type {Phrase} from './language.ts';

/** Options for `refine` that carry the message in both languages. */
export function saying(
  message: Phrase,
  field?: string,
): {params: {phrase: Phrase}; path?: string[]} {
  return {params: {phrase: message}, ...(field ? {path: [field]} : {})};
}

/** Half an emoji, as left by cutting text. No database can store it. */
const loneSurrogates = /[\ud800-\udfff]/gu;

/** Trimmed text that may be empty. PostgreSQL cannot store a NUL. */
export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .overwrite(value => value.replace(loneSurrogates, '\ufffd'))
    .refine(
      value => !value.includes('\0'),
      saying({
        en: 'Contains a character that cannot be saved.',
        tr: 'Kaydedilemeyen bir karakter içeriyor.',
      }),
    );
}

export function requiredText(maxLength: number): z.ZodString {
  return text(maxLength).min(1);
}

const inKnownYears = saying({
  en: 'The year must be between 1900 and 2199.',
  tr: 'Yıl 1900 ile 2199 arasında olmalı.',
});

const startsWithKnownYear = (value: string): boolean =>
  /^(19|20|21)/.test(value);

export const id = z.guid().toLowerCase();

export const date = z.iso
  .date({abort: true})
  .refine(startsWithKnownYear, inKnownYears);

export const endsAfterStart = saying(
  {
    en: 'The end cannot be before the start.',
    tr: 'Bitiş, başlangıçtan önce olamaz.',
  },
  'end',
);

export const time = z.iso.time({precision: -1, abort: true});

/** A month, as YYYY-MM. */
export const period = z.string().refine(
  value => /^(19|20|21)\d\d-(0[1-9]|1[0-2])$/.test(value),
  saying({
    en: 'Enter a month as YYYY-MM.',
    tr: 'Dönemi YYYY-AA biçiminde girin.',
  }),
);

/** Takes any offset and gives UTC, so that stored instants sort as text. */
export const instant = z.iso
  .datetime({offset: true, abort: true})
  .transform(value => new Date(value).toISOString())
  .refine(startsWithKnownYear, inKnownYears);

export const year = z.coerce.number<number>().int().min(1900).max(2199);

/** A yes or no that may arrive as text, in a query or a multipart form. */
export const flag = z.union([z.boolean(), z.stringbool()]);

/** Several values, comma-separated when they travel in a query. */
export function commaList<Item extends z.ZodType>(
  item: Item,
): z.ZodType<z.output<Item>[], z.input<Item>[]> {
  return z.preprocess(
    (value: unknown) => (typeof value === 'string' ? value.split(',') : value),
    z.array(item).max(100),
  ) as z.ZodType<z.output<Item>[], z.input<Item>[]>;
}

/** A text in a reply that the app shows in whichever language is chosen. */
export const phrase = z.object({tr: z.string(), en: z.string()});

export const byId = z.object({id});

export const nothing = z.object({});

export const maxPageSize = 500;

/** The input that every list takes. Extend it with the list's filters. */
export const paging = z.object({
  limit: z.coerce.number<number>().int().min(1).max(maxPageSize).default(50),
  cursor: text(2000).optional(),
});

export type Paging = z.output<typeof paging>;

/** For a short list, which comes whole unless a `limit` is given. */
export const optionalPaging = paging.extend({
  limit: paging.shape.limit.unwrap().optional(),
});

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  next_cursor: z.ZodNullable<z.ZodString>;
}> {
  return z.object({items: z.array(item), next_cursor: z.string().nullable()});
}
