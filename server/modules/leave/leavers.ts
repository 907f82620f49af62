import {isDeepStrictEqual} from 'node:util';
import {addDays, yearOf} from '../../../contract/dates.ts';
import {
  calendarAsCounted,
  chargesOf,
  countLeave,
  isEmpty,
  sumDays,
} from '../../../contract/leave-count.ts';
import {spanUntil} from '../../../contract/leave-spans.ts';
import {unusedOnLeaving} from '../../../contract/leave-ledger.ts';
import type {Leaving} from '../../../contract/leaving.ts';
import type {MemberReading, MemberWriting} from '../../platform/context.ts';
import {found} from '../../platform/http/refusal.ts';
import type {LeaveRow} from '../../schema/tables/leave.ts';
import {updateSummary} from '../approvals/engine.ts';
import {reopenApproval} from '../approvals/reopen.ts';
import {describe} from '../approvals/wording.ts';
import type {LeaverPlans, LeavingMember} from '../members/leaving-hook.ts';
import {assess} from './assess.ts';
import {loadBalanceRecords} from './balance-records.ts';
import {findCollectiveLeave} from './collective.queries.ts';
import {
  addEntries,
  entriesFor,
  pendingEntries,
  releasePending,
} from './entries.ts';
import {countPart, giveBackAndTell} from './give-back.ts';
import {auditAndNotifyOwner, tellAbsences} from './notify-and-audit.ts';
import {recountLeave} from './recount.ts';
import {loadLeaveRow, writeLeaveRow} from './requests.queries.ts';
import {followSickness} from './sickness.ts';
import {summariser} from './summary.ts';
import {loadLeaveTypes} from './types.queries.ts';

/** The request before the leaving touched it, and where the leaving left it. */
interface Saved {
  was: Pick<
    LeaveRow,
    | 'id'
    | 'status'
    | 'end'
    | 'half'
    | 'from_noon'
    | 'days'
    | 'breakdown'
    | 'changes'
  >;
  left: Pick<LeaveRow, 'status' | 'end'>;
}

async function refreshSummary(tx: MemberWriting, row: LeaveRow): Promise<void> {
  const summarise = await summariser(tx, row.org_id);
  await updateSummary(tx, row.org_id, row.id, summarise(row));
}

/** Leave that runs over the leaving date keeps its days up to it. */
async function endOn(
  tx: MemberWriting,
  row: LeaveRow,
  end: string,
  reason: string,
): Promise<Saved['left']> {
  const span = spanUntil(row, end);
  // Days that sickness covers cost nothing now, but would if it were cancelled.
  const isKept =
    row.start <= end && !isEmpty(countPart({...row, covered_by: []}, span));
  const after = await giveBackAndTell(tx, row, isKept ? span : null, reason);
  return {status: after.status, end: after.end};
}

/** The request at its former length, with the sickness that lies in it by now. */
function madeWhole(row: LeaveRow, was: Saved['was']): LeaveRow {
  const whole = {...row, ...was};
  const count = countLeave(
    whole,
    calendarAsCounted([...was.breakdown, ...row.breakdown]),
  );
  // Imported history keeps the days that its sheet gave.
  return isDeepStrictEqual(count.breakdown, was.breakdown)
    ? whole
    : {...whole, ...count};
}

/** The days that were taken away must pass as a new request would. */
async function stillFits(
  tx: MemberWriting,
  row: LeaveRow,
  whole: LeaveRow,
): Promise<boolean> {
  if (
    row.collective_id &&
    (await findCollectiveLeave(tx, row.collective_id))?.undone_at
  ) {
    return false;
  }
  const types = await loadLeaveTypes(tx, row.org_id);
  const start = row.status === 'cancelled' ? row.start : addDays(row.end, 1);
  const {refusal} = await assess(
    tx,
    {...whole, start, from_noon: whole.from_noon && start === row.start},
    found(types.find(({id}) => id === row.leave_type_id)),
  );
  return !refusal || refusal.code === 'no_working_time';
}

export const leaversLeave: LeaverPlans<Saved> = {
  async find(context, leavers) {
    const {org_id, time_zone} = context.caller;
    const rows = await context.db
      .selectFrom('leave_requests as r')
      .innerJoin(leavers, 'leaver.id', 'r.membership_id')
      .innerJoin('leave_types as t', 't.id', 'r.leave_type_id')
      .selectAll('r')
      .where('r.org_id', '=', org_id)
      .where('r.status', 'in', ['pending', 'approved'])
      .whereRef('r.end', '>', 'leaver.leaving_date')
      // What is cancelled first is restored last, and only sickness may enter other leave.
      .orderBy('t.health', 'desc')
      .orderBy('r.start')
      .execute();
    const summarise = await summariser(context, org_id);
    return rows.map(row => ({
      id: row.id,
      leaver_id: row.membership_id,
      title: describe(summarise(row), time_zone),
    }));
  },
  async cancel(tx, {leaving_date}, id, reason) {
    const row = await loadLeaveRow(tx, id);
    const {status, end, half, from_noon, days, breakdown, changes} = row;
    return {
      was: {id, status, end, half, from_noon, days, breakdown, changes},
      left: await endOn(tx, row, leaving_date, reason),
    };
  },
  async restore(tx, member, {was, left}) {
    const row = await loadLeaveRow(tx, was.id);
    const whole = madeWhole(row, was);
    const isUntouched =
      row.status === left.status &&
      row.start === was.breakdown[0]?.date &&
      row.end === left.end;
    if (!member.active || !isUntouched || !(await stillFits(tx, row, whole))) {
      return false;
    }
    await writeLeaveRow(tx, whole);
    if (whole.status === 'pending') {
      await releasePending(tx, [row.id]);
      await addEntries(tx, pendingEntries(whole));
    } else {
      const kept = row.status === 'cancelled' ? [] : row.breakdown;
      await addEntries(
        tx,
        entriesFor(whole, kept, whole.breakdown, {kind: 'taken'}),
      );
      tellAbsences(tx, row.org_id);
    }
    await refreshSummary(tx, whole);
    await reopenApproval(tx, row.id, whole.status);
    await followSickness(tx, whole);
    const title = {en: 'Leave restored', tr: 'İzin geri yüklendi'};
    await auditAndNotifyOwner(tx, whole, title);
    // A holiday or the work week may have changed while the days were away.
    await recountLeave(tx, row.org_id, {memberIds: [member.id]});
    return true;
  },
};

/** Annual leave, the only balance that is paid out, as it would stand on the leaving date, once later leave has come back. */
export async function unusedLeave(
  context: MemberReading,
  {id, org_id, leaving_date}: LeavingMember,
): Promise<Leaving['unused_leave']> {
  const later = await context.db
    .selectFrom('leave_requests')
    .select(['leave_type_id', 'breakdown'])
    .where(eb => eb.and({org_id, membership_id: id}))
    .where('status', 'in', ['pending', 'approved'])
    .where('end', '>', leaving_date)
    .execute();
  const year = yearOf(leaving_date);
  return (await loadBalanceRecords(context, [id])).slice(0, 1).map(record => {
    const returning = later
      .filter(request => request.leave_type_id === record.type.id)
      .flatMap(request => chargesOf(request.breakdown))
      .filter(({date}) => date > leaving_date && yearOf(date) === year);
    const spells = record.earner.spells.map((spell, index, all) =>
      index === all.length - 1 ? {...spell, leaving_date} : spell,
    );
    const leaving = {...record, earner: {...record.earner, spells}};
    return {
      names: record.type.names,
      days: unusedOnLeaving(leaving, leaving_date).days + sumDays(returning),
    };
  });
}
