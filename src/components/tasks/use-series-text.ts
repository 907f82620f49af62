import {useTranslation} from 'react-i18next';
import {weekdayOf} from '../../../contract/dates.ts';
import type {Series} from '../../../contract/tasks-series.ts';
import {useTaskLookups} from './task-lookups';

/** "Every 2 weeks · Mon, Thu · until 8 Mar 2027". Empty for a task that does not repeat. */
export function useSeriesText(): (series: Partial<Series>) => string {
  const {t} = useTranslation();
  const {format} = useTaskLookups();
  return series => {
    const {repeat, repeat_every: count = 1, repeat_weekdays = []} = series;
    const first = series.repeat_from && format.dateOf(series.repeat_from);
    if (!repeat) {
      return '';
    }
    const weekdays =
      first && repeat_weekdays.length === 0
        ? [weekdayOf(first)]
        : repeat_weekdays;
    return [
      count === 1
        ? t(`tasks.repeats.${repeat}`)
        : t(`tasks.series.every.${repeat}`, {amount: count}),
      repeat === 'weekly' && weekdays.map(format.weekday).join(', '),
      repeat === 'monthly' &&
        first &&
        t('tasks.series.onDay', {day: Number(first.slice(8))}),
      series.repeat_until &&
        t('tasks.series.until', {date: format.date(series.repeat_until)}),
    ]
      .filter(Boolean)
      .join(' · ');
  };
}
