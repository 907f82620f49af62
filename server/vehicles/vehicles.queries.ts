import type {RequestFilters} from '../../contract/approvals.ts';
import type {Page, Paging} from '../../contract/fields.ts';
import type {Booking, VehicleRequest} from '../../contract/vehicles.ts';
import {withSteps} from '../approvals/engine.ts';
import {seesRequest, viewerOf} from '../approvals/visibility.ts';
import type {MemberReading, Reading} from '../context.ts';
import {paged} from '../db/paging.ts';
import {found} from '../http/refusal.ts';
import {findVehicle} from './fleet.ts';

export async function listVehicleRequests(
  context: MemberReading,
  {id, membership_id, status, ...paging}: RequestFilters & {id?: string},
): Promise<Page<VehicleRequest>> {
  const {org_id} = context.caller;
  const query = context.db
    .selectFrom('vehicle_requests as r')
    .innerJoin('vehicles as v', 'v.id', 'r.vehicle_id')
    .select(['r.id', 'r.membership_id', 'r.status', 'r.created_at'])
    .select(['r.vehicle_id', 'v.name as vehicle_name', 'v.plate'])
    .select(['r.from_at', 'r.to_at', 'r.destination', 'r.purpose'])
    .where(eb =>
      eb.and({'r.org_id': org_id, 'r.id': id, membership_id, status}),
    )
    .where(seesRequest('r', viewerOf(context)));
  const page = await paged(query, paging, ['r.from_at', 'r.id'], 'desc');
  return {...page, items: await withSteps(context, page.items)};
}

export async function loadVehicleRequest(
  context: MemberReading,
  {id}: {id: string},
): Promise<VehicleRequest> {
  return found((await listVehicleRequests(context, {id, limit: 1})).items[0]);
}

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
