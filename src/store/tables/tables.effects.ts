import {sessionVault} from '../../services/credentials';
import {isMemberOf} from '../session/session.reducer';
import type {AppThunk} from '../store';
import {inSlices} from './in-slices';
import {inShelfOrder} from './rows';
import {
  restRead,
  type RowChange,
  rowsChanged,
  type Stored,
} from './tables.reducer';
import {keyOf, readRow, readRows, rowKeys, writeRow} from './tables.storage';

let clock = 0;
/** The moment that each row's present state was known to be true. */
const knownAt = new Map<string, number>();

export function tick(): number {
  clock += 1;
  return clock;
}

/**
 * Writes changes to the device and returns those that count. What was asked
 * for at one moment never replaces what became known after it.
 */
export function storeRows(
  changes: RowChange[],
  asOf = tick(),
): AppThunk<RowChange[]> {
  return (_, getState) => {
    const newer = changes.filter(
      change =>
        isMemberOf(getState().session, change.orgId) &&
        (knownAt.get(keyOf(change)) ?? 0) <= asOf,
    );
    for (const change of newer) {
      knownAt.set(keyOf(change), asOf);
      writeRow(change);
    }
    return newer;
  };
}

export function changeRows(changes: RowChange[], asOf?: number): AppThunk {
  return dispatch => {
    if (changes.length > 0) {
      dispatch(rowsChanged({changes: dispatch(storeRows(changes, asOf))}));
    }
  };
}

/** `changeRows` for a fetch's many rows. It stops if the session ends. */
export function takeFetched(
  changes: RowChange[],
  asOf: number,
): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const {signInId} = getState().session;
    return inSlices(changes, some => {
      if (getState().session.signInId === signInId) {
        dispatch(changeRows(some, asOf));
      }
    });
  };
}

function readRest(orgId: string, unread: Stored): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isWanted = (): boolean => getState().tables.unread === unread;
    await inSlices(inShelfOrder(rowKeys(orgId)), keys => {
      if (isWanted()) {
        dispatch(rowsChanged({changes: readRows(keys)}));
      }
    });
    if (isWanted()) {
      dispatch(restRead());
    }
  };
}

const readings = new WeakMap<Stored, Promise<void>>();

/** Resolves once the store has every row that the device holds. */
export function readStoredRows(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const {orgId, unread} = getState().tables;
    if (orgId && unread) {
      const reading = readings.get(unread) ?? dispatch(readRest(orgId, unread));
      readings.set(unread, reading);
      await reading;
    }
  };
}

let outsideKeys = new Set<string>();

/** The rows that other browser tabs have written since this was last called. */
export function takeOutsideChanges(): RowChange[] {
  const changes = [...outsideKeys].flatMap(key => readRow(key) ?? []);
  changes.forEach(change => knownAt.set(keyOf(change), tick()));
  outsideKeys = new Set();
  return changes;
}

export function followOtherTabs(): AppThunk {
  return dispatch => {
    sessionVault()?.onOutsideChange(key => {
      // A missing row may only have been evicted; a refetch will tell.
      if (key && readRow(key)?.row && outsideKeys.add(key).size === 1) {
        setTimeout(
          () => dispatch(rowsChanged({changes: takeOutsideChanges()})),
          50,
        );
      }
    });
  };
}
