import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {useToast} from '../context/feedback';

/** Hands an address to the browser, the dialler or the mail app. */
export function useOpenLink(): (url: string) => void {
  const {t} = useTranslation();
  const toast = useToast();
  return url =>
    void Linking.openURL(url).catch(() => toast.show(t('services.noApp')));
}
