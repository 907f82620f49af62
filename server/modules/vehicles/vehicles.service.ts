import type {Cancelling} from '../../../contract/approvals.ts';
import {
  canBeCancelled,
  lastDayOf,
  vehicleLabel,
  type Booking,
  type NewVehicleRequest,
  type Vehicle,
  type VehicleRequest,
} from '../../../contract/vehicles.ts';
import {requestApproval} from '../approvals/engine.ts';
import {
  cancelPlainRequest,
  setPlainStatus,
} from '../approvals/plain-requests.ts';
import {spanBetween} from '../approvals/wording.ts';
import type {MemberWriting, Writing} from '../../platform/context.ts';
import {newId} from '../../platform/db/ids.ts';
import {
  clash,
  found,
  invalidField,
  type Refusal,
} from '../../platform/http/refusal.ts';
import type {ApprovalSubject} from '../hooks.ts';
import {afterLeaving} from '../members/employment.ts';
import {loadMemberRow} from '../members/members.queries.ts';
import {loadOrganisation} from '../organisations/organisations.queries.ts';
import {tellOrganisation} from '../../platform/realtime/realtime.ts';
import {findVehicle} from './fleet.ts';
import {bookingsAfter, loadVehicleRequest} from './vehicles.queries.ts';

async function whyUnavailable(
  tx: Writing,
  orgId: string,
  vehicle: Vehicle,
  {from_at, to_at}: Booking,
): Promise<Refusal | undefined> {
  const label = vehicleLabel(vehicle);
  if (!vehicle.active) {
    return clash('vehicle_out_of_service', {
      en: `${label} is out of service.`,
      tr: `${label} kullanım dışı.`,
    });
  }
  const [next] = (await bookingsAfter(tx, vehicle.id, from_at, {limit: 1}))
    .items;
  if (!next || next.from_at >= to_at) {
    return undefined;
  }
  const {time_zone} = await loadOrganisation(tx, orgId);
  const when = spanBetween(next.from_at, next.to_at, time_zone);
  return clash('vehicle_overlap', {
    en: `${label} is already booked for ${when}.`,
    tr: `${label} şu saatlerde dolu: ${when}.`,
  });
}

export async function requestVehicle(
  tx: MemberWriting,
  fields: NewVehicleRequest,
): Promise<VehicleRequest> {
  const {org_id, id: membership_id} = tx.caller;
  const vehicle = await findVehicle(tx, org_id, fields.vehicle_id);
  if (!vehicle) {
    throw invalidField('vehicle_id', {
      en: 'Choose one of the organisation’s vehicles.',
      tr: 'Kurumun araçlarından birini seçin.',
    });
  }
  const member = await loadMemberRow(tx, org_id, membership_id);
  const refusal =
    afterLeaving(member, lastDayOf(fields, tx.caller.time_zone)) ??
    (await whyUnavailable(tx, org_id, vehicle, fields));
  if (refusal) {
    throw refusal;
  }
  const id = newId();
  await tx.db
    .insertInto('vehicle_requests')
    .values({
      ...fields,
      id,
      org_id,
      membership_id,
      status: 'pending',
      created_at: tx.now.toISOString(),
    })
    .execute();
  const {from_at, to_at, destination} = fields;
  const vehicle_name = vehicleLabel(vehicle);
  await requestApproval(tx, {
    org_id,
    subject_id: id,
    requester_id: membership_id,
    summary: {type: 'vehicle', vehicle_name, from_at, to_at, destination},
  });
  return loadVehicleRequest(tx, id);
}

/** Everyone is told, because anyone's open request form shows the vehicle's bookings. */
export function tellOfBooking(tx: Writing, orgId: string): void {
  tellOrganisation(tx, orgId, {topics: ['vehicles']});
}

export async function cancelVehicleRequest(
  tx: MemberWriting,
  {id, reason}: Cancelling,
): Promise<VehicleRequest> {
  const request = await loadVehicleRequest(tx, id);
  const withdrawable = canBeCancelled(request, tx.now);
  await cancelPlainRequest(tx, 'vehicle_requests', request, {
    reason,
    withdrawable,
  });
  if (request.status === 'approved') {
    tellOfBooking(tx, tx.caller.org_id);
  }
  return loadVehicleRequest(tx, id);
}

export const vehicleSubject: ApprovalSubject = {
  lock: (tx, {org_id}) => tx.lock(`vehicles:${org_id}`),
  async obstacle(tx, {org_id, subject_id}) {
    const request = await tx.db
      .selectFrom('vehicle_requests')
      .select(['membership_id', 'vehicle_id', 'from_at', 'to_at'])
      .where('id', '=', subject_id)
      .executeTakeFirstOrThrow();
    const vehicle = found(await findVehicle(tx, org_id, request.vehicle_id));
    const member = await loadMemberRow(tx, org_id, request.membership_id);
    const {time_zone} = await loadOrganisation(tx, org_id);
    return (
      afterLeaving(member, lastDayOf(request, time_zone)) ??
      whyUnavailable(tx, org_id, vehicle, request)
    );
  },
  async settled(tx, {org_id, subject_id, decision}) {
    await setPlainStatus(tx, 'vehicle_requests', subject_id, decision);
    if (decision === 'approved') {
      tellOfBooking(tx, org_id);
    }
  },
};
