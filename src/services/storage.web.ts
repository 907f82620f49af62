import {cachePrefix, type KeyValueStore, type Vaults} from './storage.types';

function keysFrom(prefix: string): string[] {
  return Object.keys(localStorage).filter(key => key.startsWith(prefix));
}

function removeFrom(prefix: string): void {
  keysFrom(prefix).forEach(key => localStorage.removeItem(key));
}

const evictable = `session/${cachePrefix}`;

function fits(key: string, value: string): boolean {
  try {
    localStorage.setItem(key, value);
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
    localStorage.removeItem(copy);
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
    remove: key => localStorage.removeItem(root + key),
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
