import {localError} from '../../services/api-error';
import {newSecret} from '../../services/ids';
import {vaults} from '../../services/storage';
import {type KeyValueStore, readJson} from '../../services/storage.types';
import type {OutboxEntry} from './outbox.entry';

let vault: KeyValueStore | undefined;

/** The outbox has its own encryption key, because it must outlive the session. */
export async function openOutbox(): Promise<void> {
  vault =
    (await vaults.open('outbox')) ??
    (await vaults.create('outbox', newSecret(32)));
}

export function onOutboxChangedElsewhere(listener: () => void): void {
  vault?.onOutsideChange(listener);
}

const keyOf = ({userId, id}: OutboxEntry): string => `${userId}/${id}`;

/** Parsed entries by their text, so that an unchanged one keeps its identity. */
let parsed = new Map<string | undefined, OutboxEntry | undefined>();

/** Read from the device each time, because browser tabs share it. */
export function readEntries(userId: string | undefined): OutboxEntry[] {
  const known = parsed;
  parsed = new Map();
  for (const key of (userId && vault?.keys(`${userId}/`)) || []) {
    const text = vault?.get(key);
    parsed.set(text, known.get(text) ?? readJson(vault, key));
  }
  // An entry from a newer release is left for that release.
  return [...parsed.values()]
    .filter((entry): entry is OutboxEntry => entry?.version === 1)
    .sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1));
}

export function isStored(entry: OutboxEntry): boolean {
  return vault?.get(keyOf(entry)) !== undefined;
}

export function writeEntry(entry: OutboxEntry): void {
  try {
    vault?.set(keyOf(entry), JSON.stringify(entry));
  } catch {
    throw localError('no_room');
  }
}

export function removeEntry(entry: OutboxEntry): void {
  vault?.remove(keyOf(entry));
}
