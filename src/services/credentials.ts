import type {Tokens} from '../../contract/accounts.ts';
import {vaults} from './storage';
import {type KeyValueStore, readJson} from './storage.types';

/** The storage key is left out: it must not lie beside the data. */
export interface Credentials extends Omit<
  Tokens,
  'storage_key' | 'shared_computer'
> {
  /** Tells this sign-in from any earlier or later one on the device. */
  sign_in_id: string;
}

export const credentialsKey = 'credentials';

let vault: KeyValueStore | undefined;

/** Holds the credentials and the cache, and goes when the session ends. */
export function sessionVault(): KeyValueStore | undefined {
  return vault;
}

/** Read afresh each time, because another browser tab may have renewed them. */
export function readCredentials(): Credentials | undefined {
  return readJson(vault, credentialsKey);
}

export function saveCredentials(tokens: Tokens, signInId: string): void {
  const credentials: Credentials = {
    access_token: tokens.access_token,
    refresh_token: tokens.refresh_token,
    user_id: tokens.user_id,
    sign_in_id: signInId,
  };
  vault?.set(credentialsKey, JSON.stringify(credentials));
}

export async function openSessionVault(): Promise<void> {
  vault = await vaults.open('session');
}

export async function createSessionVault(key: string): Promise<void> {
  vault = await vaults.create('session', key);
}

export async function destroySessionVault(): Promise<void> {
  vault?.remove(credentialsKey);
  vault = undefined;
  await vaults.destroy('session');
}
