import type {Suggestion} from '../../../contract/assistant.ts';
import {addDays} from '../../../contract/dates.ts';
import type {MemberReading} from '../../platform/context.ts';
import {writesDayFirst} from '../../platform/day-first.ts';
import {Refusal} from '../../platform/http/refusal.ts';
import {todayOf} from '../../platform/today.ts';
import {loadWorkCalendars} from '../holidays/work-calendars.ts';
import {loadOrganisation} from '../organisations/organisations.queries.ts';
import {workingDaysReach} from './dates/calendar.ts';
import type {Reader} from './read-due.ts';

async function readerFor(context: MemberReading): Promise<Reader> {
  const {now, language, caller} = context;
  const today = todayOf(context);
  const {country} = await loadOrganisation(context, caller.org_id);
  const calendarOf = await loadWorkCalendars(
    context,
    caller.org_id,
    today,
    addDays(today, workingDaysReach),
  );
  const calendar = calendarOf(null);
  return {
    now,
    language,
    timeZone: caller.time_zone,
    dayFirst: writesDayFirst(country),
    isWorkingDay: date =>
      ['work', 'half_holiday'].includes(calendar(date).kind),
  };
}

export async function suggestTask(
  context: MemberReading,
  {note}: {note: string},
): Promise<Suggestion> {
  const {settings, log} = context.services;
  const reader = await readerFor(context);
  if (!settings.assistantUrl) {
    const {readNote} = await import('./built-in-reader.ts');
    return readNote(note, reader);
  }
  const {askModel, whyItFailed} = await import('./model-server.ts');
  return askModel(settings, note, reader).catch((error: Error) => {
    log.warn({reason: whyItFailed(error)}, 'The model server failed');
    throw new Refusal(503, 'assistant_unavailable', {
      en: 'Assistant unavailable.',
      tr: 'Asistan kullanılamıyor.',
    });
  });
}
