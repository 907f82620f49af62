import {sessionVault} from '../../services/credentials';
import {readJson} from '../../services/storage.types';
import {cacheRoot, writeCopy} from '../cache';

export interface Snapshot {
  data: unknown;
  /** When it was asked for, so it holds every write finished before then. */
  fetchedAt: number;
}

/** In characters, for each organisation. A browser allows five million in all. */
const budget = 1_000_000;
const mostSnapshots = 300;

const folderOf = (orgId: string | undefined): string =>
  `${cacheRoot(orgId)}reads/`;

/** The size of each snapshot in a folder, the least recently fetched first. */
const ledgers = new Map<string, Map<string, number>>();

function ledgerOf(folder: string): Map<string, number> {
  const vault = sessionVault();
  const ledger =
    ledgers.get(folder) ??
    new Map(
      (vault?.keys(folder) ?? [])
        .map(key => ({key, text: vault?.get(key) ?? ''}))
        // Each text starts with its time.
        .sort((a, b) => (a.text < b.text ? -1 : 1))
        .map(({key, text}) => [key, text.length]),
    );
  ledgers.set(folder, ledger);
  return ledger;
}

function evictOldest(ledger: Map<string, number>): void {
  let total = [...ledger.values()].reduce((sum, size) => sum + size, 0);
  for (const [key, size] of ledger) {
    if (total <= budget && ledger.size <= mostSnapshots) {
      return;
    }
    sessionVault()?.remove(key);
    ledger.delete(key);
    total -= size;
  }
}

/** Offline, every row of a list shows the same copy of the directory. */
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
  ledgers.get(folderOf(orgId))?.delete(folderOf(orgId) + url);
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
  const ledger = ledgerOf(folderOf(orgId));
  parsed.delete(key);
  ledger.delete(key);
  ledger.set(key, text.length);
  evictOldest(ledger);
  writeCopy(key, text);
}

/** Drops what is remembered of the device, once that has been wiped. */
export function forgetSnapshots(): void {
  parsed.clear();
  ledgers.clear();
}
