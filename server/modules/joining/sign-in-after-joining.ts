import {
  joinedPath,
  joinedQuery,
  webRedirectPath,
} from '../../../contract/accounts.ts';
import {transact, type Writing} from '../../platform/context.ts';
import {Refusal} from '../../platform/http/refusal.ts';
import {
  openApp,
  type Notice,
  type Outcome,
  type Visit,
} from '../../platform/pages/hosted-form.ts';
import type {UserRow} from '../../schema/tables/accounts.ts';
import {
  beginPending,
  minutesFor,
  spendPending,
} from '../accounts/pending-sign-ins.ts';
import {
  grantByPassword,
  grantSignIn,
  readSignInRequest,
} from '../accounts/sign-in-request.ts';

// Only the app can begin a sign-in. So Join leaves a short-lived cookie and opens
// the app, which comes back here with its request. A token in the address would
// let anyone send a link that signs its reader in to the sender's account.

/** Gives what the page after Join needs in order to go on to the app. */
export async function handOverToApp(
  tx: Writing,
  {typed, headers}: Visit,
  user: UserRow,
): Promise<Pick<Notice, 'action' | 'headers'>> {
  if (headers['sec-fetch-site'] === 'cross-site') {
    return {};
  }
  const token = await beginPending(tx, 'joined', grantByPassword(user), {
    request: typed.shared_computer ? {shared_computer: 'yes'} : {},
  });
  const {publicUrl} = tx.services.settings;
  const href = publicUrl + webRedirectPath + joinedQuery;
  const cookie = [
    `joined=${token}`,
    `Path=${joinedPath}`,
    `Max-Age=${minutesFor.joined * 60}`,
    'HttpOnly',
    'SameSite=Strict',
    ...(publicUrl.startsWith('https:') ? ['Secure'] : []),
  ];
  return {
    action: {href, label: openApp},
    headers: {'set-cookie': cookie.join('; '), refresh: `0; url=${href}`},
  };
}

export async function signInJoiner(visit: Visit): Promise<Outcome> {
  const asked = readSignInRequest(visit);
  const token = /\bjoined=([\w-]+)/.exec(visit.headers.cookie ?? '')?.[1] ?? '';
  try {
    return await transact(visit.services, async tx => {
      const {grant, request} = await spendPending(tx, 'joined', token);
      return {redirect: await grantSignIn(tx, {...asked, ...request}, grant)};
    });
  } catch (error) {
    if (error instanceof Refusal) {
      return {redirect: `/sign-in?${new URLSearchParams(asked)}`};
    }
    throw error;
  }
}
