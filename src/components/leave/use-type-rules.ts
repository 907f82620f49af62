import {useTranslation} from 'react-i18next';
import type {LeaveType} from '../../../contract/leave-types.ts';
import {useFormat} from '../../hooks/use-format';

/** "14 days a year", "At most 3 days per event" or "No limit". */
export function useTypeRules(): (type: LeaveType) => string {
  const {t} = useTranslation();
  const format = useFormat();
  return ({limit, annual_days, event_days}) =>
    t(`leave.limit.${limit}`, {days: format.days(event_days ?? annual_days)});
}
