import type {ReactNode} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {NewOrganisation} from '../../../contract/organisations.ts';
import {ChipsField, TextField} from '../form';
import {useFormat} from '../../hooks/use-format';

/** What both a new and an existing organisation have, inside a `FormProvider`. */
export function OrganisationFields(): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {control} = useFormContext<NewOrganisation>();
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('leaveAdmin.organisation.name')}
      />
      <ChipsField
        multiple
        control={control}
        name="work_days"
        label={t('leaveAdmin.organisation.week')}
        options={[1, 2, 3, 4, 5, 6, 7].map(value => ({
          value,
          label: format.weekday(value),
        }))}
      />
      <ChipsField
        control={control}
        name="locale"
        label={t('leaveAdmin.organisation.language')}
        options={[
          {value: 'tr', label: 'Türkçe'},
          {value: 'en', label: 'English'},
        ]}
      />
      <TextField
        autoCapitalize="none"
        control={control}
        name="time_zone"
        label={t('leaveAdmin.organisation.zone')}
      />
    </>
  );
}
