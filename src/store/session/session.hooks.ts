import {useRef} from 'react';
import type {Account, Membership} from '../../../contract/accounts.ts';
import type {Endpoint} from '../../../contract/endpoint.ts';
import {type Colleague, memberApi} from '../../../contract/members.ts';
import {serverAddress} from '../../services/server-address';
import {useRead} from '../api/use-read';
import {useAppSelector} from '../hooks';
import {
  selectAccount,
  selectHasAccess,
  selectMembership,
  selectMemberships,
  selectStage,
  type SessionStage,
} from './session.selectors';

/** A dialog or a closing screen may render once more after the session ends. */
function useLastKnown<Value>(value: Value | undefined): Value {
  const last = useRef(value);
  last.current = value ?? last.current;
  if (last.current === undefined) {
    throw new Error('This hook is for screens behind the sign-in');
  }
  return last.current;
}

export function useSessionStage(): SessionStage {
  return useAppSelector(selectStage);
}

export function useAccount(): Account {
  return useLastKnown(useAppSelector(selectAccount));
}

/** The active membership. Before there is one, use `selectMembership`. */
export function useMembership(): Membership {
  return useLastKnown(useAppSelector(selectMembership));
}

export function useMemberships(): Membership[] {
  return useAppSelector(selectMemberships);
}

export function useMayCall({access}: Pick<Endpoint, 'access'>): boolean {
  return useAppSelector(state => selectHasAccess(state, access));
}

export function useSignInProblem(): string | undefined {
  return useAppSelector(state => state.session.problem);
}

export function useServerAddress(): {address?: string; fixed: boolean} {
  const address = useAppSelector(state => state.session.serverAddress);
  return {address, fixed: serverAddress.fixed};
}

export interface Directory {
  /** The active members. */
  colleagues: Colleague[];
  /** Those who have left, by id. */
  leavers: ReadonlySet<string>;
  /** Knows former members too. Empty for an id that it does not know yet. */
  nameOf(id: string | null | undefined): string;
}

const nobody: Colleague[] = [];

/** Shared, because every row of a list may ask for a name. */
const directories = new WeakMap<Colleague[], Directory>();

function directoryOf(everyone: Colleague[]): Directory {
  let directory = directories.get(everyone);
  if (!directory) {
    const names = new Map(everyone.map(each => [each.id, each.display_name]));
    directory = {
      colleagues: everyone.filter(each => each.active),
      leavers: new Set(everyone.flatMap(each => (each.active ? [] : each.id))),
      nameOf: id => names.get(id ?? '') ?? '',
    };
    directories.set(everyone, directory);
  }
  return directory;
}

export function useDirectory(): Directory {
  return directoryOf(useRead(memberApi.directory, {}).data?.items ?? nobody);
}
