import type {ReactNode} from 'react';
import {vehicleLabel, vehicleRequestApi} from '../../../contract/vehicles.ts';
import {
  RequestCard,
  useRequestScope,
} from '../../components/approvals/request-list';
import {List} from '../../components/list';
import {Screen} from '../../components/screen';
import {Text} from '../../components/text';
import {useFormat} from '../../components/use-format';
import {useTranslation} from '../../context/translation';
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
  const hasItems = read.items.length > 0;
  return (
    <Screen scroll={false} top={tabs} fab={hasItems && {icon: 'plus', ...add}}>
      <List
        read={read}
        items={read.items}
        keyOf={request => request.id}
        empty={{icon: 'car-outline', title: t('vehicles.empty'), action: add}}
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
    </Screen>
  );
}
