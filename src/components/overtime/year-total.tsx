import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {overtimeApi, yearlyLimitMinutes} from '../../../contract/overtime.ts';
import {useRead} from '../../store/api';
import {Notice} from '../notice';
import {useFormat} from '../../hooks/use-format';

interface Props {
  year: number;
  /** The minutes of an entry that is not saved yet. */
  adding?: number;
}

/** My overtime in a year against the legal limit. */
export function YearTotal({year, adding = 0}: Props): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {data} = useRead(overtimeApi.total, {year});
  if (!data || data.minutes + adding === 0) {
    return null;
  }
  const minutes = data.minutes + adding;
  const isOver = minutes > yearlyLimitMinutes;
  const total = t(isOver ? 'overtime.overLimit' : 'overtime.withinLimit', {
    year,
    total: format.minutes(minutes),
    limit: format.minutes(yearlyLimitMinutes),
  });
  const entry = t('overtime.thisEntry', {duration: format.minutes(adding)});
  return (
    <Notice
      tone={isOver ? 'warning' : 'info'}
      text={adding ? `${entry} ${total}` : total}
    />
  );
}
