import {hash, verify} from '@node-rs/argon2';
import {transact, type Services} from '../context.ts';
import {Refusal} from '../http/refusal.ts';
import type {UserRow} from './accounts.tables.ts';
import {digest, minutesFromNow, newSecret} from './secrets.ts';

const throttleMinutes = 15;

/** Argon2id, with the library's default of 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize());
}

interface Attempt {
  login: string;
  password: string;
  /** The client's network address, or whatever else tells guessers apart. */
  source: string;
}

/**
 * Failures count per login, never per address alone: a whole factory shares
 * one. The wider limit stops guessing from many addresses.
 */
function failureLimits({login, source}: Attempt): Map<string, number> {
  return new Map([
    [digest(`${login} ${source}`), 10],
    [digest(login), 50],
  ]);
}

async function refuseIfThrottled(
  {database}: Services,
  limits: Map<string, number>,
): Promise<void> {
  const counts = await database.db
    .selectFrom('sign_in_failures')
    .select(['key_hash', 'failures'])
    .where('key_hash', 'in', [...limits.keys()])
    .where('expires_at', '>', new Date().toISOString())
    .execute();
  if (counts.some(row => row.failures >= (limits.get(row.key_hash) ?? 0))) {
    throw new Refusal(429, 'too_many_attempts', {
      en: `Too many wrong passwords. Try again in ${throttleMinutes} minutes.`,
      tr: `Çok fazla hatalı parola girildi. ${throttleMinutes} dakika sonra yeniden deneyin.`,
    });
  }
}

function countFailure(services: Services, keys: string[]): Promise<void> {
  const expires_at = minutesFromNow(throttleMinutes);
  return transact(services, async ({db}) => {
    await db
      .deleteFrom('sign_in_failures')
      .where('key_hash', 'in', keys)
      .where('expires_at', '<=', new Date().toISOString())
      .execute();
    await db
      .insertInto('sign_in_failures')
      .values(keys.map(key_hash => ({key_hash, failures: 1, expires_at})))
      .onConflict(conflict =>
        conflict.column('key_hash').doUpdateSet(eb => ({
          failures: eb('sign_in_failures.failures', '+', 1),
        })),
      )
      .execute();
  });
}

let decoyHash: Promise<string> | undefined;

/** Gives the account if the password is its own. */
export async function checkPassword(
  services: Services,
  attempt: Attempt,
): Promise<UserRow | undefined> {
  const limits = failureLimits(attempt);
  await refuseIfThrottled(services, limits);
  const user = await services.database.db
    .selectFrom('users')
    .selectAll()
    .where('login', '=', attempt.login)
    .executeTakeFirst();
  // An unknown login takes as long as a known one.
  const stored =
    user?.password_hash ?? (await (decoyHash ??= hashPassword(newSecret())));
  const matches = await verify(stored, attempt.password.normalize());
  // Again, because a burst of guesses all pass the first check together.
  await refuseIfThrottled(services, limits);
  if (!matches) {
    await countFailure(services, [...limits.keys()]);
  }
  return matches ? user : undefined;
}
