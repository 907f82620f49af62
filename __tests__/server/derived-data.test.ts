import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import fc from 'fast-check';
import {approvalApi} from '../../contract/approvals.ts';
import {departmentApi} from '../../contract/departments.ts';
import {memberApi} from '../../contract/members.ts';
import {projectApi} from '../../contract/projects.ts';
import {taskLogApi} from '../../contract/tasks-log.ts';
import {taskApi, taskStatuses} from '../../contract/tasks.ts';
import {seedDemo} from '../../server/demo/seed.ts';
import {rebuildDerivedData} from '../../server/modules/index.ts';
import {startTestServer} from '../support/server.ts';
import {signIn} from '../support/sign-in.ts';

const server = await startTestServer();
after(() => server.stop());
await seedDemo(server.services);
const {database} = server.services;

const [admin, ...people] = await Promise.all(
  ['admin', 'director', 'manager', 'employee', 'mechanic'].map(name =>
    signIn(server.url, `${name}@demo.example`, {password: 'demo-password'}),
  ),
);

const derivedColumns = {
  tasks: ['reply_json', 'search_text', 'label_keys'],
  memberships: ['search_text', 'sort_name'],
  projects: ['search_text', 'sort_name'],
  announcements: ['search_text', 'excerpt'],
  meetings: ['sort_key'],
  portal_items: ['sort_key'],
};
const derivedTables = [
  'task_viewers',
  'task_counts',
  'search_texts',
  'resource_viewers',
  'department_tree',
];

async function stored() {
  const lines: string[] = [];
  for (const table of [...Object.keys(derivedColumns), ...derivedTables]) {
    const rows = await database.db.selectFrom(table).selectAll().execute();
    // A row of counts stays when its last task has gone.
    const telling = rows.filter(
      row =>
        table !== 'task_counts' || taskStatuses.some(each => row[each] !== 0),
    );
    lines.push(
      ...telling.map(
        row => `${table} ${JSON.stringify({...row, rowid: undefined})}`,
      ),
    );
  }
  return lines.sort();
}

function wipeAndRebuild() {
  return database.transact(async tx => {
    for (const [table, columns] of Object.entries(derivedColumns)) {
      const blank = Object.fromEntries(columns.map(name => [name, '']));
      await tx.db.updateTable(table).set(blank).execute();
    }
    for (const table of derivedTables) {
      await tx.db.deleteFrom(table).execute();
    }
    await rebuildDerivedData(tx);
  });
}

const pick = (list, index) => list[index % list.length];
const seen = async (who, endpoint, index) =>
  pick((await who.call(endpoint, {})).items, index)?.id;
const edit = changes => async (who, other, n) =>
  who.attempt(taskApi.update, {
    id: await seen(who, taskApi.list, n),
    ...(await changes(who, other, n)),
  });

const actions = {
  create: (who, other, n) =>
    who.attempt(taskApi.create, {
      title: `İş ${n}`,
      assignee_ids: n % 3 ? [other.id] : [],
      needs_approval: n % 2 === 0,
    }),
  rename: edit((_, __, n) => ({title: `Çark ${n}`, labels: [`Hat ${n}`]})),
  status: edit((_, __, n) => ({status: pick(taskStatuses, n)})),
  finish: edit(() => ({status: 'done'})),
  assign: edit((_, other) => ({assignee_ids: [other.id]})),
  due: edit((_, __, n) => ({due_at: new Date(n * 1e10).toISOString()})),
  project: edit(async (who, _, n) => ({
    project_id: await seen(who, projectApi.names, n),
  })),
  parent: edit(async (who, _, n) => ({
    parent_id: await seen(who, taskApi.list, n + 1),
  })),
  log: async (who, _, n) =>
    who.attempt(taskLogApi.addActivity, {
      task_id: await seen(who, taskApi.list, n),
      body: 'Checked',
      minutes: 10,
    }),
  decide: async (who, _, n) =>
    who.attempt(approvalApi.decide, {
      id: await seen(who, approvalApi.pending, n),
      decision: n % 2 ? 'approved' : 'rejected',
      reason: 'Test',
    }),
  manager: (who, other) =>
    admin.attempt(memberApi.update, {id: who.id, manager_id: other.id}),
  department: async (who, _, n) =>
    admin.attempt(memberApi.update, {
      id: who.id,
      department_id: await seen(admin, departmentApi.list, n),
    }),
  moveDepartment: async (_, __, n) =>
    admin.attempt(departmentApi.update, {
      id: await seen(admin, departmentApi.list, n),
      parent_id: await seen(admin, departmentApi.list, Math.floor(n / 4)),
    }),
  owner: async (_, other, n) =>
    admin.attempt(projectApi.update, {
      id: await seen(admin, projectApi.names, n),
      owner_id: other.id,
    }),
};

test('after any changes, the derived data equals what a rebuild from nothing gives', async () => {
  const someone = fc.nat(people.length - 1);
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(actions)),
    someone,
    someone,
    fc.nat(200),
  );
  const accepted = new Set<string>();
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, {minLength: 15, maxLength: 25}),
      async steps => {
        for (const [name, who, other, n] of steps) {
          const reply = await actions[name](people[who], people[other], n);
          assert.ok(reply.status < 500, name);
          if (reply.status === 200) {
            accepted.add(name);
          }
        }
        const kept = await stored();
        await wipeAndRebuild();
        assert.deepEqual(await stored(), kept);
      },
    ),
    {seed: 15, numRuns: 10, endOnFailure: true},
  );
  assert.deepEqual([...accepted].sort(), Object.keys(actions).sort());
});
