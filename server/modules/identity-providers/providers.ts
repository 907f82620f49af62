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
import type {Staging} from '../../platform/http/routes.ts';
import type {Form} from '../../platform/pages/form-view.ts';
import type {ProviderRow} from '../../schema/tables/identity-providers.ts';
import {callbackUrl, discover} from './openid.ts';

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
      ? {label: row.label, issuer: row.issuer, client_id: row.client_id}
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
    const chosen_at =
      former?.issuer === provider.issuer
        ? former.chosen_at
        : tx.now.toISOString();
    await tx.db
      .insertInto('identity_providers')
      .values({...provider, chosen_at})
      .execute();
  }
  await audit(tx, {
    area: 'organisation',
    subject_id: org_id,
    summary: {
      en: `Set the identity provider: ${provider?.issuer ?? 'none'}`,
      tr: `Kimlik sağlayıcı belirlendi: ${provider?.issuer ?? 'yok'}`,
    },
  });
  return providerSettings(tx);
}

export async function setProvider(
  {services, caller, commit}: Staging<Caller>,
  input: ParsedInputOf<typeof identityProviderApi.set>,
): Promise<ProviderSettings> {
  const provider = {...input, org_id: caller.org_id};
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
