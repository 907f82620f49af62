import {transact, type Services, type Writing} from '../../platform/context.ts';
import {Refusal} from '../../platform/http/refusal.ts';
import {digest, minutesFromNow} from '../../platform/secrets.ts';

// Failures are counted for each login, never for a network address alone,
// because a whole factory may share one address. The second limit stops someone
// who guesses one login's password from many addresses.
const maxFailuresPerSource = 10;
const maxFailuresPerLogin = 50;
const throttleMinutes = 15;

export interface Guesser {
  login: string;
  /** The client's network address, or whatever else tells guessers apart. */
  source: string;
}

export async function refuseIfThrottled(
  {database}: Services,
  {login, source}: Guesser,
): Promise<void> {
  const counts = await database.db
    .selectFrom('sign_in_failures')
    .select(['source_hash', 'failures'])
    .where('login_hash', '=', digest(login))
    .where('expires_at', '>', new Date().toISOString())
    .execute();
  const total = counts.reduce((sum, row) => sum + row.failures, 0);
  const own =
    counts.find(row => row.source_hash === digest(source))?.failures ?? 0;
  if (own >= maxFailuresPerSource || total >= maxFailuresPerLogin) {
    throw new Refusal(429, 'too_many_attempts', {
      en: `Too many wrong passwords. Try again in ${throttleMinutes} minutes.`,
      tr: `Çok fazla hatalı parola girildi. ${throttleMinutes} dakika sonra yeniden deneyin.`,
    });
  }
}

export function countFailure(
  services: Services,
  {login, source}: Guesser,
): Promise<void> {
  const key = {login_hash: digest(login), source_hash: digest(source)};
  return transact(services, async ({db}) => {
    await db
      .deleteFrom('sign_in_failures')
      .where(eb => eb.and(key))
      .where('expires_at', '<=', new Date().toISOString())
      .execute();
    await db
      .insertInto('sign_in_failures')
      .values({
        ...key,
        failures: 1,
        expires_at: minutesFromNow(throttleMinutes),
      })
      .onConflict(conflict =>
        conflict.columns(['login_hash', 'source_hash']).doUpdateSet(eb => ({
          failures: eb('sign_in_failures.failures', '+', 1),
        })),
      )
      .execute();
  });
}

export async function forgiveFailures(
  {db}: Writing,
  login: string,
): Promise<void> {
  await db
    .deleteFrom('sign_in_failures')
    .where('login_hash', '=', digest(login))
    .execute();
}
