import {setMaxListeners} from 'node:events';
import {setTimeout as pause} from 'node:timers/promises';
import type {Services} from './context.ts';

/**
 * Work that runs at start and then repeatedly, on every node. It claims what
 * it does in a transaction, and catches up on any time the server was off.
 */
export interface Job {
  name: string;
  everyMs: number;
  run(services: Services): Promise<void>;
}

export const hourly = 3_600_000;

export function allJobs(services: Services): Job[] {
  return services.modules.flatMap(module => module.jobs ?? []);
}

/** Gives the function that stops the jobs and waits for the running ones. */
export function startJobs(services: Services): () => Promise<void> {
  const stopping = new AbortController();
  const {signal} = stopping;
  const jobs = allJobs(services);
  setMaxListeners(jobs.length, signal);
  const loops = jobs.map(async job => {
    while (!signal.aborted) {
      await job
        .run(services)
        .catch(err => services.log.error({err, job: job.name}, 'Job failed'));
      await pause(job.everyMs, undefined, {signal}).catch(() => undefined);
    }
  });
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}
