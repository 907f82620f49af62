import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {WorkplaceFilter} from '../../../contract/departments.ts';
import {Filter, FilterRow} from '../filter-chip';
import {SelectDialog} from '../form';
import {useDepartmentOptions, useSiteOptions} from './workplace-options';

interface Props {
  value: WorkplaceFilter;
  onChange: (value: WorkplaceFilter) => void;
}

/** The filter by department and site, for a row that has other filters too. */
export function WorkplaceChips({
  value: {department_id, site},
  onChange,
}: Props): ReactNode {
  const {t} = useTranslation();
  const filters = [
    {
      name: 'department_id',
      chosen: department_id,
      options: useDepartmentOptions(),
    },
    {name: 'site', chosen: site, options: useSiteOptions()},
  ] as const;
  return filters
    .filter(({chosen, options}) => chosen || options.length > 0)
    .map(({name, chosen, options}) => (
      <Filter
        key={name}
        label={t(`departments.fields.${name}`)}
        text={options.find(each => each.value === chosen)?.label}
        dialog={shared => (
          <SelectDialog
            {...shared}
            optional
            options={options}
            value={chosen}
            onChange={next =>
              onChange({department_id, site, [name]: next ?? undefined})
            }
          />
        )}
      />
    ));
}

/** The same as a row of its own. An organisation with no departments or sites gets none. */
export function WorkplaceBar(props: Props): ReactNode {
  const choices = useDepartmentOptions().length + useSiteOptions().length;
  return choices > 0 ? (
    <FilterRow>
      <WorkplaceChips {...props} />
    </FilterRow>
  ) : null;
}
