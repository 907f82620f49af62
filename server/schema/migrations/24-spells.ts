import {sql} from 'kysely';
import type {Db} from '../../platform/db/database.ts';

interface Stored {
  id: string;
  hire_date: string | null;
  active: boolean;
  created_at: string;
  breaks: {from: string; until: string | null}[] | null;
}

/** Turns each deactivation into the end of a spell, and each return into a start. */
export default async function spells(db: Db): Promise<void> {
  await sql`create index memberships_by_leaving on memberships (leaving_date)
    where leaving_date is not null`.execute(db);
  const {rows} = await sql<Stored>`
    select m.id, m.hire_date, m.active, m.created_at, b.breaks
    from memberships m left join service_breaks b on b.membership_id = m.id
    where not m.active or b.membership_id is not null`.execute(db);
  for (const {id, active, created_at, breaks, ...stored} of rows) {
    const earlier = [];
    let {hire_date} = stored;
    let leaving_date = active ? null : created_at.slice(0, 10);
    for (const {from, until} of breaks ?? []) {
      if (until === null) {
        leaving_date = active ? null : from;
      } else if (from < until && (hire_date ?? from) <= from) {
        // Any other break was undone the same day, or came before the hire date.
        earlier.push({hire_date, leaving_date: from});
        hire_date = until;
      }
    }
    await sql`update memberships
      set hire_date = ${hire_date}, leaving_date = ${leaving_date},
        earlier_spells = ${JSON.stringify(earlier)}
      where id = ${id}`.execute(db);
  }
}
