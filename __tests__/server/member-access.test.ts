import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {accountApi} from '../../contract/accounts.ts';
import {dayFirst} from '../../contract/dates.ts';
import {memberApi} from '../../contract/members.ts';
import {organisationApi} from '../../contract/organisations.ts';
import {payslipApi} from '../../contract/payslips.ts';
import {peopleImportApi} from '../../contract/people-import.ts';
import {pagesOf, pdfOf} from '../support/payslips.ts';
import {linkIn, withMail} from '../support/queued-mail.ts';
import {startTestServer} from '../support/server.ts';
import {
  postForm,
  signInAddress,
  signIn,
  testPassword,
} from '../support/sign-in.ts';

const server = await startTestServer();
after(server.stop);

const {db} = server.services.database;

async function logOf({id}) {
  const entries = await db
    .selectFrom('audit_entries')
    .select('summary')
    .where('subject_id', '=', id)
    .orderBy('id')
    .execute();
  return entries.map(entry => entry.summary.en);
}

test('the printed sheet has a working invitation for each person who has not joined', async () => {
  const {admin, join} = await server.organisation({locale: 'en'});
  const joined = await join({display_name: 'Already In'});
  await admin.call(memberApi.create, {
    login: 'cagri.yildiz',
    display_name: 'Çağrı Yıldız',
  });
  await admin.call(memberApi.create, {
    login: 'sule@test.example',
    display_name: 'Şule Işık',
  });
  await admin.call(memberApi.create, {
    login: 'left',
    display_name: 'Has Left',
    active: false,
  });
  const sheet = async input =>
    (await pagesOf(await admin.call(memberApi.invitationSheet, input))).join();
  assert.deepEqual((await sheet({})).match(/sign in as: \S+/g), [
    'sign in as: cagri.yildiz',
    'sign in as: sule@test.example',
  ]);
  const card = await sheet({without_email: true});
  assert.match(card, /Çağrı Yıldız/);
  assert.doesNotMatch(card, /Şule/);
  assert.equal(
    (await postForm(linkIn(card), {password: testPassword})).status,
    200,
  );
  assert.equal((await signIn(server.url, 'cagri.yildiz')).org_id, admin.org_id);
  await admin.refused(409, memberApi.invitationSheet, {id: joined.id});
  await joined.refused(403, memberApi.invitationSheet);
  await (
    await server.organisation()
  ).admin.refused(404, memberApi.invitationSheet, {id: joined.id});
});

test('invitations are e-mailed to those with an address, if the server can send mail', async context => {
  const {admin} = await server.organisation();
  await admin.call(memberApi.create, {
    login: 'omer@test.example',
    display_name: 'Ömer Ünal',
  });
  await admin.call(memberApi.create, {
    login: 'no.address',
    display_name: 'Gül Erdem',
  });
  assert.equal(
    (await admin.refused(422, memberApi.mailInvitations)).code,
    'no_mail_server',
  );
  const mailTo = withMail(server, context);
  assert.deepEqual(await admin.call(memberApi.mailInvitations, {}), {sent: 1});
  const [{body}] = await mailTo('omer@test.example');
  assert.equal(
    (await postForm(linkIn(body), {password: testPassword})).status,
    200,
  );
});

test('resetting access signs the person out, ends older links and is logged', async () => {
  const {admin, join} = await server.organisation();
  const person = await join();
  const older = await admin.call(memberApi.resetAccess, {id: person.id});
  await person.refused(401, accountApi.memberships);
  const {url} = await admin.call(memberApi.resetAccess, {id: person.id});
  const password = 'another-fictional-password';
  assert.equal((await postForm(older.url, {password})).status, 410);
  assert.equal((await postForm(url, {password})).status, 200);
  await signIn(server.url, person.login, {password});
  assert.match(
    (await logOf(person)).at(-1),
    /Reset the access of Test Person.*shown to the administrator/,
  );
});

test('a reset link that can be e-mailed is not shown to the administrator', async context => {
  const {admin, join} = await server.organisation();
  const person = await join();
  const mailTo = withMail(server, context);
  assert.deepEqual(await admin.call(memberApi.resetAccess, {id: person.id}), {
    url: null,
  });
  assert.match((await mailTo(person.login))[0].body, /\/reset\//);
});

test('access to an account that another organisation shares cannot be reset', async () => {
  const {admin, join} = await server.organisation();
  const person = await join();
  await (await server.organisation()).join({login: person.login});
  await admin.refused(403, memberApi.resetAccess, {id: person.id});
  await person.call(accountApi.memberships);
});

test('the log gives role changes in words, and only names personal details', async () => {
  const {admin, join} = await server.organisation();
  const person = await join();
  await admin.call(memberApi.update, {
    id: person.id,
    roles: ['admin'],
    birth_date: '1990-01-01',
  });
  await admin.call(memberApi.update, {id: person.id, roles: ['admin']});
  const {leaving_date} = await admin.call(memberApi.update, {
    id: person.id,
    active: false,
  });
  assert.deepEqual(await logOf(person), [
    'Added Test Person (Employee)',
    'Changed Test Person: Roles Employee → Employee, Administrator; Birth date',
    `Changed Test Person: Leaving date – → ${dayFirst(leaving_date ?? '')}; deactivated`,
  ]);
});

test('an import logs a new manager or staff number by name, as an edit does', async () => {
  const {admin, join} = await server.organisation();
  const [person, boss] = [await join(), await join({display_name: 'The Boss'})];
  for (const [column, value] of [
    ['Manager', boss.login],
    ['Staff no', '7'],
    ['Position', 'Welder'],
  ]) {
    const content = `Name,E-mail,${column}\nTest Person,${person.login},${value}`;
    await admin.call(
      peopleImportApi.import,
      {},
      {files: [{name: 'a.csv', content}]},
    );
  }
  assert.deepEqual((await logOf(person)).slice(1), [
    'Changed Test Person: Manager',
    'Changed Test Person: Staff no',
  ]);
});

test('the set-up checklist follows what has really been done', async () => {
  const {admin, join} = await server.organisation();
  const done = async () => (await admin.call(memberApi.setUp)).done;
  assert.deepEqual(await done(), []);
  await admin.call(organisationApi.update, {work_days: [1, 2, 3, 4, 5, 6]});
  await admin.call(memberApi.create, {
    login: 'waiting',
    display_name: 'Not Yet In',
  });
  assert.deepEqual(await admin.call(memberApi.setUp), {
    done: ['work_week', 'people'],
    people: 2,
    not_joined: 1,
    not_joined_without_email: 1,
  });
  const {id} = await join({manager_id: admin.id});
  const files = [{name: 'a.pdf', content: await pdfOf(['Net'])}];
  await admin.call(
    payslipApi.publish,
    {membership_id: id, period: '2027-01'},
    {files},
  );
  assert.deepEqual(await done(), [
    'work_week',
    'people',
    'invitations',
    'chain',
    'payslips',
  ]);
});

test('after a reset of access, neither the old password nor a link asked for earlier works', async context => {
  const {admin, join} = await server.organisation();
  const {id, login} = await join();
  const mailTo = withMail(server, context);
  await postForm(`${server.url}/forgot-password`, {login});
  const [{body}] = await mailTo(login);
  await admin.call(memberApi.resetAccess, {id});
  const page = signInAddress(server.url, 'v'.repeat(43));
  assert.equal(
    (await postForm(page, {login, password: testPassword})).status,
    401,
  );
  assert.equal((await fetch(linkIn(body))).status, 410);
});

test('a new login takes all reset links with it, and a new e-mail address only those of Reset access', async context => {
  const {admin, join} = await server.organisation();
  const {id, login} = await join();
  const mailTo = withMail(server, context);
  const linksTo = async (address: string) =>
    (await mailTo(address)).filter(({body}) => /http\S+reset/.test(body))
      .length;
  const [moved, second] = [`moved.${login}`, `second.${login}`];
  const askForLinks = async () => {
    for (const typed of [login, moved, second]) {
      await postForm(`${server.url}/forgot-password`, {login: typed});
    }
    await admin.call(memberApi.resetAccess, {id});
    return Promise.all([login, moved, second].map(linksTo));
  };
  await admin.call(memberApi.update, {id, login: moved});
  assert.deepEqual(await askForLinks(), [0, 2, 0]);
  await admin.call(memberApi.update, {id, email: second});
  assert.deepEqual(await askForLinks(), [0, 3, 1]);
});
