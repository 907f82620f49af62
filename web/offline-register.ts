import {store} from '../src/store';
import {whenFetched} from '../src/store/api';
import {follow} from '../src/store/follow';
import {selectOrgId} from '../src/store/session';

/** Storing the rest of the app must not hold up the first screen. */
const headStartMs = 1500;

async function register(): Promise<void> {
  await store.dispatch(whenFetched());
  // Absent on plain HTTP, and refused in some private windows.
  navigator.serviceWorker
    ?.register('/service-worker.js')
    .catch(() => undefined);
}

follow(store, selectOrgId, () => void setTimeout(register, headStartMs));
