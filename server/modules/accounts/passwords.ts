import {hash, verify} from '@node-rs/argon2';
import {reading, type Services} from '../../platform/context.ts';
import {fairQueue, type Owner} from '../../platform/fair-queue.ts';
import type {UserRow} from '../../schema/tables/accounts.ts';
import {newSecret} from '../../platform/secrets.ts';
import {findUser} from './users.queries.ts';
import {countFailure, refuseIfThrottled, type Guesser} from './throttle.ts';

// Hashing runs on Node's four pool threads, which reading files needs too.
const inTurn = fairQueue({atOnce: 2, maxWaitMs: 60_000});

/** Argon2id, with the library's default of 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return inTurn({id: 'new passwords'}, () => hash(password.normalize()));
}

/** Stored in place of a hash when no password opens the account. */
export const noPassword = '';

let decoyHash: Promise<string> | undefined;

/** Gives the user if the password is right. Wrong ones are throttled. */
export async function checkPassword(
  services: Services,
  attempt: Guesser & {password: string} & Pick<Owner, 'hasLeft'>,
): Promise<UserRow | undefined> {
  await refuseIfThrottled(services, attempt);
  const user = await findUser(reading(services), attempt.login);
  // An unknown login is checked against a decoy, so that the time gives nothing away.
  const stored =
    user?.password_hash || (await (decoyHash ??= hashPassword(newSecret())));
  const matches = await inTurn(
    {id: attempt.source, hasLeft: attempt.hasLeft},
    () => verify(stored, attempt.password.normalize()),
  );
  // Checked again, because guesses sent at once all pass the first check.
  await refuseIfThrottled(services, attempt);
  if (!matches) {
    await countFailure(services, attempt);
  }
  return matches ? user : undefined;
}
