import {QueryStatus} from '@reduxjs/toolkit/query';
import type {ApiError} from '../../services/api-error';
import type {Unsubscribe} from '../../services/emitter';
import type {AppThunk, RootState} from '../store';
import {type Read, readsApi, type Reply} from './reads.api';

const {initiate} = readsApi.endpoints.read;

// By key, since every row of a list may ask and the library's selectors are
// costly to make.
export function selectReply(
  {reads}: RootState,
  read: Read | undefined,
): Reply | undefined {
  return read && (reads.queries[read.key]?.data as Reply | undefined);
}

export function selectFailure(
  {reads}: RootState,
  read: Read | undefined,
): ApiError | undefined {
  const entry = read && reads.queries[read.key];
  return entry?.status === QueryStatus.rejected
    ? (entry.error as ApiError)
    : undefined;
}

export function fetchRead(
  read: Read,
  pages?: 'again' | 'more',
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const shown =
      pages && (selectReply(getState(), read)?.data as Read['shown']);
    const result = await dispatch(
      initiate(
        {...read, shown, extend: pages === 'more'},
        {subscribe: false, forceRefetch: true},
      ),
    );
    return result.isSuccess;
  };
}

const keepers = new Map<string, {count: number; release: Unsubscribe}>();

/** Keeps a reply in the store, with one subscription however many show it. */
export function keepReply(read: Read): AppThunk<Unsubscribe> {
  return dispatch => {
    const keeper = keepers.get(read.key) ?? {
      count: 0,
      release: dispatch(initiate(read)).unsubscribe,
    };
    keepers.set(read.key, keeper);
    keeper.count += 1;
    return () => {
      keeper.count -= 1;
      if (keeper.count === 0) {
        keepers.delete(read.key);
        keeper.release();
      }
    };
  };
}
