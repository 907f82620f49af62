export const languages = ['tr', 'en'] as const;

export type Language = (typeof languages)[number];

/** One text in every language. The reader's language is chosen at the edge. */
export type Phrase = Record<Language, string>;

/** Writes a number with the language's decimal mark: 1.5 or 1,5. */
export function formatNumber(value: number, language: Language): string {
  const digits = String(Math.round(value * 100) / 100);
  return language === 'tr' ? digits.replace('.', ',') : digits;
}

/** Builds a phrase from a function of the language. */
export function inEachLanguage(say: (language: Language) => string): Phrase {
  return {tr: say('tr'), en: say('en')};
}
