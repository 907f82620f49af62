import {text} from '../../../contract/fields.ts';
import {Refusal} from '../../platform/http/refusal.ts';
import type {ProviderRow} from '../../schema/tables/identity-providers.ts';
import type {Claims} from './openid.ts';

const googleIssuer = 'https://accounts.google.com';

const usualLoginClaims = ['email', 'upn', 'preferred_username', 'unique_name'];

const isFalse = (flag: unknown): boolean => /^(false|0)$/i.test(String(flag));

function missingClaim(wanted: string, claims: Claims): Refusal {
  const others = usualLoginClaims.filter(name => claims[name]).join(', ');
  return new Refusal(403, 'claim_missing', {
    en: `The identity provider sent no “${wanted}” claim. An administrator can choose another claim for the login${others && `; it sent ${others}`}.`,
    tr: `Kimlik sağlayıcı “${wanted}” alanını göndermedi. Kurum yöneticisi giriş adı için başka bir alan seçebilir${others && `; gelen alanlar: ${others}`}.`,
  });
}

/**
 * Anyone can make a Google account with a company address. Only `hd` says that
 * the company manages it.
 */
function isOutsideGoogleDomain({iss, hd}: Claims, address: string): boolean {
  const domain = address.split('@').at(-1);
  return iss === googleIssuer && domain !== 'gmail.com' && hd !== domain;
}

/** The login that the provider vouches for, or a refusal that names the cause. */
export function vouchedLogin(
  {
    login_claim,
    accept_unverified,
  }: Pick<ProviderRow, 'login_claim' | 'accept_unverified'>,
  claims: Claims,
): string {
  const login = text(254).toLowerCase().safeParse(claims[login_claim]).data;
  if (!login) {
    throw missingClaim(login_claim, claims);
  }
  if (isOutsideGoogleDomain(claims, login)) {
    throw new Refusal(403, 'foreign_account', {
      en: `The Google account ${login} is not managed by that domain’s Google Workspace. Use your work account.`,
      tr: `${login} Google hesabı, bu alan adının Google Workspace’ine bağlı değil. İş hesabınızı kullanın.`,
    });
  }
  if (login_claim !== 'email') {
    return login;
  }
  if (isFalse(claims.xms_edov)) {
    throw new Refusal(403, 'foreign_account', {
      en: `Microsoft has not verified that the domain of ${login} belongs to this account’s organisation (xms_edov).`,
      tr: `Microsoft, ${login} adresinin alan adının bu hesabın kurumuna ait olduğunu doğrulamamış (xms_edov).`,
    });
  }
  if (isFalse(claims.email_verified) && !accept_unverified) {
    throw new Refusal(403, 'address_unverified', {
      en: `The identity provider marks ${login} as unverified. If people cannot change their own address there, an administrator can accept unverified addresses.`,
      tr: `Kimlik sağlayıcı ${login} adresini doğrulanmamış olarak bildiriyor. Kişiler orada kendi adreslerini değiştiremiyorsa kurum yöneticisi doğrulanmamış adresleri kabul edebilir.`,
    });
  }
  return login;
}
