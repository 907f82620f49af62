import {titled, type LeaverWork} from '../members/leaving-hook.ts';
import {changeDepartment} from './departments.service.ts';

export const leaversDepartments: LeaverWork = {
  find: async ({db}, leavers) =>
    titled(
      await db
        .selectFrom('departments as d')
        .innerJoin(leavers, 'leaver.id', 'd.head_id')
        .select(['d.id', 'leaver.id as leaver_id', 'd.name as title'])
        .orderBy('d.name')
        .execute(),
    ),
  async handOver(tx, ids, {taker}) {
    for (const id of ids) {
      await changeDepartment(tx, {id, head_id: taker.id});
    }
  },
};
