import type {Reading, Writing} from '../../platform/context.ts';
import {Refusal} from '../../platform/http/refusal.ts';
import {digest, minutesFromNow, newSecret} from '../../platform/secrets.ts';
import type {Grant, PendingSignIn} from '../../schema/tables/accounts.ts';

type Step = PendingSignIn['step'];

type Details = Pick<PendingSignIn, 'request' | 'new_secret'>;

/** Setting an authenticator app up takes a while. The app asks for a joiner at once. */
export const minutesFor: Record<Step, number> = {
  joined: 2,
  second_factor: 15,
  passed: 15,
};

function expired(): Refusal {
  return new Refusal(410, 'sign_in_expired', {
    en: 'This sign-in has expired. Start again from the app.',
    tr: 'Bu girişin süresi doldu. Uygulamadan yeniden başlayın.',
  });
}

/** Gives the token with which the sign-in goes on. */
export async function beginPending(
  {db}: Writing,
  step: Step,
  grant: Grant,
  {request = {}, new_secret = ''}: Partial<Details>,
): Promise<string> {
  const token = newSecret();
  await db
    .insertInto('pending_sign_ins')
    .values({
      ...grant,
      token_hash: digest(token),
      step,
      request,
      new_secret,
      expires_at: minutesFromNow(minutesFor[step]),
    })
    .execute();
  return token;
}

export function loadPending(
  {db}: Reading,
  step: Step,
  token: string,
): Promise<PendingSignIn> {
  return db
    .selectFrom('pending_sign_ins')
    .selectAll()
    .where(eb => eb.and({token_hash: digest(token), step}))
    .where('expires_at', '>', new Date().toISOString())
    .executeTakeFirstOrThrow(expired);
}

export async function spendPending(
  {db}: Writing,
  step: Step,
  token: string,
): Promise<Details & {grant: Grant}> {
  const {request, new_secret, ...grant} = await db
    .deleteFrom('pending_sign_ins')
    .where(eb => eb.and({token_hash: digest(token), step}))
    .where('expires_at', '>', new Date().toISOString())
    .returning(['user_id', 'via_provider', 'sealed_until'])
    .returning(['request', 'new_secret'])
    .executeTakeFirstOrThrow(expired);
  return {grant, request, new_secret};
}
