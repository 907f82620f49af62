import * as z from 'zod';
import {endpoint} from './endpoint.ts';
import {nothing, requiredText, text} from './fields.ts';

const provider = z.object({
  /** What the link on the sign-in page calls it. */
  label: requiredText(60),
  issuer: requiredText(500),
  client_id: requiredText(500),
  /** The claim that holds a person's login, such as "email" or "upn". */
  login_claim: requiredText(200),
  /** Take an address that the provider marks with `email_verified: false`. */
  accept_unverified: z.boolean(),
});

const providerSettings = z.object({
  provider: provider.nullable(),
  /** The address to register with the provider. */
  redirect_uri: z.string(),
});

export type ProviderSettings = z.output<typeof providerSettings>;

const shared = {
  path: '/admin/identity-provider',
  access: ['admin'],
  reply: providerSettings,
  topics: ['organisation'],
  confidential: true,
} as const;

export const identityProviderApi = {
  get: endpoint({
    ...shared,
    method: 'GET',
    summary: "The organisation's OpenID Connect provider",
    input: nothing,
  }),
  set: endpoint({
    ...shared,
    method: 'PUT',
    summary: 'Let members sign in through an OpenID Connect provider',
    input: provider.extend({
      /** Left out, the saved one stays, unless the issuer or client changes. */
      client_secret: text(500).default(''),
      login_claim: provider.shape.login_claim.default('email'),
      accept_unverified: provider.shape.accept_unverified.default(false),
    }),
    labels: {
      label: {en: 'Name on the sign-in page', tr: 'Giriş sayfasındaki adı'},
      issuer: {en: 'Issuer address', tr: 'Sağlayıcı adresi'},
      client_id: {en: 'Client id', tr: 'İstemci kimliği'},
      client_secret: {en: 'Client secret', tr: 'İstemci parolası'},
      login_claim: {
        en: 'Claim that holds the login',
        tr: 'Giriş adını taşıyan alan (claim)',
      },
      accept_unverified: {
        en: 'Accept unverified addresses',
        tr: 'Doğrulanmamış adresleri kabul et',
      },
    },
  }),
  test: endpoint({
    ...shared,
    method: 'POST',
    path: '/admin/identity-provider/test',
    summary:
      'An address at which to try the provider, without signing anyone in',
    input: nothing,
    reply: z.object({url: z.string()}),
    topics: [],
  }),
  remove: endpoint({
    ...shared,
    method: 'DELETE',
    summary: 'Stop signing in through the provider',
    input: nothing,
  }),
};
