import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import type {
  secondFactorApi,
  SecondFactorKey,
  SecondFactorStatus,
} from '../../../contract/second-factor.ts';
import {
  transact,
  type AccountCaller,
  type AccountReading,
  type Services,
  type Writing,
} from '../../platform/context.ts';
import {clash, invalidField, Refusal} from '../../platform/http/refusal.ts';
import type {Staging} from '../../platform/http/routes.ts';
import {tellUser} from '../../platform/realtime/realtime.ts';
import {minutesFromNow} from '../../platform/secrets.ts';
import type {SecondFactorRow} from '../../schema/tables/accounts.ts';
import {loadUser} from '../accounts/accounts.service.ts';
import {checkPassword, noPassword} from '../accounts/passwords.ts';
import {signOutEverywhere} from '../accounts/sessions.ts';
import {
  describeKey,
  newAuthenticatorSecret,
  newRecoveryCodes,
  periodOf,
  recoveryHash,
} from './codes.ts';
import {
  deleteFactor,
  findFactor,
  insertFactor,
  isRequiredOf,
  updateFactor,
} from './second-factor.queries.ts';

const triesBeforeLock = 5;
const lockMinutes = 15;

function wrongCode(): Refusal {
  return invalidField('code', {
    en: 'This code is wrong, or was already used. Wait for the next one, and check that the phone’s clock is right.',
    tr: 'Kod hatalı ya da daha önce kullanılmış. Sonraki kodu bekleyin ve telefonun saatini kontrol edin.',
  });
}

function locked(): Refusal {
  return new Refusal(429, 'too_many_attempts', {
    en: `Too many wrong codes. Try again in ${lockMinutes} minutes.`,
    tr: `Çok fazla hatalı kod girildi. ${lockMinutes} dakika sonra yeniden deneyin.`,
  });
}

async function lockFactor(
  tx: Writing,
  userId: string,
): Promise<SecondFactorRow | undefined> {
  await tx.lock(`second factor:${userId}`);
  return findFactor(tx, userId);
}

/** What accepting the code changes, or nothing if it is wrong. */
async function changesOnAccepting(
  {secret, last_period, recovery_hashes}: SecondFactorRow,
  code: string,
): Promise<Partial<SecondFactorRow> | undefined> {
  const period = await periodOf(secret, code);
  if (period !== undefined) {
    return period > last_period ? {last_period: period} : undefined;
  }
  const others = recovery_hashes.filter(hash => hash !== recoveryHash(code));
  return others.length < recovery_hashes.length
    ? {recovery_hashes: others}
    : undefined;
}

/** Has a transaction of its own, so that a wrong code is counted although it is refused. */
export async function spendCode(
  services: Services,
  userId: string,
  code: string,
): Promise<void> {
  const accepted = await transact(services, async tx => {
    const factor = await lockFactor(tx, userId);
    if (!factor) {
      throw clash('no_second_factor', {
        en: 'Two-step sign-in is not turned on.',
        tr: 'İki adımlı giriş açık değil.',
      });
    }
    if (factor.locked_until > new Date().toISOString()) {
      throw locked();
    }
    const changes = await changesOnAccepting(factor, code);
    const failures = changes ? 0 : factor.failures + 1;
    const locks = failures > 0 && failures % triesBeforeLock === 0;
    await updateFactor(tx, userId, {
      ...changes,
      failures,
      locked_until: locks ? minutesFromNow(lockMinutes) : '',
    });
    return Boolean(changes);
  });
  if (!accepted) {
    throw wrongCode();
  }
}

/** Stores a key once its code has shown that the app has it. Gives the recovery codes. */
export async function addFactor(
  tx: Writing,
  user_id: string,
  {secret, code}: {secret: string; code: string},
): Promise<string[]> {
  if (await lockFactor(tx, user_id)) {
    throw clash('second_factor_exists', {
      en: 'Two-step sign-in is already turned on.',
      tr: 'İki adımlı giriş zaten açık.',
    });
  }
  const last_period = await periodOf(secret, code);
  if (last_period === undefined) {
    throw wrongCode();
  }
  const codes = newRecoveryCodes();
  await insertFactor(tx, {
    user_id,
    secret,
    last_period,
    recovery_hashes: codes.map(recoveryHash),
    failures: 0,
    locked_until: '',
  });
  return codes;
}

export async function describeFactor(
  context: AccountReading,
): Promise<SecondFactorStatus> {
  const {user_id} = context.caller;
  const factor = await findFactor(context, user_id);
  return {
    on: Boolean(factor),
    required: await isRequiredOf(context, user_id),
    recovery_codes_left: factor?.recovery_hashes.length ?? 0,
    has_password:
      (await loadUser(context, user_id)).password_hash !== noPassword,
  };
}

export async function offerKey(
  context: AccountReading,
): Promise<SecondFactorKey> {
  const {login} = await loadUser(context, context.caller.user_id);
  return describeKey(
    context.services.settings.publicUrl,
    login,
    await newAuthenticatorSecret(),
  );
}

export async function turnOn(
  context: Staging<AccountCaller>,
  {password, ...proof}: ParsedInputOf<typeof secondFactorApi.turnOn>,
): Promise<{recovery_codes: string[]}> {
  const {user_id, session_id} = context.caller;
  const {login, password_hash} = await loadUser(context, user_id);
  // Otherwise anyone at an unlocked screen could shut the owner out.
  const attempt = {login, password, source: session_id};
  if (
    password_hash !== noPassword &&
    !(await checkPassword(context.services, attempt))
  ) {
    throw invalidField('password', {
      en: 'The password is wrong.',
      tr: 'Parola hatalı.',
    });
  }
  return context.commit(async tx => {
    const recovery_codes = await addFactor(tx, user_id, proof);
    await signOutEverywhere(tx, user_id, {except: session_id});
    return {recovery_codes};
  });
}

export async function renewRecoveryCodes(
  {services, caller: {user_id}, commit}: Staging<AccountCaller>,
  {code}: {code: string},
): Promise<{recovery_codes: string[]}> {
  await spendCode(services, user_id, code);
  return commit(async tx => {
    const recovery_codes = newRecoveryCodes();
    await updateFactor(tx, user_id, {
      recovery_hashes: recovery_codes.map(recoveryHash),
    });
    return {recovery_codes};
  });
}

export async function turnOff(
  {services, caller: {user_id}, commit}: Staging<AccountCaller>,
  {code}: {code: string},
): Promise<Record<string, never>> {
  await spendCode(services, user_id, code);
  return commit(async tx => {
    if (await isRequiredOf(tx, user_id)) {
      throw clash('second_factor_required', {
        en: 'Your organisation requires two-step sign-in of its administrators.',
        tr: 'Kurumunuz, kurum yöneticileri için iki adımlı girişi zorunlu tutuyor.',
      });
    }
    await deleteFactor(tx, user_id);
    tellUser(tx, user_id, {topics: ['sessions']});
    return {};
  });
}
