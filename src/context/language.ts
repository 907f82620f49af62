import {useEffect, useEffectEvent, useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {accountApi} from '../../contract/accounts.ts';
import {languages, type Language} from '../../contract/language.ts';
import {screenText, showLanguage, type ScreenText} from '../locales';
import {currentLanguage} from '../services/language';
import {deviceStorage} from '../services/storage';
import {useAppSelector} from '../store';
import {useWrite} from '../store/api';
import {useOnline} from '../store/connection';
import {selectAccount} from '../store/session';
import {page} from './page';

/** Each in its own language, so that it can be found from the other. */
export const languageNames: Record<Language, string> = {
  tr: 'Türkçe',
  en: 'English',
};

function chosenLanguage(): Language | undefined {
  const stored = deviceStorage.get('language');
  return languages.find(language => language === stored);
}

function deviceLanguage(): Language {
  const {locale} = new Intl.DateTimeFormat().resolvedOptions();
  return locale.startsWith('tr') ? 'tr' : 'en';
}

function apply(language: Language): void {
  showLanguage(language);
  page.setLanguage(language);
}

apply(chosenLanguage() ?? deviceLanguage());

export function chooseLanguage(language: Language): void {
  deviceStorage.set('language', language);
  apply(language);
}

export function useLanguage(): Language {
  useTranslation();
  return currentLanguage();
}

export function useScreenText(): (screen: string) => ScreenText {
  const language = useLanguage();
  return screen => screenText(screen, language);
}

/**
 * A language chosen on this device is told to the account, which notifications
 * and e-mail follow. Until one is chosen, the account's is shown.
 */
export function useAccountLanguage(): void {
  const shown = useLanguage();
  const online = useOnline();
  const accountId = useAppSelector(state => selectAccount(state)?.id);
  const [tellAccount] = useWrite(accountApi.setLanguage);
  const accountLanguage = useAppSelector(
    state => selectAccount(state)?.language,
  );
  useLayoutEffect(() => {
    if (accountLanguage && !chosenLanguage()) {
      apply(accountLanguage);
    }
  }, [accountLanguage]);
  // Not run when the account's language changes, or two devices would fight.
  const catchUp = useEffectEvent(() => {
    const language = chosenLanguage();
    if (language && accountLanguage && language !== accountLanguage) {
      tellAccount({language}).catch(() => undefined);
    }
  });
  useEffect(() => {
    if (online) {
      catchUp();
    }
  }, [shown, online, accountId]);
}
