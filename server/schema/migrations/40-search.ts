import {sql} from 'kysely';
import type {Database, Db} from '../../platform/db/database.ts';
import {createSearchTexts} from '../../platform/db/full-text.ts';

export default async function search(
  db: Db,
  engine: Database['engine'],
): Promise<void> {
  await createSearchTexts(
    db,
    engine,
    `task_id text not null,
    source_id text not null,
    kind text not null,
    created_at text not null,
    terms text not null`,
  );
  await sql`create index search_texts_by_task on search_texts (task_id)`.execute(
    db,
  );
}
