import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {memberApi} from '../../contract/members.ts';
import {projectApi} from '../../contract/projects.ts';
import {taskLogApi} from '../../contract/tasks-log.ts';
import {maxTaskDepth} from '../../contract/tasks-tree.ts';
import {initialQuickTaskDefaults, taskApi} from '../../contract/tasks.ts';
import {startTestServer} from '../support/server.ts';
import {titlesOf} from '../support/tasks.ts';

const server = await startTestServer({now: '2027-02-01T09:00:00Z'});
after(() => server.stop());

async function crew() {
  const org = await server.organisation();
  return {org, ...(await org.team())};
}

test('a title is enough, and the task is then its creator’s own', async () => {
  const {employee, manager} = await crew();
  const task = await employee.call(taskApi.create, {title: ' Check the pump '});
  assert.deepEqual(
    [task.title, task.status, task.priority, task.due_at, task.warnings],
    ['Check the pump', 'todo', 3, null, []],
  );
  assert.deepEqual(await titlesOf(employee, {scope: 'mine'}), [task.title]);
  assert.deepEqual(await titlesOf(manager, {scope: 'team'}), [task.title]);
  assert.deepEqual(await titlesOf(manager, {scope: 'mine'}), []);
});

test('bad input is refused with a message, and nothing is saved', async () => {
  const {employee} = await crew();
  for (const fields of [
    {title: ' '},
    {title: 'x'.repeat(201)},
    {priority: 5},
    {due_at: '2027-02-30T10:00:00Z'},
    {status: 'awaiting_approval'},
    {repeat: 'daily'},
    {assignee_ids: [randomUUID()]},
    {project_id: randomUUID()},
    {parent_id: randomUUID()},
  ]) {
    const error = await employee.refused(422, taskApi.create, {
      title: 'Task',
      ...fields,
    });
    assert.ok(error.message);
  }
  await employee.refused(422, taskApi.list, {status: 'lost'});
  await employee.refused(422, taskApi.list, {due_from: 'soon'});
  await employee.refused(422, taskApi.list, {cursor: 'nonsense'});
  assert.deepEqual(await titlesOf(employee), []);
});

test('a client-made id creates one task, and is not another person’s to use', async () => {
  const {employee, colleague} = await crew();
  const input = {id: randomUUID(), title: 'Once'};
  const replies = await Promise.all(
    [1, 2, 3].map(() => employee.call(taskApi.create, input)),
  );
  assert.deepEqual(
    new Set(replies.map(reply => reply.id)),
    new Set([input.id]),
  );
  assert.deepEqual(await titlesOf(employee), ['Once']);
  await colleague.refused(409, taskApi.create, input);
});

test('lists go by due time with undated last, and dates are the organisation’s', async () => {
  const {employee} = await crew();
  for (const [title, due_at] of [
    ['undated', null],
    ['just after midnight', '2027-02-09T21:00:00Z'],
    ['just before midnight', '2027-02-09T23:59:00+03:00'],
  ] as const) {
    await employee.call(taskApi.create, {title, due_at});
  }
  assert.deepEqual(await titlesOf(employee, {limit: 1}), [
    'just before midnight',
    'just after midnight',
    'undated',
  ]);
  assert.deepEqual(await titlesOf(employee, {due_to: '2027-02-09'}), [
    'just before midnight',
  ]);
  assert.deepEqual(await titlesOf(employee, {due_from: '2027-02-10'}), [
    'just after midnight',
  ]);
});

test('search ignores case and Turkish marks, and follows an edit', async () => {
  const {employee} = await crew();
  const {id} = await employee.call(taskApi.create, {title: 'Çağrı paneli'});
  await employee.call(taskApi.create, {title: 'Load at 100%'});
  for (const q of ['cagri', 'ÇAĞRI']) {
    assert.deepEqual(await titlesOf(employee, {q}), ['Çağrı paneli']);
  }
  assert.deepEqual(await titlesOf(employee, {q: '%'}), ['Load at 100%']);
  await employee.call(taskApi.update, {id, description: 'Işık yanmıyor'});
  assert.deepEqual(await titlesOf(employee, {q: 'isik panel'}), [
    'Çağrı paneli',
  ]);
});

test('edits to different fields both survive, and the log shows both edits to one', async () => {
  const {employee, manager} = await crew();
  const {id} = await manager.call(taskApi.create, {
    title: 'First',
    assignee_ids: [employee.id],
  });
  await Promise.all([
    manager.call(taskApi.update, {id, priority: 1}),
    employee.call(taskApi.update, {id, description: 'Leaks'}),
  ]);
  await manager.call(taskApi.update, {id, title: 'Second'});
  await employee.call(taskApi.update, {id, title: 'Third', priority: 1});
  await employee.call(taskApi.update, {id, title: 'Third'});
  const task = await manager.call(taskApi.get, {id});
  assert.deepEqual(
    [task.title, task.priority, task.description],
    ['Third', 1, 'Leaks'],
  );
  const {items} = await manager.call(taskLogApi.log, {task_id: id});
  assert.equal(items.length, 4);
  assert.deepEqual(
    items
      .slice(0, 2)
      .map(
        entry =>
          entry.kind === 'edit' && [entry.author_id, entry.from, entry.to],
      ),
    [
      [employee.id, {title: 'Second'}, {title: 'Third'}],
      [manager.id, {title: 'First'}, {title: 'Second'}],
    ],
  );
});

test('a tree has no cycles, even when two moves race', async () => {
  const {employee} = await crew();
  const top = await employee.call(taskApi.create, {title: 'Top'});
  const child = await employee.call(taskApi.create, {
    title: 'Child',
    parent_id: top.id,
  });
  for (const parent_id of [top.id, child.id]) {
    const error = await employee.refused(422, taskApi.update, {
      id: top.id,
      parent_id,
    });
    assert.equal(error.code, 'task_cycle');
  }
  const other = await employee.call(taskApi.create, {title: 'Other'});
  const race = await Promise.all([
    employee.attempt(taskApi.update, {id: top.id, parent_id: other.id}),
    employee.attempt(taskApi.update, {id: other.id, parent_id: child.id}),
  ]);
  assert.deepEqual(race.map(reply => reply.status).sort(), [200, 422]);
});

test('a tree has a greatest depth, which moving a branch cannot pass', async () => {
  const {employee} = await crew();
  const line: string[] = [];
  while (line.length < maxTaskDepth) {
    line.push(
      (
        await employee.call(taskApi.create, {
          title: 'Level',
          parent_id: line.at(-1),
        })
      ).id,
    );
  }
  await employee.refused(422, taskApi.create, {
    title: 'Deep',
    parent_id: line.at(-1),
  });
  const top = await employee.call(taskApi.create, {title: 'Top'});
  await employee.refused(422, taskApi.update, {id: line[0], parent_id: top.id});
  await employee.call(taskApi.update, {id: line[1] ?? '', parent_id: top.id});
});

test('a parent counts its subtasks as they finish, are cancelled and move', async () => {
  const {employee} = await crew();
  const {id: parent_id} = await employee.call(taskApi.create, {
    title: 'Parent',
  });
  const children = await Promise.all(
    [1, 2, 3, 4].map(() =>
      employee.call(taskApi.create, {title: 'Child', parent_id}),
    ),
  );
  const changes = [
    {status: 'done'},
    {status: 'cancelled'},
    {status: 'done', parent_id: null},
    {},
  ] as const;
  await Promise.all(
    children.map(({id}, index) =>
      employee.call(taskApi.update, {id, ...changes[index]}),
    ),
  );
  const parent = await employee.call(taskApi.get, {id: parent_id});
  assert.deepEqual(
    [parent.subtasks_done, parent.subtask_count, parent.subtasks.length],
    [1, 2, 3],
  );
});

test('a monthly task returns to the 31st, at the same time of day', async () => {
  const {employee} = await crew();
  await employee.call(taskApi.create, {
    title: 'Meter',
    repeat: 'monthly',
    due_at: '2027-01-31T05:30:00Z',
  });
  const dues = [];
  for (let month = 0; month < 4; month++) {
    const {items} = await employee.call(taskApi.list, {status: ['todo']});
    assert.equal(items.length, 1);
    dues.push(items[0]?.due_at);
    await employee.call(taskApi.update, {
      id: items[0]?.id ?? '',
      status: 'done',
    });
  }
  assert.deepEqual(
    dues,
    ['01-31', '02-28', '03-31', '04-30'].map(
      day => `2027-${day}T05:30:00.000Z`,
    ),
  );
});

test('a repeating task has one successor, without those who have left', async () => {
  const {org, employee, manager, colleague} = await crew();
  const {id} = await manager.call(taskApi.create, {
    title: 'Round',
    repeat: 'weekly',
    due_at: '2027-02-01T15:00:00Z',
    assignee_ids: [employee.id, colleague.id],
  });
  await org.admin.call(memberApi.update, {id: colleague.id, active: false});
  await Promise.all(
    [employee, manager].map(person =>
      person.call(taskApi.update, {id, status: 'done'}),
    ),
  );
  await employee.call(taskApi.update, {id, status: 'in_progress'});
  await employee.call(taskApi.update, {id, status: 'done'});
  const {items} = await manager.call(taskApi.list, {status: ['todo']});
  assert.deepEqual(
    items.map(task => [task.due_at, task.assignee_ids, task.creator_id]),
    [['2027-02-08T15:00:00.000Z', [employee.id], manager.id]],
  );
});

test('quick-task defaults are one’s own, and forget a closed project', async () => {
  const {employee, manager} = await crew();
  const project = await manager.call(projectApi.create, {name: 'Line 2'});
  const defaults = {
    project_id: project.id,
    assignee_id: employee.id,
    priority: 2,
    due_offset_days: 1,
  };
  await manager.call(taskApi.saveQuickDefaults, defaults);
  assert.deepEqual(await manager.call(taskApi.quickDefaults), defaults);
  assert.deepEqual(
    await employee.call(taskApi.quickDefaults),
    initialQuickTaskDefaults,
  );
  await manager.call(projectApi.update, {id: project.id, status: 'closed'});
  assert.deepEqual(await manager.call(taskApi.quickDefaults), {
    ...defaults,
    project_id: null,
  });
});
