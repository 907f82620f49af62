import {dateIn, dayFirst} from '../../../contract/dates.ts';
import type {Task, TaskWarning} from '../../../contract/tasks.ts';
import type {MemberReading} from '../../platform/context.ts';
import {awayUntil} from '../leave/away.ts';
import {loadMemberRow} from '../members/members.queries.ts';

/** Says that an assignee is away and until when, and never why. */
export async function warningsFor(
  context: MemberReading,
  {assignee_ids, due_at}: Pick<Task, 'assignee_ids' | 'due_at'>,
): Promise<TaskWarning[]> {
  if (!due_at || assignee_ids.length === 0) {
    return [];
  }
  const {org_id, time_zone} = context.caller;
  const date = dateIn(due_at, time_zone);
  const warnings: TaskWarning[] = [];
  for (const membership_id of assignee_ids) {
    const until = await awayUntil(context, membership_id, date);
    const member =
      until && (await loadMemberRow(context, org_id, membership_id));
    if (member && member.active) {
      const message = {
        en: `${member.display_name} is on leave on the due date, until ${dayFirst(until)}.`,
        tr: `${member.display_name} görevin son tarihinde izinli (izin bitişi: ${dayFirst(until)}).`,
      }[context.language];
      warnings.push({code: 'assignee_on_leave', message, membership_id, until});
    }
  }
  return warnings;
}
