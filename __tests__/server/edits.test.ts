import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {notificationApi} from '../../contract/notifications.ts';
import {qualityAuditApi} from '../../contract/quality.ts';
import {taskApi} from '../../contract/tasks.ts';
import {examples, routeOf, startOffices} from '../support/routes/office.ts';

const {endpoints, ours, stop} = await startOffices();
after(stop);

const {owner, colleague, manager, quality, admin} = ours.people;

const assigned = (fields = {}) =>
  manager.call(taskApi.create, {
    title: 'Pump',
    assignee_ids: [owner.id],
    ...fields,
  });

/** For the examples that set what the record already has. */
const otherValues = {
  'PATCH /me': {language: 'tr'},
  'PATCH /admin/members/:id': {position: 'Welder'},
  'PATCH /admin/payslip-parts/:id': {membership_id: null},
};

for (const [route, endpoint] of endpoints) {
  if (endpoint.method !== 'PATCH' && !('merging' in endpoint)) {
    continue;
  }
  test(`${route} refuses a stale base, and takes the one that it names`, async () => {
    const example = Object.keys(examples).find(name => routeOf(name) === route);
    const {who, disruptive} = examples[example];
    const client = disruptive ? await ours.join() : ours.people[who[0]];
    const {input} = await ours.fill(example, client, {
      changes: otherValues[route],
    });
    const base = Object.fromEntries(
      Object.keys(input)
        .filter(name => !endpoint.path.includes(`:${name}`))
        .map(name => [name, 'something else']),
    );
    const {code, current} = await client.refused(409, endpoint, {
      ...input,
      base,
    });
    assert.equal(code, 'changed_meanwhile');
    await client.call(endpoint, {...input, base: {...base, ...current}});
  });
}

test('a card dragged offline does not bring a cancelled task back', async () => {
  const {id} = await assigned();
  await manager.call(taskApi.update, {id, status: 'cancelled'});
  const drag = {id, status: 'in_progress', base: {status: 'todo'}};
  const {current} = await owner.refused(409, taskApi.update, drag);
  assert.deepEqual(current, {status: 'cancelled'});
  assert.equal((await owner.call(taskApi.get, {id})).status, 'cancelled');
});

test('a clash saves none of the edit, and shows nothing to a stranger', async () => {
  const {id} = await assigned({description: 'Old'});
  await manager.call(taskApi.update, {id, description: 'Live wires!'});
  const edit = {
    id,
    title: 'Valve',
    description: 'Draft',
    base: {title: 'Pump', description: 'Old'},
  };
  const {fields, current} = await owner.refused(409, taskApi.update, edit);
  assert.deepEqual(Object.keys(fields), ['description']);
  assert.deepEqual(current, {description: 'Live wires!'});
  assert.equal((await owner.call(taskApi.get, {id})).title, 'Pump');
  const hidden = await admin.refused(404, taskApi.update, edit);
  assert.equal(hidden.current, undefined);
});

test('the same change twice is no clash, and an edit with no base is applied', async () => {
  const {id} = await assigned();
  const edit = {id, title: 'Valve', base: {title: 'Pump'}};
  await manager.call(taskApi.update, edit);
  await owner.call(taskApi.update, edit);
  const saved = await owner.call(taskApi.update, {id, title: 'Tank'});
  assert.equal(saved.title, 'Tank');
});

test('two people who each add an assignee at once keep both', async () => {
  const {id, assignee_ids} = await assigned();
  const add = (by, person) =>
    by.call(taskApi.update, {
      id,
      assignee_ids: [...assignee_ids, person.id],
      base: {assignee_ids},
    });
  await Promise.all([add(manager, colleague), add(owner, quality)]);
  assert.deepEqual(
    (await owner.call(taskApi.get, {id})).assignee_ids.toSorted(),
    [owner.id, colleague.id, quality.id].sort(),
  );
});

test('two findings added to one audit are both kept', async () => {
  const {id} = await quality.call(qualityAuditApi.create, {
    scope: 'Stores',
    date: '2027-02-01',
  });
  const add = (text: string) =>
    quality.call(qualityAuditApi.update, {
      id,
      findings: [{text, severity: 'minor'}],
      base: {findings: []},
    });
  await add('No labels');
  assert.deepEqual(
    (await add('Blocked exit')).findings.map(each => each.text),
    ['No labels', 'Blocked exit'],
  );
});

test('setting one channel of a notification leaves the others', async () => {
  const set = change =>
    owner.call(notificationApi.setPreferences, {
      items: [{type: 'task', ...change}],
    });
  await set({push: false});
  const {items} = await set({email: true});
  assert.deepEqual(
    items.find(each => each.type === 'task'),
    {type: 'task', in_app: true, push: false, email: true},
  );
});

test('a base nested without end is bad input', async () => {
  const {id} = await assigned();
  const title = JSON.parse('['.repeat(50) + ']'.repeat(50));
  await owner.refused(422, taskApi.update, {id, title: 'x', base: {title}});
});
