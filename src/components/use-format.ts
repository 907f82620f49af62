import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../context/language';
import {useMembership} from '../store/session';
import {createFormat, type Format} from './format';

export function useFormat(): Format {
  const {t} = useTranslation();
  const language = useLanguage();
  const zone = useMembership().time_zone;
  return useMemo(() => createFormat(language, zone, t), [language, zone, t]);
}
