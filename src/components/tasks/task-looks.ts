import type {TaskStatus} from '../../../contract/tasks.ts';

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
