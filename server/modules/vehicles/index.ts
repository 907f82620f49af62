import {vehicleApi, vehicleRequestApi} from '../../../contract/vehicles.ts';
import {read, write} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import {addVehicle, changeVehicle, listVehicles} from './fleet.ts';
import {
  listBookings,
  listVehicleRequests,
  loadVehicleRequest,
} from './vehicles.queries.ts';
import {
  cancelVehicleRequest,
  requestVehicle,
  vehicleSubject,
} from './vehicles.service.ts';

export const vehiclesModule: Module = {
  routes: [
    read(vehicleApi.list, listVehicles),
    read(vehicleApi.bookings, listBookings),
    write(vehicleApi.create, addVehicle),
    write(vehicleApi.update, changeVehicle),
    read(vehicleRequestApi.list, listVehicleRequests),
    read(vehicleRequestApi.get, (context, {id}) =>
      loadVehicleRequest(context, id),
    ),
    write(vehicleRequestApi.create, requestVehicle),
    write(vehicleRequestApi.cancel, cancelVehicleRequest),
  ],
  approvalSubjects: {vehicle: vehicleSubject},
};
