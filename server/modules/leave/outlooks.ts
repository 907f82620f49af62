import {
  changeIn,
  type AskedChange,
  type LeaveOutlook,
  type Summary,
} from '../../../contract/approvals.ts';
import {yearOf} from '../../../contract/dates.ts';
import {chargesOf} from '../../../contract/leave-count.ts';
import {
  statementOf,
  withBooking,
  type BalanceRecord,
} from '../../../contract/leave-ledger.ts';
import type {MemberReading} from '../../platform/context.ts';
import {found} from '../../platform/http/refusal.ts';
import {todayOf} from '../../platform/today.ts';
import type {LeaveRow} from '../../schema/tables/leave.ts';
import {positionsOf} from '../members/managers.queries.ts';
import {loadBalanceFacts} from './balance-facts.queries.ts';
import {recordsOf, type MemberBalanceRecord} from './balance-records.ts';
import {eventExcessOf} from './event-limit.ts';
import {loadLeaveRows} from './requests.queries.ts';
import {teammatesAwayDuring} from './team-calendar.ts';

/** A request that waits is already counted. A change to approved leave would give days back. */
function balanceAfter(
  record: MemberBalanceRecord,
  row: LeaveRow,
  change: AskedChange | undefined,
  today: string,
): LeaveOutlook['balance'] {
  const returned = change
    ? chargesOf(row.breakdown).filter(({date}) => date > (change.end ?? ''))
    : [];
  const after = returned.reduce<BalanceRecord>(
    (sofar, {date, days}) => withBooking(sofar, {date, days: -days}),
    record,
  );
  return {
    left: statementOf(after, yearOf(row.end), today).figures.remaining,
    unit: record.type.unit,
  };
}

/** For a page of the requests that wait for the caller. */
export async function leaveOutlooks(
  context: MemberReading,
  summaries: Map<string, Summary>,
): Promise<Map<string, LeaveOutlook>> {
  const ids = [...summaries.keys()];
  if (ids.length === 0) {
    return new Map();
  }
  const rows = await loadLeaveRows(context, ids);
  const owners = [...new Set(rows.map(row => row.membership_id))];
  const people = await loadBalanceFacts(context, context.caller.org_id, owners);
  const positions = await positionsOf(context, owners);
  const outlookOf = async (row: LeaveRow): Promise<[string, LeaveOutlook]> => {
    const facts = found(
      people.find(({member}) => member.id === row.membership_id),
    );
    const type = found(facts.types.find(({id}) => id === row.leave_type_id));
    const [record] = recordsOf(facts).filter(each => each.type.id === type.id);
    const change = changeIn(found(summaries.get(row.id)));
    const {manager_id} = found(positions.get(row.membership_id));
    const others = await teammatesAwayDuring(context, row, {
      id: row.membership_id,
      manager_id,
    });
    const away = others.filter(
      ({request, from_time}) => !request?.pending && !from_time,
    );
    return [
      row.id,
      {
        balance: record
          ? balanceAfter(record, row, change, todayOf(context))
          : null,
        team_away: new Set(away.map(leave => leave.membership_id)).size,
        event_excess: change ? null : eventExcessOf(type, row, facts.bookings),
      },
    ];
  };
  return new Map(await Promise.all(rows.map(outlookOf)));
}
