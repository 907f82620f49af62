import {Refusal} from './http/refusal.ts';

/** Whose work it is: a person, an address or an organisation. */
export interface Owner {
  id: string | symbol;
  /** True once nobody waits for the answer, so the work need not start. */
  hasLeft?(): boolean;
}

interface Limits {
  atOnce: number;
  /** How many of those places go only to an owner who has none. */
  reserved?: number;
  maxWaitMs: number;
}

export type FairQueue = <Result>(
  owner: Owner,
  work: () => Promise<Result>,
) => Promise<Result>;

interface Line {
  running: number;
  waiting: Set<() => void>;
}

const busy = new Refusal(503, 'unavailable', {
  en: 'The server is busy just now, so nothing was done. Try again shortly.',
  tr: 'Sunucu şu anda yoğun olduğu için işlem yapılmadı. Birazdan yeniden deneyin.',
});

/** Only the log could show it, and a status below 500 keeps it out of there. */
const abandoned = new Refusal(408, 'unavailable', busy.phrase);

/** Owners take turns, so that one with much work does not hold up the others. */
export function fairQueue({
  atOnce,
  reserved = 0,
  maxWaitMs,
}: Limits): FairQueue {
  // In the order of their turns.
  const lines = new Map<Owner['id'], Line>();
  let free = atOnce;

  function startNext(): void {
    for (const line of lines.values()) {
      const [start] = line.waiting;
      if (free === 0) {
        return;
      }
      if (start && (line.running === 0 || free > reserved)) {
        line.waiting.delete(start);
        line.running += 1;
        free -= 1;
        start();
      }
    }
  }

  function turnIn(line: Line): Promise<void> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        line.waiting.delete(start);
        reject(busy);
      }, maxWaitMs);
      function start(): void {
        clearTimeout(timer);
        resolve();
      }
      line.waiting.add(start);
      startNext();
    });
  }

  return async (owner, work) => {
    const line = lines.get(owner.id) ?? {running: 0, waiting: new Set()};
    lines.set(owner.id, line);
    let started = false;
    try {
      await turnIn(line);
      started = true;
      if (owner.hasLeft?.()) {
        throw abandoned;
      }
      return await work();
    } finally {
      if (started) {
        line.running -= 1;
        free += 1;
        lines.delete(owner.id);
        lines.set(owner.id, line);
      }
      if (line.running + line.waiting.size === 0) {
        lines.delete(owner.id);
      }
      startNext();
    }
  };
}
