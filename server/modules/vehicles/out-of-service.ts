import {inEachLanguage} from '../../../contract/language.ts';
import {vehicleLabel, type Vehicle} from '../../../contract/vehicles.ts';
import type {MemberWriting} from '../../platform/context.ts';
import {found} from '../../platform/http/refusal.ts';
import {indexBy} from '../../platform/index-by.ts';
import {spanBetween} from '../approvals/wording.ts';
import {notify} from '../notifications/notify.ts';
import {comingTrips} from './trips.queries.ts';

/** One notice for each driver who has booked or asked for the vehicle, with their trips. */
export async function tellDrivers(
  tx: MemberWriting,
  vehicle: Vehicle,
): Promise<void> {
  const {org_id, time_zone} = tx.caller;
  const byDriver = indexBy(
    await comingTrips(tx, vehicle.id),
    trip => trip.membership_id,
  );
  const advice = {
    en: 'Choose another vehicle for:',
    tr: 'Şu talepleriniz için başka bir araç seçin:',
  };
  await notify(tx, [...byDriver.keys()], {
    org_id,
    type: 'vehicle',
    subject_type: 'vehicle',
    subject_id: driver => found(byDriver.get(driver)?.[0]).id,
    title: {
      en: `${vehicleLabel(vehicle)} is out of service`,
      tr: `${vehicleLabel(vehicle)} kullanım dışı`,
    },
    body: driver => {
      const trips = found(byDriver.get(driver)).map(trip =>
        spanBetween(trip.from_at, trip.to_at, time_zone),
      );
      return inEachLanguage(language =>
        [advice[language], ...trips].join('\n'),
      );
    },
  });
}
