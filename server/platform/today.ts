import {dateIn, yearOf} from '../../contract/dates.ts';
import type {MemberReading} from './context.ts';

export function todayOf({now, caller}: MemberReading): string {
  return dateIn(now, caller.time_zone);
}

export function thisYear(context: MemberReading): number {
  return yearOf(todayOf(context));
}
