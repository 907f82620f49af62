import {dateIn, yearOf} from '../../../contract/dates.ts';
import type {MemberReading, MemberWriting} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';
import {found} from '../../platform/http/refusal.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import {tellMembers} from '../../platform/realtime/realtime.ts';
import {addEntries} from './entries.ts';
import {loadLeaveTypes} from './types.queries.ts';

/** An opening balance belongs to the person's first year in the system. */
export function openingYear(
  member: Pick<MemberRow, 'created_at'>,
  timeZone: string,
): number {
  return yearOf(dateIn(member.created_at, timeZone));
}

/** Annual leave brought from before the system, by membership id. */
export async function readOpeningBalances({
  db,
  caller,
}: MemberReading): Promise<Map<string, number>> {
  const entries = await db
    .selectFrom('leave_entries')
    .select(['membership_id', 'days'])
    .where('org_id', '=', caller.org_id)
    .where('kind', '=', 'opening')
    .execute();
  return new Map(entries.map(({membership_id, days}) => [membership_id, days]));
}

/**
 * Replaces saved members' opening balances, so repeating it adds nothing.
 * `days` must have passed the contract's `halfDays`.
 */
export async function setOpeningBalances(
  tx: MemberWriting,
  openings: {member: Pick<MemberRow, 'id' | 'created_at'>; days: number}[],
): Promise<void> {
  const {org_id, time_zone} = tx.caller;
  const annual = found((await loadLeaveTypes(tx, org_id))[0]);
  const ids = openings.map(({member}) => member.id);
  for (const batch of batches(ids)) {
    await tx.db
      .deleteFrom('leave_entries')
      .where('org_id', '=', org_id)
      .where('membership_id', 'in', batch)
      .where('kind', '=', 'opening')
      .execute();
  }
  await addEntries(
    tx,
    openings
      .filter(({days}) => days !== 0)
      .map(({member, days}) => {
        const year = openingYear(member, time_zone);
        return {
          org_id,
          membership_id: member.id,
          leave_type_id: annual.id,
          kind: 'opening',
          year,
          date: `${year}-01-01`,
          days,
          reason: null,
          request_id: null,
          actor_id: tx.caller.id,
        };
      }),
  );
  tellMembers(tx, ids, {topics: ['leave']});
}
