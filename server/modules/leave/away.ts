import {sql} from 'kysely';
import type {Absence} from '../../../contract/leave-calendar.ts';
import type {MemberReading, Reading} from '../../platform/context.ts';
import {prepared, type Params} from '../../platform/db/prepared.ts';
import {mergeAbsences} from './merge-absences.ts';

// Leave of a few hours does not make someone away, so these leave it out.

const findAbsences = prepared(
  (db, param: Params<{org_id: string; from: string; to: string}>) =>
    db
      .selectFrom('leave_requests as r')
      .innerJoin('memberships as m', 'm.id', 'r.membership_id')
      .select(['membership_id', 'start', 'end', 'half', 'from_noon'])
      .where('r.org_id', '=', param('org_id'))
      .where('m.active', '=', true)
      .where('status', '=', 'approved')
      .where('from_time', 'is', null)
      .where('end', '>=', param('from'))
      .where('start', '<=', param('to'))
      .orderBy('end'),
);

/** Approved leave that touches the dates. Any colleague may be shown it. */
export async function absencesBetween(
  {db}: Reading,
  org_id: string,
  from: string,
  to: string = from,
): Promise<Absence[]> {
  return mergeAbsences(await findAbsences(db, {org_id, from, to}));
}

/** The last date of each absence on a date, by person. */
export async function awayOn(
  context: MemberReading,
  date: string,
): Promise<Map<string, string>> {
  const absences = await absencesBetween(context, context.caller.org_id, date);
  return new Map(absences.map(({membership_id, end}) => [membership_id, end]));
}

const findLeaveOn = prepared(
  (db, param: Params<{org_id: string; id: string; date: string}>) =>
    db
      .selectFrom('leave_requests')
      .select('end')
      .where('org_id', '=', param('org_id'))
      .where('membership_id', '=', param('id'))
      .where('status', '=', sql.lit('approved'))
      .where('from_time', 'is', null)
      .where('end', '>=', param('date'))
      .where('start', '<=', param('date'))
      .orderBy('end'),
);

/** The last date of the approved leave that a person is on at a date. */
export async function awayUntil(
  {db, caller}: MemberReading,
  id: string,
  date: string,
): Promise<string | undefined> {
  return (await findLeaveOn(db, {org_id: caller.org_id, id, date})).at(-1)?.end;
}

const findNextLeave = prepared(
  (db, param: Params<{org_id: string; id: string; today: string}>) =>
    db
      .selectFrom('leave_requests')
      .select(['id', 'start', 'end', 'half', 'from_noon', 'days', 'status'])
      .where('org_id', '=', param('org_id'))
      .where('membership_id', '=', param('id'))
      .where('status', 'in', ['pending', 'approved'])
      .where('from_time', 'is', null)
      .where('end', '>=', param('today'))
      .orderBy('end')
      .orderBy('start')
      .limit(1),
);

/** A person's pending or approved leave that is under way or comes first. */
export async function nextLeave(
  {db}: Reading,
  {org_id, id}: {org_id: string; id: string},
  today: string,
): Promise<Awaited<ReturnType<typeof findNextLeave>>[number] | null> {
  return (await findNextLeave(db, {org_id, id, today}))[0] ?? null;
}
