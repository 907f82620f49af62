import assert from 'node:assert/strict';
import {test} from 'node:test';
import {departmentApi} from '../contract/departments.ts';
import {memberApi} from '../contract/members.ts';
import {taskApi} from '../contract/tasks.ts';
import {assertAccessible, startApp} from './support/index.ts';

const app = await startApp();
const visible = {visible: true};

test('HR builds the tree and names a head, who then filters the tasks below by department', async () => {
  const org = await app.server.organisation();
  const {manager, employee, colleague: head} = await org.team();
  const hr = await app.open(
    await org.join({roles: ['admin']}),
    '/admin/departments',
    {width: 1280},
  );
  await hr.getByText('No departments yet').waitFor();
  for (const [name, field, choice] of [
    ['Plant', 'Head', 'Test Colleague'],
    ['Press line', 'Part of', 'Plant'],
  ]) {
    await hr.getByRole('button', {name: 'Add a department'}).click();
    await hr.getByRole('textbox', {name: 'Name'}).fill(name);
    await hr.getByRole('button', {name: new RegExp(`^${field}`)}).click();
    await hr.getByRole('radio', {name: choice}).click();
    await hr.getByRole('button', {name: 'Save'}).click();
    await hr.getByRole('button', {name: new RegExp(`^${name}`)}).waitFor();
  }
  const [plant, line] = (await org.admin.call(departmentApi.list)).items;
  for (const [person, {id}, title] of [
    [manager, plant, 'Plan the shifts'],
    [employee, line, 'Change the die'],
  ]) {
    await org.admin.call(memberApi.update, {id: person.id, department_id: id});
    await person.call(taskApi.create, {title});
  }
  await hr.getByText('2 people · Head: Test Colleague').waitFor();
  await assertAccessible(hr);

  const page = await app.open(head, '/tasks?scope=team');
  const shown = title => page.getByText(title).filter(visible);
  await shown('Plan the shifts').waitFor();
  await page.getByRole('button', {name: 'Department'}).click();
  await page.getByRole('radio', {name: 'Press line'}).click();
  await shown('Plan the shifts').waitFor({state: 'hidden'});
  assert.equal(await shown('Change the die').count(), 1);

  await org.admin.call(departmentApi.update, {id: plant.id, head_id: null});
  await shown('Change the die').waitFor({state: 'hidden'});
});
