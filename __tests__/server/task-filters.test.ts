import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import fc from 'fast-check';
import {
  departmentApi,
  leads,
  passesWorkplace,
} from '../../contract/departments.ts';
import {memberApi} from '../../contract/members.ts';
import {projectApi} from '../../contract/projects.ts';
import {compareTasks, taskMatcher} from '../../contract/tasks-filters.ts';
import {sightOf} from '../../contract/tasks-rules.ts';
import {
  taskApi,
  taskScopes,
  taskStatuses,
  workingStatuses,
} from '../../contract/tasks.ts';
import {reading} from '../../server/platform/context.ts';
import {loadMemberRow} from '../../server/modules/members/members.queries.ts';
import {countByStatus} from '../../server/modules/tasks/task-counts.ts';
import {nextDue} from '../../server/modules/tasks/task-lists.ts';
import {startTestServer} from '../support/server.ts';
import {tasksOf} from '../support/tasks.ts';

const server = await startTestServer();
after(() => server.stop());

const time_zone = 'Europe/Istanbul';
const org = await server.organisation({time_zone});
const {manager, employee, colleague} = await org.team();
const teammate = await org.join({manager_id: manager.id});
const head = await org.join();
const projectMember = await org.join();
const people = [manager, employee, teammate, colleague, head, projectMember];
const ids = people.map(person => person.id);
const addDepartment = (name, fields = {}) =>
  org.admin.call(departmentApi.create, {name, ...fields});
const plant = await addDepartment('Plant', {head_id: head.id});
const line = await addDepartment('Line', {
  parent_id: plant.id,
  head_id: manager.id,
});
const office = await addDepartment('Office');
// The manager also heads a department, and one of their reports works outside it.
for (const [{id}, department, site] of [
  [employee, line, 'Gebze'],
  [teammate, office, 'Bursa'],
  [colleague, plant, 'Gebze'],
  [head, plant, null],
]) {
  await org.admin.call(memberApi.update, {
    id,
    department_id: department.id,
    site,
  });
}
const departments = new Map([plant, line, office].map(each => [each.id, each]));
const directory = (await manager.call(memberApi.directory)).items;
const record = id => directory.find(each => each.id === id);
const viewerOf = ({id}) => ({
  id,
  leads: other => leads(departments, id, record(other)),
  worksIn: (other, filter) =>
    passesWorkplace(departments, filter, record(other)),
});
const project = await manager.call(projectApi.create, {
  name: 'Line',
  owner_id: colleague.id,
  member_ids: [projectMember.id, head.id],
});
const parent = await manager.call(taskApi.create, {
  title: 'Parent',
  assignee_ids: ids,
});

const instants = [
  '2027-03-01T20:59:59.999Z',
  '2027-03-01T21:00:00.000Z',
  '2027-03-02T09:00:00.000Z',
  '2027-03-02T21:00:00.000Z',
];

const someFields = fc.record(
  {
    description: fc.constantFrom('', 'IŞIK', 'yağ 5%', 'a_b'),
    assignee_ids: fc.subarray(ids, {maxLength: 2}),
    project_id: fc.constantFrom(null, project.id),
    parent_id: fc.constantFrom(null, parent.id),
    due_at: fc.constantFrom(null, ...instants),
    status: fc.constantFrom(
      ...taskStatuses.filter(status => status !== 'awaiting_approval'),
    ),
  },
  {requiredKeys: [], noNullPrototype: true},
);

const histories = fc.tuple(
  fc.constantFrom(...people),
  fc.constantFrom('Çağrı paneli', 'Yağ değişimi', 'Pump'),
  someFields,
  someFields,
  fc.boolean(),
);

for (const [creator, title, first, second, guarded] of fc.sample(histories, {
  seed: 3,
  numRuns: 80,
})) {
  const {id} = await creator.call(taskApi.create, {title, ...first});
  const needs_approval = guarded || undefined;
  await creator.call(taskApi.update, {id, ...second, needs_approval});
}

const changeTimes = (await tasksOf(manager)).map(task => task.updated_at);
const bound = fc.constantFrom('2027-03-01', '2027-03-02', ...instants);
const sometimes = <Value>(value: fc.Arbitrary<Value>) =>
  fc.oneof(
    {arbitrary: fc.constant(undefined), weight: 2},
    {arbitrary: value, weight: 1},
  );

const someFilters = fc.record({
  scope: sometimes(fc.constantFrom(...taskScopes)),
  assignee_id: sometimes(fc.constantFrom('me', ...ids)),
  responsible_id: sometimes(fc.constantFrom(...ids)),
  project_id: sometimes(fc.constant(project.id)),
  parent_id: sometimes(fc.constant(parent.id)),
  status: sometimes(fc.shuffledSubarray([...taskStatuses])),
  department_id: sometimes(fc.constantFrom(...departments.keys())),
  site: sometimes(fc.constantFrom('Gebze', 'Bursa')),
  due_from: sometimes(bound),
  due_to: sometimes(bound),
  updated_from: sometimes(fc.constantFrom(...changeTimes)),
  q: sometimes(fc.constantFrom('cagri', 'YAĞ', 'ışık pump', '%', '_', ' ')),
});

test('the phone’s filter picks what the server lists, in the same order', async () => {
  const seen = new Map(
    await Promise.all(
      people.map(async person => [person, await tasksOf(person)] as const),
    ),
  );
  let filled = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...people),
      someFilters,
      fc.constantFrom(3, 50),
      async (person, filters, limit) => {
        const matches = taskMatcher(filters, viewerOf(person), time_zone);
        const expected = (seen.get(person) ?? [])
          .filter(matches)
          .sort(compareTasks);
        assert.deepEqual(await tasksOf(person, {...filters, limit}), expected);
        filled += Number(expected.length > 0);
      },
    ),
    {seed: 7, numRuns: 550},
  );
  assert.ok(filled > 100, `only ${filled} lists had tasks`);
});

test('each person lists exactly the tasks that the rule of who sees gives', async () => {
  const lists = await Promise.all(people.map(person => tasksOf(person)));
  const all = new Map(lists.flat().map(task => [task.id, task]));
  assert.equal(all.size, 81);
  const unasked = tasks =>
    tasks
      .filter(task => task.status !== 'awaiting_approval')
      .map(task => task.id)
      .sort();
  for (const [index, person] of people.entries()) {
    const {items: projects} = await person.call(projectApi.names);
    assert.deepEqual(
      projects.map(each => each.joined),
      [[colleague, head, projectMember].includes(person)],
    );
    const sees = sightOf(viewerOf(person), projects);
    assert.deepEqual(
      unasked(lists[index]),
      unasked([...all.values()].filter(sees)),
    );
  }
});

test('the counts and the next five equal the lists that they open', async () => {
  const base = reading(server.services);
  for (const person of people) {
    const row = await loadMemberRow(base, org.id, person.id);
    const context = {
      ...base,
      language: 'en' as const,
      caller: {...row, user_id: row.user_id ?? '', time_zone},
    };
    for (const scope of taskScopes) {
      const counts = (await countByStatus(context))[scope];
      for (const status of taskStatuses) {
        assert.equal(
          counts[status],
          (await tasksOf(person, {scope, status: [status]})).length,
        );
      }
      const working = await tasksOf(person, {scope, status: workingStatuses});
      assert.deepEqual(await nextDue(context, scope), working.slice(0, 5));
    }
  }
});
