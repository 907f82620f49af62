import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  newVehicle,
  vehicleApi,
  type Vehicle,
} from '../../../contract/vehicles.ts';
import {EmptyState} from '../../components/empty-state';
import {
  FormDialog,
  SwitchField,
  TextField,
  useEndpointForm,
} from '../../components/form';
import {Loaded} from '../../components/loaded';
import {Screen} from '../../components/screen';
import {StatusChip} from '../../components/status-chip';
import {Table, type Column} from '../../components/table';
import {useEdit} from '../../hooks/use-edit';
import {useRead, useWrite} from '../../store/api';

interface DialogProps {
  /** Without an id, it is a new one. */
  vehicle: Partial<Vehicle>;
  onDismiss: () => void;
}

function VehicleDialog({vehicle, onDismiss}: DialogProps): ReactNode {
  const {id, name = '', plate = '', active = true} = vehicle;
  const {t} = useTranslation();
  const [create] = useWrite(vehicleApi.create);
  const update = useEdit(vehicleApi.update);
  const form = useEndpointForm(newVehicle, {name, plate, active});
  const {control} = form;
  return (
    <FormDialog
      form={form}
      title={id ? name : t('approvalsAdmin.fleet.add')}
      onSubmit={(values, began) =>
        id ? update({...values, id}, began) : create(values)
      }
      onDismiss={onDismiss}>
      <TextField control={control} name="name" label={t('vehicles.vehicle')} />
      <TextField
        control={control}
        name="plate"
        label={t('vehicles.plate')}
        autoCapitalize="characters"
      />
      <SwitchField
        control={control}
        name="active"
        label={t('approvalsAdmin.fleet.inService')}
      />
    </FormDialog>
  );
}

export default function Fleet(): ReactNode {
  const {t} = useTranslation();
  const read = useRead(vehicleApi.list, {});
  const [editing, setEditing] = useState<Partial<Vehicle>>();
  const add = {
    label: t('approvalsAdmin.fleet.add'),
    onPress: () => setEditing({}),
  };
  const columns: Column<Vehicle>[] = [
    {title: t('vehicles.vehicle'), width: 200, cell: ({name}) => name},
    {title: t('vehicles.plate'), width: 130, cell: ({plate}) => plate},
    {
      title: t('approvalsAdmin.fleet.state'),
      width: 150,
      cell: ({active}) => (
        <StatusChip
          tone={active ? 'success' : 'neutral'}
          icon={active ? 'check' : 'cancel'}
          label={t(
            `approvalsAdmin.fleet.${active ? 'inService' : 'outOfService'}`,
          )}
        />
      ),
    },
  ];
  const hasVehicles = Boolean(read.data?.items.length);
  return (
    <Screen read={read} fab={hasVehicles && {icon: 'plus', ...add}}>
      <Loaded read={read}>
        {({items}) =>
          hasVehicles ? (
            <Table
              label={t('approvalsAdmin.screens.AdminVehicles.title')}
              columns={columns}
              items={items}
              keyOf={({id}) => id}
              onPress={setEditing}
            />
          ) : (
            <EmptyState
              icon="car-outline"
              title={t('approvalsAdmin.fleet.empty')}
              action={add}
            />
          )
        }
      </Loaded>
      {editing ? (
        <VehicleDialog
          vehicle={editing}
          onDismiss={() => setEditing(undefined)}
        />
      ) : null}
    </Screen>
  );
}
