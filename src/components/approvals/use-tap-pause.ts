import {useSyncExternalStore} from 'react';
import {createEmitter} from '../../services/emitter';

const doubleTapMs = 400;

const changes = createEmitter();
let paused = false;

function setPaused(value: boolean): void {
  paused = value;
  changes.emit();
}

function pause(): void {
  setPaused(true);
  setTimeout(() => setPaused(false), doubleTapMs);
}

/**
 * Shared by every row. An approved row leaves at once and the next one takes
 * its place, where the second half of a double tap would approve it too.
 */
export function useTapPause(): [paused: boolean, pause: () => void] {
  return [useSyncExternalStore(changes.on, () => paused), pause];
}
