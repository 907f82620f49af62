import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {LeavePreview} from '../../../contract/leave.ts';
import {layout} from '../../styles';
import {Card} from '../card';
import {Notice} from '../notice';
import {Text} from '../text';
import {useFormat} from '../../hooks/use-format';
import {DayByDay} from './day-by-day';

/** What a request would cost, and what would be left. */
export function CostCard({preview}: {preview: LeavePreview}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {days, breakdown, charges, years_without_holidays, problem} = preview;
  // A year can have two parts, before and after leave is granted. The later one
  // has the final balance.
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
            <View key={charge.year} style={layout.row}>
              <Text variant="titleSmall" style={layout.fill}>
                {t('leave.count.leftAfter', {year: charge.year})}
              </Text>
              <Text variant="titleMedium">
                {format.days(charge.left - charge.days)}
              </Text>
            </View>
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
