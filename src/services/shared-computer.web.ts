import {accountApi, sharedIdleMinutes} from '../../contract/accounts.ts';
import {call, sessionRevoked} from './api';
import {readCredentials} from './credentials';
import {keepFilesInMemory} from './local-file.web';
import {storeInMemory, vaults} from './storage.web';

const checkEveryMs = 15_000;
const signsOfUse = ['pointerdown', 'pointermove', 'keydown', 'wheel'];

/** `keepalive` lets the request outlive a page that is closing. */
function endSession(): void {
  const token = readCredentials()?.access_token;
  if (token) {
    const {method, path} = accountApi.signOut;
    fetch(`/api${path}`, {
      method,
      headers: {authorization: `Bearer ${token}`},
      keepalive: true,
    }).catch(() => undefined);
    sessionRevoked.emit();
  }
}

function endWhenIdle(): void {
  let usedAt = Date.now();
  let reportedAt = usedAt;
  const isIdle = (): boolean =>
    Date.now() - usedAt >= sharedIdleMinutes * 60_000;
  function noteUse(): void {
    // After the computer has slept, a touch can come before the timer.
    if (isIdle()) {
      endSession();
    } else {
      usedAt = Date.now();
    }
  }
  for (const name of signsOfUse) {
    window.addEventListener(name, noteUse, {capture: true, passive: true});
  }
  setInterval(() => {
    if (isIdle()) {
      endSession();
    } else if (usedAt > reportedAt && readCredentials()) {
      // The server ends idle sessions too, and reading or typing sends it nothing.
      reportedAt = usedAt;
      call(accountApi.me, {}, {orgId: undefined}).catch(() => undefined);
    }
  }, checkEveryMs);
}

/** Call it before anything of the session is stored. It lasts as long as the page. */
export function beginSharedComputerSession(): void {
  storeInMemory();
  keepFilesInMemory();
  endWhenIdle();
  window.addEventListener('pagehide', endSession);
  void vaults.open('outbox').then(outbox =>
    window.addEventListener('beforeunload', event => {
      if (readCredentials() && outbox?.keys().length) {
        event.preventDefault();
      }
    }),
  );
}
