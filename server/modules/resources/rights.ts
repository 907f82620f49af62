import type {Resource, ResourceTypes} from '../../../contract/resources.ts';
import {rolesAllow} from '../../../contract/roles.ts';
import type {MemberReading} from '../../platform/context.ts';
import {activeAmong} from './resources.queries.ts';
import type {Rules} from './rules.ts';

export interface Rights {
  editable: string[];
  may_remove: boolean;
}

/** What the caller may do with each of some rows that they see. */
export async function rightsOver<T extends ResourceTypes, Row>(
  context: MemberReading,
  {create, fields, later}: Resource<T>,
  {rights, keeper}: Rules<T, Row>,
  rows: Row[],
): Promise<(row: Row) => Rights> {
  const {caller} = context;
  const isWriter = rolesAllow(create.access, caller.roles);
  const absent = new Set(rows.flatMap(row => keeper?.of(row) ?? []));
  absent.delete(caller.id);
  for (const {id} of await activeAmong(context, caller.org_id, [...absent])) {
    absent.delete(id);
  }
  const granted = (row: Row): ReturnType<NonNullable<typeof rights>> => {
    if (!keeper) {
      return rights?.(caller, row) ?? {edit: isWriter, remove: isWriter};
    }
    const keeps = keeper.of(row) === caller.id;
    return absent.has(keeper.of(row))
      ? keeper.thenOthers
      : {edit: keeps, remove: keeps};
  };
  return row => {
    const {edit, remove} = granted(row);
    const editable = edit === true ? Object.keys({...fields, ...later}) : edit;
    return {editable: editable || [], may_remove: remove};
  };
}
