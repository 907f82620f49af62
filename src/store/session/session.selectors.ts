import type {Account, Membership} from '../../../contract/accounts.ts';
import type {Endpoint} from '../../../contract/endpoint.ts';
import {type Access, rolesAllow} from '../../../contract/roles.ts';
import type {RootState} from '../store';

export type SessionStage =
  'starting' | 'needs-server' | 'signed-out' | 'choosing' | 'ready';

const noMemberships: Membership[] = [];

export function selectStage({session}: RootState): SessionStage {
  if (!session.started) {
    return 'starting';
  }
  if (!session.profile) {
    return session.serverAddress ? 'signed-out' : 'needs-server';
  }
  return session.orgId ? 'ready' : 'choosing';
}

export function selectSignInId({session}: RootState): string | undefined {
  return session.signInId;
}

export function selectOrgId({session}: RootState): string | undefined {
  return session.orgId;
}

export function selectAccount({session}: RootState): Account | undefined {
  return session.profile?.account;
}

export function selectMemberships({session}: RootState): Membership[] {
  return session.profile?.memberships ?? noMemberships;
}

export function selectMembership(state: RootState): Membership | undefined {
  const orgId = selectOrgId(state);
  return selectMemberships(state).find(each => each.org_id === orgId);
}

/** For hiding what would be refused. The server still decides. */
export function selectHasAccess(state: RootState, access: Access): boolean {
  const account = selectAccount(state);
  const membership = selectMembership(state);
  switch (access) {
    case 'public':
      return true;
    case 'account':
      return account !== undefined;
    case 'operator':
      return account?.is_operator ?? false;
    default:
      return membership !== undefined && rolesAllow(access, membership.roles);
  }
}

/** The organisation to read in: undefined if none is needed, null if too early. */
export function selectOrgIdFor(
  {session}: RootState,
  {access}: Pick<Endpoint, 'access'>,
): string | undefined | null {
  if (access === 'public') {
    return undefined;
  }
  if (access === 'account' || access === 'operator') {
    return session.profile ? undefined : null;
  }
  return session.orgId ?? null;
}
