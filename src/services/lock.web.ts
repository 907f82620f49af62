import type * as phone from './lock.ts';

// Browsers offer locks only over HTTPS and on localhost. Elsewhere a job may
// run twice, which the server's idempotent writes and refreshes allow.
export const exclusively: typeof phone.exclusively = async (name, job) =>
  'locks' in navigator ? await navigator.locks.request(name, job) : job();
