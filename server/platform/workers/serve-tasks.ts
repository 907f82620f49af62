import {parentPort} from 'node:worker_threads';
import {Refusal} from '../http/refusal.ts';
import type {Answer, Request, Tasks} from './messages.ts';

function answer(message: Answer): void {
  parentPort?.postMessage(message);
}

/** The body of a `*.worker.ts`. Any error but a refusal ends the thread. */
export function serveTasks(tasks: Tasks): void {
  parentPort?.on('message', async ({task, input}: Request) => {
    try {
      const result = await tasks[task]?.(input as never, fraction =>
        answer({kind: 'progress', fraction}),
      );
      answer({kind: 'result', result});
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      const {status, code, phrase} = error;
      answer({kind: 'refusal', status, code, phrase});
    }
  });
}
