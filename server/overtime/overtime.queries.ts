import type {RequestFilters} from '../../contract/approvals.ts';
import {addDays} from '../../contract/dates.ts';
import type {Page} from '../../contract/fields.ts';
import type {OvertimeEntry, Shift} from '../../contract/overtime.ts';
import {stepsOf, withSteps} from '../approvals/engine.ts';
import {seesRequest, viewerOf} from '../approvals/visibility.ts';
import type {MemberReading} from '../context.ts';
import {paged} from '../db/paging.ts';
import {found} from '../http/refusal.ts';

const columns = [
  'id',
  'membership_id',
  'date',
  'start',
  'end',
  'ends_next_day',
  'minutes',
  'reason',
  'status',
  'created_at',
] as const;

const standing = ['pending', 'approved'] as const;

export async function listOvertime(
  context: MemberReading,
  {membership_id, status, ...paging}: RequestFilters,
): Promise<Page<OvertimeEntry>> {
  const {org_id} = context.caller;
  const query = context.db
    .selectFrom('overtime_entries')
    .select(columns)
    .where(eb => eb.and({org_id, membership_id, status}))
    .where(seesRequest('overtime_entries', viewerOf(context)));
  const page = await paged(query, paging, ['date', 'id'], 'desc');
  return {...page, items: await withSteps(context, page.items)};
}

export async function loadOvertime(
  context: MemberReading,
  id: string,
): Promise<OvertimeEntry> {
  const row = await context.db
    .selectFrom('overtime_entries')
    .select(columns)
    .where(eb => eb.and({id, org_id: context.caller.org_id}))
    .where(seesRequest('overtime_entries', viewerOf(context)))
    .executeTakeFirst();
  return {...found(row), steps: await stepsOf(context, id)};
}

/** The member's standing entries that could touch one on that date. */
export function shiftsAround(
  {db, caller}: MemberReading,
  memberId: string,
  date: string,
): Promise<Shift[]> {
  return db
    .selectFrom('overtime_entries')
    .select(['date', 'start', 'end', 'ends_next_day'])
    .where('org_id', '=', caller.org_id)
    .where('membership_id', '=', memberId)
    .where(eb => eb.between('date', addDays(date, -1), addDays(date, 1)))
    .where('status', 'in', standing)
    .execute();
}

export async function minutesInYear(
  {db, caller}: MemberReading,
  memberId: string,
  year: number,
): Promise<number> {
  const row = await db
    .selectFrom('overtime_entries')
    .select(eb => eb.fn.sum<number | null>('minutes').as('minutes'))
    .where('org_id', '=', caller.org_id)
    .where('membership_id', '=', memberId)
    .where(eb => eb.between('date', `${year}-01-01`, `${year}-12-31`))
    .where('status', 'in', standing)
    .executeTakeFirst();
  return row?.minutes ?? 0;
}
