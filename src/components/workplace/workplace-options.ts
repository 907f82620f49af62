import {useMemo} from 'react';
import {pathToTop} from '../../../contract/departments.ts';
import {compareNames} from '../../../contract/text.ts';
import {useDepartments, useDirectory} from '../../store/session';
import type {Option} from '../tabs';

export interface DepartmentOption extends Option<string> {
  /** 0 at the top. */
  depth: number;
}

/** Each department straight after the one that it is part of. */
export function useDepartmentOptions(): DepartmentOption[] {
  const departments = useDepartments();
  return useMemo(() => {
    const below = (parentId: string | null): DepartmentOption[] =>
      [...departments.values()]
        .filter(each => each.parent_id === parentId)
        .flatMap(({id, name}) => {
          const above = pathToTop(departments, parentId).reverse();
          const description =
            above.map(each => each.name).join(' › ') || undefined;
          return [
            {value: id, label: name, description, depth: above.length},
            ...below(id),
          ];
        });
    return below(null);
  }, [departments]);
}

/** The sites at which someone works. */
export function useSiteOptions(): Option<string>[] {
  const {colleagues} = useDirectory();
  return useMemo(
    () =>
      [...new Set(colleagues.flatMap(each => each.site ?? []))]
        .sort(compareNames)
        .map(site => ({value: site, label: site})),
    [colleagues],
  );
}
