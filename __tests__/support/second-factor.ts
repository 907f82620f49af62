import {TOTP} from 'otpauth';
import {secondFactorApi} from '../../contract/second-factor.ts';
import type {Client} from './client.ts';
import {testPassword} from './sign-in.ts';

/** A code works once, so a test that needs a second one takes the next period's. */
export function codeOf(secret: string, periodsAhead = 0) {
  return new TOTP({secret}).generate({
    timestamp: Date.now() + periodsAhead * 30_000,
  });
}

export async function turnOnSecondFactor(person: Client) {
  const {secret} = await person.call(secondFactorApi.newKey);
  const code = codeOf(secret);
  const {recovery_codes} = await person.call(secondFactorApi.turnOn, {
    secret,
    code,
    password: testPassword,
  });
  return {secret, code, recovery_codes};
}
