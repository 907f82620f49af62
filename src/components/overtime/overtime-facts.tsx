import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {yearOf} from '../../../contract/dates.ts';
import {dayTypes, type OvertimeDetail} from '../../../contract/overtime.ts';
import {useDirectory} from '../../store/session';
import {Notice} from '../notice';
import {Fact} from '../rows';
import {useFormat} from '../../hooks/use-format';

export function OvertimeFacts({entry}: {entry: OvertimeDetail}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {nameOf} = useDirectory();
  const {date, start, end, minutes_by_day_type: split} = entry;
  return (
    <>
      <Fact label={t('overtime.date')}>{format.longDate(date)}</Fact>
      <Fact label={t('overtime.hours')}>
        {entry.ends_next_day
          ? t('overtime.intoNextDay', {start, end})
          : `${start}–${end}`}
      </Fact>
      <Fact label={t('overtime.duration')}>
        {format.minutes(entry.minutes)}
      </Fact>
      {dayTypes.map(type => (
        <Fact key={type} label={t(`overtime.dayTypes.${type}`)}>
          {split[type] > 0 && format.minutes(split[type])}
        </Fact>
      ))}
      <Fact label={t('common.reason')}>{entry.reason}</Fact>
      <Fact label={t('overtime.filedBy')}>
        {entry.filed_by !== entry.membership_id && nameOf(entry.filed_by)}
      </Fact>
      <Fact label={t('overtime.yearTotal', {year: yearOf(date)})}>
        {format.minutes(entry.year_minutes)}
      </Fact>
      {entry.warnings.map(({code, message}) => (
        <Notice key={code} tone="warning" text={message} />
      ))}
    </>
  );
}
