import assert from 'node:assert/strict';
import {hash, randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {allRoutes} from '../../server/platform/http/api.ts';
import {pdfOf} from '../support/payslips.ts';
import {startTestServer} from '../support/server.ts';
import {codeFrom, postForm, testPassword} from '../support/sign-in.ts';

// Outside programs rely on these names. So this file spells them out and uses
// plain fetch, and a change to the contract cannot carry it along unnoticed.

const server = await startTestServer({now: '2027-02-01T09:00:00Z'});
after(() => server.stop());

function caller(headers = {}) {
  const send = async (route: string, body?: object, more = {}) => {
    const [method, path] = route.split(' ');
    const isJson = body && !(body instanceof FormData);
    const response = await fetch(`${server.url}/api${path}`, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && {'Content-Type': 'application/json'}),
        ...headers,
        ...more,
      },
    });
    const type = response.headers.get('content-type');
    const reply = await (/json/.test(type) ? response.json() : response.blob());
    return {status: response.status, reply};
  };
  const ok = async (...request: Parameters<typeof send>) => {
    const {status, reply} = await send(...request);
    assert.equal(status, 200, `${request[0]}: ${reply.message}`);
    return reply;
  };
  /** Expects the status, with a message that follows Accept-Language. */
  const refused = async (status: number, route: string, body?: object) => {
    const en = await send(route, body, {'Accept-Language': 'en-GB,tr;q=0.5'});
    const tr = await send(route, body, {'Accept-Language': 'tr-TR,en;q=0.5'});
    assert.deepEqual([en.status, tr.status], [status, status], route);
    assert.equal(typeof en.reply.code, 'string');
    assert.notEqual(en.reply.message, tr.reply.message);
  };
  return Object.assign(ok, {refused});
}

function form(fields: object, content: string | Uint8Array, name = 'file') {
  const data = new FormData();
  Object.entries(fields).forEach(field => data.append(...field));
  data.append('file', new Blob([content]), name);
  return data;
}

function assertHas(record: object, names: string) {
  const missing = names.split(' ').filter(name => !(name in record));
  assert.deepEqual(missing, []);
}

async function signIn(login: string) {
  const code_verifier = randomUUID() + randomUUID();
  const page = `${server.url}/sign-in?${new URLSearchParams({
    redirect_uri: `${server.url}/signed-in`,
    state: 'abc',
    code_challenge: hash('sha256', code_verifier, 'base64url'),
  })}`;
  const html = await (await fetch(page)).text();
  assert.match(html, /name="login".*name="password"/s);
  const posted = await postForm(page, {login, password: testPassword});
  assert.match(posted.headers.get('location'), /\/signed-in\?.*state=abc/);
  const code = codeFrom(posted);
  const session = {code, code_verifier, device_name: 'Script'};
  const {refresh_token} = await caller()('POST /auth/session', session);
  const tokens = await caller()('POST /auth/refresh', {refresh_token});
  assertHas(tokens, 'access_token refresh_token storage_key');
  return {Authorization: `Bearer ${tokens.access_token}`};
}

const operator = await signIn((await server.organisation()).admin.login);
const org = await caller(operator)('POST /admin/organisations', {
  name: 'Scripted',
  locale: 'tr',
  time_zone: 'Europe/Istanbul',
  country: 'TR',
});
const admin = caller({...operator, 'X-Org-Id': org.id});

async function join(login: string, display_name: string, more = {}) {
  const person = {login, display_name, ...more};
  const {id, invite_url} = await admin('POST /admin/members', person);
  await postForm(invite_url, {password: testPassword});
  const headers = {...(await signIn(login)), 'X-Org-Id': org.id};
  return Object.assign(caller(headers), {id});
}

const manager = await join('m@test.example', 'Müdür', {roles: ['manager']});
const employee = await join('cagri', 'Çağrı', {manager_id: manager.id});
const [{leave_type_id}] = (await employee('GET /leave/balances')).items;
const june = {leave_type_id, start: '2027-06-14', end: '2027-06-16'};

async function decideOldest(verdict: object) {
  const [step] = (await manager('GET /approvals')).items;
  await manager(`POST /approvals/${step.id}`, verdict);
  return `POST /approvals/${step.id}`;
}

test('the OpenAPI document describes every route', async () => {
  assert.equal((await caller()('GET /health')).status, 'ok');
  const {paths} = await caller()('GET /openapi.json');
  for (const {endpoint} of allRoutes(server.services)) {
    const path = `/api${endpoint.path.replace(/:(\w+)/g, '{$1}')}`;
    const operation = paths[path]?.[endpoint.method.toLowerCase()];
    assert.ok(operation?.summary && operation.responses[200], path);
    const [body] = Object.values(operation.requestBody?.content ?? {});
    const described = [
      ...(operation.parameters ?? []).map(({name}) => name),
      ...Object.keys(body?.schema.properties ?? {}),
    ];
    const fields = Object.keys(endpoint.input.shape);
    assert.deepEqual(
      fields.filter(name => !described.includes(name)),
      [],
      path,
    );
  }
});

test('a new member has an empty home page and fourteen days', async () => {
  const [membership] = (await employee('GET /me/memberships')).items;
  assertHas(membership, 'id org_id org_name roles unread');
  const home = await employee('GET /home');
  assertHas(home, 'next_tasks announcements quick_actions');
  assert.deepEqual([home.task_counts.todo, home.pending_approvals], [0, 0]);
  assertHas(home.leave_balances[0], 'leave_type_id year entitled used pending');
  assert.equal(home.leave_balances[0].remaining, 14);
  const {items} = await manager('GET /members?q=CAGRI');
  assert.equal(items[0].id, employee.id);
});

test('leave is counted, refused, decided and cancelled', async () => {
  const days = async (start: string, end: string, more = {}) =>
    (
      await employee('POST /leave/preview', {
        leave_type_id,
        start,
        end,
        ...more,
      })
    ).days;
  assert.equal(await days('2027-03-08', '2027-03-12'), 1.5);
  assert.equal(await days('2027-04-22', '2027-04-26'), 2);
  assert.equal(await days('2027-12-27', '2028-01-04'), 7);
  assert.equal(await days('2027-09-01', '2027-09-30'), 22);
  const holiday = {date: '2027-09-01', name: 'Plant day', half_day: true};
  await admin('POST /admin/holidays', holiday);
  assert.equal(await days('2027-09-01', '2027-09-30'), 21.5);

  const leave = await employee('POST /leave', {...june, half_day: true});
  assert.deepEqual([leave.days, leave.status], [2.5, 'pending']);
  assertHas(leave.steps[0], 'id order approver_id decision reason decided_at');
  await employee.refused(409, 'POST /leave', june);
  const tooLong = {leave_type_id, start: '2027-09-01', end: '2027-09-30'};
  await employee.refused(422, 'POST /leave', tooLong);
  const blank = {decision: 'rejected', reason: ' '};
  await manager.refused(422, `POST /approvals/${leave.steps[0].id}`, blank);
  const decided = await decideOldest({decision: 'approved'});
  await manager.refused(409, decided, {decision: 'approved'});
  assert.equal((await employee(`GET /leave/${leave.id}`)).status, 'approved');

  const day = {leave_type_id, start: '2027-02-10', end: '2027-02-10'};
  const half = (part: string) => ({
    ...day,
    half_day: true,
    half: part,
    note: '',
  });
  const {id} = await employee('POST /leave', half('morning'));
  await employee('POST /leave', half('afternoon'));
  await employee.refused(409, 'POST /leave', half('morning'));
  assert.equal(
    (await employee(`POST /leave/${id}/cancel`)).status,
    'cancelled',
  );
  await decideOldest({decision: 'rejected', reason: 'Stocktaking'});
  await admin('POST /admin/leave-adjustments', {
    membership_id: employee.id,
    leave_type_id,
    year: 2027,
    days: -1.5,
    reason: 'Correction',
  });
  const [balance] = (await employee('GET /leave/balances?year=2027')).items;
  assert.deepEqual([balance.used, balance.remaining], [2.5, 10]);
});

test('a task takes activities and files, once for each key', async () => {
  const key = {'Idempotency-Key': 'first'};
  const {id} = await employee('POST /tasks', {title: 'Only a title'}, key);
  const again = await employee('POST /tasks', {title: 'Only a title'}, key);
  assert.equal(again.id, id);
  const {warnings} = await manager(`PATCH /tasks/${id}`, {
    assignee_ids: [employee.id],
    due_at: '2027-06-15T17:00:00+03:00',
  });
  assert.equal(warnings[0].code, 'assignee_on_leave');
  await employee('POST /tasks', {
    title: 'Later',
    due_at: '2027-07-01T00:00:00Z',
  });
  const filters = `assignee_id=${employee.id}&status=todo,done&due_from=2027-06-15&due_to=2027-06-15&q=ONLY`;
  assert.deepEqual((await manager(`GET /tasks?${filters}`)).items[0].id, id);
  assertHas(
    await employee(`GET /tasks/${id}`),
    'project_id parent_id description creator_id status priority needs_approval created_at updated_at',
  );
  await employee(`POST /tasks/${id}/activities`, {body: 'Done', minutes: 20});
  await employee(`POST /tasks/${id}/activities`, {body: 'Checked'});

  const owner = {owner_type: 'task', owner_id: id, name: 'Çizim İ.txt'};
  const file = await employee('POST /attachments', form(owner, 'Drawing'));
  assert.equal(file.name, owner.name);
  const content = await manager(`GET /attachments/${file.id}/file`);
  assert.equal(await content.text(), 'Drawing');
  const big = form(owner, new Uint8Array(25 * 1024 * 1024 + 1));
  await employee.refused(413, 'POST /attachments', big);
  const note = {note: 'Fix the pump tomorrow, urgent'};
  const suggestion = await employee('POST /assistant/suggest', note);
  assertHas(suggestion, 'title description due_at');
  assert.equal(suggestion.priority, 1);
});

test('overtime and vehicles follow their chains', async () => {
  const steps = [{kind: 'member', member_id: manager.id}];
  await admin('PUT /admin/approval-chains/vehicle', {steps});
  await admin('PUT /admin/approval-chains/overtime', {
    steps: [{kind: 'manager'}, {kind: 'managers_manager'}, {kind: 'admin'}],
  });
  const van = await admin('POST /admin/vehicles', {name: 'Van', plate: '34 A'});
  const trip = (from: number, to: number) => ({
    vehicle_id: van.id,
    from_at: `2027-03-01T${from}:00:00Z`,
    to_at: `2027-03-01T${to}:00:00Z`,
    destination: 'Depot',
    purpose: 'Parts',
  });
  await employee('POST /vehicle-requests', trip(10, 12));
  await decideOldest({decision: 'approved'});
  await employee.refused(409, 'POST /vehicle-requests', trip(11, 13));
  await employee('POST /vehicle-requests', trip(12, 14));

  const night = {date: '2027-01-05', start: '22:00', end: '02:00', reason: 'A'};
  await employee.refused(422, 'POST /overtime', night);
  const shift = {...night, ends_next_day: true};
  assert.equal((await employee('POST /overtime', shift)).minutes, 240);
  await employee.refused(409, 'POST /overtime', shift);
  await employee('POST /overtime', {...shift, date: '2027-01-06'});
});

test('an administrator imports people and publishes payslips', async () => {
  await admin(`PATCH /admin/members/${employee.id}`, {
    staff_no: '7',
    hire_date: '2020-03-01',
    birth_date: '1990-05-05',
    work_days: [1, 2, 3, 4, 5],
    active: true,
  });
  const people = form(
    {},
    'Ad Soyad;E-posta;Sicil No;İşe Giriş Tarihi;Yönetici;Devreden İzin\nIşıl Öz;isil@test.example;8;01.02.2024;7;3,5',
    'people.csv',
  );
  const found = async () => (await admin('GET /admin/members?q=isil')).items;
  await admin('POST /admin/members/import?dry_run=true', people);
  assert.deepEqual(await found(), []);
  await admin('POST /admin/members/import', people);
  assert.equal((await found())[0].manager_id, employee.id);
  const twin = {login: 'cagri', display_name: 'Twin'};
  await admin.refused(409, 'POST /admin/members', twin);

  const pdf = await pdfOf(['Payslip']);
  for (const period of ['2026-12', '2027-01']) {
    const fields = {membership_id: employee.id, period};
    await admin('POST /admin/payslips', form(fields, pdf));
  }
  const [{id}] = (await employee('GET /payslips')).items;
  const file = await employee(`GET /payslips/${id}/pdf`);
  assert.deepEqual(Buffer.from(await file.arrayBuffer()), pdf);
  await admin.refused(404, `GET /payslips/${id}/pdf`);
});

test('a session that is signed out gets 401', async () => {
  const other = caller(await signIn('cagri'));
  const {items} = await employee('GET /sessions');
  assertHas(items[0], 'id device_name last_seen current');
  await employee(`DELETE /sessions/${items.find(each => !each.current).id}`);
  await other.refused(401, 'GET /me/memberships');
  await employee.refused(403, 'GET /admin/members');
  await employee('PUT /notification-prefs', {
    items: [{type: 'leave', in_app: true, push: false, email: false}],
  });
});

test('each list can be read a page at a time', async () => {
  await signIn('cagri');
  const study = {names: {tr: 'Eğitim', en: 'Study'}, limit: 'yearly'};
  await admin('POST /admin/leave-types', study);
  const [task] = (await employee('GET /tasks')).items;
  const ofEmployee = `/members /tasks /tasks/${task.id}/activities /leave /leave/balances /overtime /vehicle-requests /payslips /notifications /sessions`;
  const lists = [
    ...ofEmployee.split(' ').map(path => [employee, path]),
    [manager, '/approvals'],
    [admin, '/admin/members'],
    [admin, '/me/memberships'],
  ];
  for (const [client, path] of lists) {
    const {items, next_cursor} = await client(`GET ${path}`);
    assert.ok(items.length > 1 && next_cursor === null, path);
    const pages = [await client(`GET ${path}?limit=1`)];
    for (let cursor; (cursor = pages.at(-1).next_cursor);) {
      pages.push(await client(`GET ${path}?limit=1&cursor=${cursor}`));
    }
    assert.deepEqual(
      pages.map(page => page.items),
      items.map(item => [item]),
      path,
    );
  }
});
