import assert from 'node:assert/strict';
import {hash, randomUUID} from 'node:crypto';
import {accountApi, appRedirectUri} from '../../contract/accounts.ts';
import {memberApi} from '../../contract/members.ts';
import {Client} from './client.ts';

export const testPassword = 'fictional-password';

export function postForm(
  url: string,
  fields: Record<string, string>,
  headers = {},
) {
  return fetch(url, {
    method: 'POST',
    body: new URLSearchParams(fields),
    redirect: 'manual',
    headers,
  });
}

export function signInAddress(
  url: string,
  verifier: string,
  redirect_uri = appRedirectUri,
) {
  const code_challenge = hash('sha256', verifier, 'base64url');
  return `${url}/sign-in?${new URLSearchParams({redirect_uri, state: 'abc', code_challenge})}`;
}

export function codeFrom(response: Response) {
  assert.equal(response.status, 303);
  return (
    new URL(response.headers.get('location') ?? '').searchParams.get('code') ??
    ''
  );
}

/** Signs in through the hosted page, into the given or the first organisation. */
export async function signIn(
  url: string,
  login: string,
  {password = testPassword, org_id = '', device_name = 'Test'} = {},
) {
  const code_verifier = randomUUID() + randomUUID();
  const posted = await postForm(signInAddress(url, code_verifier), {
    login,
    password,
  });
  const tokens = await new Client(url).call(accountApi.startSession, {
    code: codeFrom(posted),
    code_verifier,
    device_name,
  });
  const {items} = await new Client(url, tokens).call(accountApi.memberships);
  const membership = items.find(item => !org_id || item.org_id === org_id);
  return new Client(url, tokens, membership?.org_id, membership?.id, login);
}

/** Signs in as whoever is handed the link that resetting a person's access gives. */
export async function afterReset(admin: Client, {id, login}: Client) {
  const {url} = await admin.call(memberApi.resetAccess, {id});
  assert.equal(
    (await postForm(url ?? '', {password: testPassword})).status,
    200,
  );
  return signIn(admin.url, login);
}
