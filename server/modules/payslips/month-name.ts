import {inEachLanguage, type Phrase} from '../../../contract/language.ts';

export function monthName(period: string): Phrase {
  return inEachLanguage(language =>
    new Date(`${period}-01`).toLocaleDateString(language, {
      month: 'long',
      year: 'numeric',
      timeZone: 'UTC',
    }),
  );
}
