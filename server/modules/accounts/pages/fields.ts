import {sharedIdleMinutes} from '../../../../contract/accounts.ts';
import {fieldLabels} from '../../../../contract/field-labels.ts';
import {requiredText} from '../../../../contract/fields.ts';
import {fold} from '../../../../contract/text.ts';
import type {Field} from '../../../platform/pages/form-view.ts';

export const typedLogin = requiredText(254).overwrite(fold);

export const loginField: Field = {
  name: 'login',
  label: fieldLabels.login,
  autocomplete: 'username',
};

export const passwordField: Field = {
  name: 'password',
  label: fieldLabels.password,
  autocomplete: 'current-password',
};

export const newPasswordField: Field = {
  ...passwordField,
  hint: {en: 'At least 8 characters.', tr: 'En az 8 karakter.'},
  autocomplete: 'new-password',
};

export const sharedComputerField: Field = {
  name: 'shared_computer',
  label: {
    en: 'This is a shared computer',
    tr: 'Bu bilgisayar ortak kullanılıyor',
  },
  hint: {
    en: `If you tick this, nothing is kept on it, and you are signed out when you close or reload the page, or after ${sharedIdleMinutes} idle minutes.`,
    tr: `İşaretlerseniz bilgisayarda hiçbir şey saklanmaz. Sayfayı kapatınca, yenileyince ya da ${sharedIdleMinutes} dakika kullanmayınca oturumunuz kapanır.`,
  },
  checkbox: true,
};
