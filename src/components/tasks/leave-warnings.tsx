import type {ReactNode} from 'react';
import {instant} from '../../../contract/fields.ts';
import {taskApi, type TaskChanges} from '../../../contract/tasks.ts';
import {skip, useRead} from '../../store/api';
import {Notice} from '../notice';

/** Names each assignee who is on leave on the due date. It never stops a save. */
export function LeaveWarnings({
  assignee_ids = [],
  due_at,
}: Pick<TaskChanges, 'assignee_ids' | 'due_at'>): ReactNode {
  const due = instant.safeParse(due_at).data;
  const {data} = useRead(
    taskApi.warnings,
    due && assignee_ids.length > 0 ? {assignee_ids, due_at: due} : skip,
  );
  return data?.warnings.map(({membership_id, message}) => (
    <Notice key={membership_id} tone="warning" icon="beach" text={message} />
  ));
}
