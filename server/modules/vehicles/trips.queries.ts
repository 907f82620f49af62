import type {VehicleRequest} from '../../../contract/vehicles.ts';
import type {Reading} from '../../platform/context.ts';

type Trip = Pick<VehicleRequest, 'id' | 'membership_id' | 'from_at' | 'to_at'>;

/** A vehicle's pending and approved trips that have not ended, earliest first. */
export function comingTrips(
  {db, now}: Reading,
  vehicleId: string,
): Promise<Trip[]> {
  return db
    .selectFrom('vehicle_requests')
    .select(['id', 'membership_id', 'from_at', 'to_at'])
    .where('vehicle_id', '=', vehicleId)
    .where('status', 'in', ['pending', 'approved'])
    .where('to_at', '>', now.toISOString())
    .orderBy('from_at')
    .execute();
}
