import * as z from 'zod';
import {givenPassword} from '../../../contract/accounts.ts';
import {parseInput} from '../../platform/http/input.ts';
import type {HostedForm} from '../../platform/pages/hosted-form.ts';
import {acceptInvitation, findInvitation} from './invitations.ts';
import {
  newPasswordField,
  passwordField,
  sharedComputerField,
} from '../accounts/pages/fields.ts';

const posted = z.object({password: givenPassword});

export const invitePage: HostedForm = {
  path: '/invite/:token',
  async form(visit) {
    const {org_name, display_name, login, user_id} = await findInvitation(
      visit,
      visit.token,
    );
    const {publicUrl} = visit.services.settings;
    const newAccount = {
      en: `Welcome, ${display_name}. Choose a password; you will sign in as ${login}.`,
      tr: `Hoş geldiniz, ${display_name}. Bir parola belirleyin; ${login} ile giriş yapacaksınız.`,
    };
    const existingAccount = {
      en: `${login} already has an account here. Enter its password to join. If that account is not yours, ask your administrator for another login.`,
      tr: `${login} için zaten bir hesap var. Katılmak için o hesabın parolasını girin. Hesap sizin değilse kurum yöneticinizden başka bir giriş adı isteyin.`,
    };
    return {
      title: {en: `Join ${org_name}`, tr: `${org_name} daveti`},
      intro: user_id ? existingAccount : newAccount,
      fields: [user_id ? passwordField : newPasswordField, sharedComputerField],
      button: {en: 'Join', tr: 'Katıl'},
      note: {
        en: `In the phone app, the server address is ${publicUrl}.`,
        tr: `Telefon uygulamasında sunucu adresi olarak ${publicUrl} yazın.`,
      },
    };
  },
  async submit(visit) {
    const {password} = parseInput(posted, visit.typed);
    return {
      title: {en: 'You have joined', tr: 'Katıldınız'},
      text: {en: 'Your account is ready.', tr: 'Hesabınız hazır.'},
      ...(await acceptInvitation(visit, password)),
    };
  },
};
