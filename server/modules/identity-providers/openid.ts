import type {Configuration} from 'openid-client';
import {digest} from '../../platform/secrets.ts';
import {brokenRule, type Refusal} from '../../platform/http/refusal.ts';
import type {Settings} from '../../platform/settings.ts';
import type {ProviderRow} from '../../schema/tables/identity-providers.ts';

interface Exchange {
  state: string;
  verifier: string;
}

/** One per organisation, so that no provider can answer for another. */
export function callbackUrl({publicUrl}: Settings, orgId: string): string {
  return `${publicUrl}/oidc/${orgId}/callback`;
}

function providerFailed(): Refusal {
  const phrase = {
    en: 'The identity provider did not answer as OpenID Connect over HTTPS, or refused.',
    tr: 'Kimlik sağlayıcı HTTPS üzerinden OpenID Connect yanıtı vermedi ya da isteği reddetti.',
  };
  return brokenRule('provider_failed', phrase, 'issuer');
}

export async function discover(
  settings: Settings,
  provider: Omit<ProviderRow, 'chosen_at'>,
): Promise<Configuration> {
  const openid = await import('openid-client');
  const onThisMachine = [settings.publicUrl, provider.issuer].every(url =>
    /^http:\/\/(localhost|127\.0\.0\.1):\d+(\/|$)/.test(url),
  );
  try {
    return await openid.discovery(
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
    throw providerFailed();
  }
}

export async function authorisationUrl(
  settings: Settings,
  provider: ProviderRow,
  {state, verifier}: Exchange,
): Promise<string> {
  const openid = await import('openid-client');
  return openid.buildAuthorizationUrl(await discover(settings, provider), {
    redirect_uri: callbackUrl(settings, provider.org_id),
    scope: 'openid email',
    state,
    code_challenge: digest(verifier),
    code_challenge_method: 'S256',
  }).href;
}

/** The address that the provider vouches for, if it has not marked it unverified. */
export async function vouchedEmail(
  settings: Settings,
  provider: ProviderRow,
  returnedTo: URL,
  {state, verifier}: Exchange,
): Promise<string | undefined> {
  const openid = await import('openid-client');
  const configuration = await discover(settings, provider);
  try {
    const tokens = await openid.authorizationCodeGrant(
      configuration,
      returnedTo,
      {
        expectedState: state,
        pkceCodeVerifier: verifier,
        idTokenExpected: true,
      },
    );
    const claims = tokens.claims();
    const {email, email_verified} = claims?.email
      ? claims
      : await openid.fetchUserInfo(
          configuration,
          tokens.access_token,
          claims?.sub ?? '',
        );
    return typeof email === 'string' && String(email_verified) !== 'false'
      ? email
      : undefined;
  } catch {
    throw providerFailed();
  }
}
