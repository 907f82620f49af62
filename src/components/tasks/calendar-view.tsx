import {type ReactNode, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {eachDate, monthBounds} from '../../../contract/dates.ts';
import {startOfDate} from '../../../contract/tasks-dates.ts';
import {dueKey} from '../../../contract/tasks-filters.ts';
import type {ShownTask} from '../../store/tasks';
import {layout, space, useIsWide} from '../../styles';
import {taskStatusTones, useAppTheme} from '../../themes';
import {List} from '../list';
import {type DayMarks, MonthGrid} from '../month-grid';
import {SectionTitle} from '../text';
import {useFormat} from '../../hooks/use-format';
import {useTaskLookups} from './task-lookups';
import {TaskRow} from './task-row';
import {idOf, type ViewProps} from './view-props';

/**
 * Compares with each day's first instant, because converting every task to the
 * time zone is slow.
 */
function byDate(
  tasks: ShownTask[],
  month: string,
  zone: string,
): Map<string, ShownTask[]> {
  const {start, end} = monthBounds(month);
  const days = eachDate(start, end)
    .map(date => ({
      date,
      from: startOfDate(date, zone),
      due: [] as ShownTask[],
    }))
    .reverse();
  for (const task of tasks) {
    days.find(day => day.from <= dueKey(task))?.due.push(task);
  }
  return new Map(days.map(day => [day.date, day.due]));
}

interface Props extends Pick<ViewProps, 'list'> {
  /** The chosen day. The list holds its month. */
  date: string;
  onSelect: (date: string) => void;
}

export function CalendarView({list, date, onSelect}: Props): ReactNode {
  const {t} = useTranslation();
  const {tones} = useAppTheme();
  const format = useFormat();
  const {groupOf} = useTaskLookups();
  const wide = useIsWide();
  const month = date.slice(0, 7);
  const days = useMemo(
    () => byDate(list.items, month, format.zone),
    [list.items, month, format.zone],
  );
  const colourOf = (task: ShownTask): string =>
    tones[groupOf(task) === 'overdue' ? 'danger' : taskStatusTones[task.status]]
      .text;
  const marksOf = (day: string): DayMarks | undefined => {
    const due = days.get(day) ?? [];
    return due.length > 0
      ? {dots: due.map(colourOf), label: t('tasks.count', {count: due.length})}
      : undefined;
  };
  const showMonth = (next: string): void =>
    onSelect(format.today().startsWith(next) ? format.today() : `${next}-01`);
  const grid = (
    <MonthGrid
      {...{month, marksOf, onSelect}}
      selected={date}
      onMonthChange={showMonth}
    />
  );
  return (
    <View style={styles.columns}>
      {wide ? <View style={styles.month}>{grid}</View> : null}
      <View style={layout.fill}>
        <List
          read={list}
          items={days.get(date) ?? []}
          keyOf={idOf}
          renderItem={task => <TaskRow task={task} />}
          header={
            <>
              {wide ? null : grid}
              <SectionTitle title={format.longDate(date)} />
            </>
          }
          empty={{icon: 'calendar-check-outline', title: t('tasks.empty.day')}}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {flex: 1, flexDirection: 'row'},
  month: {width: 420, padding: space.lg},
});
