import * as z from 'zod';
import {secondFactorCode} from '../../../contract/second-factor.ts';
import {transact, type Writing} from '../../platform/context.ts';
import {parseInput} from '../../platform/http/input.ts';
import type {Field, Form} from '../../platform/pages/form-view.ts';
import type {
  HostedForm,
  Notice,
  Outcome,
  Visit,
} from '../../platform/pages/hosted-form.ts';
import type {
  Grant,
  PendingSignIn,
  SignInRequest,
} from '../../schema/tables/accounts.ts';
import {loadUser} from '../accounts/accounts.service.ts';
import {
  beginPending,
  loadPending,
  spendPending,
} from '../accounts/pending-sign-ins.ts';
import {endSessions} from '../accounts/sessions.ts';
import {returnToApp} from '../accounts/sign-in-request.ts';
import {describeKey, newAuthenticatorSecret} from './codes.ts';
import {addFactor, spendCode} from './factors.ts';
import {findFactor, isRequiredOf} from './second-factor.queries.ts';

const stepPath = '/sign-in/code/';
export const continuePath = '/sign-in/continue/';

const posted = z.object({code: secondFactorCode});

const title = {en: 'Two-step sign-in', tr: 'İki adımlı giriş'};
const proceed = {en: 'Continue', tr: 'Devam et'};

const codeField: Field = {
  name: 'code',
  label: {en: 'Code', tr: 'Kod'},
  autocomplete: 'one-time-code',
};

/** The address of the second step, for someone who has a second factor or must get one. */
export async function secondStep(
  tx: Writing,
  request: SignInRequest,
  grant: Grant,
): Promise<string | undefined> {
  const {user_id} = grant;
  if (!(await findFactor(tx, user_id)) && !(await isRequiredOf(tx, user_id))) {
    return undefined;
  }
  const new_secret = await newAuthenticatorSecret();
  const token = await beginPending(tx, 'second_factor', grant, {
    request,
    new_secret,
  });
  return `${stepPath}${token}${request.lang ? `?lang=${request.lang}` : ''}`;
}

const codeForm: Form = {
  title,
  intro: {
    en: 'Enter the six-digit code from your authenticator app, or one of your recovery codes.',
    tr: 'Doğrulama uygulamanızdaki altı haneli kodu ya da kurtarma kodlarınızdan birini girin.',
  },
  fields: [codeField],
  button: proceed,
  note: {
    en: 'Lost both? Ask your administrator to reset your access. If you belong to several organisations, ask whoever runs this server.',
    tr: 'İkisini de mi kaybettiniz? Kurum yöneticinizden erişiminizi sıfırlamasını isteyin. Birden fazla kuruma üyeyseniz sunucu yöneticisine başvurun.',
  },
};

async function setUpForm(
  visit: Visit,
  {user_id, new_secret}: PendingSignIn,
): Promise<Form> {
  const {login} = await loadUser(visit, user_id);
  const {uri, qr_code} = await describeKey(
    visit.services.settings.publicUrl,
    login,
    new_secret,
  );
  return {
    title,
    intro: {
      en: 'Your organisation requires a second step of its administrators. Scan this code with an authenticator app, or type the key into it. Then enter the six digits that it shows.',
      tr: 'Kurumunuz, kurum yöneticileri için ikinci bir adımı zorunlu tutuyor. Bu kodu bir doğrulama uygulamasıyla tarayın ya da anahtarı uygulamaya yazın. Sonra uygulamanın gösterdiği altı haneyi girin.',
    },
    qrCode: {image: qr_code, text: new_secret},
    fields: [codeField],
    button: proceed,
    links: [
      {
        href: uri,
        label: {
          en: 'Open an authenticator app on this device',
          tr: 'Bu cihazdaki doğrulama uygulamasını aç',
        },
      },
    ],
  };
}

async function setUp(
  tx: Writing,
  token: string,
  code: string,
): Promise<Notice> {
  const {grant, request, new_secret} = await spendPending(
    tx,
    'second_factor',
    token,
  );
  const codes = await addFactor(tx, grant.user_id, {secret: new_secret, code});
  await endSessions(tx, grant.user_id);
  return {
    title: {
      en: 'Keep your recovery codes',
      tr: 'Kurtarma kodlarınızı saklayın',
    },
    text: {
      en: 'If you lose your phone, each of these lets you in once. Write them down now: they are not shown again.',
      tr: 'Telefonunuzu kaybederseniz bu kodların her biriyle bir kez giriş yapabilirsiniz. Şimdi bir yere yazın; bir daha gösterilmez.',
    },
    codes,
    action: {
      href: continuePath + (await beginPending(tx, 'passed', grant, {request})),
      label: proceed,
    },
  };
}

export function finishSignIn(
  {services, token}: Visit,
  step: PendingSignIn['step'],
): Promise<Outcome> {
  return transact(services, async tx => {
    const {grant, request} = await spendPending(tx, step, token);
    return {redirect: await returnToApp(tx, request as SignInRequest, grant)};
  });
}

export const secondStepPage: HostedForm = {
  path: `${stepPath}:token`,
  async form(visit) {
    const pending = await loadPending(visit, 'second_factor', visit.token);
    return (await findFactor(visit, pending.user_id))
      ? codeForm
      : setUpForm(visit, pending);
  },
  async submit(visit) {
    const {services, token, typed} = visit;
    const {code} = parseInput(posted, typed);
    const {user_id} = await loadPending(visit, 'second_factor', token);
    if (!(await findFactor(visit, user_id))) {
      return transact(services, tx => setUp(tx, token, code));
    }
    await spendCode(services, user_id, code);
    return finishSignIn(visit, 'second_factor');
  },
};
