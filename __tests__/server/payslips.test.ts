import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {fileReply} from '../../contract/endpoint.ts';
import {memberApi} from '../../contract/members.ts';
import {payslipBatchApi} from '../../contract/payslip-batches.ts';
import {payslipApi} from '../../contract/payslips.ts';
import {allRoutes} from '../../server/platform/http/api.ts';
import {Client} from '../support/client.ts';
import {pdfOf, uploadMonth} from '../support/payslips.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer();
after(server.stop);

const period = '2027-01';
const content = await pdfOf(['Net ödenen: 51.234,56']);
const files = [{name: 'bordro.pdf', content}];

const publish = (admin, owner, month = period, given = files) =>
  admin.call(
    payslipApi.publish,
    {membership_id: owner.id, period: month},
    {files: given},
  );

test('the owner lists payslips by month, and the first opening is recorded once', async () => {
  const {admin, join} = await server.organisation();
  const owner = await join();
  const {id} = await publish(admin, owner);
  await publish(admin, owner, '2026-12');
  await publish(admin, owner, '2027-02');
  const first = await owner.call(payslipApi.list, {limit: 2});
  const rest = await owner.call(payslipApi.list, {cursor: first.next_cursor});
  assert.deepEqual(
    [...first.items, ...rest.items].map(item => [item.period, item.opened_at]),
    [
      ['2027-02', null],
      ['2027-01', null],
      ['2026-12', null],
    ],
  );
  const idsIn = async state =>
    (await admin.call(payslipApi.receipts, {period, state})).items.map(
      item => item.membership_id,
    );
  assert.deepEqual(await idsIn('unopened'), [owner.id]);
  assert.deepEqual(await idsIn('missing'), [admin.id]);

  const {body, headers} = await owner.attempt(payslipApi.pdf, {id});
  assert.deepEqual(body, content);
  assert.equal(headers.get('cache-control'), 'no-store');
  const {opened_at} = await owner.call(payslipApi.get, {id});
  assert.ok(opened_at);
  await owner.call(payslipApi.pdf, {id});
  assert.equal((await owner.call(payslipApi.get, {id})).opened_at, opened_at);
  assert.deepEqual(await idsIn('opened'), [owner.id]);
  assert.deepEqual((await admin.call(payslipApi.months)).items[1], {
    period,
    published: 1,
    opened: 1,
    acknowledged: 0,
    objected: 0,
    batch_id: null,
  });
});

test('no colleague, manager or administrator reaches a published payslip by any route', async () => {
  const {admin, team} = await server.organisation();
  const {manager, employee, colleague} = await team();
  const outsider = (await server.organisation()).admin;
  await admin.call(memberApi.update, {id: employee.id, staff_no: '42'});
  const slip = await pdfOf(['Sicil No: 42']);
  const batch = await uploadMonth(admin, period, [
    {name: 'a.pdf', content: slip},
  ]);
  assert.deepEqual(
    await admin.call(payslipBatchApi.partPdf, {id: batch.parts[0].id}),
    slip,
  );
  for (const other of [manager, employee, colleague]) {
    await other.refused(403, payslipBatchApi.partPdf, {id: batch.parts[0].id});
  }
  await outsider.refused(404, payslipBatchApi.partPdf, {id: batch.parts[0].id});
  await admin.call(payslipBatchApi.publish, {id: batch.id, revision: 0});
  const [{id}] = (await employee.call(payslipApi.list)).items;

  const reads = allRoutes(server.services)
    .map(route => route.endpoint)
    .filter(
      endpoint => endpoint.method === 'GET' && endpoint.reply === fileReply,
    );
  const reached = async (client: Client) => {
    const paths = [];
    for (const endpoint of reads) {
      for (const guess of [id, batch.id, batch.parts[0].id, employee.id]) {
        const {body} = await client.attempt(endpoint, {
          id: guess,
          membership_id: employee.id,
          period,
        });
        if (Buffer.isBuffer(body) && body.equals(slip)) {
          paths.push(endpoint.path);
        }
      }
    }
    return paths;
  };
  for (const other of [
    colleague,
    manager,
    admin,
    outsider,
    employee.in(outsider.org_id),
    new Client(server.url),
  ]) {
    assert.deepEqual(await reached(other), []);
  }
  for (const other of [colleague, manager, admin]) {
    assert.deepEqual((await other.call(payslipApi.list)).items, []);
    await other.refused(404, payslipApi.get, {id});
  }
  assert.equal((await employee.call(payslipApi.get, {id})).opened_at, null);
  assert.deepEqual(await reached(employee), ['/payslips/:id/pdf']);
});

test('only administrators publish and withdraw, and only in their own organisation', async () => {
  const {admin, team} = await server.organisation();
  const {manager, employee} = await team();
  const outsider = (await server.organisation()).admin;
  const input = {membership_id: employee.id, period};
  await manager.refused(403, payslipApi.publish, input, {files});
  await outsider.refused(422, payslipApi.publish, input, {files});
  const {id} = await publish(admin, employee);
  await manager.refused(403, payslipApi.receipts, {period});
  await employee.refused(403, payslipApi.withdraw, {id});
  await outsider.refused(404, payslipApi.withdraw, {id});
  await outsider.refused(404, payslipApi.withdrawMonth, {period});
  assert.equal((await employee.call(payslipApi.list)).items.length, 1);
});

test('a replaced payslip is new again, and a withdrawn one is gone with its notification', async () => {
  const {admin, join} = await server.organisation();
  const owner = await join();
  const notified = async () =>
    (
      await server.services.database.db
        .selectFrom('notifications')
        .select('subject_id')
        .where('membership_id', '=', owner.id)
        .execute()
    ).map(row => row.subject_id);
  const wrong = await publish(admin, owner);
  await owner.call(payslipApi.pdf, {id: wrong.id});
  const corrected = await pdfOf(['Net ödenen: 52.000,00']);
  const right = await publish(admin, owner, period, [
    {name: 'b.pdf', content: corrected},
  ]);
  await owner.refused(404, payslipApi.pdf, {id: wrong.id});
  assert.deepEqual(
    (await owner.call(payslipApi.list)).items.map(({id, opened_at}) => [
      id,
      opened_at,
    ]),
    [[right.id, null]],
  );
  assert.deepEqual(await owner.call(payslipApi.pdf, {id: right.id}), corrected);
  assert.deepEqual(await notified(), [right.id]);

  await admin.call(payslipApi.withdraw, {id: right.id});
  await owner.refused(404, payslipApi.pdf, {id: right.id});
  assert.deepEqual(await notified(), []);

  await publish(admin, owner);
  await publish(admin, owner, '2027-02');
  await admin.call(payslipApi.withdrawMonth, {period});
  assert.deepEqual(
    (await owner.call(payslipApi.list)).items.map(item => item.period),
    ['2027-02'],
  );
});

test("a single payslip is refused when it is unreadable or carries a colleague's number", async () => {
  const {admin, join} = await server.organisation();
  const owner = await join({staff_no: '42'});
  await join({staff_no: '43', display_name: 'Işıl Koç'});
  const refusal = (given, month = period) =>
    admin.refused(
      422,
      payslipApi.publish,
      {membership_id: owner.id, period: month},
      {files: [{name: 'a.pdf', content: given}]},
    );
  assert.equal((await refusal('plain text')).code, 'not_pdf');
  assert.equal((await refusal('')).code, 'not_pdf');
  assert.equal((await refusal(content.subarray(0, 900))).code, 'damaged');
  assert.match(
    (await refusal(await pdfOf(['Sicil No: 42'], ['Sicil No: 43']))).message,
    /Işıl Koç/,
  );
  assert.ok((await refusal(content, '2027-13')).fields.period);
  assert.deepEqual((await owner.call(payslipApi.list)).items, []);
});

test('one payslip that names another month is published with a warning, or refused on request', async () => {
  const {admin, join} = await server.organisation();
  const owner = await join();
  const dated = [{name: 'a.pdf', content: await pdfOf(['Dönem: Şubat 2027'])}];
  const input = {membership_id: owner.id, period, strict: true};
  const {id, warnings: none} = await admin.call(payslipApi.publish, input, {
    files,
  });
  assert.deepEqual(none, []);
  const refusal = await admin.refused(409, payslipApi.publish, input, {
    files: dated,
  });
  assert.match(refusal.message, /February 2027.*January 2027/);
  await owner.call(payslipApi.pdf, {id});
  assert.deepEqual((await publish(admin, owner, period, dated)).warnings, [
    {code: 'other_month', message: refusal.message},
  ]);
  assert.deepEqual(
    (await publish(admin, owner, '2027-02', dated)).warnings,
    [],
  );
});
