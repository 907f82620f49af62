export interface VehiclesTables {}
