import {workingStatuses} from '../../../contract/tasks.ts';
import {titled, type LeaverWork} from '../members/leaving-hook.ts';
import {tellOfEdit} from './follower-notices.ts';
import {forgetStops} from './followers.queries.ts';
import {storeTask} from './task-effects.ts';
import {logEdit} from './task-log.queries.ts';
import {scopeRelations} from './task-relations.ts';
import {lockAnyTask} from './task-rows.ts';

/** A task that awaits approval is done for now, and joins these if it is sent back. */
export const leaversTasks: LeaverWork = {
  find: async ({db}, leavers) =>
    titled(
      await db
        .selectFrom('task_viewers as v')
        .innerJoin(leavers, 'leaver.id', 'v.member_id')
        .innerJoin('tasks as t', 't.id', 'v.task_id')
        .select(['t.id', 'leaver.id as leaver_id', 't.title'])
        .where('v.tie', 'in', scopeRelations.mine)
        .where('v.status', 'in', workingStatuses)
        .orderBy('v.due_key')
        .orderBy('t.id')
        .execute(),
    ),
  async handOver(tx, ids, {leaver, taker}) {
    for (const id of ids) {
      const before = await lockAnyTask(tx, leaver.org_id, id);
      const others = before.assignee_ids.filter(each => each !== leaver.id);
      const assignee_ids = [...new Set([...others, taker.id])];
      const after = await storeTask(tx, before, {...before, assignee_ids});
      const [edit, author] = [{before, after}, tx.caller];
      const entry_id = await logEdit(tx, edit, {
        author_id: author.id,
        body: '',
      });
      await forgetStops(tx, after, [taker.id]);
      await tellOfEdit(tx, edit, {author, entry_id, alreadyTold: [taker.id]});
    }
  },
};
