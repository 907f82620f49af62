import {dateIn, yearOf} from '../../../contract/dates.ts';
import type {Writing} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import {loadOrganisation} from '../organisations/organisations.queries.ts';

/** Records who left or came back today, so that they earn no leave while they are away. */
export async function recordServiceBreaks(
  tx: Writing,
  org_id: string,
  members: MemberRow[],
  {neverActive = false} = {},
): Promise<void> {
  for (const batch of batches(members)) {
    const {time_zone} = await loadOrganisation(tx, org_id);
    const today = dateIn(tx.now, time_zone);
    // Someone entered as having left has earned nothing here, this year included.
    const since = neverActive ? `${yearOf(today) - 1}-12-31` : today;
    const known = await tx.db
      .selectFrom('service_breaks')
      .selectAll()
      .where(
        'membership_id',
        'in',
        batch.map(({id}) => id),
      )
      .execute();
    const earlier = new Map(known.map(row => [row.membership_id, row.breaks]));
    const rows = batch.map(({id, active}) => {
      const breaks = earlier.get(id) ?? [];
      return {
        membership_id: id,
        org_id,
        breaks: active
          ? breaks.map(({from, until}) => ({from, until: until ?? today}))
          : [...breaks, {from: since, until: null}],
      };
    });
    await tx.db
      .insertInto('service_breaks')
      .values(rows)
      .onConflict(conflict =>
        conflict
          .column('membership_id')
          .doUpdateSet(eb => ({breaks: eb.ref('excluded.breaks')})),
      )
      .execute();
  }
}
