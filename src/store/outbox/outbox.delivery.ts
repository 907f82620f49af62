import type {Endpoint, InputOf, ReplyOf} from '../../../contract/endpoint.ts';
import {callRoute} from '../../services/api';
import {type ApiError, localError, toApiError} from '../../services/api-error';
import {readCredentials} from '../../services/credentials';
import {localFiles} from '../../services/local-file';
import {reachability} from '../../services/reachability';
import {announceChange} from '../api/freshness';
import type {AppThunk} from '../store';
import type {Row} from '../tables';
import {storeRows, takeOutsideChanges} from '../tables/tables.effects';
import type {RowChange} from '../tables/tables.reducer';
import {
  dependsOn,
  type Lane,
  nextInLane,
  type OutboxEntry,
  type Receipt,
  receiptsTable,
} from './outbox.entry';
import {outboxChanged, uploadProgressed} from './outbox.reducer';
import {receipts} from './outbox.selectors';
import {isStored, readEntries, removeEntry, writeEntry} from './outbox.storage';

const mostReceipts = 100;
const mostBrokenUploads = 3;

type Transport<Input = unknown, Reply = unknown> = (
  entry: OutboxEntry<Input>,
  overHttp: () => Promise<Reply>,
) => Promise<Reply>;

const transports = new Map<string, Transport>();

const nameOf = (route: Pick<Endpoint, 'method' | 'path'>): string =>
  `${route.method} ${route.path}`;

/** Sends an endpoint's entries some other way. It must throw `ApiError`s. */
export function setTransport<E extends Endpoint>(
  endpoint: E,
  transport: Transport<InputOf<E>, ReplyOf<E>>,
): void {
  transports.set(nameOf(endpoint), transport as Transport);
}

export function ownEntries(): OutboxEntry[] {
  return readEntries(readCredentials()?.user_id);
}

const underWay = new Map<OutboxEntry, AbortController>();

/** Brings the screen in line with the device, after any change to the queue. */
export function showEntries(delivered: RowChange[] = []): AppThunk {
  return dispatch => {
    underWay.forEach((request, entry) => isStored(entry) || request.abort());
    const changes = [...takeOutsideChanges(), ...delivered];
    dispatch(outboxChanged({entries: ownEntries(), changes}));
  };
}

function send(entry: OutboxEntry): AppThunk<Promise<unknown>> {
  return async dispatch => {
    const {id, orgId, input, file} = entry;
    const request = new AbortController();
    const onProgress = (progress: number): void => {
      if (underWay.has(entry)) {
        dispatch(uploadProgressed({id, progress}));
      }
    };
    const overHttp = (): Promise<unknown> =>
      callRoute(entry, input, {
        orgId,
        idempotencyKey: id,
        // Discarding aborts only an upload. Another write may already be applied.
        ...(file && {files: [file], onProgress, signal: request.signal}),
      });
    underWay.set(entry, request);
    try {
      return await (transports.get(nameOf(entry))?.(entry, overHttp) ??
        overHttp());
    } finally {
      underWay.delete(entry);
      if (file) {
        dispatch(uploadProgressed(undefined));
      }
    }
  };
}

function rowsOfDelivery(
  entry: OutboxEntry,
  reply: unknown,
): AppThunk<RowChange[]> {
  return (_, getState) => {
    const {id, orgId, table} = entry;
    const receipt: Receipt = {id, entry, reply, deliveredAt: Date.now()};
    const expired = receipts
      .select(getState())
      .values()
      .sort((a, b) => b.deliveredAt - a.deliveredAt)
      .slice(mostReceipts - 1)
      .map(old => ({orgId: old.entry.orgId, id: old.id, row: undefined}));
    const changes = [...expired, {orgId, id, row: receipt}].map(change => ({
      ...change,
      table: receiptsTable,
    }));
    const row = reply as Row;
    return table ? [...changes, {orgId, table, id: row.id, row}] : changes;
  };
}

/** The reply is stored before the entry goes, in case the app dies between. */
function settle(entry: OutboxEntry, reply: unknown): AppThunk {
  return dispatch => {
    const changes = dispatch(storeRows(dispatch(rowsOfDelivery(entry, reply))));
    removeEntry(entry);
    dispatch(showEntries(changes));
    announceChange({topics: entry.topics, id: entry.record});
    if (entry.file) {
      void localFiles.remove(entry.file);
    }
  };
}

/** Moves an entry, and all that cannot succeed without it, to "not sent". */
function refuse(entry: OutboxEntry, {code, message, current}: ApiError): void {
  if (isStored(entry)) {
    writeEntry({
      ...entry,
      refusal: {code, message, current},
      failures: undefined,
    });
    refuseDependants();
  }
}

export function refuseDependants(): void {
  const {code, message} = localError('depends_on_unsent');
  const refused: OutboxEntry[] = [];
  for (const entry of ownEntries()) {
    if (entry.refusal) {
      refused.push(entry);
    } else if (refused.some(other => dependsOn(entry, other))) {
      writeEntry({...entry, refusal: {code, message}});
      refused.push(entry);
    }
  }
}

/** For each upload, how often the line broke under it and then came back. */
const breaks = new Map<string, number>();

/**
 * Whether a failure lies with this entry and not with the connection. A gateway
 * that cuts one large file off looks like a lost signal, until it has done so
 * several times.
 */
function isOwnFailure(
  {id, file}: OutboxEntry,
  error: ApiError,
  wasOnline: boolean,
): boolean {
  if (!file) {
    return error.status === 500;
  }
  if (error.kind === 'offline' && wasOnline) {
    breaks.set(id, (breaks.get(id) ?? 0) + 1);
    return (breaks.get(id) ?? 0) >= mostBrokenUploads;
  }
  return error.kind === 'failed';
}

function noteFailure(entry: OutboxEntry, {message}: ApiError): void {
  if (isStored(entry)) {
    const count = (entry.failures?.count ?? 0) + 1;
    writeEntry({...entry, failures: {count, message}});
  }
}

export type Outcome = 'idle' | 'moved-on' | 'try-later';

/** Sends a lane's next entry, if it has one. */
export function deliverNext(lane: Lane): AppThunk<Promise<Outcome>> {
  return async dispatch => {
    const entry = nextInLane(ownEntries(), lane);
    if (!entry) {
      return 'idle';
    }
    const wasOnline = reachability.get();
    try {
      dispatch(settle(entry, await dispatch(send(entry))));
    } catch (failure) {
      const error = toApiError(failure);
      if (isOwnFailure(entry, error, wasOnline)) {
        noteFailure(entry, error);
        dispatch(showEntries());
      }
      if (['offline', 'failed', 'signed-out'].includes(error.kind)) {
        return 'try-later';
      }
      refuse(entry, error);
      dispatch(showEntries());
    }
    return 'moved-on';
  };
}
