import {dateIn} from '../../../contract/dates.ts';
import type {Endpoint} from '../../../contract/endpoint.ts';
import {rolesAllow, type Access} from '../../../contract/roles.ts';
import {
  reading,
  transact,
  type AccountCaller,
  type Caller,
  type Credentials,
  type Gate,
  type Reading,
  type Services,
  type Writing,
} from '../../platform/context.ts';
import {forbidden, Refusal} from '../../platform/http/refusal.ts';
import {digest} from '../../platform/secrets.ts';
import type {ApiTokenRow} from '../../schema/tables/accounts.ts';
import * as sessions from '../accounts/callers.ts';
import {audit} from '../audit/audit.ts';
import {
  findActiveOwner,
  findLiveToken,
  markUsed,
} from './api-tokens.queries.ts';
import {tokenPrefix} from './api-tokens.service.ts';
import {isOpenToTokens} from './open-routes.ts';

const lastUsedPrecisionMs = 5 * 60_000;

async function callerOf(
  context: Reading,
  access: Access,
  key: Pick<ApiTokenRow, 'id'> | Pick<ApiTokenRow, 'token_hash'>,
): Promise<{caller: Caller; token: ApiTokenRow}> {
  const token = await findLiveToken(context, key);
  const owner = token && (await findActiveOwner(context, token.membership_id));
  if (!owner) {
    throw new Refusal(401, 'unauthorised', {
      en: 'This API token has expired or was revoked.',
      tr: 'Bu API anahtarının süresi dolmuş ya da anahtar iptal edilmiş.',
    });
  }
  if (!rolesAllow(access, owner.roles)) {
    throw forbidden();
  }
  return {
    caller: {...owner, api_token: {id: token.id, name: token.name}},
    token,
  };
}

function refuseBeyondToken(
  token: ApiTokenRow,
  endpoint: Endpoint,
  {orgId}: Credentials,
): void {
  if (orgId && orgId !== token.org_id) {
    throw forbidden({
      en: 'This API token belongs to another organisation.',
      tr: 'Bu API anahtarı başka bir kuruma ait.',
    });
  }
  if (!isOpenToTokens(endpoint)) {
    throw forbidden({
      en: 'An API token cannot be used for this. A person must sign in.',
      tr: 'Bu işlem API anahtarıyla yapılamaz; bir kişinin giriş yapması gerekir.',
    });
  }
  if (token.read_only && endpoint.method !== 'GET') {
    throw forbidden({
      en: 'This API token can only read.',
      tr: 'Bu API anahtarı yalnızca okuma yapabilir.',
    });
  }
}

/** Keeps the time of the last use, and gives each day of use a line in the audit log. */
async function noteUse(
  {services, now}: Reading,
  caller: Caller,
  token: ApiTokenRow,
): Promise<void> {
  const last = token.last_used_at;
  if (last && now.getTime() - Date.parse(last) < lastUsedPrecisionMs) {
    return;
  }
  const {time_zone} = caller;
  const isFirstToday =
    !last || dateIn(new Date(last), time_zone) !== dateIn(now, time_zone);
  await transact(services, async tx => {
    if ((await markUsed(tx, token)) && isFirstToday) {
      await audit(
        {...tx, caller, language: 'en'},
        {
          area: 'organisation',
          subject_id: token.id,
          summary: {en: 'First request of the day', tr: 'Günün ilk isteği'},
        },
      );
    }
  });
}

async function admit(
  services: Services,
  endpoint: Endpoint,
  credentials: Credentials,
): ReturnType<Gate['admit']> {
  const given = String(credentials.token);
  if (endpoint.access === 'public' || !given.startsWith(tokenPrefix)) {
    return sessions.admit(services, endpoint.access, credentials);
  }
  const context = reading(services);
  const {caller, token} = await callerOf(context, endpoint.access, {
    token_hash: digest(given),
  });
  refuseBeyondToken(token, endpoint, credentials);
  await noteUse(context, caller, token);
  return caller;
}

async function readmit<Who extends Caller | AccountCaller>(
  tx: Writing,
  access: Access,
  caller: Who,
): Promise<Who> {
  return 'api_token' in caller && caller.api_token
    ? ((await callerOf(tx, access, {id: caller.api_token.id})).caller as Who)
    : sessions.readmit(tx, access, caller);
}

/** Admits API tokens to the routes that are open to them, and sessions to everything. */
export const gate: Gate = {admit, readmit, admitMember: sessions.admitMember};
