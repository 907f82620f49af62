import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {roles} from '../../../contract/roles.ts';
import {ChipsField} from '../form';
import type {Bound} from '../form/field';

export const extraRoles = roles.filter(role => role !== 'employee');

export function RolesField<Values extends FieldValues>(
  props: Bound<Values>,
): ReactNode {
  const {t} = useTranslation();
  return (
    <ChipsField
      {...props}
      multiple
      label={t('peopleAdmin.person.roles')}
      hint={t('peopleAdmin.person.rolesHint')}
      options={extraRoles.map(value => ({
        value,
        label: t(`common.roles.${value}`),
      }))}
    />
  );
}
