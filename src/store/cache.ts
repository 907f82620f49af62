import {sessionVault} from '../services/credentials';
import {cachePrefix} from '../services/storage.types';

/** Where an organisation's copies lie, or the account's when there is none. */
export function cacheRoot(orgId: string | undefined): string {
  return `${cachePrefix}${orgId ?? 'account'}/`;
}

/** A copy that does not fit is dropped, along with the older one. */
export function writeCopy(key: string, text: string): void {
  try {
    sessionVault()?.set(key, text);
  } catch {
    sessionVault()?.remove(key);
  }
}

export function wipeCache(orgId: string): void {
  const vault = sessionVault();
  vault?.keys(cacheRoot(orgId)).forEach(key => vault.remove(key));
}
