import type {Page, Paging} from '../../../contract/fields.ts';
import type {Booking} from '../../../contract/vehicles.ts';
import {requestReader} from '../approvals/request-lists.ts';
import type {MemberReading, Reading} from '../../platform/context.ts';
import {paged} from '../../platform/db/paging.ts';
import {found} from '../../platform/http/refusal.ts';
import {findVehicle} from './fleet.ts';

export const {list: listVehicleRequests, load: loadVehicleRequest} =
  requestReader(
    {type: 'vehicle', table: 'vehicle_requests', start: 'from_at'},
    db =>
      db
        .selectFrom('vehicle_requests as r')
        .innerJoin('vehicles as v', 'v.id', 'r.vehicle_id')
        .select(['r.id', 'r.membership_id', 'r.status', 'r.created_at'])
        .select(['r.vehicle_id', 'v.name as vehicle_name', 'v.plate'])
        .select(['r.from_at', 'r.to_at', 'r.destination', 'r.purpose'])
        .select('r.cancellation'),
  );

/** Bookings never overlap, so their ends are in order and unique. */
export function bookingsAfter(
  {db}: Reading,
  vehicleId: string,
  instant: string,
  paging: Paging,
): Promise<Page<Booking>> {
  const query = db
    .selectFrom('vehicle_requests')
    .select(['from_at', 'to_at'])
    .where('vehicle_id', '=', vehicleId)
    .where('status', '=', 'approved')
    .where('to_at', '>', instant);
  return paged(query, paging, ['to_at']);
}

export async function listBookings(
  context: MemberReading,
  {id, from, ...paging}: Paging & {id: string; from?: string},
): Promise<Page<Booking>> {
  found(await findVehicle(context, context.caller.org_id, id));
  return bookingsAfter(context, id, from ?? context.now.toISOString(), paging);
}
