import {store} from '../src/store';
import {follow} from '../src/store/follow';
import {selectOrgId} from '../src/store/session';

/** The worker downloads the whole app, so the first screen loads before it. */
const delayMs = 2000;

function register(): void {
  // Browsers have no service workers on plain HTTP or in some private windows.
  navigator.serviceWorker
    ?.register('/service-worker.js')
    .catch(() => undefined);
}

follow(store, selectOrgId, () => void setTimeout(register, delayMs));
