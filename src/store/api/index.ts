export {call} from '../../services/api';
export {ApiError, toApiError} from '../../services/api-error';
export {changes, outdate, whenFetched} from './freshness';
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
