import {createMMKV, deleteMMKV, type MMKV} from 'react-native-mmkv';
import {newId} from './ids';
import {readSecret, removeSecret, writeSecret} from './secrets';
import type {KeyValueStore, Vaults} from './storage.types';

function storeOver(mmkv: MMKV): KeyValueStore {
  return {
    get: key => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: key => void mmkv.remove(key),
    keys: (prefix = '') =>
      mmkv.getAllKeys().filter(key => key.startsWith(prefix)),
    onOutsideChange: () => () => undefined,
  };
}

/** Not encrypted, and kept through sign-outs: for the device's settings. */
export const deviceStorage = storeOver(createMMKV({id: 'device'}));

const opened = new Map<string, MMKV>();

function openEncrypted(id: string, encryptionKey: string): KeyValueStore {
  // MMKV would silently cut a long key, and store plain text with an empty one.
  if (encryptionKey.length !== 32) {
    throw new Error('A storage key must have 32 characters');
  }
  const mmkv = createMMKV({id, encryptionKey, encryptionType: 'AES-256'});
  opened.set(id, mmkv);
  return storeOver(mmkv);
}

const discardedPrefix = 'discarded/';

/**
 * Deleting an open file frees it under the library's own listener, which then
 * crashes when the app next comes to the front. So it waits for a later launch.
 */
function discard(id: string): void {
  opened.get(id)?.clearAll();
  deviceStorage.set(`${discardedPrefix}${id}`, id);
}

function deleteDiscarded(): void {
  for (const key of deviceStorage.keys(discardedPrefix)) {
    const id = key.slice(discardedPrefix.length);
    if (!opened.has(id)) {
      deleteMMKV(id);
      deviceStorage.remove(key);
    }
  }
}

// Each vault gets a file of its own, so that no key ever meets another's data.
const fileKey = (name: string): string => `vault/${name}`;

export const vaults: Vaults = {
  async open(name) {
    deleteDiscarded();
    const id = deviceStorage.get(fileKey(name));
    const key = id && (await readSecret(name));
    if (id && key) {
      return openEncrypted(id, key);
    }
    // The iOS keychain outlives an uninstall; a backup restores files only.
    await vaults.destroy(name);
    return undefined;
  },

  async create(name, key) {
    await vaults.destroy(name);
    await writeSecret(name, key);
    const id = `${name}-${newId()}`;
    const store = openEncrypted(id, key);
    deviceStorage.set(fileKey(name), id);
    return store;
  },

  async destroy(name) {
    const id = deviceStorage.get(fileKey(name));
    if (id) {
      discard(id);
      deviceStorage.remove(fileKey(name));
    }
    deleteDiscarded();
    await removeSecret(name);
  },
};
