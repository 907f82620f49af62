import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {vehicleLabel, vehicleRequestApi} from '../../../contract/vehicles.ts';
import {
  RequestCard,
  RequestsScreen,
  useRequestScope,
} from '../../components/approvals/request-list';
import {Text} from '../../components/text';
import {useFormat} from '../../hooks/use-format';
import {useGo} from '../../navigation/go';
import {useReadPages} from '../../store/api';

export default function VehicleRequestList(): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const go = useGo();
  const {filters, tabs} = useRequestScope();
  const read = useReadPages(vehicleRequestApi.list, filters);
  const add = {
    label: t('vehicles.request'),
    onPress: () => go.to('VehicleRequestForm'),
  };
  return (
    <RequestsScreen
      tabs={tabs}
      add={add}
      read={read}
      empty={{icon: 'car-outline', title: t('vehicles.empty')}}
      renderItem={request => (
        <RequestCard
          request={request}
          title={request.destination}
          subtitle={format.timeRange(request.from_at, request.to_at)}
          onPress={() => go.to('VehicleRequestDetail', {id: request.id})}>
          <Text variant="bodyMedium">
            {vehicleLabel({name: request.vehicle_name, plate: request.plate})}
          </Text>
        </RequestCard>
      )}
    />
  );
}
