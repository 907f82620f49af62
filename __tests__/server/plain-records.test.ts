import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {memberApi} from '../../contract/members.ts';
import {messageApi} from '../../contract/messages.ts';
import {notificationApi} from '../../contract/notifications.ts';
import {evaluationApi} from '../../contract/performance.ts';
import {ideaApi, surveyActions, surveyApi} from '../../contract/portal.ts';
import {
  correctiveActionApi,
  qualityDocumentApi,
  revisionApi,
} from '../../contract/quality.ts';
import {
  gatheringActions,
  inventoryApi,
  jobPostingApi,
  meetingApi,
  serviceRequestApi,
  trainingApi,
} from '../../contract/services.ts';
import {taskApi} from '../../contract/tasks.ts';
import {eventually} from '../support/eventually.ts';
import {pdf, staffedOrganisation, toldAbout} from '../support/resources.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer({now: '2027-02-01T09:00:00Z'});
after(() => server.stop());

const {admin, manager, employee, colleague, quality} =
  await staffedOrganisation(server);
const at = (day: number, time = '10:00') =>
  `2027-02-${String(day).padStart(2, '0')}T${time}:00.000Z`;

test('a conversation keeps one notification, with its latest message', async () => {
  for (const body of ['One', 'Two', 'Three']) {
    await manager.call(messageApi.send, {threadId: colleague.id, body});
  }
  const {items} = await colleague.call(notificationApi.list);
  assert.deepEqual(
    items.filter(each => each.type === 'message').map(each => each.body),
    ['Three'],
  );
});

test('staff join and leave a training that is ahead, once, and its organiser is told', async () => {
  const {id} = await admin.call(trainingApi.create, {
    title: 'First aid',
    starts_at: at(2),
  });
  const attending = async () =>
    (await admin.call(trainingApi.get, {id})).assignee_ids;
  await employee.call(gatheringActions.join, {id});
  await employee.call(gatheringActions.join, {id});
  assert.deepEqual(await attending(), [employee.id]);
  await employee.call(gatheringActions.leave, {id});
  assert.deepEqual(await attending(), []);
  assert.deepEqual(await toldAbout(admin, id), [
    'Test Employee joined a training',
    'Test Employee left a training',
  ]);
  await admin.call(trainingApi.update, {id, status: 'cancelled'});
  await employee.refused(409, gatheringActions.join, {id});
});

test("a meeting's people hear of a new end, of being taken off, of a decline and of its deletion", async () => {
  const assignee_ids = [employee.id, colleague.id, quality.id];
  const {id} = await manager.call(meetingApi.create, {
    title: 'Shift plan',
    starts_at: at(3),
    assignee_ids,
  });
  await quality.call(gatheringActions.decline, {id});
  await quality.refused(404, meetingApi.get, {id});
  assert.deepEqual(await toldAbout(manager, id), [
    'Test Quality declined a meeting',
  ]);
  await manager.call(meetingApi.update, {
    id,
    ends_at: at(3, '12:00'),
    assignee_ids: [employee.id],
  });
  assert.equal(
    (await toldAbout(employee, id)).at(-1),
    'A meeting was rearranged',
  );
  assert.deepEqual(await toldAbout(colleague, id), [
    'You were taken off a meeting',
  ]);
  await manager.call(meetingApi.remove, {id});
  assert.deepEqual(await toldAbout(employee, id), ['A meeting was cancelled']);
});

test('a clash names the place and the people, and nothing of the other meeting', async () => {
  const {id} = await manager.call(meetingApi.create, {
    title: 'Secret',
    starts_at: at(4),
    ends_at: at(4, '11:00'),
    location: 'Room A',
    assignee_ids: [employee.id],
  });
  const clashes = (starts_at, more = {}) =>
    colleague.call(gatheringActions.clashes, {
      starts_at,
      location: 'room a',
      assignee_ids: [employee.id, quality.id],
      ...more,
    });
  const none = {place_taken: false, busy_ids: []};
  assert.deepEqual(await clashes(at(4, '10:30')), {
    place_taken: true,
    busy_ids: [employee.id],
  });
  assert.deepEqual(await clashes(at(4, '11:00')), none);
  assert.deepEqual(await clashes(at(4, '09:00')), none);
  assert.deepEqual(await clashes(at(4), {except: id}), none);
});

test('upcoming starts with the soonest on any page size, and includes what is still running', async () => {
  const {admin: organiser} = await server.organisation();
  for (const api of [trainingApi, meetingApi]) {
    for (const [title, starts_at, ends_at] of [
      ['Over', '2027-01-10T10:00:00Z', null],
      ['Running', '2027-01-20T10:00:00Z', at(20)],
      ['Later', at(25), null],
      ['Soon', at(5), null],
    ]) {
      await organiser.call(api.create, {title, starts_at, ends_at});
    }
    const titles = async input =>
      (await organiser.call(api.list, input)).items.map(each => each.title);
    assert.deepEqual(await titles({when: 'upcoming', limit: 2}), [
      'Running',
      'Soon',
    ]);
    assert.deepEqual(await titles({when: 'past', limit: 1}), ['Over']);
  }
});

test('a reissued item is in use from today', async () => {
  const {id} = await admin.call(inventoryApi.create, {
    title: 'Drill',
    assignee_id: employee.id,
    assigned_on: '2025-03-01',
  });
  await admin.call(inventoryApi.update, {id, status: 'returned'});
  const {status, assigned_on} = await admin.call(inventoryApi.update, {
    id,
    assignee_id: colleague.id,
  });
  assert.deepEqual([status, assigned_on], ['in_use', '2027-02-01']);
});

test('an expired posting is closed until its date moves', async () => {
  const {id, status, may_edit} = await admin.call(jobPostingApi.create, {
    title: 'Welder',
    closes_on: '2027-01-31',
  });
  assert.deepEqual([status, may_edit.includes('status')], ['closed', false]);
  assert.equal(
    (await admin.call(jobPostingApi.update, {id, closes_on: '2027-02-01'}))
      .status,
    'open',
  );
});

test('an administrator answers a request that is assigned to nobody', async () => {
  const {id} = await employee.call(serviceRequestApi.create, {
    title: 'Locker key',
  });
  await admin.call(serviceRequestApi.update, {
    id,
    status: 'resolved',
    response: 'At the gate',
  });
  assert.deepEqual(await toldAbout(employee, id), [
    'Your service request: Resolved',
  ]);
});

test('the address book finds a phone number however it is typed', async () => {
  await admin.call(memberApi.update, {
    id: employee.id,
    phone: '0 (555) 000-12-34',
  });
  for (const q of ['+90 555 000 12 34', '05550001234', '1234']) {
    const {items} = await colleague.call(memberApi.addressBook, {q});
    assert.ok(
      items.some(each => each.id === employee.id),
      q,
    );
    assert.ok(q === '1234' || items.length === 1, q);
  }
});

test('everyone hears of a survey, and administrators of each answer and of a new idea', async () => {
  const {id} = await admin.call(surveyApi.create, {
    title: 'Tea',
    closes_at: at(20),
    questions: [{text: 'Tea?', options: ['Yes', 'No']}],
  });
  assert.deepEqual(await toldAbout(colleague, id), ['A new survey']);
  const socket = await admin.connect();
  const topics: string[] = [];
  socket.on('changed', change => topics.push(...change.topics));
  await colleague.call(surveyActions.answer, {id, answers: [0]});
  await eventually(async () => assert.deepEqual(topics, ['portal'])).finally(
    () => socket.close(),
  );
  const idea = await employee.call(ideaApi.create, {title: 'Shade'});
  assert.deepEqual(await toldAbout(admin, idea.id), [
    'Test Employee sent an idea',
  ]);
});

test('a PDF that is cut short is refused, and a withdrawn revision gives back the one before', async () => {
  const {id} = await quality.call(qualityDocumentApi.create, {
    code: 'TL-01',
    title: 'Lockout',
  });
  await quality.call(revisionApi.add, {id}, pdf('first'));
  await quality.refused(
    422,
    revisionApi.add,
    {id},
    {files: [{name: 'a.pdf', content: '%PDF-1.4\n1 0 obj\n<<'}]},
  );
  await quality.call(revisionApi.add, {id}, pdf('second'));
  const [second, first] = (await quality.call(qualityDocumentApi.get, {id}))
    .revisions;
  await quality.refused(409, revisionApi.withdraw, {id: first.id});
  await quality.call(revisionApi.withdraw, {id: second.id});
  assert.match(
    String(await employee.call(revisionApi.pdf, {id: first.id})),
    /first/,
  );
});

test('an action closes only with what was done, which then stands until quality staff reopen it', async () => {
  const {id} = await quality.call(correctiveActionApi.create, {
    finding: 'No tray',
    owner_id: employee.id,
    due: '2027-03-01',
  });
  await employee.refused(422, correctiveActionApi.update, {
    id,
    status: 'closed',
  });
  await employee.call(correctiveActionApi.update, {
    id,
    status: 'closed',
    response: 'Fitted',
  });
  await employee.refused(403, correctiveActionApi.update, {
    id,
    response: 'Other',
  });
  await quality.refused(409, correctiveActionApi.update, {
    id,
    response: 'Other',
  });
  await quality.call(correctiveActionApi.update, {id, status: 'open'});
  await employee.call(correctiveActionApi.update, {id, response: 'Other'});
});

test("a submitted evaluation keeps its period's task figures, and is submitted once", async () => {
  const finish = due_at =>
    employee.call(taskApi.create, {title: 'Pump', status: 'done', due_at});
  await finish('2026-06-01T10:00:00Z');
  await finish('2025-06-01T10:00:00Z');
  const draft = {
    subject_id: employee.id,
    period: '2026',
    scores: {quality: 4, timeliness: 4, planning: 4, safety: 4},
  };
  const {id} = await manager.call(evaluationApi.create, draft);
  const twin = await manager.call(evaluationApi.create, draft);
  await manager.call(evaluationApi.update, {id, status: 'submitted'});
  await finish('2026-07-01T10:00:00Z');
  assert.equal(
    (await employee.call(evaluationApi.get, {id})).statistics.done,
    1,
  );
  const {code} = await manager.refused(409, evaluationApi.update, {
    id: twin.id,
    status: 'submitted',
  });
  assert.equal(code, 'already_submitted');
});
