import type {Change, Topic} from '../../../contract/events.ts';
import {createEmitter, type Unsubscribe} from '../../services/emitter';

/** Something fetched from the server, and how to fetch it again. */
export interface Source {
  key: string;
  topics: readonly Topic[];
  /** Resolves to whether it succeeded, and never rejects. */
  fetch(): Promise<boolean>;
}

/** A screen that returns after this long asks again, though told of nothing. */
const freshForMs = 60_000;
/** Changes that arrive within this time of each other cause one fetch. */
const burstMs = 150;

const fetched = new Map<string, {topics: readonly Topic[]; at: number}>();
const running = new Map<string, Promise<void>>();
const watched = new Set<Source>();
let timer: ReturnType<typeof setTimeout> | undefined;

/** `own` marks a write of the user's that the server has just accepted. */
type Heard = Change & {own?: boolean};

/** Every change heard of. None means that anything may have changed. */
export const changes = createEmitter<Heard | undefined>();

function isFresh(key: string): boolean {
  return Date.now() - (fetched.get(key)?.at ?? 0) < freshForMs;
}

function fetchOutdated(): void {
  clearTimeout(timer);
  timer = undefined;
  for (const source of watched) {
    if (!fetched.has(source.key) && !running.has(source.key)) {
      void fetchNow(source);
    }
  }
}

function fetchOutdatedSoon(): void {
  timer ??= setTimeout(fetchOutdated, burstMs);
}

/** Runs one job at a time for a key, so that replies cannot overtake. */
export function inTurn(key: string, job: () => Promise<void>): Promise<void> {
  const turn = (running.get(key)?.then(job) ?? job()).finally(() => {
    if (running.get(key) === turn) {
      running.delete(key);
    }
    if (!fetched.has(key)) {
      fetchOutdatedSoon();
    }
  });
  running.set(key, turn);
  return turn;
}

let held: Promise<void> | undefined;

/** Makes fetches wait for something that would only outdate their replies. */
export function holdFetches(until: Promise<void>): void {
  const hold = until.finally(() => {
    held = held === hold ? undefined : held;
  });
  held = hold;
}

export function fetchNow(source: Source): Promise<void> {
  return inTurn(source.key, async () => {
    if (held) {
      await held;
    }
    // Noted first: a change during the request must outdate its reply.
    const note = {topics: source.topics, at: Date.now()};
    fetched.set(source.key, note);
    if (!(await source.fetch())) {
      note.at = 0;
    }
  });
}

/** Resolves once what is being fetched now has arrived or failed. */
export async function whenFetched(): Promise<void> {
  await Promise.allSettled(running.values());
}

export function fetchUnlessFresh(source: Source): void {
  if (!isFresh(source.key) && !running.has(source.key)) {
    void fetchNow(source);
  }
}

/** Keeps a source current for as long as it is on screen. */
export function watch(source: Source): Unsubscribe {
  watched.add(source);
  // From a timer, so that the screen is painted before the request is built.
  const asking = setTimeout(() => fetchUnlessFresh(source));
  return () => {
    clearTimeout(asking);
    watched.delete(source);
  };
}

/** Makes the sources with such keys be fetched when they are next on screen. */
export function outdate(isMeant: (key: string) => boolean): void {
  [...fetched.keys()].filter(isMeant).forEach(key => fetched.delete(key));
}

/** Outdates what depends on a change, or everything when given none. */
export function announceChange(change?: Heard): void {
  for (const [key, {topics}] of fetched) {
    if (!change || topics.some(topic => change.topics.includes(topic))) {
      fetched.delete(key);
    }
  }
  changes.emit(change);
  fetchOutdatedSoon();
}

/** The user is looking at the result of their own write, so it does not wait. */
export function announceOwnChange(
  topics: readonly Topic[],
  {accepted}: {accepted: boolean},
): void {
  announceChange({topics: [...topics], own: accepted});
  fetchOutdated();
}
