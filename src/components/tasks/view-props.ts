import type {TaskList} from '../../store/tasks';
import type {EmptyStateProps} from '../empty-state';

/** What each of the four views is given. */
export interface ViewProps {
  list: TaskList;
  empty: EmptyStateProps;
}

export const idOf = ({id}: {id: string}): string => id;
