import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {extractText} from 'unpdf';
import {leaveCalendarApi} from '../../contract/leave-calendar.ts';
import {leaveApi} from '../../contract/leave.ts';
import {memberApi} from '../../contract/members.ts';
import {organisationApi} from '../../contract/organisations.ts';
import {taskApi} from '../../contract/tasks.ts';
import type {Client} from '../support/client.ts';
import {leaveOffice} from '../support/leave.ts';
import {startTestServer} from '../support/server.ts';

process.env.TZ = 'Pacific/Pago_Pago';

const server = await startTestServer({now: '2027-02-01T09:00:00Z'});
after(() => server.stop());

async function printed(who: Client, id: string) {
  const headers = {'accept-language': 'tr'};
  const {body} = await who.attempt(leaveApi.form, {id}, {headers});
  return (await extractText(new Uint8Array(body))).text.join('\n');
}

test('the printed form has the facts in Turkish letters, however long the note', async () => {
  const {take, admin, employee, manager} = await leaveOffice(server);
  await admin.call(memberApi.update, {
    id: employee.id,
    display_name: 'Çağrı Işık',
    staff_no: 'S-77',
  });
  const note = `${'ğ'.repeat(400)} 🙂\t${'satır\n'.repeat(80)}son`;
  const {id} = await take('2027-03-05', '2027-03-08', {note});
  const text = await printed(employee, id);
  for (const fact of [
    /Adı soyadı Çağrı Işık/,
    /S-77/,
    /05\.03\.2027 – 08\.03\.2027/,
    /İzin süresi 1,5 gün/,
    /İşe başlama tarihi 12\.03\.2027/,
    /Test Manager · Onaylandı/,
    /satır\s+son/,
  ]) {
    assert.match(text, fact);
  }
  assert.doesNotMatch(await printed(manager, id), /S-77/);
});

test('the calendar link holds my leave and due tasks, and nothing private', async () => {
  const office = await leaveOffice(server);
  const {employee, colleague} = office;
  await office.take('2027-06-14', '2027-06-16', {
    leave_type_id: office.typeId('Sick'),
    note: 'Private',
  });
  await colleague.call(leaveApi.create, office.draft('2027-07-01'));
  await employee.call(taskApi.create, {
    title: 'Pump; check, then END:VEVENT',
    due_at: '2027-02-10T12:00:00Z',
  });
  await employee.call(taskApi.create, {title: 'Undated'});
  const {url} = await employee.call(leaveCalendarApi.createFeed);
  const response = await fetch(url);
  assert.match(response.headers.get('content-type') ?? '', /^text\/calendar/);
  const feed = await response.text();
  assert.equal(feed.match(/^BEGIN:VEVENT/gm)?.length, 2);
  assert.match(feed, /DTSTART;VALUE=DATE:20270614\s+DTEND;VALUE=DATE:20270617/);
  assert.match(feed, /DTSTART:20270210T120000Z/);
  assert.match(feed, /SUMMARY:Pump\\; check\\, then/);
  assert.doesNotMatch(feed, /Sick|Hastalık|Private/);
});

test("line breaks in the organisation's name or a title add no lines to the calendar", async () => {
  const {employee, admin} = await leaveOffice(server);
  const text = 'A; B\r\nBEGIN:VEVENT\nX-ADDED:1\u2028X-ADDED:2';
  await admin.call(organisationApi.update, {name: text});
  await employee.call(taskApi.create, {
    title: text,
    due_at: '2099-02-10T12:00:00.000Z',
  });
  const {url} = await employee.call(leaveCalendarApi.createFeed);
  const feed = await (await fetch(url)).text();
  assert.equal(feed.match(/^BEGIN:VEVENT/gm)?.length, 1);
  assert.doesNotMatch(feed, /^X-ADDED/m);
  assert.match(feed, /^X-WR-CALNAME:A\\; B BEGIN:VEVENT X-ADDED:1/m);
});

test('a calendar link ends when it is replaced, revoked or its owner leaves', async () => {
  const {employee, admin} = await leaveOffice(server);
  const endings = [
    () => employee.call(leaveCalendarApi.createFeed),
    () => employee.call(leaveCalendarApi.revokeFeed),
    () => admin.call(memberApi.update, {id: employee.id, active: false}),
  ];
  for (const end of endings) {
    const {url} = await employee.call(leaveCalendarApi.createFeed);
    assert.equal((await fetch(url)).status, 200);
    await end();
    assert.equal((await fetch(url)).status, 404);
  }
});
