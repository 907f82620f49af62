import {vehicleLabel, lastDayOf} from '../../../contract/vehicles.ts';
import {
  cancelForLeaving,
  restoreAfterLeaving,
  type CancelledRequest,
} from '../approvals/reopen.ts';
import {spanBetween} from '../approvals/wording.ts';
import {titled, type LeaverPlans} from '../members/leaving-hook.ts';
import {tellOfBooking, vehicleSubject} from './vehicles.service.ts';

export const leaversBookings: LeaverPlans<CancelledRequest> = {
  async find({db, caller: {org_id, time_zone}}, leavers) {
    const rows = await db
      .selectFrom('vehicle_requests as r')
      .innerJoin(leavers, 'leaver.id', 'r.membership_id')
      .innerJoin('vehicles as v', 'v.id', 'r.vehicle_id')
      .select(['r.id', 'leaver.id as leaver_id', 'leaver.leaving_date'])
      .select(['r.from_at', 'r.to_at', 'v.name', 'v.plate'])
      .where('r.org_id', '=', org_id)
      .where('r.status', 'in', ['pending', 'approved'])
      // This compares in UTC. The filter below is exact.
      .whereRef('r.to_at', '>', 'leaver.leaving_date')
      .orderBy('r.from_at')
      .execute();
    return titled(
      rows
        .filter(row => lastDayOf(row, time_zone) > row.leaving_date)
        .map(({id, leaver_id, from_at, to_at, ...vehicle}) => ({
          id,
          leaver_id,
          title: `${vehicleLabel(vehicle)}, ${spanBetween(from_at, to_at, time_zone)}`,
        })),
    );
  },
  cancel(tx, leaver, id, reason) {
    tellOfBooking(tx, leaver.org_id);
    return cancelForLeaving(tx, 'vehicle_requests', id, reason);
  },
  async restore(tx, {org_id}, saved) {
    const obstacle = await vehicleSubject.obstacle?.(tx, {
      org_id,
      subject_id: saved.id,
    });
    if (!obstacle) {
      await restoreAfterLeaving(tx, 'vehicle_requests', saved);
      tellOfBooking(tx, org_id);
    }
    return !obstacle;
  },
};
