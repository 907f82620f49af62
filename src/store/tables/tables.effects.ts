import {sessionVault} from '../../services/credentials';
import {isMemberOf} from '../session/session.reducer';
import type {AppThunk} from '../store';
import {type RowChange, rowsChanged} from './tables.reducer';
import {keyOf, readRow, writeRow} from './tables.storage';

/** A counter that orders fetches and changes. The time of day can go back. */
let clock = 0;
/** For each row, the count at which its present state was known to be true. */
const knownAt = new Map<string, number>();

export function tick(): number {
  clock += 1;
  return clock;
}

/**
 * Writes changes to the device and returns those that were written. A reply
 * never replaces a row that changed after its request was sent.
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
      // Removals are ignored, since the other tab may only have needed room.
      if (key && readRow(key)?.row && outsideKeys.add(key).size === 1) {
        setTimeout(
          () => dispatch(rowsChanged({changes: takeOutsideChanges()})),
          50,
        );
      }
    });
  };
}
