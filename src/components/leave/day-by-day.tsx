import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {weekdayOf} from '../../../contract/dates.ts';
import type {CountedDay} from '../../../contract/leave-count.ts';
import {useLanguage} from '../../context/language';
import {layout, space} from '../../styles';
import {useAppTheme} from '../../themes';
import {Button} from '../button';
import {Muted, Text} from '../text';
import {useFormat} from '../../hooks/use-format';

const weekdays = [1, 2, 3, 4, 5, 6, 7];
const weeksAtFirst = 6;

function inWeeks(breakdown: CountedDay[]): CountedDay[][] {
  const weeks: CountedDay[][] = [];
  for (const day of breakdown) {
    if (weeks.length === 0 || weekdayOf(day.date) === 1) {
      weeks.push([]);
    }
    weeks[weeks.length - 1]?.push(day);
  }
  return weeks;
}

function Day({day}: {day: CountedDay}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {colors, tones} = useAppTheme();
  const counts = day.days > 0;
  const {text: color, fill: backgroundColor} = day.holiday
    ? tones.success
    : counts
      ? {text: colors.onPrimary, fill: colors.primary}
      : {text: colors.onSurfaceVariant, fill: colors.background};
  return (
    <View
      accessible
      role="img"
      aria-label={`${format.longDate(day.date)}, ${t(`leave.count.${day.covered ? 'covered' : day.kind}`)}: ${format.days(day.days)}`}
      style={[styles.cell, styles.day, {backgroundColor}]}>
      <Text variant="titleSmall" style={{color}}>
        {Number(day.date.slice(8))}
      </Text>
      <Text variant="labelSmall" style={{color}}>
        {counts ? `+${format.number(day.days)}` : '–'}
      </Text>
    </View>
  );
}

function Holidays({breakdown}: {breakdown: CountedDay[]}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const named = breakdown.filter(day => day.holiday);
  return named.map(({date, holiday, kind}) => (
    <Muted key={date}>
      {`${format.date(date)} · ${holiday?.[language]}`}
      {kind === 'half_holiday' ? ` (${t('leave.count.fromOne')})` : ''}
    </Muted>
  ));
}

/** What each date costs, a week to a row, with the holidays named below. */
export function DayByDay({breakdown}: {breakdown: CountedDay[]}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const [showsAll, setShowsAll] = useState(false);
  const weeks = inWeeks(breakdown);
  const shown = showsAll ? weeks : weeks.slice(0, weeksAtFirst);
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weekdays.map(weekday => (
          <Muted key={weekday} style={[styles.cell, layout.centredText]}>
            {format.weekday(weekday)}
          </Muted>
        ))}
      </View>
      {shown.map(week => (
        <View key={week[0]?.date} style={styles.week}>
          {weekdays.map(weekday => {
            const day = week.find(({date}) => weekdayOf(date) === weekday);
            return day ? (
              <Day key={weekday} day={day} />
            ) : (
              <View key={weekday} style={styles.cell} />
            );
          })}
        </View>
      ))}
      <Holidays breakdown={shown.flat()} />
      {breakdown.some(day => day.covered) && (
        <Muted>{t('leave.count.coveredHint')}</Muted>
      )}
      {shown.length < weeks.length ? (
        <Button onPress={() => setShowsAll(true)}>{t('common.seeAll')}</Button>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {gap: space.xs},
  week: {flexDirection: 'row', gap: space.xs},
  cell: {flex: 1},
  day: {alignItems: 'center', paddingVertical: 2, borderRadius: space.sm},
});
