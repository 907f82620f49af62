import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Chips, SelectField, TextField, useBinding} from '../form';
import type {BoundChoice} from '../form/choice';
import type {Bound} from '../form/field';
import {useDepartmentOptions, useSiteOptions} from './workplace-options';

export function DepartmentField<Values extends FieldValues>(
  props: BoundChoice<Values> & {label?: string; hint?: string},
): ReactNode {
  const {t} = useTranslation();
  return (
    <SelectField
      optional
      label={t('departments.fields.department_id')}
      options={useDepartmentOptions()}
      {...props}
    />
  );
}

/** A site is a name: type a new one, or tap one that colleagues have. */
export function SiteField<Values extends FieldValues>(
  props: Bound<Values>,
): ReactNode {
  const {t} = useTranslation();
  const sites = useSiteOptions();
  const {value, onChange} = useBinding<Values, string | null>(props);
  return (
    <>
      <TextField {...props} label={t('departments.fields.site')} />
      {sites.length > 0 ? (
        <Chips
          label={t('departments.knownSites')}
          options={sites}
          value={value}
          onChange={onChange}
        />
      ) : null}
    </>
  );
}
