import type {Language} from '../../../contract/language.ts';

/** The first of our languages that an Accept-Language header names. */
export function languageOf(preferences: unknown): Language {
  const given = typeof preferences === 'string' ? preferences : '';
  const first = /(?:^|,)\s*(tr|en)\b/i.exec(given)?.[1];
  return first?.toLowerCase() === 'tr' ? 'tr' : 'en';
}
