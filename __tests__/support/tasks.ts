import assert from 'node:assert/strict';
import type {InputOf} from '../../contract/endpoint.ts';
import {homeApi} from '../../contract/home.ts';
import {taskApi, taskStatuses, type Task} from '../../contract/tasks.ts';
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

/** Home's counts are stored apart from the lists that they must equal. */
export async function assertCountsMatchLists(client: Client) {
  const home = await client.call(homeApi.get, {team: true});
  for (const [scope, overview] of [
    ['mine', home],
    ['team', home.team_tasks],
  ] as const) {
    const tasks = await tasksOf(client, {scope});
    assert.deepEqual(
      taskStatuses.map(status => overview?.task_counts[status] ?? 0),
      taskStatuses.map(
        status => tasks.filter(task => task.status === status).length,
      ),
    );
  }
}
