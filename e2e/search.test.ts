import {test} from 'node:test';
import {taskLogApi} from '../contract/tasks-log.ts';
import {taskApi} from '../contract/tasks.ts';
import {assertAccessible, screenshot, startApp} from './support/index.ts';

const app = await startApp();

test('a serial number in a log is found from Home, and again with no signal', async () => {
  const {employee} = await (await app.server.organisation()).team();
  const {id: task_id} = await employee.call(taskApi.create, {
    title: 'Replace the pump',
    description:
      'Ask at the gate: 0532 123 45 67. Manual: www.example.com/pump',
    labels: ['Warranty'],
  });
  await employee.call(taskLogApi.addActivity, {
    task_id,
    body: 'The old unit is SN-44710-B',
  });
  const page = await app.open(employee, '/');
  const button = (name: string | RegExp) => page.getByRole('button', {name});
  await button('Search everywhere').click();
  await page.getByRole('searchbox').fill('sn44710');
  await page.getByText('Log: The old unit is SN-44710-B').waitFor();
  await assertAccessible(page);
  await screenshot(page, 'search');
  await button(/Log: The old unit/).click();
  await page.getByRole('link', {name: '0532 123 45 67'}).waitFor();
  await page.getByRole('link', {name: 'www.example.com/pump'}).waitFor();
  await screenshot(page, 'search-task');
  await button('Back').click();
  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill('old unit');
  await page.getByText('Only what is on this device was searched.').waitFor();
  await button(/Log: The old unit/).waitFor();
});
