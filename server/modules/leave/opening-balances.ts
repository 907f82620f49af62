import {addMonths, dateIn, yearOf} from '../../../contract/dates.ts';
import type {MemberReading, MemberWriting} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';
import {found} from '../../platform/http/refusal.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import {tellMembers} from '../../platform/realtime/realtime.ts';
import {todayOf} from '../../platform/today.ts';
import {loadOrganisation} from '../organisations/organisations.queries.ts';
import type {BalanceFacts} from './balance-facts.queries.ts';
import {recordsOf} from './balance-records.ts';
import {balanceOf} from './balances.ts';
import {addEntries} from './entries.ts';
import {loadLeaveTypes} from './types.queries.ts';

/** An opening balance belongs to the person's first year in the system. */
export function openingYear(
  member: Pick<MemberRow, 'created_at'>,
  timeZone: string,
): number {
  return yearOf(dateIn(member.created_at, timeZone));
}

type Kind = 'opening' | 'brought_in';

interface Opening {
  member: Pick<MemberRow, 'id' | 'created_at'>;
  /** Must have passed the contract's `halfDays`. */
  days: number;
}

async function readOpenings(
  {db, caller}: MemberReading,
  kind: Kind,
): Promise<Map<string, number>> {
  const entries = await db
    .selectFrom('leave_entries')
    .select(['membership_id', 'days'])
    .where('org_id', '=', caller.org_id)
    .where('kind', '=', kind)
    .execute();
  return new Map(entries.map(({membership_id, days}) => [membership_id, days]));
}

/** Each replaces the person's earlier line of either kind, so repeating it adds nothing. */
async function replaceOpenings(
  tx: MemberWriting,
  kind: Kind,
  openings: (Opening & {date: string})[],
): Promise<void> {
  const {org_id} = tx.caller;
  const annual = found((await loadLeaveTypes(tx, org_id))[0]);
  const ids = openings.map(({member}) => member.id);
  for (const batch of batches(ids)) {
    await tx.db
      .deleteFrom('leave_entries')
      .where('org_id', '=', org_id)
      .where('membership_id', 'in', batch)
      .where('kind', 'in', ['opening', 'brought_in'])
      .execute();
  }
  await addEntries(
    tx,
    openings
      .filter(({days}) => days !== 0 || kind === 'brought_in')
      .map(({member, date, days}) => ({
        org_id,
        membership_id: member.id,
        leave_type_id: annual.id,
        kind,
        year: yearOf(date),
        date,
        days,
        reason: null,
        request_id: null,
        actor_id: tx.caller.id,
      })),
  );
  tellMembers(tx, ids, {topics: ['leave']});
}

/** What earlier years carried in ("Devreden İzin"), by membership id. */
export function readOpeningBalances(
  context: MemberReading,
): Promise<Map<string, number>> {
  return readOpenings(context, 'opening');
}

/** The balance begins on 1 January of each person's first year, with these days carried in. */
export function setOpeningBalances(
  tx: MemberWriting,
  openings: Opening[],
): Promise<void> {
  return replaceOpenings(
    tx,
    'opening',
    openings.map(opening => ({
      ...opening,
      date: `${openingYear(opening.member, tx.caller.time_zone)}-01-01`,
    })),
  );
}

/** The figure at which a balance began ("Kalan İzin"), by membership id. */
export function readRemainingLeave(
  context: MemberReading,
): Promise<Map<string, number>> {
  return readOpenings(context, 'brought_in');
}

/**
 * The balance begins today, at these days. Earlier grants, adjustments and leave
 * are taken to be in the figure; leave booked from today on comes off it.
 */
export function setRemainingLeave(
  tx: MemberWriting,
  openings: Opening[],
): Promise<void> {
  return replaceOpenings(
    tx,
    'brought_in',
    openings.map(opening => ({...opening, date: todayOf(tx)})),
  );
}

/**
 * Tells whether a person, saved or not, has a year of service behind them and
 * would have no annual leave today unless the import gives them some.
 */
export async function startingAtZero(
  context: MemberReading,
): Promise<(member: BalanceFacts['member']) => boolean> {
  const {org_id, time_zone} = context.caller;
  const {work_days} = await loadOrganisation(context, org_id);
  const types = (await loadLeaveTypes(context, org_id)).slice(0, 1);
  const today = todayOf(context);
  const nothing = {entries: [], bookings: [], gaps: [], kept: []};
  const shared = {...nothing, time_zone, organisation_week: work_days, types};
  return member =>
    addMonths(member.hire_date ?? today, 12) <= today &&
    recordsOf({...shared, member}).every(
      record => balanceOf(record, today).remaining === 0,
    );
}
