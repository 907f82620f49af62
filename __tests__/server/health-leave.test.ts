import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {extractText} from 'unpdf';
import {approvalApi} from '../../contract/approvals.ts';
import {attachmentApi} from '../../contract/attachments.ts';
import {leaveTypeApi} from '../../contract/leave-types.ts';
import {leaveApi} from '../../contract/leave.ts';
import {decide, leaveOffice} from '../support/leave.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer({now: '2027-02-01T09:00:00Z'});
after(() => server.stop());

const note = 'Fictional diagnosis';
const report = {files: [{name: 'report.txt', content: 'Fictional'}]};

async function sickLeave() {
  const office = await leaveOffice(server);
  const leave_type_id = office.typeId('Sick');
  const leave = await office.ask('2027-06-14', '2027-06-18', {
    leave_type_id,
    note,
  });
  const owner = {owner_type: 'leave', owner_id: leave.id} as const;
  return {...office, leave, id: leave.id, owner};
}

test('Sick, Maternity, a child’s treatment and a doctor’s visit are the health types of a new organisation', async () => {
  const {admin} = await server.organisation();
  const {items} = await admin.call(leaveTypeApi.list);
  assert.deepEqual(
    items.filter(type => type.health).map(type => type.names.en),
    [
      'Sick leave',
      'Maternity leave',
      'Treatment of a disabled or chronically ill child',
      'Doctor’s visit',
    ],
  );
});

test('an approver learns whether there is a document, and reads neither it nor the note', async () => {
  const {admin, employee, manager, id, owner} = await sickLeave();
  assert.equal((await manager.call(leaveApi.get, {id})).has_document, false);
  const file = await employee.call(attachmentApi.upload, owner, report);
  const seen = await manager.call(leaveApi.get, {id});
  assert.deepEqual([seen.note, seen.has_document], ['', true]);
  await manager.refused(404, attachmentApi.list, owner);
  await manager.refused(404, attachmentApi.file, {id: file.id});
  for (const reader of [employee, admin]) {
    assert.equal((await reader.call(leaveApi.get, {id})).note, note);
    await reader.call(attachmentApi.file, {id: file.id});
  }
});

test('the note is in no list, printed form, reply to an approver, notification or log', async () => {
  const {admin, employee, manager, leave, id} = await sickLeave();
  const said: unknown[] = [
    await manager.call(approvalApi.pending),
    await decide(manager, leave),
    await manager.call(leaveApi.shorten, {
      id,
      start: '2027-06-14',
      end: '2027-06-15',
      reason: 'Test',
    }),
    await manager.call(leaveApi.cancel, {id, reason: 'Test'}),
  ];
  for (const reader of [employee, manager, admin]) {
    const {body} = await reader.attempt(leaveApi.form, {id});
    said.push(
      await reader.call(leaveApi.list),
      await extractText(new Uint8Array(body)),
    );
  }
  for (const table of [
    'notifications',
    'audit_entries',
    'approval_requests',
  ] as const) {
    said.push(
      await server.services.database.db.selectFrom(table).selectAll().execute(),
    );
  }
  assert.ok(!JSON.stringify(said).includes(note));
});

test('marking a type as health hides the notes that it already has', async () => {
  const {admin, manager, ask, leave_type_id} = await leaveOffice(server);
  const {id} = await ask('2027-06-14', '2027-06-14', {note});
  assert.equal((await manager.call(leaveApi.get, {id})).note, note);
  await admin.call(leaveTypeApi.update, {id: leave_type_id, health: true});
  assert.equal((await manager.call(leaveApi.get, {id})).note, '');
});

test('the reason for asking to cancel reaches the approver, but no notification or log', async () => {
  const {employee, manager, leave, id} = await sickLeave();
  const reason = 'Fictional recovery';
  await decide(manager, leave);
  await employee.call(leaveApi.askToCancel, {id, reason});
  const seen = await manager.call(leaveApi.get, {id});
  assert.deepEqual([seen.asked_change?.reason, seen.note], [reason, '']);
  const [step] = (await manager.call(approvalApi.pending)).items;
  await manager.call(approvalApi.decide, {id: step?.id, decision: 'approved'});
  assert.equal((await employee.call(leaveApi.get, {id})).status, 'cancelled');
  for (const table of ['notifications', 'audit_entries'] as const) {
    const rows = await server.services.database.db
      .selectFrom(table)
      .selectAll()
      .execute();
    assert.ok(!JSON.stringify(rows).includes(reason));
  }
});
