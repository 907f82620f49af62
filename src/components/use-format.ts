import {lruMemoize} from '@reduxjs/toolkit';
import {useLanguage} from '../context/language';
import {useTranslation} from '../context/translation';
import {useMembership} from '../store/session';
import {createFormat, type Format} from './format';

const sharedFormat = lruMemoize(createFormat);

export function useFormat(): Format {
  const {t} = useTranslation();
  const language = useLanguage();
  const zone = useMembership().time_zone;
  return sharedFormat(language, zone, t);
}
