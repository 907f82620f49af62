import {useMemo} from 'react';
import {
  departmentApi,
  leads,
  passesWorkplace,
  type Department,
} from '../../../contract/departments.ts';
import {memberApi, type Colleague} from '../../../contract/members.ts';
import type {ListViewer} from '../../../contract/tasks-filters.ts';
import {useRead} from '../api/use-read';
import {useMembership} from './session.hooks';

/** Shared between the hooks' users, since many rows may ask at once. */
const indexes = new WeakMap<object[], Map<string, unknown>>();

const nothing: never[] = [];

function byId<Item extends {id: string}>(
  items: Item[] = nothing,
): ReadonlyMap<string, Item> {
  if (!indexes.has(items)) {
    indexes.set(items, new Map(items.map(item => [item.id, item])));
  }
  return indexes.get(items) as Map<string, Item>;
}

/** By id, in name order. They are kept on the device. */
export function useDepartments(): ReadonlyMap<string, Department> {
  return byId(useRead(departmentApi.list, {}).data?.items);
}

/** Me, with whom I lead and where each person works, for the rules in the contract. */
export function useViewer(): ListViewer & {leadsAnyone(): boolean} {
  const {id} = useMembership();
  const departments = useDepartments();
  const people = byId(useRead(memberApi.directory, {}).data?.items);
  return useMemo(() => {
    const isLed = (person: Colleague | undefined): boolean =>
      person !== undefined && leads(departments, id, person);
    return {
      id,
      leads: memberId => isLed(people.get(memberId)),
      leadsAnyone: () => [...people.values()].some(isLed),
      worksIn(memberId, workplace) {
        const person = people.get(memberId);
        return (
          person !== undefined &&
          passesWorkplace(departments, workplace, person)
        );
      },
    };
  }, [id, departments, people]);
}
