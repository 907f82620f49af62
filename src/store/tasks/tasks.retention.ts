import {responsibleFor} from '../../../contract/tasks-rules.ts';
import {openStatuses, type Task} from '../../../contract/tasks.ts';
import {compareText} from '../../../contract/text.ts';
import type {Unsubscribe} from '../../services/emitter';
import {invalidate} from '../api/reads.api';
import {selectOrgId} from '../session';
import type {AppThunk, RootState} from '../store';
import type {Row, Rows} from '../tables';
import {selectSortedTasks, type TaskTest} from './tasks.lists';
import {selectMyId, selectTasksById} from './tasks.selectors';
import {links, records, tasks} from './tasks.tables';

/** How many tasks are kept besides mine, those on screen and those unsent. */
export const mostSpareTasks = 500;
/** How many tasks keep their log and their list of files. */
const mostRecords = 300;

/** What a mounted screen shows: one task, or those of a list. */
type Claim = {id: string} | {matches: (task: Task) => boolean};

const claims = new Set<Claim>();

/** Keeps what a screen shows on the device until the result is called. */
export function claim(shown: Claim): Unsubscribe {
  claims.add(shown);
  return () => void claims.delete(shown);
}

export function isOpened(id: string): boolean {
  return [...claims].some(each => 'id' in each && each.id === id);
}

function claimed(task: Task, by: Claim): boolean {
  return 'id' in by
    ? by.id === task.id || by.id === task.parent_id
    : by.matches(task);
}

export function isMineToDo(task: Task, myId: string): boolean {
  return (
    openStatuses.includes(task.status) && responsibleFor(task).includes(myId)
  );
}

export function selectMineToDo(state: RootState): Task[] {
  const myId = selectMyId(state);
  return selectSortedTasks(state).filter(task => isMineToDo(task, myId));
}

/** The tags of the lists that were loaded whole, each with its test. */
export const loadedLists = new Map<string, TaskTest>();

/** A list that loses a task must be loaded again when it is next shown. */
function invalidateListsOf(dropped: Task[]): AppThunk {
  return dispatch => {
    for (const [tag, matches] of loadedLists) {
      if (dropped.some(matches)) {
        loadedLists.delete(tag);
        dispatch(invalidate([tag]));
      }
    }
  };
}

/** Removes the tasks that I no longer see, with their logs. Unsent work keeps its task. */
export function forget(orgId: string, isLost: TaskTest): AppThunk {
  return (dispatch, getState) => {
    const lost = selectSortedTasks(getState()).filter(
      task => !task.sync && !isOpened(task.id) && isLost(task),
    );
    if (lost.length > 0) {
      dispatch(invalidateListsOf(lost));
      dispatch(
        tasks.remove(
          orgId,
          lost.map(task => task.id),
        ),
      );
      dispatch(prune(orgId));
    }
  };
}

/** Removes tasks and logs beyond the limits, the oldest first. */
export function prune(orgId: string): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    if (selectOrgId(state) !== orgId) {
      return;
    }
    const myId = selectMyId(state);
    const shown = selectTasksById(state);
    const onScreen = [...claims];
    const spare = selectSortedTasks(state)
      .filter(task => !task.sync && !isMineToDo(task, myId))
      .filter(task => !onScreen.some(each => claimed(task, each)))
      .sort((a, b) => compareText(b.updated_at, a.updated_at));
    const surplus = spare.slice(mostSpareTasks);
    const dropped = new Set(surplus.map(task => task.id));
    const isKept = (id: string): boolean => !!shown.get(id) && !dropped.has(id);
    const rank = (id: string): number => {
      const task = shown.get(id);
      return (
        2 * Number(isOpened(id)) + Number(!!task && isMineToDo(task, myId))
      );
    };
    const kept = new Set(
      records
        .select(state)
        .values()
        .filter(({id}) => isKept(id))
        .sort((a, b) => rank(b.id) - rank(a.id) || b.fetchedAt - a.fetchedAt)
        .slice(0, mostRecords)
        .map(({id}) => id),
    );
    const notKept = (rows: Rows<Row>): string[] =>
      rows
        .values()
        .map(({id}) => id)
        .filter(id => !kept.has(id) && !isOpened(id));
    dispatch(invalidateListsOf(surplus));
    dispatch(tasks.remove(orgId, [...dropped]));
    dispatch(records.remove(orgId, notKept(records.select(state))));
    dispatch(links.remove(orgId, notKept(links.select(state))));
  };
}
