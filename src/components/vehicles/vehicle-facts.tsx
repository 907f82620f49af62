import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {vehicleApi, type VehicleRequest} from '../../../contract/vehicles.ts';
import {skip, useRead} from '../../store/api';
import {Notice} from '../notice';
import {Fact} from '../rows';
import {useFormat} from '../../hooks/use-format';

export function VehicleFacts({request}: {request: VehicleRequest}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {vehicle_id: id, from_at, to_at, status} = request;
  const bookings = useRead(
    vehicleApi.bookings,
    status === 'pending' ? {id, from: from_at, limit: 1} : skip,
  );
  const rival = bookings.data?.items.find(booking => booking.from_at < to_at);
  return (
    <>
      <Fact label={t('vehicles.vehicle')}>{request.vehicle_name}</Fact>
      <Fact label={t('vehicles.plate')}>{request.plate}</Fact>
      <Fact label={t('vehicles.from')}>{format.dateTime(from_at)}</Fact>
      <Fact label={t('vehicles.to')}>{format.dateTime(to_at)}</Fact>
      <Fact label={t('vehicles.destination')}>{request.destination}</Fact>
      <Fact label={t('vehicles.purpose')}>{request.purpose}</Fact>
      {rival ? (
        <Notice
          tone="warning"
          text={t('vehicles.takenSince', {
            when: format.inline.timeRange(rival.from_at, rival.to_at),
          })}
        />
      ) : null}
    </>
  );
}
