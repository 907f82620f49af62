import {useMemo} from 'react';
import {projectApi} from '../../../contract/projects.ts';
import {dueGrouper} from '../../../contract/tasks-dates.ts';
import type {TaskStatus} from '../../../contract/tasks.ts';
import {useRead} from '../../store/api';
import {useFormat} from '../use-format';

export const statusIcons: Record<TaskStatus, string> = {
  todo: 'circle-outline',
  in_progress: 'circle-slice-4',
  awaiting_approval: 'clock-outline',
  done: 'check-circle',
  cancelled: 'close-circle-outline',
};

const priorityKeys = ['urgent', 'high', 'normal', 'low'] as const;

export function priorityKey(
  priority: number,
): `tasks.priorities.${(typeof priorityKeys)[number]}` {
  return `tasks.priorities.${priorityKeys[priority - 1] ?? 'normal'}`;
}

export function useDueGrouper(): ReturnType<typeof dueGrouper> {
  const format = useFormat();
  const today = format.today();
  return useMemo(() => dueGrouper(today, format.zone), [today, format.zone]);
}

export function useProjectNames(): (id?: string | null) => string | undefined {
  const projects = useRead(projectApi.names, {}).data?.items;
  return id =>
    id ? projects?.find(project => project.id === id)?.name : undefined;
}
