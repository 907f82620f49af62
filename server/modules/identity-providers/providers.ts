import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import type {
  identityProviderApi,
  ProviderSettings,
} from '../../../contract/identity-providers.ts';
import type {SignInRequest} from '../../schema/tables/accounts.ts';
import {audit} from '../audit/audit.ts';
import type {
  Caller,
  MemberReading,
  MemberWriting,
  Reading,
} from '../../platform/context.ts';
import {invalidField} from '../../platform/http/refusal.ts';
import type {Staging} from '../../platform/http/routes.ts';
import type {Form} from '../../platform/pages/form-view.ts';
import type {ProviderRow} from '../../schema/tables/identity-providers.ts';
import {callbackUrl, discover} from './openid.ts';
import {releaseEverySubject} from './subjects.queries.ts';

export function findProvider(
  {db}: Reading,
  orgId: string,
): Promise<ProviderRow | undefined> {
  return db
    .selectFrom('identity_providers')
    .selectAll()
    .where('org_id', '=', orgId)
    .executeTakeFirst();
}

export async function providerSettings(
  context: MemberReading,
): Promise<ProviderSettings> {
  const {org_id} = context.caller;
  const row = await findProvider(context, org_id);
  return {
    provider: row
      ? {
          label: row.label,
          issuer: row.issuer,
          client_id: row.client_id,
          login_claim: row.login_claim,
          accept_unverified: row.accept_unverified,
        }
      : null,
    redirect_uri: callbackUrl(context.services.settings, org_id),
  };
}

export async function replaceProvider(
  tx: MemberWriting,
  provider?: Omit<ProviderRow, 'chosen_at'>,
): Promise<ProviderSettings> {
  const {org_id} = tx.caller;
  const former = await findProvider(tx, org_id);
  await tx.db
    .deleteFrom('identity_providers')
    .where('org_id', '=', org_id)
    .execute();
  if (provider) {
    const matchesAsBefore =
      former?.issuer === provider.issuer &&
      former.login_claim === provider.login_claim &&
      former.accept_unverified === provider.accept_unverified;
    const chosen_at = matchesAsBefore ? former.chosen_at : tx.now.toISOString();
    // Microsoft gives a person another subject in each client.
    if (former?.client_id !== provider.client_id) {
      await releaseEverySubject(tx, org_id);
    }
    await tx.db
      .insertInto('identity_providers')
      .values({...provider, chosen_at})
      .execute();
  }
  await audit(tx, {
    area: 'organisation',
    subject_id: org_id,
    summary: {
      en: `Set the identity provider: ${provider ? `${provider.issuer}, matching by ${provider.accept_unverified ? 'unverified ' : ''}${provider.login_claim}` : 'none'}`,
      tr: `Kimlik sağlayıcı belirlendi: ${provider ? `${provider.issuer}, eşleştirme alanı ${provider.accept_unverified ? 'doğrulanmamış ' : ''}${provider.login_claim}` : 'yok'}`,
    },
  });
  return providerSettings(tx);
}

/** The secret is never sent to another issuer than the one that it was typed for. */
async function savedSecret(
  context: MemberReading,
  {issuer, client_id}: Pick<ProviderRow, 'issuer' | 'client_id'>,
): Promise<string> {
  const saved = await findProvider(context, context.caller.org_id);
  if (saved?.issuer !== issuer || saved.client_id !== client_id) {
    throw invalidField('client_secret', {
      en: 'Enter the client secret.',
      tr: 'İstemci parolasını girin.',
    });
  }
  return saved.client_secret;
}

export async function setProvider(
  context: Staging<Caller>,
  input: ParsedInputOf<typeof identityProviderApi.set>,
): Promise<ProviderSettings> {
  const {services, caller, commit} = context;
  const provider = {
    ...input,
    org_id: caller.org_id,
    client_secret: input.client_secret || (await savedSecret(context, input)),
  };
  await discover(services.settings, provider);
  return commit(tx => replaceProvider(tx, provider));
}

export async function providerLinks(
  {db}: Reading,
  request: SignInRequest,
): Promise<NonNullable<Form['links']>> {
  const providers = await db
    .selectFrom('identity_providers')
    .select(['org_id', 'label'])
    .orderBy('label')
    .execute();
  return providers.map(({org_id, label}) => ({
    href: `/oidc/${org_id}?${new URLSearchParams(request)}`,
    label: {en: `Sign in with ${label}`, tr: `${label} ile giriş yap`},
  }));
}
