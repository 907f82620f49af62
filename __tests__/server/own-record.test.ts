import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import readWorkbook from 'read-excel-file/node';
import {memberApi} from '../../contract/members.ts';
import {ownRecordApi} from '../../contract/own-record.ts';
import {peopleImportApi} from '../../contract/people-import.ts';
import {evaluationApi} from '../../contract/performance.ts';
import {inEnglish} from '../support/approvals.ts';
import {leaveOffice} from '../support/leave.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer({now: '2027-02-01T09:00:00Z'});
after(() => server.stop());

const phone = '0555 000 11 22';

test('a person corrects their phone, and nothing else', async () => {
  const {employee, admin} = await leaveOffice(server);
  await employee.attempt(ownRecordApi.update, {
    roles: ['admin'],
    hire_date: '2001-01-01',
  });
  await employee.call(ownRecordApi.update, {phone});
  const record = await admin.call(memberApi.get, {id: employee.id});
  assert.deepEqual(
    [record.phone, record.roles, record.hire_date],
    [phone, ['employee'], null],
  );
  assert.deepEqual(await employee.call(ownRecordApi.get), record);
});

test('a hidden phone is on the personnel record and nowhere else', async () => {
  const {employee, colleague, admin} = await leaveOffice(server);
  const shownIn = async () => [
    JSON.stringify(await colleague.call(memberApi.addressBook)).includes(phone),
    String(
      (await admin.attempt(peopleImportApi.export, {format: 'csv'})).body,
    ).includes(phone),
    (await admin.call(memberApi.get, {id: employee.id})).phone === phone,
  ];
  await employee.call(ownRecordApi.update, {phone});
  assert.deepEqual(await shownIn(), [true, true, true]);
  await employee.call(ownRecordApi.update, {phone_hidden: true});
  assert.deepEqual(await shownIn(), [false, false, true]);
  assert.deepEqual(
    (await colleague.call(memberApi.addressBook, {q: '0555'})).items,
    [],
  );
});

test('the download holds my records, and neither a colleague’s nor a draft about me', async () => {
  const {employee, colleague, manager, admin, take} = await leaveOffice(server);
  await admin.call(memberApi.update, {
    id: employee.id,
    national_id: '10000000146',
  });
  await take('2027-03-01', '2027-03-02', {note: 'A wedding'});
  await manager.call(evaluationApi.create, {
    subject_id: employee.id,
    period: '2026',
    comment: 'Still a draft',
  });
  const textFor = async person =>
    JSON.stringify(
      await readWorkbook(
        (await person.attempt(ownRecordApi.file, {}, inEnglish)).body,
      ),
    );
  const mine = await textFor(employee);
  for (const text of [
    '10000000146',
    'Test Manager',
    'A wedding',
    'Changed Test Employee',
  ]) {
    assert.ok(mine.includes(text), text);
  }
  assert.doesNotMatch(mine, /Still a draft/);
  assert.doesNotMatch(await textFor(colleague), /10000000146|A wedding/);
});
