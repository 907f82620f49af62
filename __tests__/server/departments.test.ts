import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {auditApi} from '../../contract/audit.ts';
import {departmentApi} from '../../contract/departments.ts';
import {memberApi} from '../../contract/members.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer();
after(() => server.stop());

async function factory() {
  const {admin} = await server.organisation();
  const add = (name, parent?) =>
    admin.call(departmentApi.create, {name, parent_id: parent?.id});
  const production = await add('Üretim');
  const maintenance = await add('Bakım', production);
  const research = await add('Ar-Ge');
  const hire = (name, fields) =>
    admin.call(memberApi.create, {
      login: `${name}@test.example`,
      display_name: name,
      ...fields,
    });
  const codeOf = async (endpoint, input) =>
    (await admin.attempt(endpoint, input)).body.code;
  return {admin, production, maintenance, research, hire, codeOf};
}

test('a department filter includes the departments below, also after a move', async () => {
  const {admin, production, maintenance, research, hire} = await factory();
  await hire('ali', {department_id: production.id, site: 'Gebze'});
  await hire('banu', {department_id: maintenance.id, site: 'Bursa'});
  await hire('cem', {department_id: maintenance.id, site: 'GEBZE'});
  const names = async filter =>
    (await admin.call(memberApi.list, filter)).items.map(
      each => each.display_name,
    );
  assert.deepEqual(await names({department_id: production.id}), [
    'ali',
    'banu',
    'cem',
  ]);
  assert.deepEqual(
    await names({department_id: maintenance.id, site: 'Gebze'}),
    ['cem'],
  );
  await admin.call(departmentApi.update, {
    id: maintenance.id,
    parent_id: research.id,
  });
  assert.deepEqual(await names({department_id: production.id}), ['ali']);
  assert.deepEqual(await names({department_id: research.id}), ['banu', 'cem']);
});

test('the tree has no circle and no twins, and loses no department in use', async () => {
  const {production, maintenance, research, hire, codeOf} = await factory();
  assert.equal(
    await codeOf(departmentApi.update, {
      id: production.id,
      parent_id: maintenance.id,
    }),
    'department_cycle',
  );
  assert.equal(
    await codeOf(departmentApi.create, {name: 'AR GE'}),
    'name_taken',
  );
  await hire('ali', {department_id: research.id});
  for (const {id} of [production, research]) {
    assert.equal(await codeOf(departmentApi.remove, {id}), 'department_in_use');
  }
});

test('naming a head is logged', async () => {
  const {admin, maintenance, hire} = await factory();
  const {id: head_id} = await hire('banu', {});
  await admin.call(departmentApi.update, {id: maintenance.id, head_id});
  const {items} = await admin.call(auditApi.list, {area: 'organisation'});
  assert.equal(
    items[0].summary,
    'Department changed: Üretim › Bakım (no head) → Üretim › Bakım (head: banu)',
  );
});

test('a national id must pass its check digits, and belongs to one person', async () => {
  const {hire, codeOf} = await factory();
  const {national_id} = await hire('ali', {national_id: '100 000 001 46'});
  assert.equal(national_id, '10000000146');
  const codeFor = given =>
    codeOf(memberApi.create, {
      login: 'banu@test.example',
      display_name: 'Banu',
      national_id: given,
    });
  assert.equal(await codeFor(national_id), 'national_id_taken');
  for (const wrong of [
    '10000000147',
    '10000000156',
    '00000000000',
    '1000000014',
  ]) {
    assert.equal(await codeFor(wrong), 'invalid_input', wrong);
  }
});
