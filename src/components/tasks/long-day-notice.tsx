import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {date as dateSchema} from '../../../contract/fields.ts';
import {minutesInDay} from '../../../contract/tasks-log.ts';
import {useFormat} from '../../hooks/use-format';
import {useMinutesLogged} from '../../store/tasks';
import {Notice} from '../notice';

interface Props {
  /** Both as typed so far. */
  date: unknown;
  minutes: unknown;
  /** The activity that is being corrected. */
  activityId?: string;
}

/** Warns when this time would bring my total on one date above 24 hours. */
export function LongDayNotice({date, minutes, activityId}: Props): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const added = typeof minutes === 'number' ? minutes : 0;
  const day = added > 0 ? dateSchema.safeParse(date).data : undefined;
  const total = useMinutesLogged(day, activityId) + added;
  return day && total > minutesInDay ? (
    <Notice
      tone="warning"
      text={t('tasks.log.longDay', {
        total: format.minutes(total),
        date: format.date(day),
      })}
    />
  ) : null;
}
