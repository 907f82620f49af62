import type {UnknownAction} from '@reduxjs/toolkit';
import {
  createApi,
  fakeBaseQuery,
  type InfiniteData,
} from '@reduxjs/toolkit/query';
import type {Endpoint} from '../../../contract/endpoint.ts';
import type {Page} from '../../../contract/fields.ts';
import {callRoute} from '../../services/api';
import {type ApiError, toApiError} from '../../services/api-error';
import {isMemberOf, type SessionState} from '../session/session.reducer';
import {removeSnapshot, saveSnapshot, type Snapshot} from './reads.cache';

export interface Query {
  /** Names the sign-in, the organisation and what is fetched. */
  key: string;
  orgId: string | undefined;
  /** Its topics, or any other names by which `invalidate` finds it. */
  tags: readonly string[];
}

/** A request whose reply is cached whole. */
export interface Read extends Query {
  url: string;
  endpoint: Endpoint;
  input: unknown;
}

/** Requests whose replies go into tables. Only the outcome is cached. */
export interface Load extends Query {
  run(): Promise<unknown>;
}

/** `withdrawn` says why the user may no longer see the data. */
export type Reply = Snapshot & {withdrawn?: ApiError};

/** A reply that is not a list has one page. */
export type Pages = InfiniteData<Reply, string>;

const pageOf = ({data}: Reply): Page<unknown> => data as Page<unknown>;

export function joinPages({pages}: Pages): Reply {
  return (
    pages.find(page => page.withdrawn) ??
    pages.reduce((list, next) => {
      const items = [...pageOf(list).items, ...pageOf(next).items];
      const {next_cursor} = pageOf(next);
      return {...list, data: {...pageOf(list), items, next_cursor}};
    })
  );
}

let pause: Promise<unknown> | undefined;

/** Makes fetches wait for something that would only outdate their replies. */
export function pauseFetches(until: Promise<unknown>): void {
  pause = until;
}

async function attempt<Data>(
  fetch: () => Promise<Data>,
): Promise<{data: Data} | {error: ApiError}> {
  try {
    await pause;
    return {data: await fetch()};
  } catch (failure) {
    return {error: toApiError(failure)};
  }
}

async function fetchPage(read: Read, cursor: string): Promise<Reply> {
  const {endpoint, orgId} = read;
  const input = cursor ? {...(read.input as object), cursor} : read.input;
  const fetchedAt = Date.now();
  try {
    return {data: await callRoute(endpoint, input, {orgId}), fetchedAt};
  } catch (failure) {
    const error = toApiError(failure);
    if (error.kind !== 'forbidden' && error.kind !== 'missing') {
      throw error;
    }
    return {data: undefined, fetchedAt, withdrawn: error};
  }
}

/** The tag of every query that belongs to no organisation. */
export const accountTag = 'account-wide';

type Tag = {type: 'data'; id: string};

const asTag = (id: string): Tag => ({type: 'data', id});

const providesTags = (_: unknown, __: unknown, query: Query): Tag[] =>
  [query.key, query.orgId ?? accountTag, ...query.tags].map(asTag);

export const readsApi = createApi({
  reducerPath: 'reads',
  baseQuery: fakeBaseQuery<ApiError>(),
  tagTypes: ['data'],
  serializeQueryArgs: ({queryArgs}) => (queryArgs as Query).key,
  // Otherwise one slow request would hold up every other screen's update.
  invalidationBehavior: 'immediately',
  endpoints: build => ({
    read: build.infiniteQuery<Reply, Read, string>({
      keepUnusedDataFor: 300,
      providesTags,
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: last => pageOf(last)?.next_cursor,
      },
      queryFn: ({queryArg, pageParam}) =>
        attempt(() => fetchPage(queryArg, pageParam)),
      async onQueryStarted({endpoint, orgId, url}, {queryFulfilled, getState}) {
        const result = await queryFulfilled.catch(() => undefined);
        const reply = result && joinPages(result.data);
        const {session} = getState() as unknown as {session: SessionState};
        const isMember = !orgId || isMemberOf(session, orgId);
        if (reply?.withdrawn) {
          removeSnapshot(orgId, url);
        } else if (reply && isMember && !endpoint.confidential) {
          saveSnapshot(orgId, url, reply);
        }
      },
    }),
    load: build.query<{outcome: unknown}, Load>({
      keepUnusedDataFor: Infinity,
      providesTags,
      queryFn: ({run}) => attempt(async () => ({outcome: await run()})),
    }),
  }),
});

/**
 * Marks the queries with these tags or keys as out of date, or all of them.
 * Those of the screen in front are fetched now, and the others when next shown.
 */
export function invalidate(tags?: readonly string[]): UnknownAction {
  return readsApi.util.invalidateTags(tags?.map(asTag) ?? ['data']);
}
