import {workKinds} from '../../../contract/leaving.ts';
import type {MemberWriting, Writing} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';
import type {Revision} from '../../platform/module.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import {cancelPlans, restorePlans} from './cancellations.ts';
import {callOffHandOver, carryOutHandOver, onBehalfOf} from './hand-over.ts';
import {handOversOf, leaversIn} from './leaving.queries.ts';
import {tellOfStrandedWork} from './notices.ts';
import {leftBehind} from './parts.ts';

type Change = Required<Revision<MemberRow>>;

function hasCaller(tx: Writing): tx is MemberWriting {
  return 'caller' in tx;
}

/** Carries out the planned hand-overs of those who left, and drops those of people who stay. */
async function settleHandOvers(tx: Writing, changes: Change[]): Promise<void> {
  const members = new Map(changes.map(({after}) => [after.id, after]));
  for (const plan of await handOversOf(tx, [...members.keys()])) {
    const member = members.get(plan.membership_id);
    if (member?.active === false) {
      await carryOutHandOver(tx, plan);
    } else if (member?.leaving_date === null) {
      await callOffHandOver(tx, member);
    }
  }
}

async function reportStrandedWork(
  tx: Writing,
  orgId: string,
  leavers: MemberRow[],
): Promise<void> {
  const items = [];
  for (const batch of batches(leavers.map(({id}) => id))) {
    const reader = await onBehalfOf(tx, orgId, batch[0] ?? '');
    const theirs = leaversIn(tx, orgId, {ids: batch});
    items.push(await leftBehind(reader, workKinds, theirs));
  }
  const ids = new Set(items.flat().map(item => item.leaver_id));
  if (ids.size > 0) {
    const holders = leavers.filter(({id}) => ids.has(id));
    await tellOfStrandedWork(tx, orgId, holders, items.flat());
  }
}

export async function followMembers(
  tx: Writing,
  orgId: string,
  revisions: Revision<MemberRow>[],
): Promise<void> {
  const changes = revisions.filter((each): each is Change => !!each.before);
  const redated = ({before, after}: Change): boolean =>
    before.leaving_date !== after.leaving_date;
  const left = ({before, after}: Change): boolean =>
    before.active && !after.active;
  // Only a person changes a leaving date, never a job.
  if (hasCaller(tx)) {
    for (const batch of batches(changes.filter(redated))) {
      await restorePlans(tx, batch);
      await cancelPlans(
        tx,
        batch.map(({after}) => after),
      );
    }
  }
  for (const batch of batches(
    changes.filter(each => redated(each) || left(each)),
  )) {
    await settleHandOvers(tx, batch);
  }
  await reportStrandedWork(
    tx,
    orgId,
    changes.filter(left).map(({after}) => after),
  );
}
