import {backoffMs} from '../../services/backoff';
import {exclusively} from '../../services/lock';
import type {AppThunk} from '../store';
import {deliverNext, type Outcome} from './outbox.delivery';
import type {Lane} from './outbox.entry';

const longestWaitMs = 60_000;

interface LaneState {
  sending: boolean;
  /** Something was queued while it was sending, so it must look again. */
  woken: boolean;
  failures: number;
  wait?: ReturnType<typeof setTimeout>;
}

const lanes: Record<Lane, LaneState> = {
  writes: {sending: false, woken: false, failures: 0},
  uploads: {sending: false, woken: false, failures: 0},
};

function advance(name: Lane): AppThunk<Promise<void>> {
  return async dispatch => {
    const lane = lanes[name];
    lane.woken = lane.sending;
    if (lane.sending || lane.wait) {
      return;
    }
    lane.sending = true;
    const outcome = await exclusively(`outbox-${name}`, () =>
      dispatch(deliverNext(name)),
    ).catch((): Outcome => 'try-later');
    lane.sending = false;
    if (outcome === 'try-later') {
      lane.wait = setTimeout(
        () => {
          lane.wait = undefined;
          void dispatch(advance(name));
        },
        backoffMs(lane.failures++, longestWaitMs),
      );
      // A failing upload no longer holds up the other lane.
      dispatch(sendWaiting());
    } else if (outcome === 'moved-on') {
      lane.failures = 0;
      dispatch(sendWaiting());
    } else if (lane.woken) {
      void dispatch(advance(name));
    }
  };
}

/** Sends what waits, in any lane that is not backing off. */
function sendWaiting(): AppThunk {
  return dispatch => {
    void dispatch(advance('writes'));
    void dispatch(advance('uploads'));
  };
}

/** Cuts the back-off short, when there is reason to think it will work now. */
export function sendNow(): AppThunk {
  return dispatch => {
    for (const lane of Object.values(lanes)) {
      clearTimeout(lane.wait);
      lane.wait = undefined;
    }
    dispatch(sendWaiting());
  };
}
