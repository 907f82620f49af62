import {isDeepStrictEqual} from 'node:util';
import type {Writing} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import type {Revision} from '../../platform/module.ts';
import type {OrganisationRow} from '../../schema/tables/organisations.ts';
import {tellMembers} from '../../platform/realtime/realtime.ts';
import {addDefaultTypes} from './default-types.ts';
import {recountLeave} from './recount.ts';
import {recordServiceBreaks} from './service-breaks.ts';

export async function followOrganisation(
  tx: Writing,
  {before, after}: Revision<OrganisationRow>,
): Promise<void> {
  if (!before) {
    await addDefaultTypes(tx, after);
  } else if (!isDeepStrictEqual(before.work_days, after.work_days)) {
    await recountLeave(tx, after.id);
  }
}

export async function followMembers(
  tx: Writing,
  orgId: string,
  revisions: Revision<MemberRow>[],
): Promise<void> {
  const changedIn = (...fields: (keyof MemberRow)[]): MemberRow[] =>
    revisions.flatMap(({before, after}) =>
      before && fields.some(key => !isDeepStrictEqual(before[key], after[key]))
        ? [after]
        : [],
    );
  const addedInactive = revisions.flatMap(({before, after}) =>
    before || after.active ? [] : [after],
  );
  await recordServiceBreaks(tx, orgId, changedIn('active'));
  await recordServiceBreaks(tx, orgId, addedInactive, {neverActive: true});
  for (const batch of batches(changedIn('work_days'))) {
    await recountLeave(tx, orgId, {memberIds: batch.map(({id}) => id)});
  }
  tellMembers(
    tx,
    changedIn('hire_date', 'birth_date').map(({id}) => id),
    {topics: ['leave']},
  );
}
