import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {LeaveType} from '../../../contract/leave-types.ts';
import type {LeavePreview} from '../../../contract/leave.ts';
import {layout} from '../../styles';
import {Card} from '../card';
import {Notice} from '../notice';
import {Fact} from '../rows';
import {Text} from '../text';
import {useFormat} from '../../hooks/use-format';
import {DayByDay} from './day-by-day';
import {EventExcessNotice} from './event-excess-notice';
import {useAmountText} from './use-amount-text';

interface Props {
  preview: LeavePreview;
  unit: LeaveType['unit'];
}

/** What a request would cost, and what would be left. */
export function CostCard({preview, unit}: Props): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const amount = useAmountText();
  const inDays = unit === 'days';
  const {days, breakdown, charges, years_without_holidays, problem} = preview;
  // A year can have two parts, before and after leave is granted. The later one
  // has the final balance.
  const yearEnds = charges.filter(
    (charge, index) => charges[index + 1]?.year !== charge.year,
  );
  if (!inDays && charges.length === 0) {
    return (
      <Fact label={t('leave.length')}>{format.minutes(preview.minutes)}</Fact>
    );
  }
  return (
    <Card
      title={t(inDays ? 'leave.count.title' : 'leave.length')}
      right={
        <Text variant="titleLarge" aria-live="polite">
          {inDays ? format.days(days) : format.minutes(preview.minutes)}
        </Text>
      }>
      {inDays && <DayByDay breakdown={breakdown} />}
      {preview.days_returned > 0 && (
        <Notice
          tone="info"
          text={t('leave.count.returned', {
            days: format.days(preview.days_returned),
          })}
        />
      )}
      <EventExcessNotice excess={problem ? null : preview.event_excess} />
      {problem
        ? null
        : yearEnds.map(charge => (
            <View key={charge.year} style={layout.row}>
              <Text variant="titleSmall" style={layout.fill}>
                {t('leave.count.leftAfter', {year: charge.year})}
              </Text>
              <Text variant="titleMedium">
                {amount(charge.left - charge.days, unit)}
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
