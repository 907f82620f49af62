import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {holidayApi, type Holiday} from '../../../contract/holidays.ts';
import {useLanguage} from '../../context/language';
import {useWrite} from '../../store/api';
import {
  DateField,
  FormDialog,
  SwitchField,
  TextField,
  useEndpointForm,
} from '../form';

interface Props {
  /** Missing for a new one. */
  holiday?: Holiday;
  onSaved: (holiday: Holiday) => void;
  onDismiss: () => void;
}

export function HolidayDialog({holiday, onSaved, onDismiss}: Props): ReactNode {
  const {t} = useTranslation();
  const language = useLanguage();
  const [save] = useWrite(holidayApi.save);
  const form = useEndpointForm(holidayApi.save, {
    date: holiday?.date ?? '',
    name: holiday?.names[language] ?? '',
    half_day: holiday?.half_day ?? false,
  });
  const {control} = form;
  return (
    <FormDialog
      form={form}
      title={t(
        holiday ? 'leaveAdmin.holidays.edit' : 'leaveAdmin.holidays.add',
      )}
      onSubmit={async values => onSaved(await save(values))}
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
    </FormDialog>
  );
}
