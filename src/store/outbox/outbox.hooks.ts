import {shallowEqual} from 'react-redux';
import type {Endpoint, InputOf, ReplyOf} from '../../../contract/endpoint.ts';
import {useAppSelector} from '../hooks';
import {selectOrgId} from '../session/session.selectors';
import type {OutboxEntry} from './outbox.entry';
import {
  entriesFor,
  selectDeliveredSince,
  selectUnsent,
} from './outbox.selectors';

/** The active organisation's waiting and refused entries for one endpoint. */
export function useUnsent<E extends Endpoint>(
  endpoint: E,
): OutboxEntry<InputOf<E>>[] {
  return useAppSelector(
    state =>
      entriesFor(selectUnsent(state), endpoint).filter(
        entry => entry.orgId === selectOrgId(state),
      ),
    shallowEqual,
  );
}

/** See `selectDeliveredSince`. */
export function useDeliveredSince<E extends Endpoint>(
  endpoint: E,
  fetchedAt: number | undefined,
): ReplyOf<E>[] {
  return useAppSelector(
    state => selectDeliveredSince(state, endpoint, fetchedAt),
    shallowEqual,
  );
}
