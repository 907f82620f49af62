import * as z from 'zod';
import {cancelling, plainRequest, requestFilters} from './approvals.ts';
import {dateIn} from './dates.ts';
import {editEndpoint} from './edits.ts';
import {endpoint} from './endpoint.ts';
import {
  byId,
  id,
  instant,
  nothing,
  pageOf,
  paging,
  requiredText,
  saying,
} from './fields.ts';

const vehicle = z.object({
  id,
  name: z.string(),
  plate: z.string(),
  /** One that is out of service keeps its history but cannot be requested. */
  active: z.boolean(),
});

export type Vehicle = z.output<typeof vehicle>;

export const newVehicle = z.object({
  name: requiredText(120),
  plate: requiredText(20).toUpperCase(),
  active: z.boolean().optional(),
});

export type NewVehicle = z.output<typeof newVehicle>;

/** A booking that ends at midnight does not reach into the next day. */
export function lastDayOf({to_at}: {to_at: string}, timeZone: string): string {
  return dateIn(new Date(Date.parse(to_at) - 1), timeZone);
}

export function vehicleLabel({
  name,
  plate,
}: Pick<Vehicle, 'name' | 'plate'>): string {
  return `${name} (${plate})`;
}

const booking = z.object({from_at: z.string(), to_at: z.string()});

/** All that colleagues learn of an approved request. */
export type Booking = z.output<typeof booking>;

const newVehicleRequest = z
  .object({
    vehicle_id: id,
    from_at: instant,
    to_at: instant,
    destination: requiredText(200),
    purpose: requiredText(1000),
  })
  .refine(
    ({from_at, to_at}) => from_at < to_at,
    saying(
      {
        en: 'The return must be after the departure.',
        tr: 'Dönüş, çıkıştan sonra olmalı.',
      },
      'to_at',
    ),
  );

export type NewVehicleRequest = z.output<typeof newVehicleRequest>;

const vehicleRequest = plainRequest.extend({
  ...booking.shape,
  vehicle_id: id,
  vehicle_name: z.string(),
  plate: z.string(),
  destination: z.string(),
  purpose: z.string(),
});

export type VehicleRequest = z.output<typeof vehicleRequest>;

/** A trip that is called off before it starts frees its vehicle. */
export function canBeCancelled(
  {status, from_at}: VehicleRequest,
  now: Date,
): boolean {
  return (
    status === 'pending' ||
    (status === 'approved' && now.toISOString() < from_at)
  );
}

const labels = {
  vehicle_id: {en: 'Vehicle', tr: 'Araç'},
  plate: {en: 'Plate', tr: 'Plaka'},
  from_at: {en: 'Departure', tr: 'Çıkış'},
  to_at: {en: 'Return', tr: 'Dönüş'},
  destination: {en: 'Destination', tr: 'Gidilecek yer'},
  purpose: {en: 'Purpose', tr: 'Amaç'},
};

export const vehicleApi = {
  list: endpoint({
    method: 'GET',
    path: '/vehicles',
    summary: 'Every vehicle of the organisation',
    access: 'member',
    input: nothing,
    reply: pageOf(vehicle),
    topics: ['vehicles'],
  }),
  bookings: endpoint({
    method: 'GET',
    path: '/vehicles/:id/bookings',
    summary: 'When a vehicle is taken, from now or from a given instant',
    access: 'member',
    input: paging.extend({id, from: instant.optional()}),
    reply: pageOf(booking),
    topics: ['vehicles'],
  }),
  create: endpoint({
    method: 'POST',
    path: '/admin/vehicles',
    summary: 'Add a vehicle',
    access: ['admin'],
    input: newVehicle,
    reply: vehicle,
    topics: ['vehicles', 'audit'],
    labels,
  }),
  update: editEndpoint({
    method: 'PATCH',
    path: '/admin/vehicles/:id',
    summary: 'Change a vehicle, or take it out of service',
    access: ['admin'],
    input: newVehicle.partial().extend({id}),
    reply: vehicle,
    topics: ['vehicles', 'audit'],
    labels,
  }),
};

export const vehicleRequestApi = {
  list: endpoint({
    method: 'GET',
    path: '/vehicle-requests',
    summary: 'The vehicle requests that I may see, latest first',
    access: 'member',
    input: requestFilters,
    reply: pageOf(vehicleRequest),
    topics: ['vehicles'],
  }),
  get: endpoint({
    method: 'GET',
    path: '/vehicle-requests/:id',
    summary: 'One vehicle request',
    access: 'member',
    input: byId,
    reply: vehicleRequest,
    topics: ['vehicles'],
  }),
  create: endpoint({
    method: 'POST',
    path: '/vehicle-requests',
    summary: 'Request a vehicle',
    access: 'member',
    input: newVehicleRequest,
    reply: vehicleRequest,
    topics: ['vehicles', 'approvals'],
    labels,
  }),
  cancel: endpoint({
    method: 'POST',
    path: '/vehicle-requests/:id/cancel',
    summary:
      "Withdraw my request before it starts, or with a reason cancel another's",
    access: 'member',
    input: cancelling,
    reply: vehicleRequest,
    topics: ['vehicles', 'approvals'],
  }),
};
