import {lruMemoize} from '@reduxjs/toolkit';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../context/language';
import {useMembership} from '../store/session';
import {createFormat, type Format} from '../components/format';

const sharedFormat = lruMemoize(createFormat);

export function useFormat(): Format {
  const {t} = useTranslation();
  const language = useLanguage();
  const zone = useMembership().time_zone;
  return sharedFormat(language, zone, t);
}
