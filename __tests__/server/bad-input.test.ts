import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {io} from 'socket.io-client';
import {requestParts} from '../../contract/endpoint.ts';
import {socketPath} from '../../contract/events.ts';
import {memberApi} from '../../contract/members.ts';
import {issueLink} from '../../server/modules/accounts/links.ts';
import {transact} from '../../server/platform/context.ts';
import {
  brokenBodies,
  brokenForms,
  wrongTypes,
} from '../support/routes/bad-values.ts';
import {examples, routeOf, startOffices} from '../support/routes/office.ts';
import {asSent, spoiltInputs} from '../support/routes/spoil.ts';
import {signInAddress, testPassword} from '../support/sign-in.ts';
import {differences, snapshotsOf} from '../support/snapshot.ts';

// Each route's example is spoilt in one place at a time. Ids from another
// organisation are tried in the access matrix.

const {server, endpointOf, ours, stop} = await startOffices();
const snapshot = await snapshotsOf(server);
after(stop);

const idOfAnotherKind = (await ours.the('overtime')).id;
const turkish = {'accept-language': 'tr'};

function assertExplained({code, message}, what: string) {
  assert.match(code, /^[a-z_]+$/, what);
  assert.match(
    message,
    /[çğıöşüİ]|girin|zorunlu|yok|bozuk/,
    `${what}: ${message}`,
  );
  assert.doesNotMatch(message, /undefined|NaN|\[object|\b(the|is)\b/, what);
}

/** Whether the request was refused, which it must be with a reason in Turkish. */
function isRefusal({status, body}, what: string) {
  assert.ok(status < 500, `${what}: ${status}`);
  if (status !== 200) {
    assertExplained(body, what);
  }
  return status !== 200;
}

async function sendSpoilt(endpoint, client, request, {what, apply}) {
  const {input, files} = apply(request);
  const reply = await client.attempt(endpoint, asSent(endpoint, input), {
    files,
    headers: {...turkish, 'idempotency-key': randomUUID()},
  });
  return isRefusal(reply, what);
}

async function sendBody(endpoint, client, input, {type, body}) {
  const {url} = requestParts(endpoint, input);
  const response = await fetch(`${server.url}/api${url}`, {
    method: endpoint.method,
    body,
    headers: {
      ...turkish,
      'content-type': type,
      authorization: `Bearer ${client.tokens.access_token}`,
      'x-org-id': client.org_id,
    },
  });
  const reply = {status: response.status, body: await response.json()};
  assert.ok(isRefusal(reply, type), `${String(body).slice(0, 40)} was taken`);
  return reply;
}

async function checkExample(example: string) {
  const endpoint = endpointOf(example);
  const {who, disruptive, changesSignIn} = examples[example];
  const isRead = endpoint.method === 'GET';
  const prepare = async () => {
    const client =
      disruptive || changesSignIn ? await ours.join() : ours.people[who[0]];
    return [client, await ours.fill(example, client)];
  };
  let [client, request] = await prepare();
  const {passing, failing} = spoiltInputs(endpoint, request, idOfAnotherKind);

  // An input that is taken may use its records up, so the next gets new ones.
  const refused = [];
  for (const spoilt of passing) {
    if (await sendSpoilt(endpoint, client, request, spoilt)) {
      refused.push(spoilt);
    } else if (!isRead) {
      [client, request] = await prepare();
    }
  }
  if (isRead) {
    for (const spoilt of failing) {
      assert.ok(
        await sendSpoilt(endpoint, client, request, spoilt),
        spoilt.what,
      );
    }
    return;
  }

  // On records that nothing has touched, the refusals must leave no trace.
  [client, request] = await prepare();
  const before = await snapshot();
  for (const spoilt of [...refused, ...failing]) {
    assert.ok(await sendSpoilt(endpoint, client, request, spoilt), spoilt.what);
  }
  for (const body of [...brokenBodies, ...(request.files ? brokenForms : [])]) {
    await sendBody(endpoint, client, request.input, body);
  }
  assert.deepEqual(differences(before, await snapshot()), []);
}

// One example of each route will do.
const byRoute = new Map(
  Object.keys(examples)
    .reverse()
    .map(example => [routeOf(example), example]),
);
const chosen = Object.keys(examples).filter(
  example => byRoute.get(routeOf(example)) === example,
);

// Reads go last, so that they also meet the awkward text that writes took.
for (const wantsReads of [false, true]) {
  for (const example of chosen) {
    if (example.startsWith('GET') === wantsReads) {
      test(example, () => checkExample(example));
    }
  }
}

test('a body past the limit gets 413, and a huge list a short refusal', async () => {
  const send = (fields: object) =>
    sendBody(endpointOf('POST /tasks'), ours.people.owner, undefined, {
      type: 'application/json',
      body: JSON.stringify(fields),
    });
  assert.equal((await send({title: 'x'.repeat(2 ** 20)})).status, 413);
  const {status, body} = await send({
    title: 'Many',
    assignee_ids: Array(400_000).fill(0),
  });
  assert.equal(status, 422);
  assert.ok(body.message.length < 200, body.message);
});

test('an address or a header that makes no sense is refused in the same way', async () => {
  const {tokens, org_id} = ours.people.owner;
  const signedIn = {
    authorization: `Bearer ${tokens.access_token}`,
    'x-org-id': org_id,
  };
  const requests = [
    ['/api/nothing-here', {}],
    ['/api/tasks/%E0%A4%A', {}],
    ['/api/tasks?limit=1&limit=2', {}],
    ['/api/tasks?q=%00', {}],
    ['/api/tasks', {authorization: 'Basic ÿ'}],
    ['/api/tasks', {'x-org-id': "' or 1=1"}],
  ];
  for (const [path, headers] of requests) {
    const response = await fetch(server.url + path, {
      headers: {...turkish, ...signedIn, ...headers},
    });
    const reply = {status: response.status, body: await response.json()};
    assert.ok(isRefusal(reply, path));
  }
});

async function hostedPages() {
  const {admin, owner} = ours.people;
  await ours.run('PUT /admin/identity-provider');
  const {invite_url} = await ours.make('invitee');
  const {id} = await ours.join({login: 'no-address'});
  const {url: reset} = await admin.call(memberApi.resetAccess, {id});
  const setUp = await transact(server.services, tx =>
    issueLink(tx, 'setup', {}),
  );
  const signIn = signInAddress(server.url, randomUUID());
  const request = Object.fromEntries(new URL(signIn).searchParams);
  const wrongPassword = {login: owner.login, password: 'x'};
  return [
    [`${server.url}/sign-in`, {...request, ...wrongPassword}],
    [`${server.url}/forgot-password`, {login: 'nobody'}],
    [invite_url, {password: 'x'}],
    [reset, {password: 'x'}],
    [
      setUp,
      {name: 'Org', time_zone: 'UTC', works_saturday: 'no', ...wrongPassword},
    ],
    [`${server.url}/invite/%00`, {password: testPassword}],
    [`${server.url}/oidc/${ours.id}`, {...request, code_challenge: 'x'}],
    [`${server.url}/oidc/${ours.id}/callback`, {state: 'x', code: 'x'}],
  ];
}

test('a hosted page answers bad input with a page, and saves nothing', async () => {
  const pages = await hostedPages();
  const before = await snapshot();
  for (const [url, fields] of pages) {
    const spoilt = [...Object.keys(fields), 'lang'].flatMap(name =>
      [...wrongTypes, '\ud83d', '"><i>'].map(value => ({
        type: 'application/json',
        body: JSON.stringify({...fields, [name]: value}),
      })),
    );
    const form = {
      type: 'application/x-www-form-urlencoded',
      body: 'login=%E0%A4%A&login=%00&password=a&password=b',
    };
    for (const {type, body} of [...spoilt, form, ...brokenBodies]) {
      const response = await fetch(url, {
        method: 'POST',
        body,
        headers: {'content-type': type},
        redirect: 'manual',
      });
      const what = `${url} ${String(body).slice(0, 300)}`;
      assert.ok(response.status < 500, what);
      assert.doesNotMatch(await response.text(), /<i>/, what);
    }
  }
  assert.deepEqual(differences(before, await snapshot()), []);
});

test('a socket refuses a bad handshake or a bad message, and stays up', async () => {
  const {owner, colleague} = ours.people;
  const auth = {token: owner.tokens.access_token, org_id: owner.org_id};
  const connect = async (changes: object) => {
    const socket = io(server.url, {
      path: socketPath,
      transports: ['websocket'],
      forceNew: true,
      reconnection: false,
      auth: {...auth, language: 'tr', ...changes},
    });
    after(() => socket.close());
    const error = await new Promise(resolve =>
      socket.once('connect', resolve).once('connect_error', resolve),
    );
    return {socket, error: error?.message};
  };
  for (const value of wrongTypes) {
    assert.equal((await connect({token: value})).error, 'unauthorised');
    assert.equal((await connect({org_id: value})).error, 'not_a_member');
    assert.equal((await connect({language: value})).error, undefined);
  }

  const {socket} = await connect({});
  const good = {threadId: colleague.id, body: 'Hello'};
  const payloads = [
    ...wrongTypes,
    ...wrongTypes.map(body => ({...good, body})),
    ...wrongTypes.map(threadId => ({...good, threadId})),
    ...wrongTypes.map(file => ({...good, attachmentIds: [file]})),
    {...good, threadId: idOfAnotherKind},
    {...good, attachmentIds: [idOfAnotherKind]},
    {...good, body: Buffer.from('Hello')},
  ];
  const before = await snapshot();
  for (const payload of payloads) {
    socket.emit('no such event', payload).emit('message:send', payload);
    const {error} = await socket.emitWithAck('message:send', payload);
    assert.equal(error.status, 422);
    assertExplained(error, JSON.stringify(payload));
  }
  assert.deepEqual(differences(before, await snapshot()), []);
  const {message} = await socket.emitWithAck('message:send', good);
  assert.equal(message.body, 'Hello');
});
