import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useScreenText} from '../context/language';
import {page} from '../context/page';

/**
 * Names the browser's tab after the screen in front. The navigator's own title
 * misses a tab's screen that is first drawn when the address changes.
 */
export function usePageTitle(screen: string): void {
  const {t} = useTranslation();
  const title = `${useScreenText()(screen).title} · ${t('common.appName')}`;
  useFocusEffect(useCallback(() => page.setTitle?.(title), [title]));
}
