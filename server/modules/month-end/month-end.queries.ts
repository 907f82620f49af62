import {monthBounds} from '../../../contract/dates.ts';
import {halvesTaken, sumDays} from '../../../contract/leave-count.ts';
import type {MonthOverview} from '../../../contract/month-end.ts';
import type {OvertimeEntry} from '../../../contract/overtime.ts';
import type {MemberReading} from '../../platform/context.ts';
import {paramsOf} from '../../platform/db/prepared.ts';
import {periodOf, touches} from '../leave/leave-filters.ts';
import type {LeaveRow} from '../../schema/tables/leave.ts';
import type {MemberRow} from '../../schema/tables/members.ts';

export type Whose = Pick<MemberRow, 'staff_no' | 'display_name'> & {
  membership_id: string;
};

type LeaveLine = Whose &
  Pick<LeaveRow, 'leave_type_id' | 'start' | 'end' | 'days' | 'status'> & {
    days_in_month: number;
    /** Days off included, as social security counts sick and unpaid leave. */
    calendar_days_in_month: number;
  };

type OvertimeLine = Whose &
  Pick<
    OvertimeEntry,
    'date' | 'start' | 'end' | 'minutes' | 'reason' | 'status'
  >;

export interface Month {
  leave: LeaveLine[];
  overtime: OvertimeLine[];
  pending: number;
}

const standing = ['pending', 'approved'] as const;

const whose = ['r.membership_id', 'm.staff_no', 'm.display_name'] as const;

async function leaveIn(
  {db, caller}: MemberReading,
  period: string,
): Promise<LeaveLine[]> {
  const {start, end} = monthBounds(period);
  const rows = await db
    .selectFrom('leave_requests as r')
    .innerJoin('memberships as m', 'm.id', 'r.membership_id')
    .select([...whose, 'r.leave_type_id', 'r.start', 'r.end', 'r.status'])
    .select([
      'r.days',
      'r.half',
      'r.from_noon',
      'r.from_time',
      'r.covered_by',
      'r.breakdown',
    ])
    .where('r.org_id', '=', caller.org_id)
    .where('r.status', 'in', standing)
    .where(touches(paramsOf(periodOf(start, end))))
    .orderBy('m.sort_name')
    .orderBy('r.start')
    .execute();
  return rows.map(
    ({breakdown, half, from_noon, from_time, covered_by, ...row}) => {
      const dates = breakdown.filter(day => day.date.startsWith(period));
      const span = {...row, half, from_noon, covered_by};
      const taken = from_time
        ? []
        : dates.flatMap(({date}) => halvesTaken(span, date));
      return {
        ...row,
        days_in_month: sumDays(dates),
        calendar_days_in_month: taken.length / 2,
      };
    },
  );
}

function overtimeIn(
  {db, caller}: MemberReading,
  period: string,
): Promise<OvertimeLine[]> {
  const {start, end} = monthBounds(period);
  return db
    .selectFrom('overtime_entries as r')
    .innerJoin('memberships as m', 'm.id', 'r.membership_id')
    .select([...whose, 'r.date', 'r.start', 'r.end', 'r.minutes', 'r.reason'])
    .select('r.status')
    .where('r.org_id', '=', caller.org_id)
    .where('r.status', 'in', standing)
    .where(eb => eb.between('r.date', start, end))
    .orderBy('m.sort_name')
    .orderBy('r.date')
    .orderBy('r.start')
    .execute();
}

/** What was approved for a month, and how much is still undecided. */
export async function loadMonth(
  context: MemberReading,
  period: string,
): Promise<Month> {
  const leave = await leaveIn(context, period);
  const overtime = await overtimeIn(context, period);
  const isApproved = (line: LeaveLine | OvertimeLine): boolean =>
    line.status === 'approved';
  return {
    leave: leave.filter(isApproved),
    overtime: overtime.filter(isApproved),
    pending: [...leave, ...overtime].filter(line => !isApproved(line)).length,
  };
}

export function totalsOf({leave, overtime, pending}: Month): MonthOverview {
  return {
    leave_days: leave.reduce((sum, line) => sum + line.days_in_month, 0),
    overtime_minutes: overtime.reduce((sum, line) => sum + line.minutes, 0),
    pending,
  };
}

/** In name order, with those who have left: they may still be owed pay. */
export function everyoneOnRecord({
  db,
  caller,
}: MemberReading): Promise<(Whose & {active: boolean})[]> {
  return db
    .selectFrom('memberships')
    .select(['id as membership_id', 'staff_no', 'display_name', 'active'])
    .where('org_id', '=', caller.org_id)
    .orderBy('sort_name')
    .execute();
}
