import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {memberApi} from '../../contract/members.ts';
import {
  evaluationApi as api,
  goalApi,
  statisticsApi,
} from '../../contract/performance.ts';
import {taskApi} from '../../contract/tasks.ts';
import {staffedOrganisation, toldAbout} from '../support/resources.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer({now: '2027-02-10T09:00:00Z'});
after(() => server.stop());

const {admin, manager, employee, colleague, join} =
  await staffedOrganisation(server);
const scores = {quality: 5, timeliness: 4, planning: 3, safety: 5};
const draft = {subject_id: employee.id, period: '2026', scores};

test('submitting shows an evaluation to its subject and fixes it', async () => {
  const {id} = await manager.call(api.create, draft);
  assert.deepEqual(await toldAbout(employee, id), []);
  const submitted = await manager.call(api.update, {id, status: 'submitted'});
  assert.deepEqual([submitted.may_edit, submitted.may_remove], [[], false]);
  assert.deepEqual((await employee.call(api.get, {id})).scores, scores);
  await admin.call(api.get, {id});
  await colleague.refused(404, api.get, {id});
  await manager.refused(409, api.update, {id, comment: 'On reflection'});
  await manager.refused(409, api.update, {id, status: 'draft'});
  await manager.call(api.update, {id, status: 'submitted'});
  for (const person of [employee, admin]) {
    await person.refused(403, api.update, {id, comment: 'Excellent'});
  }
  for (const person of [manager, employee, admin]) {
    await person.refused(403, api.remove, {id});
  }
  assert.deepEqual(await toldAbout(employee, id), ['Your evaluation is ready']);
});

test("scores are 1 to 5, of the evaluation's kind, and complete when submitted", async () => {
  for (const bad of [
    {quality: 0},
    {quality: 6},
    {quality: 2.5},
    {teamwork: 3},
    {luck: 3},
  ]) {
    await manager.refused(422, api.create, {...draft, scores: bad});
  }
  const {id} = await manager.call(api.create, {...draft, scores: {quality: 3}});
  await manager.refused(422, api.update, {id, status: 'submitted'});
});

test("only a person's present manager or an administrator evaluates them", async () => {
  await admin.call(api.create, draft);
  await admin.refused(403, api.create, {...draft, subject_id: admin.id});
  await manager.refused(403, api.create, {...draft, subject_id: colleague.id});
  const mover = await join({manager_id: manager.id});
  const {id} = await manager.call(api.create, {...draft, subject_id: mover.id});
  const goal = await mover.call(goalApi.create, {
    title: 'Learn',
    target_date: '2027-06-01',
  });
  await manager.refused(403, api.update, {id, subject_id: colleague.id});

  await admin.call(memberApi.update, {id: mover.id, manager_id: colleague.id});
  await manager.refused(403, api.update, {id, status: 'submitted'});
  await manager.refused(404, goalApi.get, {id: goal.id});
  await colleague.call(goalApi.get, {id: goal.id});
});

test('totals across organisations go only to the person they describe', async () => {
  const other = await server.organisation();
  const elsewhere = await other.join({login: employee.login});
  const assigned = {title: 'Pump', assignee_ids: [employee.id]};
  await manager.call(taskApi.create, {
    ...assigned,
    due_at: '2027-02-09T15:00:00Z',
  });
  await manager.call(taskApi.create, {
    ...assigned,
    due_at: '2027-02-10T05:00:00Z',
  });
  const {id} = await elsewhere.call(taskApi.create, {title: 'Count stock'});
  await elsewhere.call(taskApi.update, {id, status: 'done'});

  const about = {id: employee.id};
  assert.deepEqual(await employee.call(statisticsApi.get, about), {
    organisations: 2,
    done: 1,
    open: 2,
    overdue: 1,
  });
  for (const evaluator of [manager, admin]) {
    assert.deepEqual(await evaluator.call(statisticsApi.get, about), {
      organisations: 1,
      done: 0,
      open: 2,
      overdue: 1,
    });
  }
  await colleague.refused(403, statisticsApi.get, about);
  await other.admin.refused(404, statisticsApi.get, about);
});
