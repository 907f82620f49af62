import type {Reading, Writing} from '../../platform/context.ts';
import {Refusal} from '../../platform/http/refusal.ts';
import type {ProviderRow} from '../../schema/tables/identity-providers.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import {belongsOnlyTo} from '../accounts/accounts.service.ts';
import {findUser} from '../accounts/users.queries.ts';
import {sealOnProvider} from '../accounts/payslip-seals.ts';
import {vouchedLogin} from './claims.ts';
import type {Claims} from './openid.ts';
import {
  findActiveMember,
  findSubject,
  saveSubject,
} from './subjects.queries.ts';

// An address can pass to someone else, but the provider's subject cannot. So a
// login matches a person only once, and from then on the subject does.

function noMember(login: string): Refusal {
  return new Refusal(403, 'no_such_member', {
    en: `No active member of this organisation has the login ${login}.`,
    tr: `Bu kurumda giriş adı ${login} olan aktif bir çalışan yok.`,
  });
}

async function memberByLogin(
  context: Reading,
  provider: ProviderRow,
  claims: Claims,
): Promise<MemberRow> {
  const login = vouchedLogin(provider, claims);
  const member = await findActiveMember(context, {
    org_id: provider.org_id,
    login,
  });
  if (!member) {
    throw noMember(login);
  }
  const {user_id} = member;
  const bound = {issuer: claims.iss, released: false};
  if (user_id && (await findSubject(context, {...bound, user_id}))) {
    throw new Refusal(403, 'other_subject', {
      en: `${login} is tied to another account at the identity provider. If yours was made anew, ask an administrator to reset your access.`,
      tr: `${login}, kimlik sağlayıcıdaki başka bir hesaba bağlı. Hesabınız yeniden açıldıysa kurum yöneticinizden erişiminizi sıfırlamasını isteyin.`,
    });
  }
  return member;
}

/** The member whom the provider may sign in with these claims. */
export async function matchMember(
  context: Reading,
  provider: ProviderRow,
  claims: Claims,
): Promise<MemberRow> {
  const {org_id} = provider;
  const bound = await findSubject(context, {
    org_id,
    issuer: claims.iss,
    subject: claims.sub,
    released: false,
  });
  const member =
    (bound &&
      (await findActiveMember(context, {org_id, user_id: bound.user_id}))) ??
    (await memberByLogin(context, provider, claims));
  await refuseSharedAccount(context, member);
  return member;
}

export async function refuseSharedAccount(
  context: Reading,
  {user_id, org_id, login}: MemberRow,
): Promise<void> {
  const isOwn = user_id
    ? await belongsOnlyTo(context, user_id, org_id)
    : !(await findUser(context, login));
  if (!isOwn) {
    throw new Refusal(403, 'shared_account', {
      en: 'This account is also used outside this organisation, or runs the server. Sign in with its password.',
      tr: 'Bu hesap kurum dışında da kullanılıyor ya da sunucuyu yönetiyor. Parolasıyla giriş yapın.',
    });
  }
}

/** Ties the account to the subject, and gives the seal on that subject's sessions. */
export async function bindSubject(
  tx: Writing,
  {org_id, chosen_at}: ProviderRow,
  user_id: string,
  {iss: issuer, sub: subject}: Claims,
): Promise<string> {
  const former = await findSubject(tx, {user_id, issuer});
  const firstSeal =
    former?.sealed_until ?? (await sealOnProvider(tx, user_id, chosen_at));
  // Only an administrator's act lets a second subject in.
  const sealed_until =
    former && former.subject !== subject ? tx.now.toISOString() : firstSeal;
  await saveSubject(tx, {
    user_id,
    org_id,
    issuer,
    subject,
    sealed_until,
    released: false,
  });
  return sealed_until;
}
