import assert from 'node:assert/strict';
import {test} from 'node:test';
import {taskApi} from '../contract/tasks.ts';
import {freePort} from '../scripts/free-port.ts';
import {eventually} from '../__tests__/support/eventually.ts';
import {assertAccessible, startApp} from './support/index.ts';

const app = await startApp();
const org = await app.server.organisation();

async function ask(person, note) {
  const page = await app.open(person, '/tasks/assistant', {language: 'en'});
  await page.getByRole('textbox', {name: 'Note'}).fill(note);
  await page.getByRole('button', {name: 'Suggest a task'}).click();
  return page;
}

test('a note becomes a suggestion that is edited and accepted into the form', async () => {
  const person = await org.join();
  const page = await ask(person, 'replace the seal tomorrow, urgent');
  const title = page.getByRole('textbox', {name: 'Title'});
  assert.equal(await title.inputValue(), 'Replace the seal');
  await page.getByText('The date was read from “tomorrow”.').waitFor();
  await assertAccessible(page);
  await title.fill('Replace the pump seal');
  await page.getByRole('button', {name: 'Use the suggestion'}).click();
  await page
    .getByRole('button', {name: /^(Save|Add task|Create task)$/})
    .click();
  await eventually(async () => {
    const [task] = (await person.call(taskApi.list)).items;
    assert.deepEqual(
      [task.title, task.priority, task.due_at > task.created_at],
      ['Replace the pump seal', 1, true],
    );
  });
});

test('when the model server is down, the manual form keeps the note', async () => {
  app.server.services.settings.assistantUrl = `http://127.0.0.1:${await freePort()}`;
  const page = await ask(await org.join(), 'Check the boiler');
  await page.getByText('Assistant unavailable').waitFor();
  await page.getByRole('button', {name: 'Fill in the form myself'}).click();
  assert.equal(
    await page.getByRole('textbox', {name: 'Description'}).inputValue(),
    'Check the boiler',
  );
});
