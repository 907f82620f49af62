import type {Change, Topic} from '../../../contract/events.ts';
import {createEmitter} from '../../services/emitter';

/** Changes that arrive within this time of each other cause one request. */
const burstMs = 150;

/** `own` marks a write of the user's that the server has just accepted. */
export type HeardChange = Change & {own?: boolean};

/** Each burst of changes. Undefined means that anything may have changed. */
export const changes = createEmitter<(HeardChange | undefined)[]>();

const burst: (HeardChange | undefined)[] = [];
let timer: ReturnType<typeof setTimeout> | undefined;

function endBurst(): void {
  clearTimeout(timer);
  timer = undefined;
  changes.emit(burst.splice(0));
}

/** Has whatever depends on a change fetched again, or everything if given none. */
export function announceChange(change?: HeardChange): void {
  burst.push(change);
  timer ??= setTimeout(endBurst, burstMs);
}

/** The user is looking at the result of their own write, so it does not wait. */
export function announceOwnChange(
  topics: readonly Topic[],
  {accepted}: {accepted: boolean},
): void {
  burst.push({topics: [...topics], own: accepted});
  endBurst();
}
