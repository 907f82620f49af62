import type {Vehicle, VehicleRequest} from '../../../contract/vehicles.ts';

export interface VehiclesTables {
  vehicles: Vehicle & {org_id: string};
  vehicle_requests: Omit<VehicleRequest, 'steps' | 'vehicle_name' | 'plate'> & {
    org_id: string;
  };
}
