import type * as z from 'zod';
import {formatNumber, type Language, type Phrase} from './language.ts';

/** A message per field, keyed by its path: "title", "steps.0.kind". */
export type FieldProblems = Record<string, string>;

export type Checked<Value> =
  {ok: true; value: Value} | {ok: false; fields: FieldProblems};

const required: Phrase = {en: 'This is required.', tr: 'Bu alan zorunlu.'};
const invalid: Phrase = {
  en: 'This value is not valid.',
  tr: 'Bu değer geçerli değil.',
};

const expectations: Record<string, Phrase> = {
  number: {en: 'Enter a number.', tr: 'Bir sayı girin.'},
  int: {en: 'Enter a whole number.', tr: 'Bir tam sayı girin.'},
  date: {
    en: 'Enter a real date as YYYY-MM-DD.',
    tr: 'Geçerli bir tarihi YYYY-AA-GG biçiminde girin.',
  },
  time: {en: 'Enter a time as HH:mm.', tr: 'Saati SS:dd biçiminde girin.'},
  datetime: {
    en: 'Enter a real date and time.',
    tr: 'Geçerli bir tarih ve saat girin.',
  },
  email: {
    en: 'Enter a valid e-mail address.',
    tr: 'Geçerli bir e-posta adresi girin.',
  },
};

function describeBound(
  issue: z.core.$ZodIssueTooSmall | z.core.$ZodIssueTooBig,
): Phrase {
  const [bound, en, tr] =
    issue.code === 'too_small'
      ? [Number(issue.minimum), 'at least', 'En az']
      : [Number(issue.maximum), 'at most', 'En fazla'];
  if (issue.origin === 'string') {
    return {
      en: `Use ${en} ${bound} characters.`,
      tr: `${tr} ${bound} karakter olmalı.`,
    };
  }
  if (issue.origin === 'array') {
    return {en: `Choose ${en} ${bound}.`, tr: `${tr} ${bound} öğe seçin.`};
  }
  return {
    en: `Must be ${en} ${bound}.`,
    tr: `${tr} ${formatNumber(bound, 'tr')} olmalı.`,
  };
}

function describe(issue: z.core.$ZodIssue): Phrase {
  if (issue.code === 'custom') {
    return (issue.params?.phrase as Phrase | undefined) ?? invalid;
  }
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return required;
  }
  switch (issue.code) {
    case 'too_small':
    case 'too_big':
      return describeBound(issue);
    case 'invalid_type':
      return expectations[issue.expected] ?? invalid;
    case 'invalid_format':
      return expectations[issue.format] ?? invalid;
    case 'invalid_value':
      return {
        en: `Choose one of: ${issue.values.join(', ')}.`,
        tr: `Şunlardan birini seçin: ${issue.values.join(', ')}.`,
      };
    default:
      return invalid;
  }
}

/** Validates for a form and for the server alike, with the same messages. */
export function checkInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  language: Language,
): Checked<z.output<Schema>> {
  const parsed = schema.safeParse(input, {reportInput: true});
  if (parsed.success) {
    return {ok: true, value: parsed.data};
  }
  const fields: FieldProblems = {};
  for (const issue of parsed.error.issues.slice(0, 20)) {
    fields[issue.path.join('.')] ??= describe(issue)[language];
  }
  return {ok: false, fields};
}
