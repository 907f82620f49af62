import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';
import type {LeavePreview} from '../../../contract/leave.ts';
import {Card} from '../card';
import {Notice} from '../notice';
import {Fact} from '../rows';
import {useFormat} from '../use-format';
import {DayByDay} from './day-by-day';

/** What a request would cost, and what would be left. */
export function CostCard({preview}: {preview: LeavePreview}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {days, breakdown, charges, years_without_holidays, problem} = preview;
  // A year that is split at its grant ends with its later part.
  const yearEnds = charges.filter(
    (charge, index) => charges[index + 1]?.year !== charge.year,
  );
  return (
    <Card
      title={t('leave.count.title')}
      right={
        <Text variant="titleLarge" aria-live="polite">
          {format.days(days)}
        </Text>
      }>
      <DayByDay breakdown={breakdown} />
      {problem
        ? null
        : yearEnds.map(charge => (
            <Fact
              key={charge.year}
              label={t('leave.count.leftAfter', {year: charge.year})}>
              {format.days(charge.left - charge.days)}
            </Fact>
          ))}
      {years_without_holidays.map(year => (
        <Notice
          key={year}
          tone="neutral"
          text={t('leave.count.noHolidays', {year})}
        />
      ))}
    </Card>
  );
}
