import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import {accountApi} from '../../../contract/accounts.ts';
import {call} from '../../services/api';
import {sessionVault} from '../../services/credentials';
import type {Unsubscribe} from '../../services/emitter';
import {readJson} from '../../services/storage.types';
import {accountTag, invalidate, readsApi} from '../api/reads.api';
import {forgetSnapshots} from '../api/reads.cache';
import {wipeCache} from '../cache';
import type {AppThunk} from '../store';
import {readRows} from '../tables/tables.storage';
import {
  isMemberOf,
  organisationEntered,
  type Profile,
  profileChanged,
} from './session.reducer';
import {selectMemberships} from './session.selectors';

export function readProfile(): Profile | undefined {
  return readJson(sessionVault(), 'profile');
}

export function saveProfile(profile: Profile): void {
  sessionVault()?.set('profile', JSON.stringify(profile));
}

/** The organisation last chosen, or the only one. Otherwise the user picks. */
export function openingOrganisation({
  memberships,
}: Profile): string | undefined {
  const last = sessionVault()?.get('organisation');
  const only = memberships.length === 1 ? memberships[0] : undefined;
  return (memberships.find(each => each.org_id === last) ?? only)?.org_id;
}

export function chooseOrganisation(orgId: string): AppThunk {
  return (dispatch, getState) => {
    const {session} = getState();
    if (orgId !== session.orgId && isMemberOf(session, orgId)) {
      sessionVault()?.set('organisation', orgId);
      dispatch(organisationEntered({orgId, rows: readRows(orgId)}));
      // No socket was listening for changes to these.
      dispatch(invalidate([orgId, accountTag]));
    }
  };
}

/** Takes a new profile, and leaves any organisation that it no longer lists. */
function takeProfile(profile: Profile): AppThunk {
  return (dispatch, getState) => {
    const {session} = getState();
    const ended = selectMemberships(getState()).filter(
      each => !isMemberOf({...session, profile}, each.org_id),
    );
    saveProfile(profile);
    for (const {org_id} of ended) {
      wipeCache(org_id);
      forgetSnapshots();
    }
    if (ended.some(each => each.org_id === session.orgId)) {
      dispatch(organisationEntered({orgId: undefined}));
    }
    dispatch(
      profileChanged(copyWithStructuralSharing(session.profile, profile)),
    );
  };
}

/** Keeps the profile current until the result is called. */
export function followProfile(signInId: string): AppThunk<Unsubscribe> {
  return dispatch =>
    dispatch(
      readsApi.endpoints.load.initiate({
        key: `${signInId} profile`,
        orgId: undefined,
        tags: [...accountApi.me.topics, ...accountApi.memberships.topics],
        async run() {
          const [account, {items}] = await Promise.all([
            call(accountApi.me, {}, {orgId: undefined}),
            call(accountApi.memberships, {}, {orgId: undefined}),
          ]);
          dispatch(takeProfile({account, memberships: items}));
        },
      }),
    ).unsubscribe;
}
