import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type DimensionValue} from 'react-native';
import {weekdayOf} from '../../../contract/dates.ts';
import type {CalendarEntry} from '../../../contract/leave-calendar.ts';
import {halfOf, halves, spansOverlap} from '../../../contract/leave-spans.ts';
import {useLanguage} from '../../context/language';
import {useFormat} from '../../hooks/use-format';
import {useGo} from '../../navigation/go';
import {layout, space, touchTarget, useIsWide} from '../../styles';
import {useAppTheme} from '../../themes';
import {Icon} from '../icon';
import {Muted, Text} from '../text';
import {Touchable} from '../touchable';
import {useSpanText} from './use-span-text';

export interface GridDay {
  date: string;
  holiday: string | undefined;
  isOff: boolean;
  /** How many people have approved leave of half a day or more. */
  away: number;
}

export interface AwayPerson {
  id: string;
  name: string;
  entries: CalendarEntry[];
}

function useNameWidth(): {width: number} {
  return {width: useIsWide() ? 200 : 96};
}

function DayHead({day}: {day: GridDay}): ReactNode {
  const {t} = useTranslation();
  const {colors, tones} = useAppTheme();
  const format = useFormat();
  const {date, holiday, isOff, away} = day;
  const isToday = date === format.today();
  const label = [
    format.longDate(date),
    holiday,
    t('leave.calendar.away', {count: away}),
  ];
  const plain = isOff ? colors.surfaceVariant : undefined;
  return (
    <View
      accessible
      role="img"
      aria-label={label.filter(Boolean).join(', ')}
      style={[
        styles.head,
        {backgroundColor: holiday ? tones.success.fill : plain},
      ]}>
      <Muted variant="labelSmall" numberOfLines={1}>
        {format.weekday(weekdayOf(date))}
      </Muted>
      <Text
        variant="titleSmall"
        style={[
          styles.number,
          isToday && {backgroundColor: colors.primary, color: colors.onPrimary},
        ]}>
        {Number(date.slice(8))}
      </Text>
      <Text variant="labelMedium" style={{color: colors.primary}}>
        {away > 0 ? away : ' '}
      </Text>
    </View>
  );
}

/** The dates, each with how many are away. */
export function GridHead({days}: {days: GridDay[]}): ReactNode {
  const {t} = useTranslation();
  return (
    <View style={styles.line}>
      <View style={[styles.name, styles.corner, useNameWidth()]}>
        <Muted variant="labelMedium">{t('leave.calendar.awayCount')}</Muted>
      </View>
      {days.map(day => (
        <DayHead key={day.date} day={day} />
      ))}
    </View>
  );
}

interface BarProps {
  name: string;
  entry: CalendarEntry;
  days: GridDay[];
  /** Sickness is drawn over part of it, and would cut its label. */
  isCovered: boolean;
}

function Bar({name, entry, days, isCovered}: BarProps): ReactNode {
  const {t} = useTranslation();
  const {colors, tones} = useAppTheme();
  const go = useGo();
  const language = useLanguage();
  const dates = useSpanText()(entry);
  const {request} = entry;
  const taken = days.flatMap(({date}) =>
    halves.map(half => spansOverlap(entry, halfOf(date, half))),
  );
  const length = taken.filter(Boolean).length;
  const share = (count: number): DimensionValue =>
    `${(100 * count) / taken.length}%`;
  const {text: color, fill: backgroundColor} = request?.pending
    ? tones.warning
    : {text: colors.onPrimary, fill: colors.primary};
  const type = request?.type_names[language];
  const label = [
    name,
    dates,
    type,
    request?.pending && t('approvals.status.pending'),
  ]
    .filter(Boolean)
    .join(', ');
  const place = [
    styles.place,
    {left: share(taken.indexOf(true)), width: share(length)},
  ];
  const bar = (
    <View
      style={[
        styles.bar,
        entry.from_time ? styles.hours : undefined,
        {
          backgroundColor,
          borderColor: request?.pending ? color : colors.background,
        },
      ]}>
      {request?.pending && !entry.from_time && (
        <Icon source="clock-outline" size={14} color={color} />
      )}
      {length >= 4 && !isCovered && (
        <Text
          variant="labelSmall"
          numberOfLines={1}
          style={[layout.shrink, {color}]}>
          {type}
        </Text>
      )}
    </View>
  );
  return request ? (
    <Touchable
      aria-label={label}
      style={place}
      onPress={() => go.to('LeaveDetail', {id: request.id})}>
      {bar}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={place}>
      {bar}
    </View>
  );
}

/** One person, with a bar across the days of each absence. */
export function GridRow({
  person,
  days,
}: {
  person: AwayPerson;
  days: GridDay[];
}): ReactNode {
  const {colors, tones} = useAppTheme();
  return (
    <View style={styles.line}>
      <View style={[styles.name, useNameWidth()]}>
        <Text variant="bodyMedium" numberOfLines={2}>
          {person.name}
        </Text>
      </View>
      <View style={styles.track}>
        {days.map(({date, holiday, isOff}) => (
          <View
            key={date}
            style={[
              layout.fill,
              (holiday || isOff) && {
                backgroundColor: holiday
                  ? tones.success.fill
                  : colors.surfaceVariant,
              },
            ]}
          />
        ))}
        {person.entries.map((entry, index) => (
          <Bar
            key={index}
            name={person.name}
            entry={entry}
            days={days}
            isCovered={person.entries
              .slice(index + 1)
              .some(later => spansOverlap(later, entry))}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', paddingHorizontal: space.lg},
  name: {justifyContent: 'center', paddingRight: space.sm},
  corner: {justifyContent: 'flex-end', paddingBottom: space.xs},
  head: {flex: 1, alignItems: 'center', paddingVertical: space.xs},
  number: {
    minWidth: 22,
    borderRadius: 11,
    overflow: 'hidden',
    textAlign: 'center',
  },
  track: {flex: 1, flexDirection: 'row', minHeight: touchTarget},
  place: {position: 'absolute', top: 0, bottom: 0, justifyContent: 'center'},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    height: 28,
    borderWidth: 1,
    borderRadius: 6,
    overflow: 'hidden',
  },
  hours: {height: 12},
});
