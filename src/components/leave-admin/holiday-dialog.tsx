import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {holidayApi, type Holiday} from '../../../contract/holidays.ts';
import type {LeaveEffect} from '../../../contract/leave-effects.ts';
import {useLanguage} from '../../context/language';
import {useFormat} from '../../hooks/use-format';
import {useWrite} from '../../store/api';
import {
  DateField,
  FormDialog,
  SwitchField,
  TextField,
  useEndpointForm,
} from '../form';
import {useEffectCheck} from './use-effect-check';

interface Props {
  /** Missing for a new one. */
  holiday?: Holiday;
  onSaved: (holiday: Holiday) => void;
  onDismiss: () => void;
}

export function HolidayDialog({holiday, onSaved, onDismiss}: Props): ReactNode {
  const {t} = useTranslation();
  const language = useLanguage();
  const format = useFormat();
  const [save] = useWrite(holidayApi.save);
  const form = useEndpointForm(holidayApi.save, {
    date: holiday?.date ?? '',
    name: holiday?.names[language] ?? '',
    half_day: holiday?.half_day ?? false,
    give_back: false,
  });
  const {control} = form;
  const date = useWatch({control, name: 'date'});
  const hasPassed = Boolean(date) && date < format.today();
  const {check, dialog} = useEffectCheck();
  const warning = ({replaces}: LeaveEffect): string | undefined =>
    replaces && replaces.id !== holiday?.id
      ? t('leaveAdmin.holidays.replaces', {
          date: format.date(replaces.date),
          name: replaces.names[language],
        })
      : undefined;
  return (
    <FormDialog
      form={form}
      title={t(
        holiday ? 'leaveAdmin.holidays.edit' : 'leaveAdmin.holidays.add',
      )}
      onSubmit={async values => {
        const {replaces} = await check({holiday: values}, {warning});
        onSaved(await save({...values, replace: replaces !== null}));
      }}
      onDismiss={onDismiss}>
      <DateField
        control={control}
        name="date"
        label={t('leaveAdmin.holidays.date')}
        disabled={Boolean(holiday)}
      />
      <TextField
        control={control}
        name="name"
        label={t('leaveAdmin.holidays.name')}
      />
      <SwitchField
        control={control}
        name="half_day"
        label={t('leaveAdmin.holidays.half')}
      />
      {hasPassed && (
        <SwitchField
          control={control}
          name="give_back"
          label={t('leaveAdmin.holidays.giveBack')}
          hint={t('leaveAdmin.holidays.giveBackHint')}
        />
      )}
      {dialog}
    </FormDialog>
  );
}
