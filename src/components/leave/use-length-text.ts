import type {LeaveSpan} from '../../../contract/leave-spans.ts';
import {useFormat} from '../../hooks/use-format';

type Length = Pick<LeaveSpan, 'from_time'> & {days: number; minutes?: number};

/** "3 days", or for leave in hours "1 h 30 min". */
export function useLengthText(): (leave: Length) => string {
  const format = useFormat();
  return ({days, minutes = 0, from_time}) =>
    from_time ? format.minutes(minutes) : format.days(days);
}
