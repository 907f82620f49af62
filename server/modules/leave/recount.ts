import {isDeepStrictEqual} from 'node:util';
import {dateIn} from '../../../contract/dates.ts';
import {inEachLanguage, type Phrase} from '../../../contract/language.ts';
import {
  calendarAsCounted,
  countLeave,
  daysPhrase,
  type WorkCalendar,
} from '../../../contract/leave-count.ts';
import {spanPhrase} from '../../../contract/leave-spans.ts';
import {updateSummaries} from '../approvals/engine.ts';
import type {Reading, Writing} from '../../platform/context.ts';
import {paramsOf} from '../../platform/db/prepared.ts';
import {batches} from '../../platform/db/batches.ts';
import {found} from '../../platform/http/refusal.ts';
import {indexBy} from '../../platform/index-by.ts';
import {notify} from '../notifications/notify.ts';
import {loadOrganisation} from '../organisations/organisations.queries.ts';
import {tellOrganisation} from '../../platform/realtime/realtime.ts';
import {summariser} from './summary.ts';
import {
  addEntries,
  entriesFor,
  pendingEntries,
  releasePending,
} from './entries.ts';
import {periodOf, touches} from './leave-filters.ts';
import type {LeaveRow} from '../../schema/tables/leave.ts';
import {liveStatuses} from './requests.queries.ts';
import {
  loadWorkCalendars,
  type Supposition,
} from '../holidays/work-calendars.ts';

/** When neither field is given, the whole organisation's calendar changed. */
interface Reach {
  date?: string;
  /** Approved leave on `date` is counted again although it has passed. */
  giveBack?: boolean;
  memberIds?: string[];
}

export interface Recount {
  before: LeaveRow;
  after: LeaveRow;
}

function openRequests(
  {db}: Reading,
  orgId: string,
  today: string,
  {date, giveBack, memberIds}: Reach,
): Promise<(LeaveRow & {work_days: number[] | null})[]> {
  return db
    .selectFrom('leave_requests as r')
    .innerJoin('memberships as m', 'm.id', 'r.membership_id')
    .selectAll('r')
    .select('m.work_days')
    .where('r.org_id', '=', orgId)
    .where('status', 'in', liveStatuses)
    .where(eb =>
      eb.and([
        ...(giveBack
          ? []
          : [eb('status', '=', 'pending').or('end', '>=', today)]),
        ...(date ? [touches(paramsOf(periodOf(date, date)))] : []),
        ...(memberIds ? [eb('membership_id', 'in', memberIds)] : []),
      ]),
    )
    .execute();
}

/** Approved days that have passed stay as they were counted. */
function recounted(
  {now}: Reading,
  row: LeaveRow,
  calendar: WorkCalendar,
  today: string,
  givenBack: string | undefined,
): LeaveRow {
  const asCounted = calendarAsCounted(row.breakdown);
  const stays = (date: string): boolean =>
    row.status === 'approved' &&
    date < today &&
    (date !== givenBack || ['rest', 'holiday'].includes(asCounted(date).kind));
  const count = countLeave(row, (date, isWorked) =>
    stays(date) ? asCounted(date) : calendar(date, isWorked),
  );
  const moved = count.breakdown.some(
    ({days}, index) => days !== row.breakdown[index]?.days,
  );
  const change = {
    kind: 'recounted',
    at: now.toISOString(),
    actor_id: null,
    reason: null,
    days_before: row.days,
    days_after: count.days,
  } as const;
  return {
    ...row,
    ...count,
    changes: moved ? [...row.changes, change] : row.changes,
  };
}

async function storeRecounts(tx: Writing, recounts: Recount[]): Promise<void> {
  const rows = recounts.map(({after}) => after);
  for (const batch of batches(rows)) {
    await tx.db
      .insertInto('leave_requests')
      .values(batch)
      .onConflict(conflict =>
        conflict.column('id').doUpdateSet(eb => ({
          days: eb.ref('excluded.days'),
          minutes: eb.ref('excluded.minutes'),
          breakdown: eb.ref('excluded.breakdown'),
          changes: eb.ref('excluded.changes'),
        })),
      )
      .execute();
  }
  await releasePending(
    tx,
    rows.map(({id}) => id),
  );
  await addEntries(
    tx,
    recounts.flatMap(({before, after}) =>
      after.status === 'pending'
        ? pendingEntries(after)
        : entriesFor(after, before.breakdown, after.breakdown, {
            kind: 'recount',
          }),
    ),
  );
}

function describeRecount({before, after}: Recount): Phrase {
  const dates = spanPhrase(after);
  const [was, is] = [daysPhrase(before.days), daysPhrase(after.days)];
  return {
    en: `${dates.en} was ${was.en} and is now ${is.en}.`,
    tr: `${dates.tr}: önce ${was.tr}, şimdi ${is.tr}.`,
  };
}

/** One notification for each owner, however many of their requests changed. */
function tellOwners(
  tx: Writing,
  org_id: string,
  recounts: Recount[],
): Promise<void> {
  const byOwner = indexBy(recounts, ({after}) => after.membership_id);
  const cause = {
    en: 'A holiday or your work week changed.',
    tr: 'Tatil günleri ya da çalışma haftanız değişti.',
  };
  return notify(tx, [...byOwner.keys()], {
    org_id,
    type: 'leave',
    subject_type: 'leave',
    subject_id: memberId => found(byOwner.get(memberId)?.[0]).after.id,
    title: {
      en: 'Your leave was counted again',
      tr: 'İzniniz yeniden hesaplandı',
    },
    body: memberId => {
      const lines = [
        cause,
        ...found(byOwner.get(memberId)).map(describeRecount),
      ];
      return inEachLanguage(language =>
        lines.map(line => line[language]).join(' '),
      );
    },
  });
}

/** The requests whose count would change. Nothing is stored. */
export async function plannedRecounts(
  context: Reading,
  orgId: string,
  reach: Reach,
  supposition?: Supposition,
): Promise<Recount[]> {
  const {time_zone} = await loadOrganisation(context, orgId);
  const today = dateIn(context.now, time_zone);
  const requests = await openRequests(context, orgId, today, reach);
  const dates = requests.flatMap(({start, end}) => [start, end]).sort();
  const calendarOf = await loadWorkCalendars(
    context,
    orgId,
    dates[0] ?? today,
    dates.at(-1) ?? today,
    supposition,
  );
  const givenBack = reach.giveBack ? reach.date : undefined;
  return requests
    .map(({work_days, ...before}) => ({
      before,
      after: recounted(
        context,
        before,
        calendarOf(work_days),
        today,
        givenBack,
      ),
    }))
    .filter(({before, after}) => !isDeepStrictEqual(before, after));
}

/** Counts pending and coming leave again after a holiday or a week changed. */
export async function recountLeave(
  tx: Writing,
  orgId: string,
  reach: Reach = {},
): Promise<void> {
  const recounts = await plannedRecounts(tx, orgId, reach);
  await storeRecounts(tx, recounts);
  const summarise = await summariser(tx, orgId);
  await updateSummaries(
    tx,
    new Map(recounts.map(({after}) => [after.id, summarise(after)])),
  );
  await tellOwners(
    tx,
    orgId,
    recounts.filter(({before, after}) => after.changes !== before.changes),
  );
  tellOrganisation(tx, orgId, {topics: ['leave', 'approvals']});
}
