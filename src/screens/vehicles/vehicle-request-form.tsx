import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  vehicleApi,
  vehicleLabel,
  vehicleRequestApi,
  type Vehicle,
} from '../../../contract/vehicles.ts';
import {EmptyState} from '../../components/empty-state';
import {
  DateTimeField,
  Form,
  SelectField,
  TextField,
  useEndpointForm,
} from '../../components/form';
import {Loaded} from '../../components/loaded';
import {Screen} from '../../components/screen';
import {Bookings} from '../../components/vehicles/bookings';
import {useGo} from '../../navigation/go';
import {useRead, useWrite} from '../../store/api';

function Fields({vehicles}: {vehicles: Vehicle[]}): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const [send] = useWrite(vehicleRequestApi.create);
  const form = useEndpointForm(vehicleRequestApi.create, {
    vehicle_id: vehicles.length === 1 ? vehicles[0]?.id : '',
    from_at: '',
    to_at: '',
    destination: '',
    purpose: '',
  });
  const {control} = form;
  const {vehicle_id, from_at} = useWatch({control});
  if (vehicles.length === 0) {
    return (
      <EmptyState
        icon="car-off"
        title={t('vehicles.noVehicles')}
        hint={t('vehicles.noVehiclesHint')}
      />
    );
  }
  return (
    <Form
      form={form}
      submitLabel={t('approvals.send')}
      onSubmit={async values =>
        go.replace('VehicleRequestDetail', {id: (await send(values)).id})
      }>
      <SelectField
        control={control}
        name="vehicle_id"
        label={t('vehicles.vehicle')}
        options={vehicles.map(vehicle => ({
          value: vehicle.id,
          label: vehicleLabel(vehicle),
        }))}
      />
      <DateTimeField
        control={control}
        name="from_at"
        label={t('vehicles.from')}
        defaultTime="09:00"
      />
      <DateTimeField control={control} name="to_at" label={t('vehicles.to')} />
      {vehicle_id ? (
        <Bookings vehicleId={vehicle_id} departure={from_at} />
      ) : null}
      <TextField
        control={control}
        name="destination"
        label={t('vehicles.destination')}
      />
      <TextField
        control={control}
        name="purpose"
        label={t('vehicles.purpose')}
        multiline
      />
    </Form>
  );
}

export default function VehicleRequestForm(): ReactNode {
  const read = useRead(vehicleApi.list, {});
  return (
    <Screen>
      <Loaded read={read}>
        {({items}) => <Fields vehicles={items.filter(({active}) => active)} />}
      </Loaded>
    </Screen>
  );
}
