import type {Language} from '../../contract/language.ts';

/** The first of our languages that an Accept-Language header names. */
export function languageOf(preferences: unknown): Language {
  const first = /(?:^|,)\s*(tr|en)\b/i.exec(String(preferences))?.[1];
  return first?.toLowerCase() === 'tr' ? 'tr' : 'en';
}
