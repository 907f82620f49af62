import * as z from 'zod';
import {givenPassword} from '../../../contract/accounts.ts';
import {parseInput} from '../../platform/http/input.ts';
import type {HostedForm} from '../../platform/pages/hosted-form.ts';
import {acceptInvitation, findInvitation} from './invitations.ts';
import {newPasswordField, passwordField} from '../accounts/pages/fields.ts';

const posted = z.object({password: givenPassword});

export const invitePage: HostedForm = {
  path: '/invite/:token',
  async form(visit) {
    const {org_name, display_name, login, user_id} = await findInvitation(
      visit,
      visit.token,
    );
    const newAccount = {
      en: `Welcome, ${display_name}. Choose a password; you will sign in as ${login}.`,
      tr: `Hoş geldiniz, ${display_name}. Bir parola belirleyin; ${login} ile giriş yapacaksınız.`,
    };
    const existingAccount = {
      en: `${login} already has an account here. Enter its password to join.`,
      tr: `${login} için zaten bir hesap var. Katılmak için o hesabın parolasını girin.`,
    };
    return {
      title: {en: `Join ${org_name}`, tr: `${org_name} daveti`},
      intro: user_id ? existingAccount : newAccount,
      fields: [user_id ? passwordField : newPasswordField],
      button: {en: 'Join', tr: 'Katıl'},
    };
  },
  async submit({services, token, typed, source, language}) {
    const {password} = parseInput(posted, typed);
    await acceptInvitation(services, token, {password, source, language});
    const {publicUrl} = services.settings;
    return {
      title: {en: 'You have joined', tr: 'Katıldınız'},
      text: {
        en: `Sign in here, or in the phone app with the server address ${publicUrl}.`,
        tr: `Buradan ya da ${publicUrl} sunucu adresiyle telefon uygulamasından giriş yapabilirsiniz.`,
      },
    };
  },
};
