import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query';
import type {Endpoint} from '../../../contract/endpoint.ts';
import type {Page} from '../../../contract/fields.ts';
import {callRoute} from '../../services/api';
import {type ApiError, toApiError} from '../../services/api-error';
import {isMemberOf, type SessionState} from '../session/session.reducer';
import {removeSnapshot, saveSnapshot, type Snapshot} from './reads.cache';

export interface Read {
  /** Names the sign-in, the organisation and the address. */
  key: string;
  orgId: string | undefined;
  url: string;
  endpoint: Endpoint;
  input: unknown;
  /** The pages on screen, to fetch again or, with `extend`, to add to. */
  shown?: Page<unknown>;
  extend?: boolean;
}

export type Reply = Snapshot & {withdrawn?: ApiError};

function fetchPage(read: Read, cursor?: string): Promise<Page<unknown>> {
  const input = {...(read.input as object), cursor};
  return callRoute(read.endpoint, input, {orgId: read.orgId}) as Promise<
    Page<unknown>
  >;
}

/** Fetches at least as much as is shown, so that a list keeps its place. */
async function fetchPages(
  read: Read,
  shown: Page<unknown>,
): Promise<Page<unknown>> {
  const wanted = shown.items.length + (read.extend ? 1 : 0);
  let list = read.extend ? shown : await fetchPage(read);
  while (list.next_cursor && list.items.length < wanted) {
    const next = await fetchPage(read, list.next_cursor);
    const items = [...list.items, ...next.items];
    list = {...list, items, next_cursor: next.next_cursor};
  }
  return list;
}

/** What the user may no longer see leaves the screen and the device. */
function withdrawsData(error: ApiError): boolean {
  return error.kind === 'forbidden' || error.kind === 'missing';
}

export const readsApi = createApi({
  reducerPath: 'reads',
  baseQuery: fakeBaseQuery<ApiError>(),
  keepUnusedDataFor: 300,
  endpoints: build => ({
    read: build.query<Reply, Read>({
      serializeQueryArgs: ({queryArgs}) => queryArgs.key,
      async queryFn(read, {getState}) {
        const {endpoint, input, orgId, url, shown} = read;
        const fetchedAt = Date.now();
        try {
          const data = await (shown
            ? fetchPages(read, shown)
            : callRoute(endpoint, input, {orgId}));
          const {session} = getState() as {session: SessionState};
          if (
            !endpoint.confidential &&
            (!orgId || isMemberOf(session, orgId))
          ) {
            saveSnapshot(orgId, url, {data, fetchedAt});
          }
          return {data: {data, fetchedAt}};
        } catch (failure) {
          const error = toApiError(failure);
          if (!withdrawsData(error)) {
            return {error};
          }
          removeSnapshot(orgId, url);
          return {data: {data: undefined, fetchedAt, withdrawn: error}};
        }
      },
    }),
  }),
});
