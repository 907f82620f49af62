import type {Reading, Writing} from '../context.ts';
import type {QueuedMail} from '../db/tables.ts';

export function firstDueMail({
  db,
  now,
}: Reading): Promise<{id: string} | undefined> {
  return db
    .selectFrom('outgoing_mail')
    .select('id')
    .where('failed_at', 'is', null)
    .where('send_at', '<=', now.toISOString())
    .orderBy('send_at')
    .limit(1)
    .executeTakeFirst();
}

/** Gives nothing if another node was first. */
export function claimMail(
  {db, now}: Writing,
  id: string,
  until: string,
): Promise<QueuedMail | undefined> {
  return db
    .updateTable('outgoing_mail')
    .set(eb => ({send_at: until, attempts: eb('attempts', '+', 1)}))
    .where('id', '=', id)
    .where('failed_at', 'is', null)
    .where('send_at', '<=', now.toISOString())
    .returningAll()
    .executeTakeFirst();
}

export async function updateMail(
  {db}: Writing,
  id: string,
  changes: Partial<QueuedMail>,
): Promise<void> {
  await db
    .updateTable('outgoing_mail')
    .set(changes)
    .where('id', '=', id)
    .execute();
}

export async function deleteMail({db}: Writing, id: string): Promise<void> {
  await db.deleteFrom('outgoing_mail').where('id', '=', id).execute();
}

export async function deleteMailFailedBefore(
  {db}: Writing,
  instant: string,
): Promise<void> {
  await db
    .deleteFrom('outgoing_mail')
    .where('failed_at', '<', instant)
    .execute();
}
