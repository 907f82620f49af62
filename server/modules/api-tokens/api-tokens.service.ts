import {
  tokenLimits,
  type ApiToken,
  type apiTokenApi,
} from '../../../contract/api-tokens.ts';
import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import type {Page, Paging} from '../../../contract/fields.ts';
import type {MemberReading, MemberWriting} from '../../platform/context.ts';
import {newId} from '../../platform/db/ids.ts';
import {clash, found} from '../../platform/http/refusal.ts';
import {hourly} from '../../platform/jobs.ts';
import {tellOrganisation} from '../../platform/realtime/realtime.ts';
import {digest, newSecret} from '../../platform/secrets.ts';
import {audit} from '../audit/audit.ts';
import {tellOfAccess} from '../members/access-notices.ts';
import {deleteToken, insertToken, pageOfTokens} from './api-tokens.queries.ts';

/** No session's token has a dot. The prefix also lets a scanner find a leaked one. */
export const tokenPrefix = 'hrta.';

export function listTokens(
  context: MemberReading,
  {id, ...paging}: Paging & {id?: string},
): Promise<Page<ApiToken>> {
  const {org_id, roles, id: own} = context.caller;
  const membership_id = roles.includes('admin') ? undefined : own;
  return pageOfTokens(context, {id, org_id, membership_id}, paging);
}

export async function createToken(
  tx: MemberWriting,
  {
    name,
    read_only,
    expires_in_days: days,
  }: ParsedInputOf<typeof apiTokenApi.create>,
): Promise<ApiToken & {token: string}> {
  const {id: membership_id, org_id, display_name} = tx.caller;
  const limit = tokenLimits.perMember;
  if (
    (await pageOfTokens(tx, {org_id, membership_id}, {limit})).items.length >=
    limit
  ) {
    throw clash('too_many_tokens', {
      en: `One person can have ${limit} tokens. Revoke one first.`,
      tr: `Bir kişinin en fazla ${limit} anahtarı olabilir. Önce birini iptal edin.`,
    });
  }
  const token = tokenPrefix + newSecret();
  const shown = {
    id: newId(),
    name,
    membership_id,
    read_only,
    created_at: tx.now.toISOString(),
    expires_at: new Date(tx.now.getTime() + days * 24 * hourly).toISOString(),
    last_used_at: null,
  };
  await insertToken(tx, {...shown, org_id, token_hash: digest(token)});
  await audit(tx, {
    area: 'organisation',
    subject_id: shown.id,
    summary: {
      en: `Made the API token “${name}”: ${read_only ? 'read only' : 'read and write'}, for ${days} days`,
      tr: `“${name}” API anahtarı oluşturuldu: ${read_only ? 'yalnızca okuma' : 'okuma ve yazma'}, ${days} gün`,
    },
  });
  // A token outlives its session, so its owner hears of it even if a thief made it.
  await tellOfAccess(tx, [membership_id], {
    en: `The API token “${name}” was made for your account`,
    tr: `Hesabınız için “${name}” API anahtarı oluşturuldu`,
  });
  tellOrganisation(tx, org_id, {topics: ['api_tokens']});
  return {...shown, owner_name: display_name, token};
}

export async function revokeToken(
  tx: MemberWriting,
  {id}: {id: string},
): Promise<Record<string, never>> {
  const {name, owner_name, membership_id} = found(
    (await listTokens(tx, {id, limit: 1})).items[0],
  );
  await deleteToken(tx, id);
  await audit(tx, {
    area: 'organisation',
    subject_id: id,
    summary: {
      en: `Revoked the API token “${name}” of ${owner_name}`,
      tr: `${owner_name} adına kayıtlı “${name}” API anahtarı iptal edildi`,
    },
  });
  if (membership_id !== tx.caller.id) {
    await tellOfAccess(tx, [membership_id], {
      en: `${tx.caller.display_name} revoked your API token “${name}”`,
      tr: `${tx.caller.display_name}, “${name}” API anahtarınızı iptal etti`,
    });
  }
  tellOrganisation(tx, tx.caller.org_id, {topics: ['api_tokens']});
  return {};
}
