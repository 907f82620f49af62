import type {Endpoint} from '../../../contract/endpoint.ts';
import {transact, type Reading, type Writing} from '../context.ts';
import {Refusal} from '../http/refusal.ts';
import {hourly, type Job} from '../jobs.ts';

const gigabyte = 1024 ** 3;

export interface Sender {
  user_id: string;
  endpoint: Endpoint;
}

const dayOf = (now: Date): string => now.toISOString().slice(0, 10);

/** A gigabyte a day, or five of the largest uploads where the route takes more. */
function refuseAbove({endpoint}: Sender, bytes: number): void {
  const allowed = Math.max(gigabyte, 5 * (endpoint.upload?.maxBytes ?? 0));
  if (bytes > allowed) {
    const size = Math.round(allowed / gigabyte);
    throw new Refusal(413, 'daily_allowance', {
      en: `You can upload ${size} GB a day, and this would be more. Send it tomorrow.`,
      tr: `Günde en fazla ${size} GB yükleyebilirsiniz; bu dosya sınırı aşıyor. Yarın gönderin.`,
    });
  }
}

/** Refuses early, before the files are stored. */
export async function checkAllowance(
  {db, now}: Reading,
  sender: Sender,
  bytes: number,
): Promise<void> {
  const used = await db
    .selectFrom('uploaded_bytes')
    .select('bytes')
    .where('user_id', '=', sender.user_id)
    .where('day', '=', dayOf(now))
    .where('route', '=', sender.endpoint.path)
    .executeTakeFirst();
  refuseAbove(sender, (used?.bytes ?? 0) + bytes);
}

/** Counts an upload in its own transaction, so one that fails costs nothing. */
export async function spendAllowance(
  {db, now}: Writing,
  sender: Sender,
  bytes: number,
): Promise<void> {
  const {user_id, endpoint} = sender;
  const used = await db
    .insertInto('uploaded_bytes')
    .values({user_id, day: dayOf(now), route: endpoint.path, bytes})
    .onConflict(conflict =>
      conflict
        .columns(['user_id', 'day', 'route'])
        .doUpdateSet(eb => ({bytes: eb('uploaded_bytes.bytes', '+', bytes)})),
    )
    .returning('bytes')
    .executeTakeFirstOrThrow();
  refuseAbove(sender, used.bytes);
}

export const forgetOldUploads: Job = {
  name: 'forget past days of uploads',
  everyMs: hourly,
  async run(services) {
    await transact(services, ({db, now}) =>
      db.deleteFrom('uploaded_bytes').where('day', '<', dayOf(now)).execute(),
    );
  },
};
