import * as z from 'zod';
import {appRedirectUri, webRedirectPath} from '../../../contract/accounts.ts';
import {text} from '../../../contract/fields.ts';
import type {Writing} from '../../platform/context.ts';
import {Refusal} from '../../platform/http/refusal.ts';
import type {Visit} from '../../platform/pages/hosted-form.ts';
import type {
  Grant,
  SignInRequest,
  UserRow,
} from '../../schema/tables/accounts.ts';
import {digest, minutesFromNow, newSecret} from '../../platform/secrets.ts';
import {checkOpen} from './former-members.ts';

const codeMinutes = 5;

const signInRequest = z.object({
  redirect_uri: z.string(),
  state: text(500).default(''),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256').optional(),
  shared_computer: z.literal('yes').optional(),
});

export function readSignInRequest({
  typed,
  services,
  language,
}: Visit): SignInRequest {
  const {publicUrl} = services.settings;
  const {data} = signInRequest.safeParse(typed);
  const allowed = [appRedirectUri, publicUrl + webRedirectPath];
  if (!data || !allowed.includes(data.redirect_uri)) {
    throw new Refusal(400, 'invalid_sign_in_request', {
      en: `Start signing in from the phone app or from ${publicUrl}.`,
      tr: `Girişe telefon uygulamasından ya da ${publicUrl} adresinden başlayın.`,
    });
  }
  return {...data, lang: language};
}

/** Gives the address that takes a signed-in person back to the app. */
export async function returnToApp(
  {db}: Writing,
  {redirect_uri, state, code_challenge, shared_computer}: SignInRequest,
  grant: Grant,
): Promise<string> {
  const code = newSecret();
  await db
    .insertInto('sign_in_codes')
    .values({
      ...grant,
      code_hash: digest(code),
      code_challenge,
      shared_computer: Boolean(shared_computer),
      expires_at: minutesFromNow(codeMinutes),
    })
    .execute();
  return `${redirect_uri}?${new URLSearchParams({code, state})}`;
}

/** Gives the address to go to once a password or a provider has identified someone. */
export async function grantSignIn(
  tx: Writing,
  request: SignInRequest,
  grant: Grant,
): Promise<string> {
  await checkOpen(tx, grant.user_id);
  for (const module of tx.services.modules) {
    const step = await module.furtherSignInStep?.(tx, request, grant);
    if (step) {
      return step;
    }
  }
  return returnToApp(tx, request, grant);
}

export function grantByPassword({id, sealed_until}: UserRow): Grant {
  return {user_id: id, via_provider: false, sealed_until};
}
