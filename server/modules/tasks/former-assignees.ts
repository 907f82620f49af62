import type {MemberReading} from '../../platform/context.ts';
import {editsSince} from './task-log.queries.ts';

const graceMs = 30 * 24 * 60 * 60 * 1000;

/** Work that was done, perhaps offline, is still accepted for 30 days after a reassignment. */
export async function wasLatelyAssigned(
  context: MemberReading,
  taskId: string,
): Promise<boolean> {
  const {caller, now} = context;
  const since = new Date(now.getTime() - graceMs).toISOString();
  const edits = await editsSince(context, taskId, since);
  return edits.some(({edit}) => edit?.from.assignee_ids?.includes(caller.id));
}
