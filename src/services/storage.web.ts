import {cachePrefix, type KeyValueStore, type Vaults} from './storage.types';

/** Listing thousands of keys is slow, so the list lasts until another tab writes. */
const listed = new Map<string, Set<string>>();

// A page that was put aside for the back button has missed those events.
for (const event of ['storage', 'pageshow']) {
  window.addEventListener(event, () => listed.clear());
}

const rootOf = (key: string): string => key.slice(0, key.indexOf('/') + 1);

function keysFrom(prefix: string): string[] {
  if (!listed.has(rootOf(prefix))) {
    listed.set(rootOf(prefix), new Set());
    for (const key of Object.keys(localStorage)) {
      listed.set(
        rootOf(key),
        (listed.get(rootOf(key)) ?? new Set<string>()).add(key),
      );
    }
  }
  return [...(listed.get(rootOf(prefix)) ?? [])].filter(key =>
    key.startsWith(prefix),
  );
}

function erase(key: string): void {
  localStorage.removeItem(key);
  listed.get(rootOf(key))?.delete(key);
}

function removeFrom(prefix: string): void {
  // Afresh, so that nothing is left that another tab wrote a moment ago.
  listed.clear();
  keysFrom(prefix).forEach(erase);
}

const evictable = `session/${cachePrefix}`;

function fits(key: string, value: string): boolean {
  try {
    localStorage.setItem(key, value);
    listed.get(rootOf(key))?.add(key);
    return true;
  } catch {
    return false;
  }
}

/** Everything shares one small quota, in which the cache has the last claim. */
function write(key: string, value: string): void {
  if (fits(key, value)) {
    return;
  }
  // No more than is needed: the user may be offline, and reading the rest.
  for (const copy of key.startsWith(evictable) ? [] : keysFrom(evictable)) {
    erase(copy);
    if (fits(key, value)) {
      return;
    }
  }
  throw new Error('The browser has no room left');
}

function storeNamed(name: string): KeyValueStore {
  const root = `${name}/`;
  return {
    get: key => localStorage.getItem(root + key) ?? undefined,
    set: (key, value) => write(root + key, value),
    remove: key => erase(root + key),
    keys: (prefix = '') =>
      keysFrom(root + prefix).map(key => key.slice(root.length)),
    onOutsideChange(listener) {
      const report = ({key}: StorageEvent): void => {
        if (key === null || key.startsWith(root)) {
          listener(key?.slice(root.length));
        }
      };
      window.addEventListener('storage', report);
      return () => window.removeEventListener('storage', report);
    },
  };
}

export const deviceStorage = storeNamed('device');

// A page has nowhere to keep a key that its own storage is not, so nothing is
// encrypted here.
export const vaults: Vaults = {
  open: async name => storeNamed(name),
  async create(name) {
    removeFrom(`${name}/`);
    return storeNamed(name);
  },
  destroy: async name => removeFrom(`${name}/`),
};
