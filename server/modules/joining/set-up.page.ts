import {login, newPassword} from '../../../contract/accounts.ts';
import {fieldLabels} from '../../../contract/field-labels.ts';
import {flag, requiredText} from '../../../contract/fields.ts';
import {
  mondayToFriday,
  newOrganisation,
} from '../../../contract/organisations.ts';
import {parseInput} from '../../platform/http/input.ts';
import type {Field} from '../../platform/pages/form-view.ts';
import type {HostedForm} from '../../platform/pages/hosted-form.ts';
import {findLink} from '../accounts/links.ts';
import {setUpServer} from './set-up.ts';
import {loginField, newPasswordField} from '../accounts/pages/fields.ts';

const saturday = 6;

const posted = newOrganisation.pick({name: true, time_zone: true}).extend({
  turkish_holidays: flag.default(true),
  works_saturday: flag.default(false),
  display_name: requiredText(120),
  login,
  password: newPassword,
});

const yesOrNo: Field['choices'] = {
  no: {en: 'No', tr: 'Hayır'},
  yes: {en: 'Yes', tr: 'Evet'},
};

const fields: Field[] = [
  {name: 'name', label: {en: 'Organisation', tr: 'Kurum adı'}},
  {name: 'time_zone', label: fieldLabels.time_zone, initial: 'Europe/Istanbul'},
  {
    name: 'turkish_holidays',
    label: {
      en: "Use Turkey's holidays and leave law?",
      tr: 'Türkiye’nin resmî tatilleri ve izin mevzuatı uygulansın mı?',
    },
    hint: {
      en: 'With Yes, annual leave is earned on each hire anniversary, by service and age; with No, it is granted on 1 January, in proportion to the months employed.',
      tr: 'Evet derseniz yıllık izin, her işe giriş yıl dönümünde kıdeme ve yaşa göre hak edilir; Hayır derseniz 1 Ocak’ta, çalışılan aylarla orantılı verilir.',
    },
    choices: yesOrNo,
    initial: 'yes',
  },
  {
    name: 'works_saturday',
    label: {
      en: 'Does Saturday count as a working day?',
      tr: 'Cumartesi iş günü sayılsın mı?',
    },
    hint: {
      en: 'In Turkey it counts against leave unless the contract says otherwise.',
      tr: 'Sözleşmede aksi yazmıyorsa cumartesi yıllık izinden düşülür.',
    },
    choices: yesOrNo,
  },
  {
    name: 'display_name',
    label: {en: 'Your name', tr: 'Adınız soyadınız'},
    autocomplete: 'name',
  },
  loginField,
  newPasswordField,
];

export const setUpPage: HostedForm = {
  path: '/setup/:token',
  async form(visit) {
    await findLink(visit, 'setup', visit.token);
    return {
      title: {en: 'Set up your workspace', tr: 'Çalışma alanınızı kurun'},
      intro: {
        en: "This creates the first organisation and makes you its administrator and the server's operator.",
        tr: 'İlk kurum oluşturulur; kurumun ve sunucunun yöneticisi siz olursunuz.',
      },
      fields,
      button: {en: 'Create', tr: 'Oluştur'},
    };
  },
  async submit({services, token, typed, language}) {
    const {name, time_zone, turkish_holidays, works_saturday, ...account} =
      parseInput(posted, typed);
    await setUpServer(services, token, account, {
      name,
      time_zone,
      locale: language,
      country: turkish_holidays ? 'TR' : null,
      work_days: works_saturday
        ? [...mondayToFriday, saturday]
        : mondayToFriday,
    });
    return {
      title: {en: 'Ready', tr: 'Hazır'},
      text: {
        en: 'Sign in to add your people.',
        tr: 'Çalışanlarınızı eklemek için giriş yapın.',
      },
    };
  },
};
