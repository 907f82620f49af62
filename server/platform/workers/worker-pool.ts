import {Worker} from 'node:worker_threads';
import {faultCode} from '../db/faults.ts';
import {Refusal, tooLarge} from '../http/refusal.ts';
import type {Answer, ReportProgress, Request, Tasks} from './messages.ts';

const threadsPerPool = 2;
const keptIdleMs = 5000;
/** A thread that grew by more ends at once, to make room for the next heavy work. */
const maxIdleBytes = 80 * 1024 * 1024;
const maxSilenceMs = 120_000;
const maxHeapMb = 1024;
/** The heap limit does not count buffers, where an inflated stream lands. */
const maxGrowthBytes = 1536 * 1024 * 1024;

const tooHeavy = tooLarge({
  en: 'The file takes too much memory or time to read. Split it into smaller files.',
  tr: 'Dosyayı okumak çok fazla bellek ya da süre gerektiriyor. Daha küçük dosyalara bölün.',
});

export type RunTask<Known extends Tasks> = <Name extends keyof Known & string>(
  task: Name,
  input: Parameters<Known[Name]>[0],
  onProgress?: ReportProgress,
) => Promise<Awaited<ReturnType<Known[Name]>>>;

function spawn(name: string, beside: string): Worker {
  const options = {resourceLimits: {maxOldGenerationSizeMb: maxHeapMb}};
  if (!beside.endsWith('.ts')) {
    return new Worker(new URL(`${name}.worker.js`, beside), options);
  }
  // Run from source, a thread does not inherit tsx's loader.
  const [loader, entry] = [
    import.meta.resolve('tsx/esm/api'),
    new URL(`${name}.worker.ts`, beside).href,
  ].map(address => JSON.stringify(address));
  return new Worker(
    `import(${loader}).then(tsx => (tsx.register(), import(${entry})))`,
    {...options, eval: true, execArgv: []},
  );
}

function ask(
  worker: Worker,
  request: Request,
  onProgress?: ReportProgress,
): Promise<Exclude<Answer, {kind: 'progress'}>> {
  const ceiling = process.memoryUsage.rss() + maxGrowthBytes;
  let heardAt = performance.now();
  return new Promise((resolve, reject) => {
    const watch = setInterval(() => {
      const silent = performance.now() - heardAt > maxSilenceMs;
      if (silent || process.memoryUsage.rss() > ceiling) {
        fail(tooHeavy);
      }
    }, 100);
    function stopListening(): void {
      clearInterval(watch);
      worker.off('message', hear).off('error', fail);
    }
    function fail(error: unknown): void {
      stopListening();
      void worker.terminate();
      reject(
        faultCode(error) === 'ERR_WORKER_OUT_OF_MEMORY' ? tooHeavy : error,
      );
    }
    function hear(answer: Answer): void {
      heardAt = performance.now();
      if (answer.kind === 'progress') {
        onProgress?.(answer.fraction);
      } else {
        stopListening();
        resolve(answer);
      }
    }
    worker.on('message', hear).on('error', fail).postMessage(request);
  });
}

/**
 * Runs the tasks of `<name>.worker.ts` off the thread that answers requests.
 * `beside` is the `import.meta.url` of a module in the worker's folder.
 * Threads end when idle, which gives their memory back.
 */
export function workerPool<Known extends Tasks>(
  name: string,
  beside: string,
): RunTask<Known> {
  const idle = new Map<Worker, NodeJS.Timeout>();
  const waiting: (() => void)[] = [];
  let busy = 0;

  function take(): Worker {
    for (const [worker, timer] of idle) {
      clearTimeout(timer);
      idle.delete(worker);
      return worker;
    }
    const worker = spawn(name, beside);
    worker.unref();
    return worker.on('error', () => idle.delete(worker));
  }

  function rest(worker: Worker): void {
    const timer = setTimeout(() => {
      idle.delete(worker);
      void worker.terminate();
    }, keptIdleMs);
    idle.set(worker, timer.unref());
  }

  return async (task, input, onProgress) => {
    while (busy >= threadsPerPool) {
      await new Promise<void>(resolve => waiting.push(resolve));
    }
    busy += 1;
    try {
      const worker = take();
      const before = process.memoryUsage.rss();
      const answer = await ask(worker, {task, input}, onProgress);
      if (process.memoryUsage.rss() - before > maxIdleBytes) {
        await worker.terminate();
      } else {
        rest(worker);
      }
      if (answer.kind === 'refusal') {
        throw new Refusal(answer.status, answer.code, answer.phrase);
      }
      return answer.result as never;
    } finally {
      busy -= 1;
      waiting.shift()?.();
    }
  };
}
