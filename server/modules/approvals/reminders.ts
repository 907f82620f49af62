import {sql} from 'kysely';
import {
  addDays,
  dateIn,
  instantAt,
  wallClock,
} from '../../../contract/dates.ts';
import {
  addWorkingDays,
  type WorkCalendar,
} from '../../../contract/leave-count.ts';
import {
  reading,
  transactIn,
  type Reading,
  type Writing,
} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';
import type {Job} from '../../platform/jobs.ts';
import {loadWorkCalendars} from '../holidays/work-calendars.ts';
import {allOrganisations} from '../organisations/organisations.queries.ts';
import type {OrganisationRow} from '../../schema/tables/organisations.ts';
import {remind} from './notify-and-audit.ts';
import {pendingRounds} from './reroute.ts';

const patienceInWorkingDays = 2;

/** A wait that begins on a day off counts from the next working morning. */
function reminderTime(
  since: string,
  zone: string,
  calendar: WorkCalendar,
): string {
  const {date, time} = wallClock(since, zone);
  const start = addWorkingDays(addDays(date, -1), 1, calendar);
  const due = addWorkingDays(start, patienceInWorkingDays, calendar);
  return instantAt(due, start === date ? time : '09:00', zone);
}

async function overdueStepIds(
  context: Reading,
  {id: orgId, time_zone: zone}: OrganisationRow,
): Promise<string[]> {
  const steps = await context.db
    .selectFrom('approval_steps')
    .select(['id', 'waiting_since'])
    .$narrowType<{waiting_since: string}>()
    .where('org_id', '=', orgId)
    .where('state', '=', sql.lit('waiting'))
    .where('reminded', '=', false)
    .orderBy('waiting_since')
    .execute();
  const [oldest] = steps;
  if (!oldest) {
    return [];
  }
  const from = dateIn(oldest.waiting_since, zone);
  const today = dateIn(context.now, zone);
  const calendar = (await loadWorkCalendars(context, orgId, from, today))(null);
  const now = context.now.toISOString();
  return steps
    .filter(step => reminderTime(step.waiting_since, zone, calendar) <= now)
    .map(step => step.id);
}

async function remindOnce(
  tx: Writing,
  organisation: OrganisationRow,
): Promise<void> {
  const overdue = new Set(await overdueStepIds(tx, organisation));
  for (const ids of batches([...overdue])) {
    await tx.db
      .updateTable('approval_steps')
      .set({reminded: true})
      .where('id', 'in', ids)
      .execute();
  }
  for (const round of await pendingRounds(tx, organisation.id)) {
    const step = round.steps.find(({id}) => overdue.has(id));
    if (step) {
      await remind(tx, round, step);
    }
  }
}

/** Looks again under the lock, so that only one node sends each reminder. */
export const reminders: Job = {
  name: 'approval reminders',
  everyMs: 15 * 60_000,
  async run(services) {
    const context = reading(services);
    for (const organisation of await allOrganisations(context)) {
      if ((await overdueStepIds(context, organisation)).length > 0) {
        await transactIn(services, organisation.id, tx =>
          remindOnce(tx, organisation),
        );
      }
    }
  },
};
