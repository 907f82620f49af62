import {sessionVault} from '../../services/credentials';
import {readJson} from '../../services/storage.types';
import {cacheRoot, writeCopy} from '../cache';

/** A reply as it is kept on the device. */
export interface Snapshot {
  data: unknown;
  /** When it was asked for, so it includes every write finished before then. */
  fetchedAt: number;
}

/** In characters, for each organisation. A browser allows five million in all. */
const budget = 1_000_000;
const mostSnapshots = 300;

const folderOf = (orgId: string | undefined): string =>
  `${cacheRoot(orgId)}reads/`;

/** The size of each snapshot in a folder, the least recently fetched first. */
const sizesByFolder = new Map<string, Map<string, number>>();

function sizesIn(folder: string): Map<string, number> {
  const vault = sessionVault();
  const sizes =
    sizesByFolder.get(folder) ??
    new Map(
      (vault?.keys(folder) ?? [])
        .map(key => ({key, text: vault?.get(key) ?? ''}))
        // Each text starts with its time.
        .sort((a, b) => (a.text < b.text ? -1 : 1))
        .map(({key, text}) => [key, text.length]),
    );
  sizesByFolder.set(folder, sizes);
  return sizes;
}

function evictOldest(sizes: Map<string, number>): void {
  let total = [...sizes.values()].reduce((sum, size) => sum + size, 0);
  for (const [key, size] of sizes) {
    if (total <= budget && sizes.size <= mostSnapshots) {
      return;
    }
    sessionVault()?.remove(key);
    sizes.delete(key);
    total -= size;
  }
}

/** Parsed once, because many components may show the same snapshot. */
const parsed = new Map<string, Snapshot | undefined>();

export function readSnapshot(
  orgId: string | undefined,
  url: string,
): Snapshot | undefined {
  const key = folderOf(orgId) + url;
  const snapshot = parsed.get(key) ?? readJson<Snapshot>(sessionVault(), key);
  parsed.set(key, snapshot);
  return snapshot;
}

export function removeSnapshot(orgId: string | undefined, url: string): void {
  parsed.delete(folderOf(orgId) + url);
  sessionVault()?.remove(folderOf(orgId) + url);
  sizesByFolder.get(folderOf(orgId))?.delete(folderOf(orgId) + url);
}

export function saveSnapshot(
  orgId: string | undefined,
  url: string,
  {fetchedAt, data}: Snapshot,
): void {
  const text = JSON.stringify({fetchedAt, data});
  if (text.length > budget / 2) {
    removeSnapshot(orgId, url);
    return;
  }
  const key = folderOf(orgId) + url;
  const sizes = sizesIn(folderOf(orgId));
  parsed.delete(key);
  sizes.delete(key);
  sizes.set(key, text.length);
  evictOldest(sizes);
  writeCopy(key, text);
}

/** Drops what is remembered of the device, once that has been wiped. */
export function forgetSnapshots(): void {
  parsed.clear();
  sizesByFolder.clear();
}
