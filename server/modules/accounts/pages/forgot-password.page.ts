import * as z from 'zod';
import type {Phrase} from '../../../../contract/language.ts';
import {transact} from '../../../platform/context.ts';
import {parseInput} from '../../../platform/http/input.ts';
import {Refusal} from '../../../platform/http/refusal.ts';
import type {HostedForm} from '../../../platform/pages/hosted-form.ts';
import {mailResetLinks} from '../password-resets.ts';
import {loginField, typedLogin} from './fields.ts';

const posted = z.object({login: typedLogin});

/** The way back in for someone whom no e-mail can reach. */
export const askForReset: Phrase = {
  en: 'Ask your administrator to reset your access. If you belong to several organisations, ask whoever runs this server for a recovery link.',
  tr: 'Kurum yöneticinizden erişiminizi sıfırlamasını isteyin. Birden fazla kuruma üyeyseniz sunucu yöneticisinden kurtarma bağlantısı isteyin.',
};

export const forgotPasswordPage: HostedForm = {
  path: '/forgot-password',
  async form({services}) {
    if (!services.settings.smtpUrl) {
      throw new Refusal(404, 'mail_unavailable', {
        en: `This server sends no e-mail. ${askForReset.en}`,
        tr: `Bu sunucu e-posta göndermiyor. ${askForReset.tr}`,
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
    await transact(services, tx => mailResetLinks(tx, login));
    return {
      title: {en: 'Check your e-mail', tr: 'E-postanızı kontrol edin'},
      text: {
        en: `If that account has an address, a link is on its way. Nothing arrives? ${askForReset.en}`,
        tr: `Hesabın kayıtlı bir adresi varsa bağlantı gönderiliyor. E-posta gelmedi mi? ${askForReset.tr}`,
      },
    };
  },
};
