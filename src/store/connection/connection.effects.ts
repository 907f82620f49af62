import {AppState} from 'react-native';
import {accountApi} from '../../../contract/accounts.ts';
import type {Change} from '../../../contract/events.ts';
import {backoffMs} from '../../services/backoff';
import {watchNetwork} from '../../services/connectivity';
import type {Unsubscribe} from '../../services/emitter';
import {exchange} from '../../services/http';
import {reachability} from '../../services/reachability';
import {isSocketOpen, onSocket, openSocket} from '../../services/socket';
import {announceChange, changes} from '../api/freshness';
import {invalidate, pauseFetches} from '../api/reads.api';
import {type AppStore, follow} from '../follow';
import {followProfile} from '../session/profile.effects';
import {selectOrgId, selectSignInId} from '../session/session.selectors';
import {onlineChanged} from './connection.reducer';

const longestProbeWaitMs = 15_000;
const longestPauseMs = 1000;

/** Its outcome reaches `reachability`, like that of any request. */
function probe(): void {
  exchange(accountApi.health, {}).catch(() => undefined);
}

/**
 * Probes the server until it answers. The back-off outlasts a short spell
 * online, or one request that always fails would be repeated every second.
 */
function probeWhileOffline(): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  const schedule = (): void => {
    timer = setTimeout(
      () => {
        probe();
        schedule();
      },
      backoffMs(failures++, longestProbeWaitMs),
    );
  };
  const stop = reachability.on(reachable => {
    clearTimeout(timer);
    if (reachable) {
      timer = setTimeout(() => (failures = 0), longestProbeWaitMs);
    } else {
      schedule();
    }
  });
  return () => {
    stop();
    clearTimeout(timer);
  };
}

function watchServer(address: string): Unsubscribe {
  const stops = [
    probeWhileOffline(),
    watchNetwork(`${address}/api/health`, connected => {
      // A server on this machine or network may answer all the same.
      if (!connected || !reachability.get()) {
        probe();
      }
    }),
  ];
  return () => stops.forEach(stop => stop());
}

/** Resolves once the socket has connected, has failed, or is taking long. */
function whenSocketSettles(): Promise<void> {
  return new Promise(resolve => {
    const end = (): void => {
      clearTimeout(timer);
      stops.forEach(stop => stop());
      resolve();
    };
    const timer = setTimeout(end, longestPauseMs);
    const stops = ['connect', 'connect_error'].map(name => onSocket(name, end));
  });
}

/** Keeps an organisation's socket open until the result is called. */
function keepSocketOpen(orgId: string): Unsubscribe {
  // What is fetched before the socket listens would have to be fetched again.
  let isPaused = true;
  pauseFetches(whenSocketSettles().then(() => (isPaused = false)));
  let close = openSocket(orgId);
  const stops = [
    onSocket('connect', () => {
      reachability.report(true);
      // After a gap, nobody knows what was missed.
      if (!isPaused) {
        announceChange();
      }
    }),
    // Skips the socket's back-off when the server is back.
    reachability.on(reachable => {
      if (reachable && !isSocketOpen(orgId)) {
        close();
        close = openSocket(orgId);
      }
    }),
    () => close(),
  ];
  return () => stops.forEach(stop => stop());
}

export function watchConnection(store: AppStore): void {
  follow(store, state => state.session.serverAddress, watchServer);
  follow(store, selectOrgId, keepSocketOpen);
  follow(store, selectSignInId, id => store.dispatch(followProfile(id)));

  changes.on(burst => {
    const topics = burst.flatMap(change => change?.topics ?? []);
    store.dispatch(invalidate(burst.includes(undefined) ? undefined : topics));
  });
  onSocket<Change>('changed', change => announceChange(change));
  onSocket('disconnect', probe);
  reachability.on(reachable => {
    store.dispatch(onlineChanged(reachable));
    if (reachable) {
      announceChange();
    }
  });
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      announceChange();
    }
  });
}
