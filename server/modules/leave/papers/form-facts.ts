import type {MemberReading} from '../../../platform/context.ts';
import {found} from '../../../platform/http/refusal.ts';
import {loadBalanceFacts} from '../balance-facts.queries.ts';
import {recordsOf} from '../balance-records.ts';
import {annualLeaves, entitlements} from './register-rows.ts';

interface AnnualFacts {
  /** The last entitlement date on or before the leave's first day. */
  earned_on?: string;
  road_days?: number;
  /** The last day of the leave, or of the road leave that follows it. */
  away_until?: string;
}

/** What the request form says of annual leave only. */
export async function annualFactsOf(
  context: MemberReading,
  {id, membership_id}: {id: string; membership_id: string},
): Promise<AnnualFacts> {
  const {org_id} = context.caller;
  const [facts] = await loadBalanceFacts(context, org_id, [membership_id]);
  const leave = annualLeaves(found(facts), ['pending', 'approved']).find(
    annual => annual.id === id,
  );
  if (!leave) {
    return {};
  }
  const annual = found(recordsOf(found(facts))[0]);
  return {
    earned_on: entitlements(annual, leave.start, leave.start)[0]?.date,
    road_days: leave.road_days,
    away_until: leave.away_until,
  };
}
