import * as z from 'zod';
import {endpoint} from './endpoint.ts';
import {nothing, requiredText} from './fields.ts';

const provider = z.object({
  /** What the link on the sign-in page calls it. */
  label: requiredText(60),
  issuer: requiredText(500),
  client_id: requiredText(500),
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
    input: provider.extend({client_secret: requiredText(500)}),
    labels: {
      label: {en: 'Name on the sign-in page', tr: 'Giriş sayfasındaki adı'},
      issuer: {en: 'Issuer address', tr: 'Sağlayıcı adresi'},
      client_id: {en: 'Client id', tr: 'İstemci kimliği'},
      client_secret: {en: 'Client secret', tr: 'İstemci parolası'},
    },
  }),
  remove: endpoint({
    ...shared,
    method: 'DELETE',
    summary: 'Stop signing in through the provider',
    input: nothing,
  }),
};
