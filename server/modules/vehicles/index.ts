import {vehicleApi, vehicleRequestApi} from '../../../contract/vehicles.ts';
import {edit, read, write} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import {addVehicle, changeVehicle, findVehicle, listVehicles} from './fleet.ts';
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
import {found} from '../../platform/http/refusal.ts';
import {leaversBookings} from './leavers.ts';

export const vehiclesModule: Module = {
  routes: [
    read(vehicleApi.list, listVehicles),
    read(vehicleApi.bookings, listBookings),
    write(vehicleApi.create, addVehicle),
    edit(vehicleApi.update, {
      current: async (tx, {id}) =>
        found(await findVehicle(tx, tx.caller.org_id, id)),
      save: changeVehicle,
    }),
    read(vehicleRequestApi.list, listVehicleRequests),
    read(vehicleRequestApi.get, (context, {id}) =>
      loadVehicleRequest(context, id),
    ),
    write(vehicleRequestApi.create, requestVehicle),
    write(vehicleRequestApi.cancel, cancelVehicleRequest),
  ],
  approvalSubjects: {vehicle: vehicleSubject},
  leaving: {bookings: leaversBookings},
};
