import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {monthBounds} from '../../../contract/dates.ts';
import type {TaskFilters} from '../../../contract/tasks.ts';
import {useMembership} from '../../store/session';
import {mostListed, useTaskList} from '../../store/tasks';
import {space} from '../../styles';
import type {EmptyStateProps} from '../empty-state';
import {Notice} from '../notice';
import {useFormat} from '../../hooks/use-format';
import {BoardView} from './board/board-view';
import {CalendarView} from './calendar-view';
import {ListView} from './list-view';
import {SelectionBar} from './many/selection-bar';
import type {Selection} from './many/use-selection';
import {currentWork, dueWithin, type taskViews} from './task-selection';
import {TreeView} from './tree-view';

interface Props {
  view: (typeof taskViews)[number];
  filters: TaskFilters;
  empty: EmptyStateProps;
  /** The calendar's day. */
  date: string;
  onSelectDate: (date: string) => void;
  /** Only the list view selects. */
  selection: Selection;
}

/**
 * Reads the filtered tasks here, so that a changed task does not redraw the
 * whole screen.
 */
export function ChosenView({
  view,
  filters,
  empty,
  date,
  onSelectDate,
  selection,
}: Props): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const list = useTaskList(
    view === 'calendar'
      ? dueWithin(filters, monthBounds(date.slice(0, 7)))
      : currentWork(filters, format.today(), format.zone),
  );
  const myId = useMembership().id;
  const holderId =
    filters.assignee_id ?? (filters.scope === 'mine' ? myId : undefined);
  const views = {
    list: <ListView {...{list, empty, selection}} />,
    kanban: <BoardView {...{list, empty}} />,
    calendar: <CalendarView {...{list, date}} onSelect={onSelectDate} />,
    tree: <TreeView {...{list, empty}} />,
  };
  return (
    <>
      {list.cut ? (
        <View style={styles.notice}>
          <Notice
            tone="info"
            text={t('tasks.tooMany', {amount: format.number(mostListed)})}
          />
        </View>
      ) : null}
      {views[view]}
      {view === 'list' && selection.ids ? (
        <SelectionBar listed={list.items} {...{selection, holderId}} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  notice: {paddingHorizontal: space.lg, paddingVertical: space.xs},
});
