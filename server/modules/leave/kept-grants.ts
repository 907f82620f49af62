import {dateIn, yearOf} from '../../../contract/dates.ts';
import {termsIn} from '../../../contract/leave-entitlement.ts';
import {grantsUpTo} from '../../../contract/leave-ledger.ts';
import type {Writing} from '../../platform/context.ts';
import {insertRows} from '../../platform/db/insert-rows.ts';
import type {KeptGrantRow} from '../../schema/tables/leave.ts';
import type {BalanceFacts} from './balance-facts.queries.ts';
import {eachPersonsFacts, recordsOf} from './balance-records.ts';
import {loadLeaveTypes} from './types.queries.ts';

/**
 * A pro rata grant follows the work week, so past years' grants are stored
 * when that changes. `asItWas` puts the former week back into the facts.
 */
export async function keepPastGrants(
  tx: Writing,
  org_id: string,
  memberIds: string[],
  asItWas: (facts: BalanceFacts) => BalanceFacts,
): Promise<void> {
  const types = await loadLeaveTypes(tx, org_id);
  if (!types.some(({terms}) => terms.some(({pro_rata}) => pro_rata))) {
    return;
  }
  const rows: KeptGrantRow[] = [];
  for await (const facts of eachPersonsFacts(tx, org_id, memberIds)) {
    const lastYear = yearOf(dateIn(tx.now, facts.time_zone)) - 1;
    for (const record of recordsOf(asItWas(facts))) {
      const {membership_id, type, terms, kept} = record;
      for (const [year, {date, days}] of grantsUpTo(record, lastYear)) {
        if (
          termsIn(terms, year)?.pro_rata &&
          !kept.some(grant => grant.year === year)
        ) {
          const whose = {org_id, membership_id, leave_type_id: type.id};
          rows.push({...whose, year, date, days, carry_cap: null});
        }
      }
    }
  }
  await insertRows(tx.db, 'kept_grants', rows);
}

/** Lets a year's grants follow the rules again, once HR changes their terms or facts. */
export async function releaseGrants(
  {db}: Writing,
  orgId: string,
  year: number,
  whose: {leave_type_id: string} | {memberIds: string[]},
): Promise<void> {
  await db
    .deleteFrom('kept_grants')
    .where('org_id', '=', orgId)
    .where('year', '=', year)
    .where(eb =>
      'memberIds' in whose
        ? eb('membership_id', 'in', whose.memberIds)
        : eb.and(whose),
    )
    .execute();
}
