import {sessionVault} from '../services/credentials';
import {cachePrefix} from '../services/storage.types';

/** The key prefix of an organisation's cache, or without one the account's. */
export function cacheRoot(orgId: string | undefined): string {
  return `${cachePrefix}${orgId ?? 'account'}/`;
}

/** If the device has no room, the outdated copy is removed instead. */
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
