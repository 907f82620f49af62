import * as z from 'zod';
import {
  assistantTimeoutMs,
  type Suggestion,
} from '../../../contract/assistant.ts';
import {instantAt, wallClock} from '../../../contract/dates.ts';
import {date, time} from '../../../contract/fields.ts';
import {newTask} from '../../../contract/tasks.ts';
import {defaultDueTime} from '../../../contract/tasks-dates.ts';
import {faultCode} from '../../platform/db/faults.ts';
import type {Settings} from '../../platform/settings.ts';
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

class ModelRefusal extends Error {}

const adviceByStatus: Record<number, string> = {
  400: 'Check that ASSISTANT_MODEL names one of its models.',
  401: 'Check ASSISTANT_KEY.',
  403: 'Check ASSISTANT_KEY.',
  404: 'Check ASSISTANT_URL and ASSISTANT_MODEL.',
  503: 'It may still be loading the model.',
};

/** For the log. Other errors' own messages are left out, since they can quote the note. */
export function whyItFailed(error: Error): string {
  if (error instanceof ModelRefusal) {
    return error.message;
  }
  if (error.name === 'TimeoutError') {
    return 'It did not answer in time.';
  }
  return error instanceof TypeError
    ? `It cannot be reached at ASSISTANT_URL (${faultCode(error.cause) || 'no connection'}).`
    : 'Its reply was not a task in the form asked for.';
}

/** Asks the operator's own model server, through the chat API of llama.cpp and Ollama. */
export async function askModel(
  {assistantUrl = '', assistantModel, assistantKey}: Settings,
  note: string,
  reader: Reader,
): Promise<Suggestion> {
  const response = await fetch(
    `${assistantUrl.replace(/(\/v1)?\/?$/, '')}/v1/chat/completions`,
    {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(assistantKey && {authorization: `Bearer ${assistantKey}`}),
      },
      // A redirect could take the note to somebody else's server.
      redirect: 'error',
      // A little before the app gives up, so that it hears why.
      signal: AbortSignal.timeout(assistantTimeoutMs - 500),
      body: JSON.stringify({
        model: assistantModel,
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
  if (!response.ok) {
    await response.body?.cancel();
    throw new ModelRefusal(
      `It answered ${response.status}. ${adviceByStatus[response.status] ?? 'See its own log.'}`,
    );
  }
  const [{message}] = completion.parse(await response.json()).choices;
  const {due_date, due_time, ...task} = modelReply.parse(
    JSON.parse(message.content),
  );
  return {
    ...task,
    due_words: null,
    due_at:
      due_date &&
      instantAt(due_date, due_time ?? defaultDueTime, reader.timeZone),
  };
}
