import {sessionVault} from '../../services/credentials';
import {cachePrefix, readJson} from '../../services/storage.types';
import {cacheRoot, writeCopy} from '../cache';
import type {RowAddress, RowChange} from './tables.reducer';

// One key a row, so that one edit among thousands writes one row.
const folderOf = (orgId: string): string => `${cacheRoot(orgId)}rows/`;

const keyPattern = new RegExp(`^${cachePrefix}([^/]+)/rows/([^/]+)/(.+)$`);

export function keyOf({orgId, table, id}: RowAddress): string {
  return `${folderOf(orgId)}${table}/${id}`;
}

/** Reads the row under a storage key. Undefined if the key is not a row's. */
export function readRow(key: string): RowChange | undefined {
  const [, orgId, table, id] = keyPattern.exec(key) ?? [];
  return orgId && table && id
    ? {orgId, table, id, row: readJson(sessionVault(), key)}
    : undefined;
}

/** Every row that the device has of an organisation. */
export function readRows(orgId: string): RowChange[] {
  const keys = sessionVault()?.keys(folderOf(orgId)) ?? [];
  return keys.flatMap(key => readRow(key) ?? []);
}

export function writeRow(change: RowChange): void {
  const key = keyOf(change);
  const text = change.row && JSON.stringify(change.row);
  if (!text) {
    sessionVault()?.remove(key);
  } else if (text !== sessionVault()?.get(key)) {
    writeCopy(key, text);
  }
}
