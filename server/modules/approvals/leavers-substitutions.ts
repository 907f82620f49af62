import type {Substitution} from '../../../contract/substitutions.ts';
import type {MemberWriting} from '../../platform/context.ts';
import {todayOf} from '../../platform/today.ts';
import {afterLeaving} from '../members/employment.ts';
import {titled, type LeaverPlans} from '../members/leaving-hook.ts';
import {loadMemberRow} from '../members/members.queries.ts';
import {reroute} from './reroute.ts';
import {periodOf, tellBoth} from './substitutions.ts';

type Row = Substitution & {org_id: string};

async function remove(
  {db}: MemberWriting,
  id: string,
): Promise<Row | undefined> {
  return db
    .deleteFrom('substitutions')
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}

async function stillFits(tx: MemberWriting, row: Row): Promise<boolean> {
  for (const id of [row.member_id, row.substitute_id]) {
    const member = await loadMemberRow(tx, row.org_id, id);
    if (!member.active || afterLeaving(member, row.end)) {
      return false;
    }
  }
  const overlapping = await tx.db
    .selectFrom('substitutions')
    .select('id')
    .where('member_id', '=', row.member_id)
    .where('id', '<>', row.id)
    .where('start', '<=', row.end)
    .where('end', '>=', row.start)
    .executeTakeFirst();
  return !overlapping && row.end >= todayOf(tx);
}

export const leaversSubstitutions: LeaverPlans<{row?: Row}> = {
  async find({db, caller}, leavers) {
    const rows = await db
      .selectFrom('substitutions as s')
      .innerJoin(leavers, join =>
        join.on(eb =>
          eb('leaver.id', 'in', [
            eb.ref('s.member_id'),
            eb.ref('s.substitute_id'),
          ]),
        ),
      )
      .innerJoin('memberships as away', 'away.id', 's.member_id')
      .innerJoin('memberships as cover', 'cover.id', 's.substitute_id')
      .select(['s.id', 'leaver.id as leaver_id', 's.start', 's.end'])
      .select(['away.display_name as away', 'cover.display_name as cover'])
      .where('s.org_id', '=', caller.org_id)
      .whereRef('s.end', '>', 'leaver.leaving_date')
      .orderBy('s.start')
      .execute();
    return titled(
      rows.map(({id, leaver_id, away, cover, ...period}) => ({
        id,
        leaver_id,
        title: `${away} → ${cover}, ${periodOf(period)}`,
      })),
    );
  },
  async cancel(tx, {leaving_date}, id) {
    // It is gone already if both of its people leave at once.
    const row = await remove(tx, id);
    if (row && row.start <= leaving_date) {
      const end = leaving_date < row.end ? leaving_date : row.end;
      await tx.db
        .insertInto('substitutions')
        .values({...row, end})
        .execute();
    }
    if (row) {
      tellBoth(tx, row);
    }
    return {row};
  },
  async restore(tx, _, {row}) {
    if (!row || !(await stillFits(tx, row))) {
      return false;
    }
    await remove(tx, row.id);
    await tx.db.insertInto('substitutions').values(row).execute();
    tellBoth(tx, row);
    await reroute(tx, row.org_id);
    return true;
  },
};
