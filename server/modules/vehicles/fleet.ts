import type {Page} from '../../../contract/fields.ts';
import {fold, sortKey} from '../../../contract/text.ts';
import {
  vehicleLabel,
  type NewVehicle,
  type Vehicle,
} from '../../../contract/vehicles.ts';
import {audit} from '../audit/audit.ts';
import type {
  MemberReading,
  MemberWriting,
  Reading,
} from '../../platform/context.ts';
import {newId} from '../../platform/db/ids.ts';
import {wholeList} from '../../platform/db/paging.ts';
import {clash, found} from '../../platform/http/refusal.ts';
import {tellOrganisation} from '../../platform/realtime/realtime.ts';
import {tellDrivers} from './out-of-service.ts';

const columns = ['id', 'name', 'plate', 'active'] as const;

export function findVehicle(
  {db}: Reading,
  org_id: string,
  id: string,
): Promise<Vehicle | undefined> {
  return db
    .selectFrom('vehicles')
    .select(columns)
    .where(eb => eb.and({org_id, id}))
    .executeTakeFirst();
}

export async function listVehicles({
  db,
  caller,
}: MemberReading): Promise<Page<Vehicle>> {
  const vehicles = await db
    .selectFrom('vehicles')
    .select(columns)
    .where('org_id', '=', caller.org_id)
    .execute();
  const keyOf = (vehicle: Vehicle): string => sortKey(vehicleLabel(vehicle));
  return wholeList(vehicles.sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1)));
}

/** A plate must be unique, or one car could be booked twice for the same hour. */
async function checkPlate(tx: MemberWriting, vehicle: Vehicle): Promise<void> {
  const bare = (plate: string): string => fold(plate).replace(/[\s-]/g, '');
  const twin = (await listVehicles(tx)).items.find(
    other =>
      other.id !== vehicle.id && bare(other.plate) === bare(vehicle.plate),
  );
  if (twin) {
    const phrase = {
      en: `This plate already belongs to ${twin.name}.`,
      tr: `Bu plaka zaten kayıtlı: ${twin.name}.`,
    };
    throw clash('plate_taken', phrase, 'plate');
  }
}

async function saveVehicle(
  tx: MemberWriting,
  vehicle: Vehicle,
): Promise<Vehicle> {
  const {org_id} = tx.caller;
  const {id, ...fields} = vehicle;
  await checkPlate(tx, vehicle);
  await tx.db
    .insertInto('vehicles')
    .values({...vehicle, org_id})
    .onConflict(conflict => conflict.column('id').doUpdateSet(fields))
    .execute();
  const label = vehicleLabel(vehicle);
  await audit(tx, {
    area: 'organisation',
    subject_id: id,
    summary: vehicle.active
      ? {en: `Vehicle saved: ${label}`, tr: `Araç kaydedildi: ${label}`}
      : {
          en: `Vehicle out of service: ${label}`,
          tr: `Araç kullanım dışı: ${label}`,
        },
  });
  tellOrganisation(tx, org_id, {topics: ['vehicles']});
  return vehicle;
}

export function addVehicle(
  tx: MemberWriting,
  fields: NewVehicle,
): Promise<Vehicle> {
  return saveVehicle(tx, {id: newId(), active: true, ...fields});
}

export async function changeVehicle(
  tx: MemberWriting,
  changes: Partial<NewVehicle> & {id: string},
): Promise<Vehicle> {
  const before = found(await findVehicle(tx, tx.caller.org_id, changes.id));
  const after = await saveVehicle(tx, {...before, ...changes});
  if (before.active && !after.active) {
    await tellDrivers(tx, after);
  }
  return after;
}
