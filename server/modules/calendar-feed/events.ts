import type {ICalEventData} from 'ical-generator';
import {addDays, addMonths} from '../../../contract/dates.ts';
import {spanPhrase} from '../../../contract/leave-spans.ts';
import {workingStatuses} from '../../../contract/tasks.ts';
import type {MemberReading} from '../../platform/context.ts';
import {Download} from '../../platform/http/download.ts';
import {liveRequestsOf} from '../leave/requests.queries.ts';
import {todayOf} from '../../platform/today.ts';
import {loadOrganisation} from '../organisations/organisations.queries.ts';
import {listTasks} from '../tasks/task-lists.ts';

const maxTasks = 2000;
const refreshSeconds = 3600;

/** Control characters are not allowed in a calendar, and some readers end a line at them. */
function oneLine(text: string): string {
  return text.replace(/[\p{Cc}\p{Zl}\p{Zp}]+/gu, ' ');
}

/** A calendar gets shared and synced elsewhere, so it holds no type or note. */
async function leaveEvents(context: MemberReading): Promise<ICalEventData[]> {
  const {caller, language, services} = context;
  const from = addMonths(todayOf(context), -12);
  const requests = await liveRequestsOf(context, caller, from, '9999-12-31');
  return requests.map(request => {
    const title =
      request.status === 'pending'
        ? {en: 'Leave (pending)', tr: 'İzin (onay bekliyor)'}
        : {en: 'Leave', tr: 'İzin'};
    const isPartial = request.half || request.from_noon || request.from_time;
    const part = isPartial ? `: ${spanPhrase(request)[language]}` : '';
    return {
      id: request.id,
      allDay: true,
      start: new Date(request.start),
      end: new Date(addDays(request.end, 1)),
      summary: title[language] + part,
      url: `${services.settings.publicUrl}/leave/${request.id}`,
    };
  });
}

async function taskEvents(context: MemberReading): Promise<ICalEventData[]> {
  const {items} = await listTasks(context, {
    scope: 'mine',
    status: workingStatuses,
    due_from: addMonths(todayOf(context), -3),
    limit: maxTasks,
  });
  return items.flatMap(({id, title, due_at}) =>
    due_at
      ? {
          id,
          start: new Date(due_at),
          summary: oneLine(title),
          url: `${context.services.settings.publicUrl}/tasks/${id}`,
        }
      : [],
  );
}

export async function writeFeed(context: MemberReading): Promise<Download> {
  const {default: ical, escape} = await import('ical-generator');
  const {name} = await loadOrganisation(context, context.caller.org_id);
  const calendar = ical({
    // The library escapes an event's text, but writes the calendar's name as it is.
    name: escape(oneLine(name), false),
    prodId: {company: 'hr-task-approval', product: 'calendar'},
    ttl: refreshSeconds,
    events: [...(await leaveEvents(context)), ...(await taskEvents(context))],
  });
  return new Download(calendar.toString(), {
    name: 'calendar.ics',
    mime: 'text/calendar; charset=utf-8',
  });
}
