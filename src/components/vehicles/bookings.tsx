import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {instantAt} from '../../../contract/dates.ts';
import {instant} from '../../../contract/fields.ts';
import {vehicleApi} from '../../../contract/vehicles.ts';
import {useRead} from '../../store/api';
import {Card} from '../card';
import {Muted, Text} from '../text';
import {useFormat} from '../../hooks/use-format';

interface Props {
  vehicleId: string;
  /** The departure as typed so far. The list starts on its day. */
  departure: string | undefined;
}

export function Bookings({vehicleId, departure}: Props): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const chosen = instant.safeParse(departure).data;
  const date = chosen ? format.dateOf(chosen) : format.today();
  const {data} = useRead(vehicleApi.bookings, {
    id: vehicleId,
    from: instantAt(date, '00:00', format.zone),
    limit: 5,
  });
  return (
    data && (
      <Card title={t('vehicles.booked')}>
        {data.items.map(({from_at, to_at}) => (
          <Text key={from_at} variant="bodyMedium">
            {format.timeRange(from_at, to_at)}
          </Text>
        ))}
        {data.items.length === 0 ? (
          <Muted variant="bodyMedium">
            {t('vehicles.free', {date: format.date(date)})}
          </Muted>
        ) : null}
      </Card>
    )
  );
}
