import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import type {Page} from '../../../contract/fields.ts';
import {
  leavesAtOnce,
  leftKinds,
  workKinds,
  type Leaver,
  type Leaving,
  type leavingApi,
  type LeftItem,
  type Takers,
} from '../../../contract/leaving.ts';
import type {MemberReading, MemberWriting} from '../../platform/context.ts';
import {wholeList} from '../../platform/db/paging.ts';
import {invalidField} from '../../platform/http/refusal.ts';
import {indexBy} from '../../platform/index-by.ts';
import {todayOf} from '../../platform/today.ts';
import {unusedLeave} from '../leave/leavers.ts';
import {chosenMember, loadMemberRow} from '../members/members.queries.ts';
import {changeMember} from '../members/members.service.ts';
import {cancelPlans} from './cancellations.ts';
import {callOffHandOver, handOver, planHandOver} from './hand-over.ts';
import {
  cancellationsOf,
  everyLeaver,
  handOversOf,
  leaversIn,
} from './leaving.queries.ts';
import {countByKind} from './notices.ts';
import {leftBehind} from './parts.ts';

function presentItem({kind, id, title}: LeftItem): LeftItem {
  return {kind, id, title};
}

export async function previewLeaving(
  context: MemberReading,
  {id, leaving_date}: ParsedInputOf<typeof leavingApi.preview>,
): Promise<Leaving> {
  const {org_id} = context.caller;
  const member = await loadMemberRow(context, org_id, id);
  const date = leaving_date ?? member.leaving_date ?? todayOf(context);
  const leaver = leaversIn(context, org_id, {ids: [id], date});
  const items = await leftBehind(context, leftKinds, leaver);
  const cancelled = await cancellationsOf(context, [id]);
  const [planned] = await handOversOf(context, [id]);
  return {
    leaving_date: date,
    items: items.map(presentItem),
    cancelled: cancelled.map(presentItem),
    unused_leave: await unusedLeave(context, {...member, leaving_date: date}),
    takers: planned?.takers ?? {},
  };
}

async function checkTakers(
  tx: MemberWriting,
  leaverId: string,
  takers: Takers,
): Promise<void> {
  for (const kind of workKinds) {
    const [takerId, field] = [takers[kind], `takers.${kind}`];
    if (takerId === leaverId) {
      throw invalidField(field, {
        en: 'Choose someone other than the person who is leaving.',
        tr: 'Ayrılan kişiden başka birini seçin.',
      });
    }
    if (takerId) {
      await chosenMember(tx, takerId, field);
    }
  }
}

/** Also settles what someone who left earlier still has. */
export async function recordLeaving(
  tx: MemberWriting,
  {id, leaving_date, at_once, takers}: ParsedInputOf<typeof leavingApi.record>,
): Promise<Record<string, never>> {
  const {org_id} = tx.caller;
  const before = await loadMemberRow(tx, org_id, id);
  await checkTakers(tx, id, takers);
  const dateChanged = leaving_date !== before.leaving_date;
  const staysForNow = !leavesAtOnce(
    {...before, leaving_date, at_once},
    todayOf(tx),
  );
  if (staysForNow) {
    await planHandOver(tx, {...before, leaving_date}, takers, {dateChanged});
  } else {
    await callOffHandOver(tx, before, takers);
    await handOver(tx, before, takers);
  }
  await changeMember(tx, {
    id,
    leaving_date,
    ...(!staysForNow && {active: false}),
  });
  if (!dateChanged) {
    await cancelPlans(tx, [before]);
  }
  return {};
}

export async function listUnsettled(
  context: MemberReading,
): Promise<Page<Leaver>> {
  const {org_id} = context.caller;
  const items = indexBy(
    await leftBehind(context, leftKinds, leaversIn(context, org_id)),
    item => item.leaver_id,
  );
  return wholeList(
    (await everyLeaver(context, org_id))
      .filter(({id, active}) => active || items.has(id))
      .map(leaver => ({
        ...leaver,
        left_behind: countByKind(items.get(leaver.id) ?? []),
      })),
  );
}
