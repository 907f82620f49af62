import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Account, Membership} from '../../../contract/accounts.ts';
import type {RowChange} from '../tables/tables.reducer';

export interface Profile {
  account: Account;
  memberships: Membership[];
}

export interface SessionState {
  started: boolean;
  serverAddress?: string;
  signInId?: string;
  profile?: Profile;
  orgId?: string;
  /** Why the user is at the sign-in screen, unless they chose to be. */
  problem?: string;
}

export function isMemberOf({profile}: SessionState, orgId?: string): boolean {
  return profile?.memberships.some(each => each.org_id === orgId) ?? false;
}

/** The organisation and its records arrive together, so no frame shows another's rows. */
interface ActiveOrganisation {
  orgId: string | undefined;
  rows?: RowChange[];
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: (): SessionState => ({started: false}),
  reducers: {
    serverChosen(state, {payload}: PayloadAction<string | undefined>) {
      state.serverAddress = payload;
      state.problem = undefined;
    },
    sessionOpened: (
      {serverAddress},
      {
        payload,
      }: PayloadAction<
        ActiveOrganisation & {signInId: string; profile: Profile}
      >,
    ) => {
      const {signInId, profile, orgId} = payload;
      return {started: true, serverAddress, signInId, profile, orgId};
    },
    profileChanged(state, {payload}: PayloadAction<Profile>) {
      state.profile = payload;
    },
    organisationEntered(state, {payload}: PayloadAction<ActiveOrganisation>) {
      state.orgId = payload.orgId;
    },
    sessionClosed: (
      {serverAddress},
      {payload}: PayloadAction<string | undefined>,
    ) => ({started: true, serverAddress, problem: payload}),
  },
});

export const {
  serverChosen,
  sessionOpened,
  profileChanged,
  organisationEntered,
  sessionClosed,
} = sessionSlice.actions;
