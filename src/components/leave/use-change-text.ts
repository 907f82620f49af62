import {useTranslation} from 'react-i18next';
import type {AskedChange} from '../../../contract/approvals.ts';
import {useFormat} from '../../hooks/use-format';

/** "Asks to cancel", or "Asks to end on 15 Jun 2027". */
export function useChangeText(): (change: AskedChange) => string {
  const {t} = useTranslation();
  const format = useFormat();
  return ({end}) =>
    end
      ? t('leave.ask.toShorten', {date: format.date(end)})
      : t('leave.ask.toCancel');
}
