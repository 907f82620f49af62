import * as z from 'zod';
import {
  appRedirectUri,
  givenPassword,
  webRedirectPath,
} from '../../../contract/accounts.ts';
import {requiredText, text} from '../../../contract/fields.ts';
import {fold} from '../../../contract/text.ts';
import {transact} from '../../context.ts';
import {parseInput} from '../../http/input.ts';
import {Refusal} from '../../http/refusal.ts';
import type {HostedForm, Visit} from '../../pages/hosted-form.ts';
import {checkPassword} from '../passwords.ts';
import {issueSignInCode} from '../sessions.ts';
import {loginField, passwordField} from './fields.ts';

const signInRequest = z.object({
  redirect_uri: z.string(),
  state: text(500).default(''),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256').optional(),
});

const credentials = z.object({
  login: requiredText(254).overwrite(fold),
  password: givenPassword,
});

function readSignInRequest({
  typed,
  services,
}: Visit): z.output<typeof signInRequest> {
  const {publicUrl} = services.settings;
  const {data} = signInRequest.safeParse(typed);
  const allowed = [appRedirectUri, publicUrl + webRedirectPath];
  if (!data || !allowed.includes(data.redirect_uri)) {
    throw new Refusal(400, 'invalid_sign_in_request', {
      en: `Start signing in from the phone app or from ${publicUrl}.`,
      tr: `Girişe telefon uygulamasından ya da ${publicUrl} adresinden başlayın.`,
    });
  }
  return data;
}

export const signInPage: HostedForm = {
  path: '/sign-in',
  async form(visit) {
    readSignInRequest(visit);
    return {
      title: {en: 'Sign in', tr: 'Giriş yap'},
      fields: [loginField, passwordField],
      button: {en: 'Sign in', tr: 'Giriş yap'},
    };
  },
  async submit(visit) {
    const {services, source, typed} = visit;
    const {redirect_uri, state, code_challenge} = readSignInRequest(visit);
    const user = await checkPassword(services, {
      ...parseInput(credentials, typed),
      source,
    });
    if (!user) {
      throw new Refusal(401, 'wrong_credentials', {
        en: 'The e-mail, user name or password is wrong.',
        tr: 'E-posta, kullanıcı adı ya da parola hatalı.',
      });
    }
    const code = await transact(services, tx =>
      issueSignInCode(tx, user.id, code_challenge),
    );
    return {redirect: `${redirect_uri}?${new URLSearchParams({code, state})}`};
  },
};
