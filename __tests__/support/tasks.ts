import type {InputOf} from '../../contract/endpoint.ts';
import {taskApi, type Task} from '../../contract/tasks.ts';
import type {Client} from './client.ts';

type Filters = InputOf<typeof taskApi.list>;

/** Every page of a list. */
export async function tasksOf(client: Client, filters: Filters = {}) {
  const tasks: Task[] = [];
  let cursor: string | undefined;
  do {
    const page = await client.call(taskApi.list, {...filters, cursor});
    tasks.push(...page.items);
    cursor = page.next_cursor ?? undefined;
  } while (cursor);
  return tasks;
}

export async function titlesOf(client: Client, filters?: Filters) {
  return (await tasksOf(client, filters)).map(task => task.title);
}
