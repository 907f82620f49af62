import {useTranslation} from 'react-i18next';
import type {LeaveSpan} from '../../../contract/leave-count.ts';
import {useFormat} from '../../hooks/use-format';

/** "14–16 Jun 2027, last day until noon" */
export function useSpanText(): (span: LeaveSpan) => string {
  const {t} = useTranslation();
  const format = useFormat();
  return ({start, end, half}) => {
    const dates = format.range(start, end);
    const part = start === end ? half : half && 'untilNoon';
    return part ? t(`leave.span.${part}`, {dates}) : dates;
  };
}
