import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  addDays,
  addMonths,
  eachDate,
  monthBounds,
  weekdayOf,
} from '../../../contract/dates.ts';
import type {WorkplaceFilter} from '../../../contract/departments.ts';
import type {ReplyOf} from '../../../contract/endpoint.ts';
import type {Language} from '../../../contract/language.ts';
import {
  calendarScopes,
  leaveCalendarApi,
  type CalendarEntry,
} from '../../../contract/leave-calendar.ts';
import {IconButton} from '../../components/button';
import {Divider} from '../../components/divider';
import {
  GridHead,
  GridRow,
  type AwayPerson,
  type GridDay,
} from '../../components/leave/absence-grid';
import {CalendarLink} from '../../components/leave/calendar-link';
import {List} from '../../components/list';
import {Screen} from '../../components/screen';
import {Tabs} from '../../components/tabs';
import {Muted, Text} from '../../components/text';
import {WorkplaceBar} from '../../components/workplace/workplace-filter';
import {useLanguage} from '../../context/language';
import {useFormat} from '../../hooks/use-format';
import {useRead} from '../../store/api';
import {useDepartments, useDirectory, useMembership} from '../../store/session';
import {layout, space, useIsWide} from '../../styles';

type Calendar = ReplyOf<typeof leaveCalendarApi.month>;

function gridDay(
  date: string,
  calendar: Calendar | undefined,
  language: Language,
): GridDay {
  const away = calendar?.entries.filter(
    ({start, end, from_time, request}) =>
      start <= date && date <= end && !from_time && !request?.pending,
  );
  return {
    date,
    holiday: calendar?.holidays.find(each => each.date === date)?.names[
      language
    ],
    isOff: calendar?.work_days.includes(weekdayOf(date)) === false,
    away: new Set(away?.map(entry => entry.membership_id)).size,
  };
}

function byPerson(
  entries: CalendarEntry[],
  nameOf: (id: string) => string,
): AwayPerson[] {
  const people = new Map<string, AwayPerson>();
  for (const entry of entries) {
    const id = entry.membership_id;
    const person = people.get(id) ?? {id, name: nameOf(id), entries: []};
    person.entries.push(entry);
    people.set(id, person);
  }
  return [...people.values()];
}

function weekAround(date: string): {start: string; end: string} {
  const start = addDays(date, 1 - weekdayOf(date));
  return {start, end: addDays(start, 6)};
}

/** People by days: a week at a time on a phone, and a month on a desk. */
export default function TeamCalendar(): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const {nameOf} = useDirectory();
  const myId = useMembership().id;
  const stride = useIsWide() ? 'month' : 'week';
  const [date, setDate] = useState(format.today());
  const [scope, setScope] = useState<(typeof calendarScopes)[number]>('team');
  const [workplace, setWorkplace] = useState<WorkplaceFilter>({});
  // A small team needs no filter, but a head's can be the whole factory.
  const isHead = [...useDepartments().values()].some(
    each => each.head_id === myId,
  );
  const hasFilter = scope === 'organisation' || isHead;
  const [showsLink, setShowsLink] = useState(false);
  const period = date.slice(0, 7);
  const {start, end} =
    stride === 'month' ? monthBounds(period) : weekAround(date);
  const read = useRead(leaveCalendarApi.month, {
    scope,
    ...(stride === 'month' ? {period} : {week_from: start}),
    ...(hasFilter && workplace),
  });
  const {data} = read;
  const days = useMemo(
    () => eachDate(start, end).map(each => gridDay(each, data, language)),
    [start, end, data, language],
  );
  const people = useMemo(
    () => byPerson(data?.entries ?? [], nameOf),
    [data, nameOf],
  );
  const holidays = days.filter(day => day.holiday);
  const move = (steps: number): void =>
    setDate(
      stride === 'month' ? addMonths(start, steps) : addDays(start, 7 * steps),
    );

  return (
    <Screen
      wide
      scroll={false}
      actions={[
        {
          icon: 'calendar-today-outline',
          label: t('leave.calendar.today'),
          onPress: () => setDate(format.today()),
        },
        {
          icon: 'calendar-sync-outline',
          label: t('leave.link.title'),
          onPress: () => setShowsLink(true),
        },
      ]}
      top={
        <>
          <Tabs
            value={scope}
            onChange={setScope}
            options={calendarScopes.map(value => ({
              value,
              label: t(`leave.calendar.${value}`),
            }))}
          />
          {hasFilter && (
            <WorkplaceBar value={workplace} onChange={setWorkplace} />
          )}
        </>
      }>
      <View style={[layout.row, layout.centred]}>
        <IconButton
          repeatable
          icon="chevron-left"
          label={t(`leave.calendar.previous.${stride}`)}
          onPress={() => move(-1)}
        />
        <Text variant="titleMedium" aria-live="polite" style={styles.period}>
          {stride === 'month' ? format.month(period) : format.range(start, end)}
        </Text>
        <IconButton
          repeatable
          icon="chevron-right"
          label={t(`leave.calendar.next.${stride}`)}
          onPress={() => move(1)}
        />
      </View>
      <GridHead days={days} />
      <Divider />
      <List
        rows
        read={read}
        items={people}
        keyOf={person => person.id}
        renderItem={person => <GridRow person={person} days={days} />}
        empty={{
          icon: 'account-check-outline',
          title: t('leave.calendar.nobody'),
        }}
      />
      {holidays.length > 0 && (
        <Muted style={styles.holidays}>
          {holidays
            .map(day => `${Number(day.date.slice(8))}: ${day.holiday}`)
            .join(' · ')}
        </Muted>
      )}
      {showsLink && <CalendarLink onDismiss={() => setShowsLink(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  period: {minWidth: 190, flexShrink: 1, textAlign: 'center'},
  holidays: {paddingHorizontal: space.lg, paddingVertical: space.sm},
});
