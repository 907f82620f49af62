import type {MemberWriting} from '../../platform/context.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import {titled, type LeaverWork} from './leaving-hook.ts';
import {auditMembers} from './member-changes.ts';
import {asManager} from './member-rows.ts';
import {loadMemberRow} from './members.queries.ts';
import {saveMembers} from './save-member.ts';

async function isBelow(
  tx: MemberWriting,
  {org_id, manager_id}: MemberRow,
  aboveId: string,
): Promise<boolean> {
  return (
    manager_id !== null &&
    (manager_id === aboveId ||
      isBelow(tx, await loadMemberRow(tx, org_id, manager_id), aboveId))
  );
}

export const leaversReports: LeaverWork = {
  find: async ({db}, leavers) =>
    titled(
      await db
        .selectFrom('memberships as m')
        .innerJoin(leavers, 'leaver.id', 'm.manager_id')
        .select(['m.id', 'leaver.id as leaver_id', 'm.display_name as title'])
        .where('m.active', '=', true)
        .orderBy('m.sort_name')
        .execute(),
    ),
  async handOver(tx, ids, {leaver, taker}) {
    // A taker from below the leaver moves up into their place.
    const manager_id = (await isBelow(tx, taker, leaver.id))
      ? leaver.manager_id
      : taker.manager_id;
    const revisions = [
      {before: taker, after: {...asManager(taker), manager_id}},
    ];
    for (const id of ids.filter(each => each !== taker.id)) {
      const before = await loadMemberRow(tx, leaver.org_id, id);
      revisions.push({before, after: {...before, manager_id: taker.id}});
    }
    await saveMembers(tx, leaver.org_id, revisions);
    await auditMembers(tx, revisions);
  },
};
