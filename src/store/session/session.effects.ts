import {accountApi, type Tokens} from '../../../contract/accounts.ts';
import {call, membershipDenied, sessionRevoked} from '../../services/api';
import {localError, toApiError} from '../../services/api-error';
import {
  createSessionVault,
  credentialsKey,
  destroySessionVault,
  openSessionVault,
  readCredentials,
  saveCredentials,
  sessionVault,
} from '../../services/credentials';
import {exchange} from '../../services/http';
import {newId} from '../../services/ids';
import {localFiles} from '../../services/local-file';
import {serverAddress} from '../../services/server-address';
import {checkServer} from '../../services/server-check';
import {beginSharedComputerSession} from '../../services/shared-computer';
import {signInPage} from '../../services/sign-in';
import type {Grant} from '../../services/sign-in.types';
import {announceChange} from '../api/freshness';
import {readsApi} from '../api/reads.api';
import {forgetSnapshots} from '../api/reads.cache';
import {discardAll} from '../outbox/outbox.effects';
import type {AppThunk} from '../store';
import {readRows} from '../tables/tables.storage';
import {openingOrganisation, readProfile, saveProfile} from './profile.effects';
import {serverChosen, sessionClosed, sessionOpened} from './session.reducer';

const signOutTimeoutMs = 3000;

/** Shows the session that is on the device, or else the sign-in screen. */
function showStoredSession(problem?: string): AppThunk {
  return dispatch => {
    const signInId = readCredentials()?.sign_in_id;
    const profile = readProfile();
    forgetSnapshots();
    if (signInId && profile) {
      const orgId = openingOrganisation(profile);
      const rows = orgId ? readRows(orgId) : undefined;
      dispatch(sessionOpened({signInId, profile, orgId, rows}));
    } else {
      dispatch(sessionClosed(problem));
      dispatch(readsApi.util.resetApiState());
    }
  };
}

/** Every session ends here. The outbox has its own storage, and is kept. */
function endSession(problem?: string): AppThunk<Promise<void>> {
  return async dispatch => {
    const destroyed = destroySessionVault();
    dispatch(showStoredSession(problem));
    await Promise.all([destroyed, localFiles.removeUnkept()]);
  };
}

/** Stores nothing until it has everything that an offline start needs. */
async function redeem(grant: Grant): Promise<void> {
  const tokens = (await exchange(accountApi.startSession, grant))
    .data as Tokens;
  const token = tokens.access_token;
  const [me, memberships] = await Promise.all([
    exchange(accountApi.me, {}, {token}),
    exchange(accountApi.memberships, {}, {token}),
  ]);
  if (tokens.shared_computer) {
    beginSharedComputerSession();
  }
  await createSessionVault(tokens.storage_key);
  saveProfile({
    account: accountApi.me.reply.parse(me.data),
    memberships: accountApi.memberships.reply.parse(memberships.data).items,
  });
  saveCredentials(tokens, newId());
}

/** Opens the hosted page. A failure shows in `useSignInProblem`. */
export function signIn(): AppThunk<Promise<void>> {
  return async dispatch => {
    try {
      const grant = await signInPage.open();
      if (grant) {
        await redeem(grant);
        dispatch(showStoredSession());
      }
    } catch (error) {
      dispatch(showStoredSession(toApiError(error).message));
    }
  };
}

/** Discards the user's unsent entries, so warn of them first. Works offline. */
export function signOut(): AppThunk<Promise<void>> {
  return async dispatch => {
    const options = {orgId: undefined, timeoutMs: signOutTimeoutMs};
    dispatch(discardAll());
    await call(accountApi.signOut, {}, options).catch(() => undefined);
    await dispatch(endSession());
  };
}

/** Throws an `ApiError` unless a server of ours answers there. */
export function setServerAddress(typed: string): AppThunk<Promise<void>> {
  return async dispatch => {
    const address = await checkServer(typed);
    if (address !== serverAddress.get()) {
      // One server's tokens are never shown to another.
      await dispatch(endSession());
      serverAddress.set(address);
    }
    dispatch(serverChosen(address));
  };
}

/** Returns from the sign-in screen to the question of the server's address. */
export function askForServerAddress(): AppThunk {
  return dispatch => void dispatch(serverChosen(undefined));
}

function followSessionElsewhere(): AppThunk {
  return (dispatch, getState) => {
    sessionRevoked.on(() => {
      void dispatch(endSession(localError('signed_out').message));
    });
    membershipDenied.on(() => announceChange({topics: ['memberships']}));
    sessionVault()?.onOutsideChange(async (key = credentialsKey) => {
      if (key === credentialsKey) {
        await openSessionVault();
        if (readCredentials()?.sign_in_id !== getState().session.signInId) {
          dispatch(showStoredSession());
        }
      }
    });
  };
}

export function startSession(): AppThunk<Promise<void>> {
  return async dispatch => {
    await openSessionVault();
    dispatch(serverChosen(serverAddress.get()));
    dispatch(followSessionElsewhere());
    try {
      const grant = signInPage.resume();
      if (grant) {
        await redeem(grant);
      }
      dispatch(showStoredSession());
    } catch (error) {
      dispatch(showStoredSession(toApiError(error).message));
    }
  };
}
