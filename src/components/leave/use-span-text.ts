import {useTranslation} from 'react-i18next';
import type {LeaveSpan} from '../../../contract/leave-spans.ts';
import {useFormat} from '../../hooks/use-format';

/** "14–16 Jun 2027, last day until noon" */
export function useSpanText(): (span: LeaveSpan) => string {
  const {t} = useTranslation();
  const format = useFormat();
  return ({start, end, half, from_noon, from_time, to_time}) => {
    const range = format.range(start, end);
    if (from_time) {
      return `${range} ${from_time}–${to_time}`;
    }
    const dates = from_noon ? t('leave.span.fromNoon', {dates: range}) : range;
    const part = start === end ? half : half && 'untilNoon';
    return part ? t(`leave.span.${part}`, {dates}) : dates;
  };
}
