import {useState, type ReactNode} from 'react';
import {useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {yearOf} from '../../../contract/dates.ts';
import type {InputOf} from '../../../contract/endpoint.ts';
import {
  grantDays,
  leaveLimits,
  leaveTypeApi,
  leaveUnits,
  yearlyTerms,
  type LeaveType,
  type YearlyTerms,
} from '../../../contract/leave-types.ts';
import {useEdit} from '../../hooks/use-edit';
import {useFormat} from '../../hooks/use-format';
import {useWrite} from '../../store/api';
import {
  Chips,
  ChipsField,
  FormDialog,
  NumberField,
  SwitchField,
  TextField,
  useEndpointForm,
} from '../form';
import {useEffectCheck} from './use-effect-check';

type Values = InputOf<typeof leaveTypeApi.create>;

const blank: Values = {
  names: {tr: '', en: ''},
  unit: 'days',
  limit: 'per_event',
  annual_days: 0,
  grant_on: 'new_year',
  pro_rata: false,
  carry_cap: null,
  follows_law: false,
  event_days: null,
  needs_document: false,
  health: false,
  counts_as_service: true,
  active: true,
};

function YearlyFields({control}: {control: Control<Values>}): ReactNode {
  const {t} = useTranslation();
  const onAnniversary = useWatch({control, name: 'grant_on'}) === 'anniversary';
  const unit = useWatch({control, name: 'unit'}) ?? 'days';
  return (
    <>
      <NumberField
        control={control}
        name="annual_days"
        label={t(`leaveAdmin.types.aYear.${unit}`)}
      />
      {unit === 'days' && (
        <SwitchField
          control={control}
          name="follows_law"
          label={t('leaveAdmin.types.law')}
          hint={t('leaveAdmin.types.lawHint')}
        />
      )}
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
      {onAnniversary ? null : (
        <SwitchField
          control={control}
          name="pro_rata"
          label={t('leaveAdmin.types.proRata')}
          hint={t('leaveAdmin.types.proRataHint')}
        />
      )}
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
  const unit = useWatch({control, name: 'unit'}) ?? 'days';
  const thisYear = yearOf(useFormat().today());
  const [from_year, setFromYear] = useState(thisYear);
  const {check, dialog} = useEffectCheck();
  const termsOf = (year: number): YearlyTerms =>
    yearlyTerms.parse((year > thisYear && type?.next_terms) || type);
  const chooseYear = (year: number): void => {
    // The fields keep what has been typed, unless that year has terms of its own.
    if (type?.next_terms) {
      form.reset({...form.getValues(), ...termsOf(year)});
    }
    setFromYear(year);
  };
  const save = async (values: Values): Promise<void> => {
    if (!type) {
      await create(values);
      return;
    }
    const changes = {...values, id: type.id, from_year};
    await check({type: changes});
    await update(changes, {...type, ...termsOf(from_year)});
  };
  return (
    <FormDialog
      form={form}
      title={t(type ? 'leaveAdmin.types.edit' : 'leaveAdmin.types.add')}
      onSubmit={save}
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
      {type ? null : (
        <ChipsField
          control={control}
          name="unit"
          label={t('leaveAdmin.types.unit')}
          options={leaveUnits.map(value => ({
            value,
            label: t(`leaveAdmin.balances.${value}`),
          }))}
        />
      )}
      {type?.limit === 'yearly' && (
        <Chips
          label={t('leaveAdmin.types.appliesFrom')}
          value={from_year}
          onChange={(year: number | null) => chooseYear(year ?? thisYear)}
          options={[thisYear, thisYear + 1].map(year => ({
            value: year,
            label: t('leaveAdmin.types.fromYear', {year}),
          }))}
        />
      )}
      {limit === 'yearly' && <YearlyFields control={control} />}
      {limit === 'per_event' && (
        <NumberField
          control={control}
          name="event_days"
          label={t(`leaveAdmin.types.perEvent.${unit}`)}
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
      {unit === 'days' && (
        <SwitchField
          control={control}
          name="counts_as_service"
          label={t('leaveAdmin.types.service')}
          hint={t('leaveAdmin.types.serviceHint')}
        />
      )}
      <SwitchField
        control={control}
        name="active"
        label={t('leaveAdmin.types.active')}
      />
      {dialog}
    </FormDialog>
  );
}
