import * as z from 'zod';
import {appRedirectUri, givenPassword} from '../../../../contract/accounts.ts';
import {transact} from '../../../platform/context.ts';
import {parseInput} from '../../../platform/http/input.ts';
import {Refusal} from '../../../platform/http/refusal.ts';
import type {HostedForm} from '../../../platform/pages/hosted-form.ts';
import {checkPassword} from '../passwords.ts';
import {
  grantByPassword,
  grantSignIn,
  readSignInRequest,
} from '../sign-in-request.ts';
import {findUser} from '../users.queries.ts';
import {
  loginField,
  passwordField,
  sharedComputerField,
  typedLogin,
} from './fields.ts';
import {askForReset, forgotPasswordPage} from './forgot-password.page.ts';

const credentials = z.object({login: typedLogin, password: givenPassword});

const signIn = {en: 'Sign in', tr: 'Giriş yap'};

const forgotWithoutMail = {
  en: `Forgot your password? ${askForReset.en}`,
  tr: `Parolanızı mı unuttunuz? ${askForReset.tr}`,
};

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
    const {smtpUrl} = visit.services.settings;
    if (smtpUrl) {
      links.push({
        href: `${forgotPasswordPage.path}?lang=${visit.language}`,
        label: {en: 'I forgot my password', tr: 'Parolamı unuttum'},
      });
    }
    return {
      title: signIn,
      fields: [
        loginField,
        passwordField,
        ...(request.redirect_uri === appRedirectUri
          ? []
          : [sharedComputerField]),
      ],
      button: signIn,
      links,
      note: smtpUrl ? undefined : forgotWithoutMail,
    };
  },
  async submit(visit) {
    const {services, source, hasLeft, typed} = visit;
    const user = await checkPassword(services, {
      ...parseInput(credentials, typed),
      source,
      hasLeft,
    });
    if (!user) {
      throw wrongCredentials();
    }
    return transact(services, async tx => {
      // Access may have been reset while the password was being checked.
      const current = await findUser(tx, user.login);
      if (current?.password_hash !== user.password_hash) {
        throw wrongCredentials();
      }
      return {
        redirect: await grantSignIn(
          tx,
          readSignInRequest(visit),
          grantByPassword(user),
        ),
      };
    });
  },
};
