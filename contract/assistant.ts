import * as z from 'zod';
import {endpoint} from './endpoint.ts';
import {requiredText} from './fields.ts';
import {task} from './tasks.ts';

const suggestion = task
  .pick({
    title: true,
    description: true,
    due_at: true,
    priority: true,
  })
  .extend({
    /** The words of the note that gave the date. Null from a model server. */
    due_words: z.string().nullable(),
  });

export type Suggestion = z.output<typeof suggestion>;

export const assistantTimeoutMs = 15_000;

export const assistantApi = {
  suggest: endpoint({
    method: 'POST',
    path: '/assistant/suggest',
    summary:
      'Turn a note into a suggested task, on this server or its own model server',
    access: 'member',
    input: z.object({note: requiredText(2000)}),
    reply: suggestion,
    topics: [],
  }),
};
