import * as z from 'zod';
import {transact} from '../../../platform/context.ts';
import {parseInput} from '../../../platform/http/input.ts';
import {Refusal} from '../../../platform/http/refusal.ts';
import type {HostedForm} from '../../../platform/pages/hosted-form.ts';
import {mailResetLink} from '../password-resets.ts';
import {loginField, typedLogin} from './fields.ts';

const posted = z.object({login: typedLogin});

export const forgotPasswordPage: HostedForm = {
  path: '/forgot-password',
  async form({services}) {
    if (!services.settings.smtpUrl) {
      throw new Refusal(404, 'mail_unavailable', {
        en: 'This server sends no e-mail. Ask your administrator for a reset link.',
        tr: 'Bu sunucu e-posta göndermiyor. Kurum yöneticinizden sıfırlama bağlantısı isteyin.',
      });
    }
    return {
      title: {en: 'Reset your password', tr: 'Parolanızı sıfırlayın'},
      fields: [loginField],
      button: {en: 'E-mail me a link', tr: 'Bağlantı gönder'},
    };
  },
  async submit({services, typed}) {
    const {login} = parseInput(posted, typed);
    await transact(services, tx => mailResetLink(tx, login));
    return {
      title: {en: 'Check your e-mail', tr: 'E-postanızı kontrol edin'},
      text: {
        en: 'If that account has an address, a link is on its way. Otherwise ask your administrator.',
        tr: 'Hesabın kayıtlı bir adresi varsa bağlantı gönderildi. Yoksa kurum yöneticinize başvurun.',
      },
    };
  },
};
