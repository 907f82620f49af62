import type {AppThunk} from '../store';
import {readsApi} from './reads.api';

export {call} from '../../services/api';
export {ApiError, toApiError} from '../../services/api-error';
export {
  type PagesResult,
  type ReadResult,
  skip,
  useRead,
  useReadAhead,
  useReadPages,
} from './use-read';
export {type SyncResult, useSync} from './use-sync';
export {type Send, useDownload, useWrite} from './use-write';

/** Resolves once what is being fetched now has arrived or failed. */
export function whenFetched(): AppThunk<Promise<unknown>> {
  return dispatch =>
    Promise.all(dispatch(readsApi.util.getRunningQueriesThunk()));
}
