import {AppState} from 'react-native';
import type {Endpoint, InputOf, ReplyOf} from '../../../contract/endpoint.ts';
import {ApiError, localError} from '../../services/api-error';
import {readCredentials} from '../../services/credentials';
import {createEmitter} from '../../services/emitter';
import {newId} from '../../services/ids';
import {type LocalFile, localFiles} from '../../services/local-file';
import {reachability} from '../../services/reachability';
import {type AppStore, follow} from '../follow';
import type {AppThunk} from '../store';
import {keyOf, readRow} from '../tables/tables.storage';
import {ownEntries, refuseDependants, showEntries} from './outbox.delivery';
import {
  dependsOn,
  type OutboxEntry,
  type Receipt,
  receiptsTable,
} from './outbox.entry';
import {sendNow} from './outbox.lanes';
import {
  isStored,
  onOutboxChangedElsewhere,
  readEntries,
  removeEntry,
  writeEntry,
} from './outbox.storage';

export interface QueuedWrite<E extends Endpoint> extends Pick<
  OutboxEntry,
  'orgId' | 'record' | 'label' | 'text'
> {
  endpoint: E;
  /** Only the changed fields of an edit; a create carries its own `id`. */
  input: InputOf<E>;
  needs?: readonly (string | null | undefined)[];
  /** Already kept by `localFiles.keep`. The outbox removes it when done. */
  file?: LocalFile;
  /** The table that takes the reply as a row. */
  table?: {name: string};
  /** An unsent entry that this one is a changed version of. It takes its place. */
  replaces?: OutboxEntry;
}

function refreshAndSend(): AppThunk {
  return dispatch => {
    refuseDependants();
    dispatch(showEntries());
    dispatch(sendNow());
  };
}

/** When an activity is moved to another task, its files go with it. */
function passOnNeeds(before: OutboxEntry, after: OutboxEntry): void {
  const isGone = (id: string): boolean =>
    before.needs.includes(id) && !after.needs.includes(id);
  for (const entry of ownEntries()) {
    if (entry.needs.includes(after.record) && entry.needs.some(isGone)) {
      const kept = entry.needs.filter(id => !isGone(id));
      writeEntry({...entry, needs: [...kept, ...after.needs]});
    }
  }
}

/** The entry is on the device when this returns. If not, it throws. */
export function enqueue<E extends Endpoint>(
  write: QueuedWrite<E>,
): AppThunk<OutboxEntry<InputOf<E>>> {
  return dispatch => {
    const {endpoint, needs = [], table, replaces, ...rest} = write;
    const userId = readCredentials()?.user_id;
    if (!userId) {
      throw localError('signed_out');
    }
    if (write.file && write.file.size > (endpoint.upload?.maxBytes ?? 0)) {
      throw localError('too_large');
    }
    const entry: OutboxEntry<InputOf<E>> = {
      ...rest,
      version: 1,
      id: newId(),
      // The time orders entries across tabs; the + 1 guards against a clock set back.
      order:
        replaces?.order ??
        Math.max(Date.now(), (ownEntries().pop()?.order ?? 0) + 1),
      createdAt: replaces?.createdAt ?? new Date().toISOString(),
      userId,
      method: endpoint.method,
      path: endpoint.path,
      topics: [...endpoint.topics],
      needs: needs.filter(id => typeof id === 'string'),
      table: table?.name,
    };
    writeEntry(entry);
    if (replaces) {
      removeEntry(replaces);
      passOnNeeds(replaces, entry);
      requeue(entry.id);
    }
    dispatch(refreshAndSend());
    return entry;
  };
}

/** An entry and the refused ones without which it cannot succeed. */
function withPrerequisites(entries: OutboxEntry[], id: string): OutboxEntry[] {
  const chain = entries.filter(entry => entry.id === id);
  for (const earlier of [...entries].reverse()) {
    if (chain.some(entry => dependsOn(entry, earlier))) {
      chain.push(earlier);
    }
  }
  return chain;
}

function requeue(entryId: string): void {
  const stopped = ownEntries().filter(
    entry => entry.refusal || entry.id === entryId,
  );
  const again = new Set(withPrerequisites(stopped, entryId));
  for (const entry of stopped) {
    const heldUp = entry.refusal?.code === 'depends_on_unsent';
    if (heldUp && [...again].some(other => dependsOn(entry, other))) {
      again.add(entry);
    }
  }
  for (const entry of again) {
    writeEntry({...entry, refusal: undefined, failures: undefined});
  }
}

/** Sends a refused or failing entry again now, with what it needs and what it held up. */
export function retry(entryId: string): AppThunk {
  return dispatch => {
    requeue(entryId);
    dispatch(refreshAndSend());
  };
}

/** Queues a refused edit again, once the user has chosen between its clashing values. */
export function resend(entry: OutboxEntry, input: unknown): AppThunk {
  return dispatch => {
    if (isStored(entry)) {
      // The server keeps no key of a request that it refused, so the id can stay.
      writeEntry({...entry, input});
      dispatch(retry(entry.id));
    }
  };
}

function drop(entry: OutboxEntry): void {
  removeEntry(entry);
  if (entry.file) {
    void localFiles.remove(entry.file);
  }
}

/** Drops one entry and cancels its upload. What depends on it keeps its text. */
export function discard(entryId: string): AppThunk {
  return dispatch => {
    ownEntries()
      .filter(entry => entry.id === entryId)
      .forEach(drop);
    dispatch(refreshAndSend());
  };
}

export function discardAll(): AppThunk {
  return dispatch => {
    ownEntries().forEach(drop);
    dispatch(showEntries());
  };
}

const queueChanges = createEmitter();

/** Resolves to the entry's reply. Rejects if it is refused or discarded. */
export function whenDelivered<E extends Endpoint>({
  id,
  orgId,
  userId,
}: OutboxEntry<InputOf<E>>): Promise<ReplyOf<E>> {
  return new Promise((resolve, reject) => {
    const check = (): void => {
      const entry = readEntries(userId).find(each => each.id === id);
      if (entry && !entry.refusal) {
        return;
      }
      stop();
      const key = keyOf({orgId, table: receiptsTable, id});
      const receipt = readRow(key)?.row as Receipt | undefined;
      if (entry?.refusal) {
        reject(new ApiError('refused', entry.refusal));
      } else if (receipt) {
        resolve(receipt.reply as ReplyOf<E>);
      } else {
        reject(localError('cancelled'));
      }
    };
    const stop = queueChanges.on(check);
    check();
  });
}

export function startOutbox(store: AppStore): void {
  const resume = (): void => store.dispatch(refreshAndSend());
  follow(store, state => state.session.signInId ?? 'nobody', resume);
  store.subscribe(queueChanges.emit);
  onOutboxChangedElsewhere(resume);
  reachability.on(reachable => reachable && store.dispatch(sendNow()));
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      resume();
    }
  });
}
