import type {ReactNode} from 'react';
import {useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {InputOf} from '../../../contract/endpoint.ts';
import {
  grantDays,
  leaveLimits,
  leaveTypeApi,
  type LeaveType,
} from '../../../contract/leave-types.ts';
import {useEdit} from '../../hooks/use-edit';
import {useWrite} from '../../store/api';
import {
  ChipsField,
  FormDialog,
  NumberField,
  SwitchField,
  TextField,
  useEndpointForm,
} from '../form';

type Values = InputOf<typeof leaveTypeApi.create>;

const blank: Values = {
  names: {tr: '', en: ''},
  limit: 'per_event',
  annual_days: 0,
  grant_on: 'new_year',
  carry_cap: null,
  follows_law: false,
  event_days: null,
  needs_document: false,
  health: false,
  active: true,
};

function YearlyFields({control}: {control: Control<Values>}): ReactNode {
  const {t} = useTranslation();
  const onAnniversary = useWatch({control, name: 'grant_on'}) === 'anniversary';
  return (
    <>
      <NumberField
        control={control}
        name="annual_days"
        label={t('leaveAdmin.types.annualDays')}
      />
      <SwitchField
        control={control}
        name="follows_law"
        label={t('leaveAdmin.types.law')}
        hint={t('leaveAdmin.types.lawHint')}
      />
      <ChipsField
        control={control}
        name="grant_on"
        label={t('leaveAdmin.types.grantOn')}
        hint={onAnniversary ? t('leaveAdmin.types.anniversaryHint') : undefined}
        options={grantDays.map(value => ({
          value,
          label: t(`leaveAdmin.types.${value}`),
        }))}
      />
      <NumberField
        control={control}
        name="carry_cap"
        label={t('leaveAdmin.types.cap')}
        hint={t('leaveAdmin.types.capHint')}
      />
    </>
  );
}

interface Props {
  /** Missing for a new one. */
  type?: LeaveType;
  onDismiss: () => void;
}

export function TypeDialog({type, onDismiss}: Props): ReactNode {
  const {t} = useTranslation();
  const [create] = useWrite(leaveTypeApi.create);
  const update = useEdit(leaveTypeApi.update);
  const form = useEndpointForm(leaveTypeApi.create, type ?? blank);
  const {control} = form;
  const limit = useWatch({control, name: 'limit'});
  return (
    <FormDialog
      form={form}
      title={t(type ? 'leaveAdmin.types.edit' : 'leaveAdmin.types.add')}
      onSubmit={(values, began) =>
        type ? update({...values, id: type.id}, began) : create(values)
      }
      onDismiss={onDismiss}>
      <TextField
        control={control}
        name="names.tr"
        label={t('leaveAdmin.types.nameTr')}
      />
      <TextField
        control={control}
        name="names.en"
        label={t('leaveAdmin.types.nameEn')}
      />
      {type ? null : (
        <ChipsField
          control={control}
          name="limit"
          label={t('leaveAdmin.types.limit')}
          options={leaveLimits.map(value => ({
            value,
            label: t(`leaveAdmin.types.limits.${value}`),
          }))}
        />
      )}
      {limit === 'yearly' && <YearlyFields control={control} />}
      {limit === 'per_event' && (
        <NumberField
          control={control}
          name="event_days"
          label={t('leaveAdmin.types.eventDays')}
        />
      )}
      <SwitchField
        control={control}
        name="needs_document"
        label={t('leaveAdmin.types.document')}
      />
      <SwitchField
        control={control}
        name="health"
        label={t('leaveAdmin.types.health')}
        hint={t('leaveAdmin.types.healthHint')}
      />
      <SwitchField
        control={control}
        name="active"
        label={t('leaveAdmin.types.active')}
      />
    </FormDialog>
  );
}
