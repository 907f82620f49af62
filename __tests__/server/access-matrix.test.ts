import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import readXlsx from 'read-excel-file/node';
import {apiTokenApi} from '../../contract/api-tokens.ts';
import {fileReply} from '../../contract/endpoint.ts';
import {Client} from '../support/client.ts';
import {anyone, members, signedOut} from '../support/routes/example.ts';
import {
  examples,
  recordKinds,
  routeOf,
  startOffices,
} from '../support/routes/office.ts';
import {
  isRecordId,
  placesIn,
  valueAt,
  withValue,
} from '../support/routes/places.ts';
import {signIn} from '../support/sign-in.ts';
import {differences, snapshotsOf} from '../support/snapshot.ts';
import {departmentApi} from '../../contract/departments.ts';
import {memberApi} from '../../contract/members.ts';
import {projectApi} from '../../contract/projects.ts';

// Each example in support/routes says who may make its call. Everyone else must
// be refused, and no reply or event may hold a secret that is not its reader's.

const {server, endpoints, endpointOf, ours, theirs, stop} =
  await startOffices();
const snapshot = await snapshotsOf(server);

// The outsider administers the other organisation, and names ours.
const outsider = await theirs.join({roles: ['admin', 'manager', 'quality']});
const people = {...ours.people, outsider: outsider.in(ours.id)};

const heard = new Map();
for (const name of [...members, 'outsider']) {
  const socket = await (
    name === 'outsider' ? outsider : people[name]
  ).connect();
  const events: unknown[] = [];
  socket.onAny((...event) => events.push(event));
  heard.set(name, {socket, events});
}
after(async () => {
  heard.forEach(({socket}) => socket.close());
  await stop();
});

for (const kind of Object.keys(recordKinds)) {
  await ours.the(kind);
}

const isRead = (example: string) => example.startsWith('GET');

// The owner works in a department that the head heads, and the tasks are in the member's project.
const [head, projectMember] = [await ours.join(), await ours.join()];
const department = await people.admin.call(departmentApi.create, {
  name: 'Plant',
  head_id: head.id,
});
await people.admin.call(memberApi.update, {
  id: people.owner.id,
  department_id: department.id,
});
await people.manager.call(projectApi.update, {
  id: (await ours.the('project')).id,
  member_ids: [projectMember.id],
});

const isOfTasks = (text: string) => /task|activit/.test(text);

const maySee = (name: string, kind: string) =>
  (name === 'head' && maySee('manager', kind)) ||
  (name === 'projectMember' &&
    (isOfTasks(kind)
      ? maySee('manager', kind)
      : members.every(each => maySee(each, kind)))) ||
  (recordKinds[kind].seenBy ?? members).includes(name) ||
  (name === 'operator' && maySee('admin', kind));

function assertNoLeak(name: string, text: string) {
  const leaked = Object.keys(recordKinds).filter(
    kind => !maySee(name, kind) && text.includes(ours.secretOf(kind)),
  );
  assert.deepEqual(leaked, [], `${name} was told a secret`);
}

async function textOf({headers, body}) {
  if (headers.get('content-type').includes('spreadsheet')) {
    return JSON.stringify(await readXlsx(body));
  }
  const text = Buffer.isBuffer(body) ? String(body) : JSON.stringify(body);
  return text + headers.get('content-disposition');
}

async function send(example: string, name: string, client, {input, files}) {
  const reply = await client.attempt(endpointOf(example), input, {files});
  const text = await textOf(reply);
  assertNoLeak(name, text);
  // A call that decides several steps refuses each by itself.
  const isRefused = reply.status !== 200 || reply.body.results?.[0].refusal;
  const told = `${name} got ${reply.status} ${text.slice(0, 200)}`;
  assert.ok(reply.status < 500, told);
  return {status: reply.status, text, isRefused, told};
}

async function checkRefused(example: string, name: string, request) {
  const {status, isRefused, told} = await send(
    example,
    name,
    people[name],
    request,
  );
  assert.ok(isRefused, told);
  assert.equal(status === 401, signedOut.includes(name), told);
  const isStranger = name === 'leaver' || name === 'outsider';
  if (isStranger && endpointOf(example).access !== 'account') {
    assert.equal(status, 403, told);
  }
}

async function checkShown(kind: string, name: string, text: string) {
  const {id} = await ours.the(kind);
  assert.equal(
    text.includes(id) || text.includes(ours.secretOf(kind)),
    maySee(name, kind),
    `whether ${name} is shown the ${kind}`,
  );
}

async function checkAllowed(example: string, name: string) {
  const {shows, disruptive} = examples[example];
  const me = people[name];
  const client = disruptive ? await signIn(server.url, me.login) : me;
  const request = await ours.fill(example, me);
  const {text, isRefused, told} = await send(example, name, client, request);
  assert.ok(!isRefused, told);
  if (shows) {
    await checkShown(shows, name, text);
  }
}

/** The outsider, in their own organisation, sends our example as it is. */
async function checkOurIdsAbroad(example: string, request) {
  const {shows} = examples[example];
  const reply = await send(example, 'outsider', outsider, request);
  if (shows) {
    await checkShown(shows, 'outsider', reply.text);
  } else if (placesIn(request.input).some(([, value]) => isRecordId(value))) {
    assert.ok(reply.isRefused, reply.told);
  }
}

/** Someone who may make the call puts a foreign id in one place at a time. */
async function checkTheirIdsHere(example: string, request, foreign) {
  const {who, shows} = examples[example];
  for (const [path, value] of placesIn(request.input)) {
    if (isRecordId(value)) {
      const id = valueAt(foreign.input, path);
      const input = withValue(request.input, path, id);
      const reply = await send(example, who[0], people[who[0]], {
        ...request,
        input,
      });
      // To a filter, a foreign id is merely one that nothing matches.
      const isEmpty = shows && reply.text.startsWith('{"items":[]');
      assert.ok(reply.isRefused || isEmpty, `${path}: ${reply.told}`);
    }
  }
}

/** Neither may do more than a manager, and both read what the rulings give them. */
async function checkHeadAndMember(example: string, request) {
  const {who} = examples[example];
  const isOfTeam =
    who.includes('owner') &&
    who.includes('manager') &&
    !who.includes('colleague');
  const isDecision = /^POST \/approvals/.test(example);
  for (const [name, client] of Object.entries({head, projectMember})) {
    const mustBeRefused =
      isDecision ||
      !who.includes('manager') ||
      (name === 'projectMember' && isOfTeam && !isOfTasks(example));
    if (mustBeRefused || isRead(example)) {
      const {isRefused, told} = await send(example, name, client, request);
      const mustOpen =
        isOfTeam &&
        isRead(example) &&
        (name === 'head'
          ? /task|activit|leave|overtime|vehicle|goal/
          : /^GET \/(tasks|attachments)/
        ).test(example);
      assert.ok(mustBeRefused ? isRefused : !(mustOpen && isRefused), told);
    }
  }
}

async function checkExample(example: string) {
  const {who} = examples[example];
  const request = await ours.fill(example, people[who[0]]);
  const hasIds = placesIn(request.input).some(([, value]) => isRecordId(value));
  const foreign = hasIds && (await theirs.fill(example, theirs.people[who[0]]));

  // Of the reads, only opening a file leaves a trace.
  const mayWrite = !isRead(example) || endpointOf(example).reply === fileReply;
  const look = mayWrite ? snapshot : () => new Set<string>();
  const before = await look();
  for (const name of anyone.filter(each => !who.includes(each))) {
    await checkRefused(example, name, request);
  }
  await checkTheirIdsHere(example, request, foreign);
  assert.deepEqual(differences(before, await look()), []);

  await checkHeadAndMember(example, request);

  if (!who.includes('outsider')) {
    await checkOurIdsAbroad(example, request);
    const changed = hasIds ? [] : differences(before, await look());
    assert.deepEqual(
      changed.filter(row => row.includes(ours.id)),
      [],
    );
  }
  for (const name of who) {
    await checkAllowed(example, name);
  }
}

test('every route has an example, and every example a route', () => {
  assert.deepEqual(
    new Set(Object.keys(examples).map(routeOf)),
    new Set(endpoints.keys()),
  );
});

function testAll(isWanted: (example: string) => boolean) {
  for (const example of Object.keys(examples).filter(isWanted)) {
    test(example, () => checkExample(example));
  }
}

const endOtherSessions = ['PUT /me/password', 'POST /me/second-factor'];

// Reads go first, while each list is short enough to show its record.
testAll(isRead);

test('no read tells an API token of a payslip or a message', async () => {
  const closed = Object.keys(recordKinds).filter(kind =>
    /payslip|message|draft file/.test(kind),
  );
  for (const name of ['owner', 'admin']) {
    const {token} = await people[name].call(apiTokenApi.create, {
      name: 'Payroll',
    });
    const program = new Client(server.url, {access_token: token});
    for (const example of Object.keys(examples).filter(isRead)) {
      const request = await ours.fill(example, people[name]);
      const {text, status} = await send(example, name, program, request);
      assert.deepEqual(
        closed.filter(kind => text.includes(ours.secretOf(kind))),
        [],
        example,
      );
      if (
        /payslip.*pdf|^GET \/(payslips|threads|messages|notifications|home|me)\b/.test(
          example,
        )
      ) {
        assert.equal(status, 403, example);
      }
    }
  }
});

testAll(example => !isRead(example) && !endOtherSessions.includes(example));

test('no socket event told anyone a secret', () => {
  for (const [name, {events}] of heard) {
    assertNoLeak(name, JSON.stringify(events));
  }
  const toColleague = JSON.stringify(heard.get('colleague').events);
  assert.ok(toColleague.includes(ours.secretOf('message')));
});

test('nor does any list, after all that was written and decided', async () => {
  for (const example of Object.keys(examples).filter(isRead)) {
    const {who, input} = examples[example];
    for (const name of input ? [] : who) {
      await send(example, name, people[name], {input: {limit: 500}});
    }
  }
});

testAll(example => endOtherSessions.includes(example));
