import type {Configuration} from 'openid-client';
import type {Phrase} from '../../../contract/language.ts';
import {brokenRule, type Refusal} from '../../platform/http/refusal.ts';
import {digest} from '../../platform/secrets.ts';
import type {Settings} from '../../platform/settings.ts';
import type {ProviderRow} from '../../schema/tables/identity-providers.ts';

export interface Exchange {
  state: string;
  verifier: string;
}

/** What the provider says about a person. */
export interface Claims extends Record<string, unknown> {
  iss: string;
  sub: string;
}

/** One per organisation, so that no provider can answer for another. */
export function callbackUrl({publicUrl}: Settings, orgId: string): string {
  return `${publicUrl}/oidc/${orgId}/callback`;
}

/** The provider's own error code, such as "invalid_client", or the library's. */
function reasonOf(failure: unknown): string {
  const {error, error_description, message, cause} = failure as Error & {
    error?: string;
    error_description?: string;
    cause?: {code?: string};
  };
  return [error ?? message, error_description ?? cause?.code]
    .filter(Boolean)
    .join(': ')
    .slice(0, 200);
}

function providerFailed(phrase: Phrase): Refusal {
  return brokenRule('provider_failed', phrase, 'issuer');
}

export async function discover(
  settings: Settings,
  provider: Pick<ProviderRow, 'issuer' | 'client_id' | 'client_secret'>,
): Promise<Configuration> {
  const openid = await import('openid-client');
  const onThisMachine = [settings.publicUrl, provider.issuer].every(url =>
    /^http:\/\/(localhost|127\.0\.0\.1):\d+(\/|$)/.test(url),
  );
  let configuration: Configuration;
  try {
    configuration = await openid.discovery(
      new URL(provider.issuer),
      provider.client_id,
      provider.client_secret,
      undefined,
      {
        timeout: 10,
        execute: onThisMachine ? [openid.allowInsecureRequests] : [],
      },
    );
  } catch {
    // No reason is given: it would tell what else answers in the server's network.
    throw providerFailed({
      en: 'The identity provider did not answer as OpenID Connect over HTTPS. Check the issuer address, and that this server can reach it and trusts its certificate.',
      tr: 'Kimlik sağlayıcı HTTPS üzerinden OpenID Connect yanıtı vermedi. Sağlayıcı adresini, sunucunun bu adrese ulaşabildiğini ve sertifikasına güvendiğini kontrol edin.',
    });
  }
  // Microsoft's "common" and "organizations" answer with {tenantid} here.
  if (configuration.serverMetadata().issuer.includes('{')) {
    throw providerFailed({
      en: 'This issuer address serves every tenant of the provider, so strangers could sign in. Use the address that has your own tenant id.',
      tr: 'Bu adres sağlayıcının bütün kiracılarına açık; kurum dışından kişiler giriş yapabilir. Kendi kiracı (tenant) kimliğinizi içeren adresi kullanın.',
    });
  }
  return configuration;
}

export async function authorisationUrl(
  settings: Settings,
  provider: ProviderRow,
  {state, verifier}: Exchange,
  {authenticateAgain}: {authenticateAgain: boolean},
): Promise<string> {
  const openid = await import('openid-client');
  return openid.buildAuthorizationUrl(await discover(settings, provider), {
    redirect_uri: callbackUrl(settings, provider.org_id),
    scope:
      provider.login_claim === 'email'
        ? 'openid email'
        : 'openid email profile',
    state,
    code_challenge: digest(verifier),
    code_challenge_method: 'S256',
    ...(authenticateAgain && {prompt: 'login'}),
  }).href;
}

/** The claims of the ID token, completed from UserInfo when the login is not among them. */
export async function fetchClaims(
  settings: Settings,
  provider: ProviderRow,
  returnedTo: URL,
  {state, verifier}: Exchange,
): Promise<Claims> {
  const openid = await import('openid-client');
  const configuration = await discover(settings, provider);
  const tokens = await openid
    .authorizationCodeGrant(configuration, returnedTo, {
      expectedState: state,
      pkceCodeVerifier: verifier,
      idTokenExpected: true,
    })
    .catch((failure: unknown) => {
      const reason = reasonOf(failure);
      throw providerFailed({
        en: `The identity provider refused the sign-in (${reason}). An administrator should check the client id, the client secret and the redirect address.`,
        tr: `Kimlik sağlayıcı girişi reddetti (${reason}). Kurum yöneticisi istemci kimliğini, istemci parolasını ve yönlendirme adresini kontrol etmeli.`,
      });
    });
  const claims = tokens.claims() as Claims;
  if (claims[provider.login_claim]) {
    return claims;
  }
  // ADFS refuses this call by default. The missing claim is then what to report.
  const more = await openid
    .fetchUserInfo(configuration, tokens.access_token, claims.sub)
    .catch(() => ({}));
  return {...more, ...claims};
}
