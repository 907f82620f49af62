import i18next from 'i18next';
import type {Language} from '../../contract/language.ts';

/** The language on screen, which the server is asked to answer in. */
export function currentLanguage(): Language {
  return i18next.language?.startsWith('en') ? 'en' : 'tr';
}
