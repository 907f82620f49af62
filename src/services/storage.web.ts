import {cachePrefix, type KeyValueStore, type Vaults} from './storage.types';

/** Keys by folder. Listing thousands is slow, so it lasts until another tab writes. */
let folders: Map<string, Set<string>> | undefined;

/** On a shared computer this holds everything, and nothing is written to disk. */
let memory: Map<string, string> | undefined;

/** For the rest of this page's life. The device's settings are still read. */
export function storeInMemory(): void {
  const settings = keysFrom('device/');
  memory = new Map(settings.map(key => [key, localStorage.getItem(key) ?? '']));
}

function forgetKeys(): void {
  folders = undefined;
}

window.addEventListener('storage', forgetKeys);
// A page that is put aside for the back button misses those events.
window.addEventListener('pagehide', forgetKeys);

const folderOf = (key: string): string =>
  key.slice(0, key.lastIndexOf('/') + 1);

function note(key: string): void {
  const folder = folderOf(key);
  if (!folders?.get(folder)?.add(key)) {
    folders?.set(folder, new Set([key]));
  }
}

function keysFrom(prefix: string): string[] {
  if (memory) {
    return [...memory.keys()].filter(key => key.startsWith(prefix));
  }
  if (!folders) {
    folders = new Map();
    Object.keys(localStorage).forEach(note);
  }
  const found: string[][] = [];
  for (const [folder, keys] of folders) {
    if (folder.startsWith(prefix)) {
      found.push([...keys]);
    } else if (prefix.startsWith(folder)) {
      found.push([...keys].filter(key => key.startsWith(prefix)));
    }
  }
  return found.flat();
}

function erase(key: string): void {
  if (memory) {
    memory.delete(key);
    return;
  }
  localStorage.removeItem(key);
  folders?.get(folderOf(key))?.delete(key);
}

function removeFrom(prefix: string): void {
  // Afresh, so that nothing is left that another tab wrote a moment ago.
  forgetKeys();
  keysFrom(prefix).forEach(erase);
}

const evictable = `session/${cachePrefix}`;

function fits(key: string, value: string): boolean {
  try {
    localStorage.setItem(key, value);
    note(key);
    return true;
  } catch {
    return false;
  }
}

/** Everything shares one small quota, in which the cache has the last claim. */
function write(key: string, value: string): void {
  if (memory?.set(key, value) ?? fits(key, value)) {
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
    get: key =>
      memory
        ? memory.get(root + key)
        : (localStorage.getItem(root + key) ?? undefined),
    set: (key, value) => write(root + key, value),
    remove: key => erase(root + key),
    keys: (prefix = '') =>
      keysFrom(root + prefix).map(key => key.slice(root.length)),
    onOutsideChange(listener) {
      const report = ({key}: StorageEvent): void => {
        if (!memory && (key === null || key.startsWith(root))) {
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
