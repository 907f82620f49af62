import i18next from 'i18next';
import moment from 'moment';
import 'moment/locale/tr';
import {setI18n} from 'react-i18next';
import type {Language} from '../../contract/language.ts';
import * as en from './en';
import * as tr from './tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export const texts = {en: {...en}, tr: {...tr}};

export interface ScreenText {
  title: string;
  /** Paragraphs, with an empty line between them. */
  help: string;
}

export function screenText(name: string, language: Language): ScreenText {
  const areas: {screens: Record<string, ScreenText>}[] = Object.values(
    texts[language],
  );
  const found = areas.find(area => name in area.screens)?.screens[name];
  return found ?? {title: name, help: ''};
}

void i18next.init({
  resources: {en: {translation: texts.en}, tr: {translation: texts.tr}},
  lng: 'tr',
  initAsync: false,
  // React escapes what it draws.
  interpolation: {escapeValue: false},
});

setI18n(i18next);

export function showLanguage(language: Language): void {
  moment.locale(language);
  void i18next.changeLanguage(language);
}
