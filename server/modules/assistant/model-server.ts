import * as z from 'zod';
import {
  assistantTimeoutMs,
  type Suggestion,
} from '../../../contract/assistant.ts';
import {instantAt, wallClock} from '../../../contract/dates.ts';
import {date, time} from '../../../contract/fields.ts';
import {newTask} from '../../../contract/tasks.ts';
import {defaultDueTime} from '../../../contract/tasks-dates.ts';
import type {Reader} from './read-due.ts';

const modelReply = newTask
  .pick({title: true, description: true, priority: true})
  .required()
  .extend({due_date: date.nullable(), due_time: time.nullable()});

const completion = z.object({
  choices: z.tuple([z.object({message: z.object({content: z.string()})})]),
});

// llama.cpp turns the schema into a grammar, which has no room for long
// length limits or for "\d". The reply is checked in full afterwards.
const grammar = z.toJSONSchema(
  z.object({
    title: z.string(),
    description: z.string(),
    priority: z.literal([1, 2, 3, 4]),
    due_date: z
      .string()
      .regex(/^[0-9]{4}-[0-9]{2}-[0-9]{2}$/)
      .nullable(),
    due_time: z
      .string()
      .regex(/^[0-9]{2}:[0-9]{2}$/)
      .nullable(),
  }),
);

function instructions({now, timeZone}: Reader): string {
  const clock = wallClock(now, timeZone);
  const weekday = now.toLocaleDateString('en', {weekday: 'long', timeZone});
  return [
    "Turn the user's note into one work task, as JSON, in the note's own language.",
    'title: a short instruction. description: the details that the note gives.',
    'priority: 1 urgent, 2 important, 3 normal, 4 can wait.',
    'due_date (YYYY-MM-DD) and due_time (HH:mm): null unless the note names them.',
    `It is now ${weekday}, ${clock.date}, ${clock.time}.`,
  ].join('\n');
}

/** Asks the operator's own model server, through llama.cpp's chat API. */
export async function askModel(
  serverUrl: string,
  note: string,
  reader: Reader,
): Promise<Suggestion> {
  const response = await fetch(
    `${serverUrl.replace(/(\/v1)?\/?$/, '')}/v1/chat/completions`,
    {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      // A redirect could take the note to somebody else's server.
      redirect: 'error',
      // A little before the app gives up, so that it hears why.
      signal: AbortSignal.timeout(assistantTimeoutMs - 500),
      body: JSON.stringify({
        messages: [
          {role: 'system', content: instructions(reader)},
          {role: 'user', content: note},
        ],
        temperature: 0,
        max_tokens: 1000,
        response_format: {
          type: 'json_schema',
          json_schema: {name: 'task', schema: grammar},
        },
      }),
    },
  );
  const [{message}] = completion.parse(await response.json()).choices;
  const {due_date, due_time, ...task} = modelReply.parse(
    JSON.parse(message.content),
  );
  return {
    ...task,
    due_at:
      due_date &&
      instantAt(due_date, due_time ?? defaultDueTime, reader.timeZone),
  };
}
