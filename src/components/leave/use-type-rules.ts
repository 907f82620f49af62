import {useTranslation} from 'react-i18next';
import type {LeaveType} from '../../../contract/leave-types.ts';
import {useAmountText} from './use-amount-text';

/** "14 days a year", "At most 3 days per event" or "No limit". */
export function useTypeRules(): (type: LeaveType) => string {
  const {t} = useTranslation();
  const amount = useAmountText();
  return ({limit, unit, annual_days, event_days}) =>
    t(
      `leave.limit.${limit === 'per_event' && unit === 'hours' ? 'per_day' : limit}`,
      {days: amount(event_days ?? annual_days, unit)},
    );
}
