import assert from 'node:assert/strict';
import {hash} from 'node:crypto';
import {after, test} from 'node:test';
import {strFromU8, unzipSync} from 'fflate';
import {apiTokenApi} from '../../contract/api-tokens.ts';
import {memberApi} from '../../contract/members.ts';
import {notificationApi} from '../../contract/notifications.ts';
import {ownRecordApi} from '../../contract/own-record.ts';
import {
  notASignature,
  payslipApi,
  receiptWording,
} from '../../contract/payslips.ts';
import {transact} from '../../server/platform/context.ts';
import {Client} from '../support/client.ts';
import {pagesOf, pdfOf} from '../support/payslips.ts';
import {startTestServer} from '../support/server.ts';
import {afterReset} from '../support/sign-in.ts';

const server = await startTestServer({now: '2027-02-01T09:00:00Z'});
after(server.stop);

const period = '2027-01';
const objection = '=Fazla mesaim eksik: 1.240,00 TL';
const [first, second] = [await pdfOf(['Net 1,00']), await pdfOf(['Net 2,00'])];

const publish = (admin, owner, content = first) =>
  admin.call(
    payslipApi.publish,
    {membership_id: owner.id, period},
    {files: [{name: 'a.pdf', content}]},
  );

async function opened() {
  const {admin, join} = await server.organisation();
  const owner = await join({display_name: 'Çağrı Yıldız', staff_no: '0042'});
  const {id} = await publish(admin, owner);
  await owner.call(payslipApi.pdf, {id});
  return {admin, join, owner, id};
}

const receiptsOf = async (admin, owner) =>
  (await admin.call(payslipApi.memberReceipts, {membership_id: owner.id}))
    .items;

const noticesOf = async person =>
  (await person.call(notificationApi.list)).items.filter(
    ({type}) => type === 'payslip',
  );

const textOfWorkbook = (file: Buffer) =>
  Object.values(unzipSync(file))
    .map(part => strFromU8(part))
    .join();

test('a receipt holds the file’s hash, its three times and the wording, and never changes', async () => {
  const {admin, join} = await server.organisation();
  const owner = await join();
  const {id} = await publish(admin, owner);
  assert.equal(
    (await owner.refused(422, payslipApi.acknowledge, {id})).code,
    'not_opened',
  );
  await owner.call(payslipApi.pdf, {id});
  const given = await owner.call(payslipApi.acknowledge, {id, objection: ' '});
  assert.ok(given.acknowledged_at);
  assert.deepEqual(await owner.call(payslipApi.acknowledge, {id}), given);
  await owner.refused(409, payslipApi.acknowledge, {id, objection});
  assert.deepEqual(await receiptsOf(admin, owner), [
    {
      id,
      period,
      sha256: hash('sha256', first),
      published_at: given.published_at,
      opened_at: given.opened_at,
      acknowledged_at: given.acknowledged_at,
      wording: receiptWording.en,
      objection: null,
      ended_as: null,
      ended_at: null,
    },
  ]);
  assert.deepEqual(await noticesOf(admin), []);
});

test('an objection reaches HR once, and its text stays out of notices and API tokens', async () => {
  const {admin, owner, id} = await opened();
  await Promise.all(
    [1, 2].map(() => owner.call(payslipApi.acknowledge, {id, objection})),
  );
  const notices = await noticesOf(admin);
  assert.deepEqual(
    notices.map(({title, body}) => [title.includes('Çağrı Yıldız'), body]),
    [[true, '']],
  );
  const objections = async client =>
    (
      await client.call(payslipApi.receipts, {period, state: 'objected'})
    ).items.map(row => row.objection);
  assert.deepEqual(await objections(admin), [objection]);

  const made = await admin.call(apiTokenApi.create, {name: 'Payroll'});
  const program = new Client(
    server.url,
    {access_token: made.token},
    '',
    made.id,
  );
  assert.deepEqual(await objections(program), [null]);
  await program.refused(403, payslipApi.receiptsFile, {period});
  const own = await publish(admin, admin);
  await admin.call(payslipApi.pdf, {id: own.id});
  await program.refused(403, payslipApi.acknowledge, {id: own.id});
});

test('a sealed payslip cannot be acknowledged, and its objection is sealed with it', async () => {
  const {admin, owner, id} = await opened();
  await owner.call(payslipApi.acknowledge, {id, objection});
  assert.match(
    textOfWorkbook(await owner.call(ownRecordApi.file)),
    /mesaim eksik/,
  );
  await admin.call(memberApi.update, {id: owner.id, email: null});
  const again = await afterReset(admin, owner);
  assert.equal(
    (await again.refused(403, payslipApi.acknowledge, {id})).code,
    'payslip_sealed',
  );
  assert.equal((await again.call(payslipApi.get, {id})).objection, null);
  assert.doesNotMatch(
    textOfWorkbook(await again.call(ownRecordApi.file)),
    /mesaim eksik/,
  );
});

test('a correction says so, asks again, and leaves both receipts in the month’s files', async () => {
  const {admin, owner, id} = await opened();
  await owner.call(payslipApi.acknowledge, {id, objection});
  const correction = await publish(admin, owner, second);
  assert.deepEqual(
    [correction.corrected, correction.acknowledged_at],
    [true, null],
  );
  assert.match((await noticesOf(owner))[0].title, /corrected|düzeltildi/);
  await owner.refused(404, payslipApi.acknowledge, {id});
  assert.deepEqual(
    (await receiptsOf(admin, owner)).map(row => [row.ended_as, row.objection]),
    [
      [null, null],
      ['replaced', objection],
    ],
  );
  const file = format => admin.call(payslipApi.receiptsFile, {period, format});
  const texts = [
    (await pagesOf(await file('pdf'))).join(),
    textOfWorkbook(await file('xlsx')),
  ];
  const facts = [
    'Çağrı Yıldız',
    objection,
    receiptWording.en,
    notASignature.en,
    hash('sha256', first),
    hash('sha256', second),
  ];
  for (const text of texts) {
    assert.deepEqual(
      facts.filter(fact => !text.includes(fact)),
      [],
    );
  }
  await admin.refused(422, payslipApi.receiptsFile, {period: '2026-01'});
});

test('the same file again is no correction, and withdrawing keeps the receipt of one that was opened', async () => {
  const {admin, join, owner} = await opened();
  const again = await publish(admin, owner);
  assert.equal(again.corrected, false);
  await owner.call(payslipApi.pdf, {id: again.id});
  const other = await join();
  await publish(admin, other);
  await admin.call(payslipApi.withdrawMonth, {period});
  assert.deepEqual(
    (await receiptsOf(admin, owner)).map(row => row.ended_as),
    ['withdrawn', 'replaced'],
  );
  assert.deepEqual(await receiptsOf(admin, other), []);
  assert.equal((await publish(admin, owner, second)).corrected, true);
});

test('a payslip stored without a hash gets it when it is acknowledged', async () => {
  const {admin, owner, id} = await opened();
  await transact(server.services, ({db}) =>
    db
      .updateTable('payslips')
      .set({sha256: null})
      .where('id', '=', id)
      .execute(),
  );
  await owner.call(payslipApi.acknowledge, {id});
  assert.equal(
    (await receiptsOf(admin, owner))[0].sha256,
    hash('sha256', first),
  );
});

test('reminders go to those who can sign in and have not acknowledged, once a day', async () => {
  const {admin, join, owner, id} = await opened();
  await owner.call(payslipApi.acknowledge, {id});
  const [late, leaver] = [await join(), await join()];
  await publish(admin, late);
  await publish(admin, leaver);
  await admin.call(memberApi.update, {id: leaver.id, active: false});
  const {items} = await admin.call(payslipApi.receipts, {
    period,
    state: 'unacknowledged',
  });
  assert.deepEqual(
    new Map(items.map(row => [row.membership_id, row.obstacle])),
    new Map([
      [late.id, null],
      [leaver.id, 'left'],
    ]),
  );
  const remind = async () =>
    (await admin.call(payslipApi.remind, {period})).reminded;
  assert.deepEqual([await remind(), await remind()], [1, 0]);
  assert.deepEqual(
    [(await noticesOf(late)).length, (await noticesOf(owner)).length],
    [2, 1],
  );
  await transact(server.services, ({db}) =>
    db
      .updateTable('payslips')
      .set({reminded_at: '2027-01-31T08:00:00.000Z'})
      .where('membership_id', '=', late.id)
      .execute(),
  );
  assert.equal(await remind(), 1);
});
