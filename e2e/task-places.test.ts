import assert from 'node:assert/strict';
import {test} from 'node:test';
import {tasksOf} from '../__tests__/support/tasks.ts';
import {projectApi} from '../contract/projects.ts';
import {taskApi} from '../contract/tasks.ts';
import {startApp} from './support/index.ts';
import {button, fromMenu, text, untilEqual} from './support/tasks.ts';

const app = await startApp();
const org = await app.server.organisation();

const ways = {
  async 'Quick task'(page) {
    await page.getByRole('textbox', {name: 'Title'}).fill('Oil the press');
    await page.keyboard.press('Enter');
  },
  async Assistant(page) {
    await page.getByRole('textbox', {name: 'Note'}).fill('oil the press');
    await button(page, 'Suggest a task').click();
    await button(page, 'Use the suggestion').click();
    await button(page, 'Create task').click();
  },
};

for (const [way, create] of Object.entries(ways)) {
  test(`${way} keeps the project and the calendar day that it was started in`, async () => {
    const person = await org.join({roles: ['manager']});
    const {id} = await person.call(projectApi.create, {name: 'Yard'});
    const page = await app.open(
      person,
      `/tasks?view=calendar&project_id=${id}`,
    );
    await button(page, 'Add task').click();
    await page.getByRole('button', {name: new RegExp(way, 'i')}).click();
    await create(page);
    await untilEqual(
      async () =>
        (await tasksOf(person)).map(task => [task.project_id, !!task.due_at]),
      [[id, true]],
    );
  });
}

test('a subtask in a closed project is refused in its form, and can go without the project', async () => {
  const person = await org.join({roles: ['manager']});
  const project = await person.call(projectApi.create, {name: 'Yard'});
  const {id} = await person.call(taskApi.create, {
    title: 'Crane',
    project_id: project.id,
  });
  await person.call(projectApi.update, {id: project.id, status: 'closed'});
  const page = await app.open(person, `/tasks/${id}`);
  await fromMenu(page, 'Add subtask');
  await page.getByRole('textbox', {name: 'Title'}).fill('Rope');
  await button(page, 'Project: Yard').waitFor();
  await button(page, 'Create task').click();
  await text(page, /^This project is closed/).waitFor();
  assert.equal(await text(page, 'Task created').count(), 0);
  await button(page, 'Project: Yard').click();
  await button(page, 'Clear').click();
  await button(page, 'Create task').click();
  await untilEqual(
    async () => (await tasksOf(person, {parent_id: id})).length,
    1,
  );
});
