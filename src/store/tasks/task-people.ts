import {
  taskFollowerApi,
  type TaskPeople,
} from '../../../contract/tasks-followers.ts';
import {skip, useRead} from '../api';
import {useAppSelector} from '../hooks';
import {tasks} from './tasks.tables';

/** Who follows a task and who sees it. Unknown for one that has not been sent. */
export function useTaskPeople(task_id: string): TaskPeople | undefined {
  const isUnsent = useAppSelector(state => !tasks.select(state).get(task_id));
  return useRead(taskFollowerApi.people, isUnsent ? skip : {task_id}).data;
}
