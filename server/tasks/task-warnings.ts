import {dateIn, dayFirst} from '../../contract/dates.ts';
import type {Task, TaskWarning} from '../../contract/tasks.ts';
import type {MemberReading} from '../context.ts';
import {absencesBetween} from '../leave/away.ts';
import {loadMemberRow} from '../members/members.queries.ts';

/** The last date of each absence on a date, by person. */
export async function awayOn(
  context: MemberReading,
  date: string,
): Promise<Map<string, string>> {
  const absences = await absencesBetween(context, context.caller.org_id, date);
  return new Map(absences.map(({membership_id, end}) => [membership_id, end]));
}

/** Says that an assignee is away and until when, and never why. */
export async function warningsFor(
  context: MemberReading,
  {assignee_ids, due_at}: Pick<Task, 'assignee_ids' | 'due_at'>,
): Promise<TaskWarning[]> {
  if (!due_at || assignee_ids.length === 0) {
    return [];
  }
  const {org_id, time_zone} = context.caller;
  const away = await awayOn(context, dateIn(due_at, time_zone));
  const warnings: TaskWarning[] = [];
  for (const [membership_id, until] of away) {
    if (assignee_ids.includes(membership_id)) {
      const {display_name} = await loadMemberRow(
        context,
        org_id,
        membership_id,
      );
      const message = {
        en: `${display_name} is on leave on the due date, until ${dayFirst(until)}.`,
        tr: `${display_name} görevin son tarihinde izinli (izin bitişi: ${dayFirst(until)}).`,
      }[context.language];
      warnings.push({code: 'assignee_on_leave', message, membership_id, until});
    }
  }
  return warnings;
}
