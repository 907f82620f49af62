import {isDeepStrictEqual} from 'node:util';
import {
  calendarAsCounted,
  countLeave,
  daysPhrase,
  sumDays,
  type LeaveCount,
} from '../../../contract/leave-count.ts';
import {
  spanOf,
  spanPhrase,
  spansOverlap,
  type LeaveSpan,
} from '../../../contract/leave-spans.ts';
import type {Writing} from '../../platform/context.ts';
import type {LeaveRow, LeaveTypeRow} from '../../schema/tables/leave.ts';
import {notify} from '../notifications/notify.ts';
import {storeChange} from './changes.ts';
import {liveRequestsOf, writeLeaveRow} from './requests.queries.ts';
import {loadLeaveTypes} from './types.queries.ts';

// Sickness uses up no annual leave. The annual request keeps its dates, and
// lists the approved sickness inside it in `covered_by`.

export function isSickness({health, unit}: LeaveTypeRow): boolean {
  return health && unit === 'days';
}

function isAnnual({limit, health, unit}: LeaveTypeRow): boolean {
  return limit === 'yearly' && !health && unit === 'days';
}

function approvedOf(
  rows: LeaveRow[],
  types: LeaveTypeRow[],
  isKind: (type: LeaveTypeRow) => boolean,
): LeaveRow[] {
  const ids = types.filter(isKind).map(({id}) => id);
  return rows.filter(
    row => row.status === 'approved' && ids.includes(row.leave_type_id),
  );
}

/** The requests that sickness may overlap. */
export function approvedAnnual(
  rows: LeaveRow[],
  types: LeaveTypeRow[],
): LeaveRow[] {
  return approvedOf(rows, types, isAnnual);
}

function countWith(annual: LeaveRow, covered_by: LeaveSpan[]): LeaveCount {
  return countLeave(
    {...annual, covered_by},
    calendarAsCounted(annual.breakdown),
  );
}

/** The days that would come back if sickness were approved for this span. */
export function daysReturnedBy(span: LeaveSpan, annuals: LeaveRow[]): number {
  return (
    sumDays(annuals) -
    sumDays(annuals.map(row => countWith(row, [...row.covered_by, span])))
  );
}

function tellOwner(
  tx: Writing,
  before: LeaveRow,
  after: LeaveRow,
): Promise<void> {
  const [dates, was, is] = [
    spanPhrase(after),
    daysPhrase(before.days),
    daysPhrase(after.days),
  ];
  return notify(tx, [after.membership_id], {
    org_id: after.org_id,
    type: 'leave',
    subject_type: 'leave',
    subject_id: after.id,
    title:
      after.days < before.days
        ? {
            en: 'Days of your leave came back',
            tr: 'İzin günleriniz iade edildi',
          }
        : {
            en: 'Days of your leave were charged again',
            tr: 'İzin günleriniz yeniden bakiyenizden düşüldü',
          },
    body: {
      en: `${dates.en} was ${was.en} and is now ${is.en}.`,
      tr: `${dates.tr}: önce ${was.tr}, şimdi ${is.tr}.`,
    },
  });
}

async function cover(
  tx: Writing,
  annual: LeaveRow,
  covered_by: LeaveSpan[],
): Promise<void> {
  const columns = {covered_by, ...countWith(annual, covered_by)};
  if (columns.days === annual.days) {
    await writeLeaveRow(tx, {...annual, ...columns});
    return;
  }
  const kind = columns.days < annual.days ? 'covered' : 'uncovered';
  const after = await storeChange(tx, annual, columns, {
    kind,
    reason: null,
    actor_id: null,
  });
  await tellOwner(tx, annual, after);
}

/**
 * Call once leave is approved, cancelled or shortened, with its former dates.
 * Annual leave in them then costs what the approved sickness leaves of it.
 */
export async function followSickness(
  tx: Writing,
  changed: LeaveRow,
): Promise<void> {
  const owner = {org_id: changed.org_id, id: changed.membership_id};
  const nearby = await liveRequestsOf(tx, owner, changed.start, changed.end);
  if (
    nearby.every(row => row.id === changed.id && row.covered_by.length === 0)
  ) {
    return;
  }
  const types = await loadLeaveTypes(tx, owner.org_id);
  for (const annual of approvedAnnual(nearby, types)) {
    const during = await liveRequestsOf(tx, owner, annual.start, annual.end);
    // Only sickness was ever let into annual leave, whatever its type is marked as now.
    const covered_by = approvedOf(during, types, type => !isAnnual(type))
      .filter(row => spansOverlap(row, annual))
      .map(spanOf);
    if (!isDeepStrictEqual(covered_by, annual.covered_by)) {
      await cover(tx, annual, covered_by);
    }
  }
}
