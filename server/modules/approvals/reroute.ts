import {sql} from 'kysely';
import type {Reading, Writing} from '../../platform/context.ts';
import {indexBy} from '../../platform/index-by.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import type {Revision} from '../../platform/module.ts';
import {advance} from './advance.ts';
import {loadSurroundings, type Round} from './rounds.ts';
import {wholeStaff} from './staff.ts';
import {endSubstitutionsOf} from './substitutions.ts';

/** Every pending round of an organisation, in a fixed number of queries. */
export async function pendingRounds(
  context: Reading,
  orgId: string,
): Promise<Round[]> {
  const pending = context.db
    .selectFrom('approval_requests as r')
    .where('r.org_id', '=', orgId)
    .where('r.status', '=', sql.lit('pending'));
  const requests = await pending.selectAll().orderBy('r.id').execute();
  if (requests.length === 0) {
    return [];
  }
  const allSteps = await pending
    .innerJoin('approval_steps as s', 's.subject_id', 'r.subject_id')
    .selectAll('s')
    .orderBy('s.order')
    .execute();
  const stepsByRequest = indexBy(allSteps, step => step.request_id);
  const staff = wholeStaff(context, orgId);
  const surroundings = await loadSurroundings(context, orgId, staff);
  return requests.map(request => ({
    ...surroundings,
    request,
    steps: stepsByRequest.get(request.id) ?? [],
  }));
}

function affectsRouting({before, after}: Revision<MemberRow>): boolean {
  const isAdmin = after.roles.includes('admin');
  return before
    ? before.manager_id !== after.manager_id ||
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
    for (const round of await pendingRounds(tx, orgId)) {
      await advance(tx, round);
    }
  }
}
