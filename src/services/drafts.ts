import type {NavigationState} from '@react-navigation/native';
import {sessionVault} from './credentials';
import type {Drafts} from './drafts.types';
import {readJson} from './storage.types';

// The session's vault is encrypted, and goes at sign-out.
const prefix = 'draft/';
const screensKey = 'open-screens';

/** The drafts of the run before, and which of them a screen has taken. */
const recovered = new Map<string, unknown>();
const taken = new Set<string>();

const stored = (): [key: string, value: unknown][] =>
  (sessionVault()?.keys(prefix) ?? []).map(key => [
    key.slice(prefix.length),
    readJson(sessionVault(), key),
  ]);

function write(key: string, value: unknown): void {
  try {
    sessionVault()?.set(key, JSON.stringify(value));
  } catch {
    // A full disk must not stop the typing. Saving the form reports it.
  }
}

export const drafts: Drafts = {
  save: (key, value) => write(prefix + key, value),
  remove: key => sessionVault()?.remove(prefix + key),
  saveScreens: (orgId, state) => write(screensKey, {orgId, state}),

  recover(orgId) {
    const last = readJson<{orgId: string; state?: NavigationState}>(
      sessionVault(),
      screensKey,
    );
    const open = JSON.stringify((last?.orgId === orgId && last.state) || {});
    recovered.clear();
    taken.clear();
    for (const [key, value] of stored()) {
      drafts.remove(key);
      if (open.includes(`"${key.split('/')[0]}"`)) {
        recovered.set(key, value);
      }
    }
    return recovered.size > 0 ? last?.state : undefined;
  },

  take(key) {
    const value = taken.has(key) ? undefined : recovered.get(key);
    taken.add(key);
    return value;
  },

  mention: text => JSON.stringify([...stored(), ...recovered]).includes(text),
};
