import {titled, type LeaverWork} from '../members/leaving-hook.ts';
import {changeProject} from './projects.service.ts';

export const leaversProjects: LeaverWork = {
  find: async ({db, caller}, leavers) =>
    titled(
      await db
        .selectFrom('projects as p')
        .innerJoin(leavers, 'leaver.id', 'p.owner_id')
        .select(['p.id', 'leaver.id as leaver_id', 'p.name as title'])
        .where('p.org_id', '=', caller.org_id)
        .where('p.status', '=', 'active')
        .orderBy('p.sort_name')
        .execute(),
    ),
  async handOver(tx, ids, {taker}) {
    for (const id of ids) {
      await changeProject(tx, {id, owner_id: taker.id});
    }
  },
};
