import type {Unsubscribe} from './emitter';

/** Synchronous: when `set` returns, the value survives the app being killed. */
export interface KeyValueStore {
  get(key: string): string | undefined;
  /** Throws when the device has no room. */
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(prefix?: string): string[];
  /** Reports what another browser tab writes. No key means everything. */
  onOutsideChange(listener: (key?: string) => void): Unsubscribe;
}

type VaultName = 'session' | 'outbox';

/** Stores for what is private. On the phone each has its own encryption key. */
export interface Vaults {
  open(name: VaultName): Promise<KeyValueStore | undefined>;
  /** Replaces the vault with an empty one. The key has 32 characters. */
  create(name: VaultName, key: string): Promise<KeyValueStore>;
  destroy(name: VaultName): Promise<void>;
}

/** Keys that start so hold copies of the server's data and may be evicted. */
export const cachePrefix = 'cache/';

export function readJson<Value>(
  store: KeyValueStore | undefined,
  key: string,
): Value | undefined {
  try {
    const text = store?.get(key);
    return text === undefined ? undefined : (JSON.parse(text) as Value);
  } catch {
    return undefined;
  }
}
