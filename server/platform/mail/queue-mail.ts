import type {Writing} from '../context.ts';
import {batches} from '../db/batches.ts';
import {newId} from '../db/ids.ts';
import type {Mail} from '../db/tables.ts';

/** Stores mail in the current transaction. A job sends it after the commit. */
export async function queueMail(
  {db, services, now}: Writing,
  mails: Mail[],
): Promise<void> {
  if (!services.settings.smtpUrl) {
    return;
  }
  const send_at = now.toISOString();
  for (const batch of batches(mails)) {
    await db
      .insertInto('outgoing_mail')
      .values(
        batch.map(mail => ({
          ...mail,
          id: newId(),
          queued_at: send_at,
          attempts: 0,
          send_at,
          reported: false,
        })),
      )
      .execute();
  }
}
