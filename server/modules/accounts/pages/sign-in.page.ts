import * as z from 'zod';
import {givenPassword} from '../../../../contract/accounts.ts';
import {transact} from '../../../platform/context.ts';
import {parseInput} from '../../../platform/http/input.ts';
import {Refusal} from '../../../platform/http/refusal.ts';
import type {HostedForm} from '../../../platform/pages/hosted-form.ts';
import {checkPassword} from '../passwords.ts';
import {grantSignIn, readSignInRequest} from '../sign-in-request.ts';
import {findUser} from '../users.queries.ts';
import {loginField, passwordField, typedLogin} from './fields.ts';
import {forgotPasswordPage} from './forgot-password.page.ts';

const credentials = z.object({login: typedLogin, password: givenPassword});

const signIn = {en: 'Sign in', tr: 'Giriş yap'};

function wrongCredentials(): Refusal {
  return new Refusal(401, 'wrong_credentials', {
    en: 'The e-mail, user name or password is wrong.',
    tr: 'E-posta, kullanıcı adı ya da parola hatalı.',
  });
}

export const signInPage: HostedForm = {
  path: '/sign-in',
  async form(visit) {
    const request = readSignInRequest(visit);
    const links = [];
    for (const module of visit.services.modules) {
      links.push(...((await module.signInLinks?.(visit, request)) ?? []));
    }
    if (visit.services.settings.smtpUrl) {
      links.push({
        href: `${forgotPasswordPage.path}?lang=${visit.language}`,
        label: {en: 'I forgot my password', tr: 'Parolamı unuttum'},
      });
    }
    return {
      title: signIn,
      fields: [loginField, passwordField],
      button: signIn,
      links,
    };
  },
  async submit(visit) {
    const {services, source, typed} = visit;
    const user = await checkPassword(services, {
      ...parseInput(credentials, typed),
      source,
    });
    if (!user) {
      throw wrongCredentials();
    }
    const grant = {
      user_id: user.id,
      via_provider: false,
      sealed_until: user.sealed_until,
    };
    return transact(services, async tx => {
      // Access may have been reset while the password was being checked.
      const current = await findUser(tx, user.login);
      if (current?.password_hash !== user.password_hash) {
        throw wrongCredentials();
      }
      return {redirect: await grantSignIn(tx, readSignInRequest(visit), grant)};
    });
  },
};
