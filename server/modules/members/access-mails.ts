import {lifetimeInDays} from '../accounts/links.ts';
import type {Mail} from '../../platform/db/tables.ts';
import type {OrganisationRow} from '../../schema/tables/organisations.ts';
import type {MemberRow} from '../../schema/tables/members.ts';

export function invitationMail(
  {id: org_id, name, locale}: OrganisationRow,
  {display_name, login, email}: MemberRow,
  url: string,
): Mail {
  const days = lifetimeInDays.invite;
  const wording = {
    en: {
      subject: `${name}: your invitation`,
      body: `Dear ${display_name},\n\n${name} keeps tasks, leave and payslips in Hr Task Approval. Open this link to join:\n\n${url}\n\nYou will sign in as ${login}. The link works once, for ${days} days.`,
    },
    tr: {
      subject: `${name}: davetiniz`,
      body: `Sayın ${display_name},\n\n${name} görevleri, izinleri ve bordroları Hr Task Approval üzerinden yürütüyor. Katılmak için bu bağlantıyı açın:\n\n${url}\n\nGiriş adınız: ${login}. Bağlantı ${days} gün geçerlidir ve bir kez kullanılabilir.`,
    },
  };
  return {
    org_id,
    purpose: 'invitation',
    recipient: email ?? '',
    ...wording[locale],
  };
}

export function resetMail(
  {id: org_id, name, locale}: OrganisationRow,
  {display_name, email}: MemberRow,
  url: string,
): Mail {
  const hours = lifetimeInDays.reset * 24;
  const wording = {
    en: {
      subject: `${name}: choose a new password`,
      body: `Dear ${display_name},\n\nAn administrator has reset your access. You are signed out, and your old password no longer works. Choose a new password here:\n\n${url}\n\nThe link works once, for ${hours} hours.`,
    },
    tr: {
      subject: `${name}: yeni parolanızı belirleyin`,
      body: `Sayın ${display_name},\n\nKurum yöneticiniz erişiminizi sıfırladı. Oturumlarınız kapatıldı; eski parolanız artık geçerli değil. Yeni parolanızı buradan belirleyin:\n\n${url}\n\nBağlantı ${hours} saat geçerlidir ve bir kez kullanılabilir.`,
    },
  };
  return {org_id, purpose: 'reset', recipient: email ?? '', ...wording[locale]};
}

export function addressChangeMail(
  {id: org_id, name, locale}: OrganisationRow,
  {display_name, email}: MemberRow,
  administrator: string,
): Mail {
  const wording = {
    en: {
      subject: `${name}: your sign-in details were changed`,
      body: `Dear ${display_name},\n\n${administrator} has changed your login or the e-mail address that your password links go to. If you did not expect this, ask HR about it.`,
    },
    tr: {
      subject: `${name}: giriş bilgileriniz değiştirildi`,
      body: `Sayın ${display_name},\n\n${administrator}, giriş adınızı ya da parola bağlantılarınızın gönderildiği e-posta adresini değiştirdi. Bu değişiklikten haberiniz yoksa İK’ya başvurun.`,
    },
  };
  return {
    org_id,
    purpose: 'notice',
    recipient: email ?? '',
    ...wording[locale],
  };
}
