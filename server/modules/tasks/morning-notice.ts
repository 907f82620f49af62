import {wallClock} from '../../../contract/dates.ts';
import {inEachLanguage, type Phrase} from '../../../contract/language.ts';
import {isWorkingDay} from '../../../contract/leave-count.ts';
import {endOfDate, startOfDate} from '../../../contract/tasks-dates.ts';
import {reading, transactIn, type Reading} from '../../platform/context.ts';
import {newId} from '../../platform/db/ids.ts';
import type {Job} from '../../platform/jobs.ts';
import type {OrganisationRow} from '../../schema/tables/organisations.ts';
import {loadWorkCalendars} from '../holidays/work-calendars.ts';
import {absencesBetween} from '../leave/away.ts';
import {notify} from '../notifications/notify.ts';
import {allOrganisations} from '../organisations/organisations.queries.ts';
import {
  dropUnreadMornings,
  dueTasks,
  lastMorning,
  saveMorning,
  type DueTask,
} from './morning-notice.queries.ts';

/** A server that was off all morning sends none that day. */
const morning = {from: '08:00', until: '12:00'};
const mostNamed = 5;

function listOf(tasks: DueTask[]): Phrase {
  const {total = 0, overdue = 0} = tasks[0] ?? {};
  const [today, more] = [total - overdue, total - tasks.length];
  const counts = [
    today && {en: `${today} due today`, tr: `Bugün ${today} görev`},
    overdue && {en: `${overdue} overdue`, tr: `${overdue} gecikmiş görev`},
  ];
  const rest = {en: `and ${more} more`, tr: `ve ${more} görev daha`};
  return inEachLanguage(language =>
    [
      counts.flatMap(count => (count ? count[language] : [])).join(', '),
      ...tasks.map(task => `• ${task.title}`),
      ...(more > 0 ? [rest[language]] : []),
    ].join('\n'),
  );
}

/** By person, for those who work on that date and are not on leave. */
async function listsFor(
  context: Reading,
  {id: orgId, time_zone: zone}: OrganisationRow,
  date: string,
): Promise<Map<string, DueTask[]>> {
  const calendarOf = await loadWorkCalendars(context, orgId, date, date);
  const absences = await absencesBetween(context, orgId, date);
  const away = new Set(absences.map(absence => absence.membership_id));
  const day = {start: startOfDate(date, zone), end: endOfDate(date, zone)};
  const lists = new Map<string, DueTask[]>();
  for (const task of await dueTasks(context, orgId, day, mostNamed)) {
    const {member_id, work_days} = task;
    if (!away.has(member_id) && isWorkingDay(date, calendarOf(work_days))) {
      lists.set(member_id, [...(lists.get(member_id) ?? []), task]);
    }
  }
  return lists;
}

export const morningNotices: Job = {
  name: 'morning notices of due tasks',
  everyMs: 10 * 60_000,
  async run(services) {
    const context = reading(services);
    for (const organisation of await allOrganisations(context)) {
      const {id: org_id, time_zone} = organisation;
      const {date, time} = wallClock(context.now, time_zone);
      const isMorning = time >= morning.from && time < morning.until;
      if (!isMorning || (await lastMorning(context, org_id)) === date) {
        continue;
      }
      const lists = await listsFor(context, organisation, date);
      await transactIn(services, org_id, async tx => {
        // Another node may have sent them meanwhile.
        if ((await lastMorning(tx, org_id)) === date) {
          return;
        }
        await saveMorning(tx, org_id, date);
        await dropUnreadMornings(tx, [...lists.keys()]);
        await notify(tx, [...lists.keys()], {
          org_id,
          type: 'task',
          subject_type: 'tasks_due',
          subject_id: newId(),
          title: {en: 'Your tasks for today', tr: 'Bugünkü görevleriniz'},
          body: id => listOf(lists.get(id) ?? []),
        });
      });
    }
  },
};
