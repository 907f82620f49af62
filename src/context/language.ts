import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {accountApi} from '../../contract/accounts.ts';
import type {Language} from '../../contract/language.ts';
import {screenText, showLanguage, type ScreenText} from '../locales';
import {currentLanguage} from '../services/language';
import {type RootState, store, useAppSelector} from '../store';
import {useWrite} from '../store/api';
import {useOnline} from '../store/connection';
import {follow} from '../store/follow';
import {languageChosen} from '../store/preferences/preferences.reducer';
import {selectAccount} from '../store/session';
import {page} from './page';

/** Each in its own language, so that it can be found from the other. */
export const languageNames: Record<Language, string> = {
  tr: 'Türkçe',
  en: 'English',
};

/** Until a language is chosen on this device, the account's is shown. */
function selectLanguage({
  preferences,
  session,
}: RootState): Language | undefined {
  return preferences.language ?? session.profile?.account.language;
}

function deviceLanguage(): Language {
  const {locale} = new Intl.DateTimeFormat().resolvedOptions();
  return locale.startsWith('tr') ? 'tr' : 'en';
}

function apply(language: Language): void {
  showLanguage(language);
  page.setLanguage(language);
}

apply(selectLanguage(store.getState()) ?? deviceLanguage());
follow(store, selectLanguage, apply);

export function chooseLanguage(language: Language): void {
  store.dispatch(languageChosen(language));
}

export function useLanguage(): Language {
  useTranslation();
  return currentLanguage();
}

export function useScreenText(): (screen: string) => ScreenText {
  const language = useLanguage();
  return screen => screenText(screen, language);
}

/** Tells the account of the language chosen here, for notifications and e-mail. */
export function useAccountLanguage(): void {
  const language = useAppSelector(state => state.preferences.language);
  const online = useOnline();
  const accountId = useAppSelector(state => selectAccount(state)?.id);
  const [tellAccount] = useWrite(accountApi.setLanguage);
  const accountLanguage = useAppSelector(
    state => selectAccount(state)?.language,
  );
  // Not run when the account's language changes, or two devices would fight.
  const catchUp = useEffectEvent(() => {
    if (language && accountLanguage && language !== accountLanguage) {
      tellAccount({language}).catch(() => undefined);
    }
  });
  useEffect(() => {
    if (online) {
      catchUp();
    }
  }, [language, online, accountId]);
}
