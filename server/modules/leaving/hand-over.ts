import {
  workKinds,
  type Takers,
  type WorkKind,
} from '../../../contract/leaving.ts';
import type {MemberWriting, Writing} from '../../platform/context.ts';
import {indexBy} from '../../platform/index-by.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import type {HandOverRow} from '../../schema/tables/leaving.ts';
import {loadMemberRow} from '../members/members.queries.ts';
import {loadOrganisation} from '../organisations/organisations.queries.ts';
import {
  dropHandOver,
  handOversOf,
  leaversIn,
  writeHandOver,
} from './leaving.queries.ts';
import {
  auditAndTellOfHandOver,
  tellOfComingHandOver,
  tellOfDroppedHandOver,
} from './notices.ts';
import {partFor} from './parts.ts';

function kindsByTaker(takers: Takers): Map<string, WorkKind[]> {
  return indexBy(workKinds, kind => takers[kind]);
}

/** Work whose taker has left meanwhile stays where it is, on the administrators' list. */
export async function handOver(
  tx: MemberWriting,
  leaver: MemberRow,
  takers: Takers,
): Promise<void> {
  const {org_id} = leaver;
  const leavers = leaversIn(tx, org_id, {ids: [leaver.id]});
  const handed: {kind: WorkKind; takerId: string}[] = [];
  for (const kind of workKinds) {
    const takerId = takers[kind];
    const taker = takerId && (await loadMemberRow(tx, org_id, takerId));
    const work = partFor(tx, kind);
    const ids = (await work.find(tx, leavers)).map(({id}) => id);
    if (taker && taker.active && ids.length > 0) {
      await work.handOver(tx, ids, {leaver, taker});
      ids.forEach(() => handed.push({kind, takerId: taker.id}));
    }
  }
  for (const [id, items] of indexBy(handed, item => item.takerId)) {
    const taker = await loadMemberRow(tx, org_id, id);
    await auditAndTellOfHandOver(tx, {leaver, taker}, items);
  }
}

/** What a job does on the leaving date is done in the name of whoever arranged it. */
export async function onBehalfOf(
  tx: Writing,
  orgId: string,
  memberId: string,
): Promise<MemberWriting> {
  const {time_zone, locale} = await loadOrganisation(tx, orgId);
  const member = await loadMemberRow(tx, orgId, memberId);
  const user_id = member.user_id ?? '';
  return {
    ...tx,
    caller: {...member, user_id, time_zone, roles: ['admin']},
    language: locale,
  };
}

export async function carryOutHandOver(
  tx: Writing,
  {org_id, membership_id, planned_by, takers}: HandOverRow,
): Promise<void> {
  await dropHandOver(tx, membership_id);
  await handOver(
    await onBehalfOf(tx, org_id, planned_by),
    await loadMemberRow(tx, org_id, membership_id),
    takers,
  );
}

/** Keeps the choice for the day, and tells those whose share of it changed. */
export async function planHandOver(
  tx: MemberWriting,
  leaver: MemberRow,
  takers: Takers,
  {dateChanged}: {dateChanged: boolean},
): Promise<void> {
  const [earlier] = await handOversOf(tx, [leaver.id]);
  const before = kindsByTaker(earlier?.takers ?? {});
  const after = kindsByTaker(takers);
  await writeHandOver(tx, {
    membership_id: leaver.id,
    org_id: leaver.org_id,
    planned_by: tx.caller.id,
    takers,
  });
  for (const [takerId, kinds] of after) {
    if (dateChanged || String(kinds) !== String(before.get(takerId))) {
      await tellOfComingHandOver(tx, leaver, takerId, kinds);
    }
  }
  for (const takerId of [...before.keys()].filter(id => !after.has(id))) {
    await tellOfDroppedHandOver(tx, leaver, takerId);
  }
}

/** Tells the planned takers, except those who take over after all. */
export async function callOffHandOver(
  tx: Writing,
  member: MemberRow,
  replacement: Takers = {},
): Promise<void> {
  const [plan] = await handOversOf(tx, [member.id]);
  await dropHandOver(tx, member.id);
  for (const takerId of kindsByTaker(plan?.takers ?? {}).keys()) {
    if (!kindsByTaker(replacement).has(takerId)) {
      await tellOfDroppedHandOver(tx, member, takerId);
    }
  }
}
