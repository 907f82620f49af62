import {sql} from 'kysely';
import {dateIn} from '../../../contract/dates.ts';
import type {Db} from '../../platform/db/database.ts';
import {everyRow} from '../../platform/db/every-row.ts';

interface Stored {
  id: string;
  org_id: string;
  created_at: string;
  worked_on: string | null;
}

/** A stored activity was done on the date on which it was written. */
export default async function workDates(db: Db): Promise<void> {
  const {rows} = await sql<{id: string; time_zone: string}>`
    select id, time_zone from organisations`.execute(db);
  const zones = new Map(rows.map(row => [row.id, row.time_zone]));
  for await (const entries of everyRow<Stored>(db, 'task_entries')) {
    for (const {id, org_id, created_at, worked_on} of entries) {
      const date = worked_on && dateIn(created_at, zones.get(org_id) ?? 'UTC');
      if (date !== worked_on) {
        await sql`update task_entries set worked_on = ${date}
          where id = ${id}`.execute(db);
      }
    }
  }
}
