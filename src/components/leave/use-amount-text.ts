import type {LeaveType} from '../../../contract/leave-types.ts';
import {useFormat} from '../../hooks/use-format';

/** A balance or a limit, which is in its type's unit. */
export function useAmountText(): (
  amount: number,
  unit: LeaveType['unit'],
) => string {
  const format = useFormat();
  return (amount, unit) =>
    unit === 'hours' ? format.minutes(amount * 60) : format.days(amount);
}
