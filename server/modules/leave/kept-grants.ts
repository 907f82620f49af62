import {dateIn, yearOf} from '../../../contract/dates.ts';
import {termsIn} from '../../../contract/leave-entitlement.ts';
import {grantsUpTo} from '../../../contract/leave-ledger.ts';
import type {Writing} from '../../platform/context.ts';
import {insertRows} from '../../platform/db/insert-rows.ts';
import type {KeptGrantRow} from '../../schema/tables/leave.ts';
import type {BalanceFacts} from './balance-facts.queries.ts';
import {eachPersonsFacts, recordsOf} from './balance-records.ts';
import {loadLeaveTypes} from './types.queries.ts';

/** A pro rata grant follows the work week, so past years' are stored when that changes. */
export function pastGrantsToKeep(
  facts: BalanceFacts,
  thisYear: number,
): KeptGrantRow[] {
  return recordsOf(facts).flatMap(record =>
    [...grantsUpTo(record, thisYear - 1)]
      .filter(
        ([year]) =>
          termsIn(record.terms, year)?.pro_rata &&
          !record.kept.some(grant => grant.year === year),
      )
      .map(([year, {date, days}]) => ({
        org_id: record.type.org_id,
        membership_id: record.membership_id,
        leave_type_id: record.type.id,
        year,
        date,
        days,
        carry_cap: null,
      })),
  );
}

/** `asItWas` puts the former week back into the facts. */
export async function keepPastGrants(
  tx: Writing,
  orgId: string,
  memberIds: string[],
  asItWas: (facts: BalanceFacts) => BalanceFacts,
): Promise<void> {
  const types = await loadLeaveTypes(tx, orgId);
  if (!types.some(({terms}) => terms.some(({pro_rata}) => pro_rata))) {
    return;
  }
  const rows: KeptGrantRow[] = [];
  for await (const facts of eachPersonsFacts(tx, orgId, memberIds)) {
    const year = yearOf(dateIn(tx.now, facts.time_zone));
    rows.push(...pastGrantsToKeep(asItWas(facts), year));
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
