import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  addDays,
  addMonths,
  eachDate,
  monthBounds,
  weekdayOf,
} from '../../contract/dates.ts';
import {cornerRadius, layout, space} from '../styles';
import {useAppTheme} from '../themes';
import {IconButton} from './button';
import {Muted, Text} from './text';
import {Touchable} from './touchable';
import {useFormat} from '../hooks/use-format';

export interface DayMarks {
  /** One colour per dot; the first four are drawn. */
  dots?: string[];
  /** What the marks mean, for a screen reader: "3 tasks". */
  label?: string;
  /** A holiday or a day off. */
  shaded?: boolean;
}

interface Props {
  /** YYYY-MM. */
  month: string;
  onMonthChange: (month: string) => void;
  selected?: string;
  onSelect: (date: string) => void;
  marksOf: (date: string) => DayMarks | undefined;
}

function weeksOf(month: string): string[][] {
  const {start, end} = monthBounds(month);
  return eachDate(addDays(start, 1 - weekdayOf(start)), end)
    .filter(date => weekdayOf(date) === 1)
    .map(monday => eachDate(monday, addDays(monday, 6)));
}

function Day({
  date,
  selected,
  onSelect,
  marksOf,
}: Props & {date: string}): ReactNode {
  const {colors} = useAppTheme();
  const format = useFormat();
  const {dots = [], label, shaded} = marksOf(date) ?? {};
  const chosen = date === selected;
  const today = date === format.today();
  return (
    <Touchable
      role="button"
      aria-label={[format.longDate(date), label].filter(Boolean).join(', ')}
      selected={chosen}
      onPress={() => onSelect(date)}
      style={[
        styles.day,
        shaded && {backgroundColor: colors.elevation.level2},
        chosen && {backgroundColor: colors.secondaryContainer},
        today && {borderColor: colors.primary},
      ]}>
      <View style={layout.centred}>
        <Text variant="bodyMedium" style={(today || chosen) && styles.strong}>
          {Number(date.slice(8))}
        </Text>
        <View style={styles.dots}>
          {dots.slice(0, 4).map((backgroundColor, index) => (
            <View key={index} style={[styles.dot, {backgroundColor}]} />
          ))}
        </View>
      </View>
    </Touchable>
  );
}

/** A month from Monday to Sunday, with marks under its days. */
export function MonthGrid(props: Props): ReactNode {
  const {month, onMonthChange} = props;
  const {t} = useTranslation();
  const format = useFormat();
  const turn = (months: number): void =>
    onMonthChange(addMonths(`${month}-01`, months).slice(0, 7));
  return (
    <View style={styles.grid}>
      <View style={layout.row}>
        <IconButton
          repeatable
          icon="chevron-left"
          label={t('common.previousMonth')}
          onPress={() => turn(-1)}
        />
        <Text
          variant="titleMedium"
          aria-live="polite"
          style={[layout.fill, layout.centredText]}>
          {format.month(month)}
        </Text>
        <IconButton
          repeatable
          icon="chevron-right"
          label={t('common.nextMonth')}
          onPress={() => turn(1)}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {[1, 2, 3, 4, 5, 6, 7].map(day => (
          <Muted key={day} style={[layout.fill, layout.centredText]}>
            {format.weekday(day)}
          </Muted>
        ))}
      </View>
      {weeksOf(month).map(week => (
        <View key={week[0]} style={styles.week}>
          {week.map(date => (
            <View key={date} style={layout.fill}>
              {date.startsWith(month) ? <Day {...props} date={date} /> : null}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {gap: 2},
  week: {flexDirection: 'row', gap: 2},
  day: {
    minHeight: 46,
    justifyContent: 'center',
    borderRadius: cornerRadius,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  strong: {fontWeight: '700'},
  dots: {flexDirection: 'row', gap: 2, height: 6, marginTop: space.xs / 2},
  dot: {width: 6, height: 6, borderRadius: 3},
});
