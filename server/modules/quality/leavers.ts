import {sql} from 'kysely';
import {found} from '../../platform/http/refusal.ts';
import {titled, type LeaverWork} from '../members/leaving-hook.ts';
import {findRow} from '../resources/resources.queries.ts';
import {correctiveActions} from './actions.ts';

export const leaversActions: LeaverWork = {
  find: async ({db, caller}, leavers) =>
    titled(
      await db
        .selectFrom('corrective_actions as a')
        .innerJoin(leavers, 'leaver.id', 'a.owner_id')
        .select(['a.id', 'leaver.id as leaver_id'])
        // A finding has no title, and administrators may not read the whole of it.
        .select(sql<string>`substr(a.finding, 1, 80)`.as('title'))
        .where('a.org_id', '=', caller.org_id)
        .where('a.status', '<>', 'closed')
        .orderBy('a.id')
        .execute(),
    ),
  async handOver(tx, ids, {taker}) {
    for (const id of ids) {
      const {rules} = correctiveActions;
      const before = found(await findRow(tx, taker.org_id, rules, id));
      const after = {...before, owner_id: taker.id};
      await correctiveActions.store(tx, {before, after});
    }
  },
};
