import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {
  type Endpoint,
  type InputOf,
  type ReplyOf,
  requestParts,
} from '../../../contract/endpoint.ts';
import type {Page} from '../../../contract/fields.ts';
import type {ApiError} from '../../services/api-error';
import {useAppDispatch, useAppSelector} from '../hooks';
import {selectOrgIdFor, selectSignInId} from '../session/session.selectors';
import {fetchUnlessFresh, inTurn, type Source} from './freshness';
import type {Read} from './reads.api';
import {readSnapshot} from './reads.cache';
import {
  fetchRead,
  keepReply,
  selectFailure,
  selectReply,
} from './reads.effects';
import {type Refreshable, useSource} from './use-source';

/** In place of an input: there is nothing to ask for yet. */
export const skip = Symbol('skip');

export interface ReadResult<Data> extends Refreshable {
  data: Data | undefined;
  /** Why there is nothing to show. Data on hand outlasts a failed refetch. */
  error: ApiError | undefined;
  /** True only while there is nothing to show. */
  loading: boolean;
  /** When the data was asked for, in milliseconds since the epoch. */
  fetchedAt: number | undefined;
}

export interface PagesResult<
  Data extends Page<unknown>,
> extends ReadResult<Data> {
  items: Data['items'];
  hasMore: boolean;
  loadingMore: boolean;
  loadMore(): void;
}

/** The same object for as long as it means the same request. */
function useStableRead(
  endpoint: Endpoint,
  input: unknown,
  suffix: string,
): Read | undefined {
  const signInId = useAppSelector(selectSignInId);
  const orgId = useAppSelector(state => selectOrgIdFor(state, endpoint));
  const stable = useRef<Read>(undefined);
  if (input === skip || orgId === null) {
    return undefined;
  }
  const {url: address, body} = requestParts(endpoint, input);
  const url = address + (body ? JSON.stringify(body) : '') + suffix;
  const key = `${signInId} ${orgId} ${url}`;
  if (stable.current?.key !== key) {
    stable.current = {key, orgId, url, endpoint, input};
  }
  return stable.current;
}

function useSourceOf(
  read: Read | undefined,
  pages?: 'again',
): Source | undefined {
  const dispatch = useAppDispatch();
  return useMemo(
    () =>
      read && {
        key: read.key,
        topics: read.endpoint.topics,
        fetch: () => dispatch(fetchRead(read, pages)),
      },
    [read, pages, dispatch],
  );
}

function useReadResult<Data>(
  read: Read | undefined,
  pages?: 'again',
): ReadResult<Data> {
  const dispatch = useAppDispatch();
  const {refreshing, refresh} = useSource(useSourceOf(read, pages));
  const fetched = useAppSelector(state => selectReply(state, read));
  const failure = useAppSelector(state => selectFailure(state, read));
  const isFetched = fetched !== undefined;
  useEffect(
    () => (read && isFetched ? dispatch(keepReply(read)) : undefined),
    [read, isFetched, dispatch],
  );
  const stored = useMemo(
    () => (read && !isFetched ? readSnapshot(read.orgId, read.url) : undefined),
    [read, isFetched],
  );

  const {data, fetchedAt} = fetched ?? stored ?? {};
  const error =
    data === undefined ? (fetched?.withdrawn ?? failure) : undefined;
  return {
    data: data as Data | undefined,
    error,
    loading: read !== undefined && data === undefined && !error,
    fetchedAt,
    refreshing,
    refresh,
  };
}

/** Shows the device's copy at once, and keeps it current from the server. */
export function useRead<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E> | typeof skip,
): ReadResult<ReplyOf<E>> {
  return useReadResult(useStableRead(endpoint, input, ''));
}

/** Fetches once what is likely to be opened next, so that it is on the device by then. */
export function useReadAhead<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
): void {
  const source = useSourceOf(useStableRead(endpoint, input, ''));
  useEffect(() => source && fetchUnlessFresh(source), [source]);
}

type PagedEndpoint = Endpoint & {reply: {_zod: {output: Page<unknown>}}};

const noItems: never[] = [];

/** `useRead` for a list that grows as the user scrolls. */
export function useReadPages<E extends PagedEndpoint>(
  endpoint: E,
  input: InputOf<E> | typeof skip,
): PagesResult<E['reply']['_zod']['output']> {
  const dispatch = useAppDispatch();
  const read = useStableRead(endpoint, input, '#pages');
  const result = useReadResult<E['reply']['_zod']['output']>(read, 'again');
  const [loadingMore, setLoadingMore] = useState(false);
  const hasMore = Boolean(result.data?.next_cursor);

  const loadMore = useCallback(() => {
    if (read && hasMore && !loadingMore) {
      setLoadingMore(true);
      void inTurn(read.key, async () => {
        await dispatch(fetchRead(read, 'more'));
        setLoadingMore(false);
      });
    }
  }, [read, hasMore, loadingMore, dispatch]);

  const items = result.data?.items ?? noItems;
  return {...result, items, hasMore, loadingMore, loadMore};
}
