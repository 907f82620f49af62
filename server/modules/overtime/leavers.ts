import {dayFirst} from '../../../contract/dates.ts';
import {isEmployed} from '../../../contract/employment.ts';
import {shiftsOverlap} from '../../../contract/overtime.ts';
import {
  cancelForLeaving,
  restoreAfterLeaving,
  type CancelledRequest,
} from '../approvals/reopen.ts';
import {titled, type LeaverPlans} from '../members/leaving-hook.ts';
import {shiftsAround} from './overtime.queries.ts';

export const leaversOvertime: LeaverPlans<CancelledRequest> = {
  async find({db, caller}, leavers) {
    const rows = await db
      .selectFrom('overtime_entries as o')
      .innerJoin(leavers, 'leaver.id', 'o.membership_id')
      .select(['o.id', 'leaver.id as leaver_id', 'o.date', 'o.start', 'o.end'])
      .where('o.org_id', '=', caller.org_id)
      .where('o.status', 'in', ['pending', 'approved'])
      .whereRef('o.date', '>', 'leaver.leaving_date')
      .orderBy('o.date')
      .execute();
    return titled(
      rows.map(({date, start, end, ...row}) => ({
        ...row,
        title: `${dayFirst(date)} ${start} – ${end}`,
      })),
    );
  },
  cancel: (tx, _, id, reason) =>
    cancelForLeaving(tx, 'overtime_entries', id, reason),
  async restore(tx, member, saved) {
    const entry = await tx.db
      .selectFrom('overtime_entries')
      .selectAll()
      .where('id', '=', saved.id)
      .executeTakeFirstOrThrow();
    const nearby = await shiftsAround(tx, member.id, entry.date);
    const fits =
      isEmployed(member, entry.date) &&
      !nearby.some(shift => shiftsOverlap(shift, entry));
    if (fits) {
      await restoreAfterLeaving(tx, 'overtime_entries', saved);
    }
    return fits;
  },
};
