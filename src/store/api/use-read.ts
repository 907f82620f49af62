import {useCallback, useEffect, useMemo, useState} from 'react';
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
import type {AppThunk} from '../store';
import {joinPages, type Pages, type Read, readsApi} from './reads.api';
import {readSnapshot} from './reads.cache';
import {
  type QueryKind,
  type Refreshable,
  useQuery,
  useStableQuery,
} from './use-query';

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

const {initiate} = readsApi.endpoints.read;

const reads: QueryKind<Read, Pages> = {
  start: (read, options, shown) => (dispatch, getState) => {
    if (shown?.pages[1] && !getState().reads.queries[read.key]) {
      // The cache fetches as many pages as it has, so the list keeps its place.
      const entry = {endpointName: 'read', arg: read, value: shown} as const;
      dispatch(readsApi.util.upsertQueryEntries([entry]));
      return dispatch(initiate(read, {...options, forceRefetch: true}));
    }
    return dispatch(initiate(read, options));
  },
  stored({orgId, url}) {
    const snapshot = readSnapshot(orgId, url);
    return snapshot && {pages: [snapshot], pageParams: ['']};
  },
};

function useStableRead(
  endpoint: Endpoint,
  input: unknown,
  suffix = '',
): Read | undefined {
  const signInId = useAppSelector(selectSignInId);
  const orgId = useAppSelector(state => selectOrgIdFor(state, endpoint));
  let read: Read | undefined;
  if (input !== skip && orgId !== null) {
    const {url: address, body} = requestParts(endpoint, input);
    const url = address + (body ? JSON.stringify(body) : '') + suffix;
    const key = `${signInId} ${orgId} ${url}`;
    read = {key, orgId, tags: endpoint.topics, url, endpoint, input};
  }
  return useStableQuery(read);
}

function useReadResult<Data>(read: Read | undefined): ReadResult<Data> {
  const {data: pages, error: failure, ...refreshable} = useQuery(reads, read);
  const reply = useMemo(() => pages && joinPages(pages), [pages]);
  const data = reply?.data as Data | undefined;
  const error = data === undefined ? (reply?.withdrawn ?? failure) : undefined;
  const loading = read !== undefined && data === undefined && !error;
  return {...refreshable, data, error, loading, fetchedAt: reply?.fetchedAt};
}

/** Shows the device's copy at once, and keeps it current from the server. */
export function useRead<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E> | typeof skip,
): ReadResult<ReplyOf<E>> {
  return useReadResult(useStableRead(endpoint, input));
}

/** Fetches once what is likely to be opened next, so that it is on the device by then. */
export function useReadAhead<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
): void {
  const dispatch = useAppDispatch();
  const read = useStableRead(endpoint, input);
  useEffect(() => {
    if (read) {
      void dispatch(initiate(read, {subscribe: false}));
    }
  }, [read, dispatch]);
}

type PagedEndpoint = Endpoint & {reply: {_zod: {output: Page<unknown>}}};

function fetchNextPage(read: Read): AppThunk<Promise<unknown>> {
  return async dispatch => {
    // Asking during a refetch would only join it, and add no page.
    const running = dispatch(readsApi.util.getRunningQueryThunk('read', read));
    return running
      ? running.then(() => dispatch(fetchNextPage(read)))
      : dispatch(initiate(read, {subscribe: false, direction: 'forward'}));
  };
}

const noItems: never[] = [];

/** `useRead` for a list that grows as the user scrolls. */
export function useReadPages<E extends PagedEndpoint>(
  endpoint: E,
  input: InputOf<E> | typeof skip,
): PagesResult<E['reply']['_zod']['output']> {
  const dispatch = useAppDispatch();
  const read = useStableRead(endpoint, input, '#pages');
  const result = useReadResult<E['reply']['_zod']['output']>(read);
  const [loadingMore, setLoadingMore] = useState(false);
  const hasMore = Boolean(result.data?.next_cursor);

  const loadMore = useCallback(() => {
    if (read && hasMore && !loadingMore) {
      setLoadingMore(true);
      void dispatch(fetchNextPage(read)).then(() => setLoadingMore(false));
    }
  }, [read, hasMore, loadingMore, dispatch]);

  const items = result.data?.items ?? noItems;
  return {...result, items, hasMore, loadingMore, loadMore};
}
