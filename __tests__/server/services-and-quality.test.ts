import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {deletionApi} from '../../contract/deletion.ts';
import {memberApi} from '../../contract/members.ts';
import {goalApi} from '../../contract/performance.ts';
import {
  correctiveActionApi,
  qualityDocumentApi,
  revisionApi,
} from '../../contract/quality.ts';
import {meetingApi, serviceRequestApi} from '../../contract/services.ts';
import {pdf, staffedOrganisation, toldAbout} from '../support/resources.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer({now: '2027-02-01T09:00:00Z'});
after(() => server.stop());

const {admin, manager, employee, colleague, quality} =
  await staffedOrganisation(server);
const outsider = await (await server.organisation()).join({roles: ['quality']});

test("a service request's assignee moves its status, and its requester cannot", async () => {
  const {update} = serviceRequestApi;
  const {id} = await employee.call(serviceRequestApi.create, {title: 'Boots'});
  assert.deepEqual(await toldAbout(admin, id), [
    'A service request needs an assignee',
  ]);
  await admin.call(update, {id, assignee_id: colleague.id});
  assert.deepEqual(await toldAbout(colleague, id), [
    'A service request was assigned to you',
  ]);
  await employee.refused(403, update, {id, status: 'resolved'});
  await colleague.call(update, {id, status: 'in_progress'});
  assert.deepEqual(await toldAbout(employee, id), [
    'Your service request: In progress',
  ]);
  await employee.refused(403, serviceRequestApi.remove, {id});
  await admin.call(update, {id, assignee_id: manager.id});
  await colleague.refused(404, serviceRequestApi.get, {id});
});

test('participants hear of an invitation, a new time and a cancellation', async () => {
  const draft = {
    title: 'Shutdown',
    starts_at: '2027-03-01T06:00:00Z',
    assignee_ids: [employee.id, manager.id],
  };
  await manager.refused(422, meetingApi.create, {
    ...draft,
    ends_at: '2027-03-01T08:00:00+03:00',
  });
  const {id} = await manager.call(meetingApi.create, draft);
  await manager.call(meetingApi.update, {id, description: 'Bring the list'});
  await manager.call(meetingApi.update, {
    id,
    starts_at: '2027-03-02T06:00:00Z',
  });
  await manager.call(meetingApi.update, {id, status: 'cancelled'});
  assert.deepEqual(await toldAbout(employee, id), [
    'You are invited to a meeting',
    'A meeting was rearranged',
    'A meeting was cancelled',
  ]);
  assert.deepEqual(await toldAbout(manager, id), []);
});

test('the records of someone who has left pass to those who see them', async () => {
  const org = await server.organisation();
  const {manager: boss, employee: leaver, colleague: guest} = await org.team();
  const {id} = await leaver.call(meetingApi.create, {
    title: 'Handover',
    starts_at: '2027-03-01T06:00:00Z',
    assignee_ids: [guest.id],
  });
  const goal = await leaver.call(goalApi.create, {
    title: 'Learn',
    target_date: '2027-06-01',
  });
  await guest.refused(403, meetingApi.remove, {id});
  await boss.refused(403, goalApi.remove, {id: goal.id});
  await org.admin.call(memberApi.update, {id: leaver.id, active: false});
  assert.ok((await guest.call(meetingApi.list)).items[0].may_remove);
  await boss.refused(404, meetingApi.remove, {id});
  await guest.call(meetingApi.update, {id, status: 'cancelled'});
  await guest.call(meetingApi.remove, {id});
  await boss.refused(403, goalApi.update, {id: goal.id, progress: 100});
  await boss.call(goalApi.remove, {id: goal.id});
});

test('an invitation is taken back when its record is removed, or its reader is taken off it', async () => {
  const {id} = await manager.call(meetingApi.create, {
    title: 'Review',
    starts_at: '2027-03-01T06:00:00Z',
    assignee_ids: [employee.id, colleague.id],
  });
  await manager.call(meetingApi.update, {id, assignee_ids: [employee.id]});
  assert.deepEqual(await toldAbout(colleague, id), [
    'You were taken off a meeting',
  ]);
  assert.equal((await toldAbout(employee, id)).length, 1);
  await manager.call(meetingApi.remove, {id});
  assert.deepEqual(await toldAbout(employee, id), ['A meeting was cancelled']);

  const request = await employee.call(deletionApi.ask);
  assert.equal((await toldAbout(admin, request.id)).length, 1);
  await employee.call(deletionApi.withdraw);
  assert.deepEqual(await toldAbout(admin, request.id), []);
});

test('the news of a cancellation outlasts the record', async () => {
  const {id} = await manager.call(meetingApi.create, {
    title: 'Review',
    starts_at: '2027-03-01T06:00:00Z',
    assignee_ids: [employee.id],
  });
  await manager.call(meetingApi.update, {id, status: 'cancelled'});
  await manager.call(meetingApi.remove, {id});
  assert.equal((await toldAbout(employee, id)).length, 2);
});

test('everyone but quality staff reads only the current revision', async () => {
  const draft = {code: 'TL-07', title: 'Lockout'};
  const {id} = await quality.call(qualityDocumentApi.create, draft);
  await quality.refused(409, qualityDocumentApi.create, {
    ...draft,
    code: 'tl-07',
  });
  await quality.call(revisionApi.add, {id}, pdf('first'));
  await quality.call(revisionApi.add, {id, note: 'New step'}, pdf('second'));
  const [current, replaced] = (await quality.call(qualityDocumentApi.get, {id}))
    .revisions;
  assert.ok(current && replaced);

  const seen = await employee.call(qualityDocumentApi.get, {id});
  assert.deepEqual([seen.revision, seen.revisions], [2, [current]]);
  assert.match(
    String(await employee.call(revisionApi.pdf, {id: current.id})),
    /second/,
  );
  assert.match(
    String(await quality.call(revisionApi.pdf, {id: replaced.id})),
    /first/,
  );
  await employee.refused(404, revisionApi.pdf, {id: replaced.id});
  await outsider.refused(404, revisionApi.pdf, {id: current.id});
  await outsider.refused(404, revisionApi.add, {id}, pdf('theirs'));
  await employee.refused(403, revisionApi.add, {id}, pdf('mine'));
  await quality.refused(
    422,
    revisionApi.add,
    {id},
    {files: [{name: 'a.pdf', content: '<html>'}]},
  );

  await quality.call(qualityDocumentApi.remove, {id});
  await quality.refused(404, revisionApi.pdf, {id: current.id});
});

test("an action's owner moves its status, but not its due date", async () => {
  const {id} = await quality.call(correctiveActionApi.create, {
    finding: 'No drip tray',
    owner_id: employee.id,
    due: '2027-03-01',
  });
  assert.deepEqual(await toldAbout(employee, id), [
    'A quality action was assigned to you',
  ]);
  await employee.refused(403, correctiveActionApi.update, {
    id,
    due: '2028-03-01',
  });
  await employee.call(correctiveActionApi.update, {
    id,
    status: 'closed',
    response: 'Fitted',
  });
  assert.deepEqual(await toldAbout(quality, id), ['Quality action: Closed']);
});
