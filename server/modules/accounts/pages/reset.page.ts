import * as z from 'zod';
import {newPassword} from '../../../../contract/accounts.ts';
import {parseInput} from '../../../platform/http/input.ts';
import type {HostedForm} from '../../../platform/pages/hosted-form.ts';
import {findReset, resetPassword} from '../password-resets.ts';
import {newPasswordField} from './fields.ts';

const posted = z.object({password: newPassword});

export const resetPage: HostedForm = {
  path: '/reset/:token',
  async form(visit) {
    const {login} = await findReset(visit, visit.token);
    return {
      title: {en: 'Choose a new password', tr: 'Yeni parola belirleyin'},
      intro: {
        en: `${login} will be signed out on every device.`,
        tr: `${login} hesabının tüm cihazlardaki oturumları kapatılacak.`,
      },
      fields: [newPasswordField],
      button: {en: 'Save password', tr: 'Parolayı kaydet'},
    };
  },
  async submit({services, token, typed}) {
    await resetPassword(services, token, parseInput(posted, typed).password);
    return {
      title: {en: 'Password saved', tr: 'Parola kaydedildi'},
      text: {
        en: 'Sign in with your new password.',
        tr: 'Yeni parolanızla giriş yapabilirsiniz.',
      },
    };
  },
};
