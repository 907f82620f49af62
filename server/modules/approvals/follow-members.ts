import type {Writing} from '../../platform/context.ts';
import type {Revision} from '../../platform/module.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import {reroute} from './reroute.ts';
import {endSubstitutionsOf} from './substitutions.ts';

function affectsRouting({before, after}: Revision<MemberRow>): boolean {
  const isAdmin = after.roles.includes('admin');
  return before
    ? before.manager_id !== after.manager_id ||
        before.department_id !== after.department_id ||
        before.active !== after.active ||
        before.user_id !== after.user_id ||
        before.roles.includes('admin') !== isAdmin
    : isAdmin;
}

export async function followMembers(
  tx: Writing,
  orgId: string,
  revisions: Revision<MemberRow>[],
): Promise<void> {
  const leavers = revisions.filter(
    ({before, after}) => before?.active && !after.active,
  );
  await endSubstitutionsOf(
    tx,
    orgId,
    leavers.map(({after}) => after.id),
  );
  if (revisions.some(affectsRouting)) {
    await reroute(tx, orgId);
  }
}
