import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {accountApi} from '../../contract/accounts.ts';
import {deletionApi} from '../../contract/deletion.ts';
import {identityProviderApi} from '../../contract/identity-providers.ts';
import {memberApi} from '../../contract/members.ts';
import {notificationApi} from '../../contract/notifications.ts';
import {payslipApi} from '../../contract/payslips.ts';
import {peopleImportApi} from '../../contract/people-import.ts';
import {Client} from '../support/client.ts';
import {startOpenIdProvider} from '../support/openid-provider.ts';
import {pdfOf} from '../support/payslips.ts';
import {linkIn, withMail} from '../support/queued-mail.ts';
import {startTestServer} from '../support/server.ts';
import {
  afterReset,
  codeFrom,
  postForm,
  signIn,
  signInAddress,
  testPassword,
} from '../support/sign-in.ts';

const server = await startTestServer();
after(server.stop);

const files = [{name: 'a.pdf', content: await pdfOf(['Net'])}];

async function company(fields = {}) {
  const org = await server.organisation();
  const [colleague, owner] = [await org.join(), await org.join(fields)];
  const publish = (period, membership_id = owner.id) =>
    org.admin.call(payslipApi.publish, {membership_id, period}, {files});
  const {id} = await publish('2027-01');
  const opens = async (client, payslip = {id}) =>
    (await client.attempt(payslipApi.pdf, {id: payslip.id})).status === 200;
  const shownBy = async client => ({
    membership_id: owner.id,
    code: (await client.call(payslipApi.get, {id})).seal_code,
  });
  return {...org, colleague, owner, publish, opens, shownBy};
}

async function redeem(url, login) {
  assert.equal((await postForm(url, {password: testPassword})).status, 200);
  return signIn(server.url, login);
}

async function afterForgetting(login, mailbox) {
  await postForm(`${server.url}/forgot-password`, {login});
  return redeem(linkIn((await mailbox()).at(-1).body), login);
}

const titlesOf = async client =>
  (await client.call(notificationApi.list)).items
    .map(item => item.title)
    .join('\n');

test('a first invitation opens the payslips that waited for it', async () => {
  const {admin, publish, opens} = await company();
  const {id, login, invite_url} = await admin.call(memberApi.create, {
    login: 'late.joiner',
    display_name: 'Late Joiner',
  });
  const payslip = await publish('2027-01', id);
  assert.ok(await opens(await redeem(invite_url, login), payslip));
});

test('a link that the administrator held opens only later payslips, and the owner is told', async () => {
  const {admin, owner, publish, opens} = await company();
  const holder = await afterReset(admin, owner);
  assert.ok(!(await opens(holder)));
  assert.match(await titlesOf(holder), /Test Operator reset your access/);
  assert.ok(await opens(holder, await publish('2027-02')));
  const {items} = await holder.call(payslipApi.list);
  assert.deepEqual(
    items.map(item => [item.seal_code !== null, item.opened_at !== null]),
    [
      [false, true],
      [true, false],
    ],
  );

  await holder.call(accountApi.changePassword, {
    current_password: testPassword,
    password: testPassword,
  });
  assert.ok(!(await opens(await signIn(server.url, owner.login))));
  assert.ok(await opens(holder, await publish('2027-01')));
});

test("a colleague's confirmation unseals them until the next reset", async () => {
  const {admin, colleague, owner, opens, shownBy} = await company();
  const again = await afterReset(admin, owner);
  const shown = await shownBy(again);
  await colleague.refused(422, payslipApi.unseal, {...shown, code: 'wrong'});
  await colleague.call(payslipApi.unseal, shown);
  assert.ok(await opens(again));
  assert.ok(await opens(await signIn(server.url, owner.login)));
  assert.ok(!(await opens(colleague)));
  assert.ok(!(await opens(await afterReset(admin, owner))));
});

test('no account that an administrator has, makes or takes over can unseal them', async () => {
  const {admin, join, colleague, owner, publish, opens, shownBy} =
    await company();
  const second = await join({roles: ['admin']});
  const payslip = await publish('2027-02');
  const madeSince = await join();
  const holder = await afterReset(admin, owner);
  const shown = await shownBy(holder);
  for (const witness of [admin, second, holder]) {
    await witness.refused(403, payslipApi.unseal, shown);
  }
  await admin.call(memberApi.update, {id: second.id, roles: []});
  for (const witness of [
    second,
    madeSince,
    await join(),
    await afterReset(admin, colleague),
  ]) {
    assert.equal(
      (await witness.refused(422, payslipApi.unseal, shown)).code,
      'witness_too_new',
    );
  }
  assert.ok(!(await opens(holder, payslip)));
});

test('a colleague unseals only what was published after they joined', async () => {
  const {admin, join, owner, publish, opens, shownBy} = await company();
  const newcomer = await join();
  const later = await publish('2027-02');
  const again = await afterReset(admin, owner);
  await newcomer.call(payslipApi.unseal, await shownBy(again));
  assert.deepEqual(
    [await opens(again), await opens(again, later)],
    [false, true],
  );
});

test('a notice about access waits in the inbox, whatever the settings', async () => {
  const {admin, owner} = await company();
  const {cursor} = await owner.call(notificationApi.missed);
  await admin.call(memberApi.update, {id: owner.id, email: null});
  await owner.call(notificationApi.setPreferences, {
    items: [{type: 'other', in_app: false, push: true, email: false}],
  });
  const again = await afterReset(admin, owner);
  assert.match(await titlesOf(again), /reset your access\n.*changed your/);
  // The first release's app stops at a subject that it does not know in these two.
  for (const {items} of [
    await again.call(notificationApi.missed, {after: cursor}),
    await again.call(notificationApi.unreadSubjects),
  ]) {
    assert.ok(items.every(item => item.subject_type !== 'account'));
  }
});

test("a link to the owner's own mailbox opens everything, also after a seal", async context => {
  const {admin, owner, opens} = await company();
  await afterReset(admin, owner);
  const mailTo = withMail(server, context);
  assert.ok(
    await opens(await afterForgetting(owner.login, () => mailTo(owner.login))),
  );
  await admin.call(memberApi.resetAccess, {id: owner.id});
  const {body} = (await mailTo(owner.login)).at(-1);
  assert.ok(await opens(await redeem(linkIn(body), owner.login)));
});

test('a change to anything but the mailbox that a link goes to seals nothing', async context => {
  const mailTo = withMail(server, context);
  const {admin, owner, opens} = await company();
  const elsewhere = await server.organisation();
  const {id, invite_url} = await elsewhere.admin.call(memberApi.create, {
    login: owner.login,
    display_name: 'Test Person',
  });
  await postForm(invite_url, {password: testPassword});
  const email = 'desk@test.example';
  await elsewhere.admin.call(memberApi.update, {id, email});
  await admin.call(memberApi.update, {id: owner.id, email});
  const again = await afterForgetting(owner.login, () => mailTo(owner.login));
  assert.ok(await opens(again.in(owner.org_id, owner.id)));

  const home = 'home@test.example';
  const floor = await company({login: 'misspelt', email: home});
  await floor.admin.call(memberApi.update, {
    id: floor.owner.id,
    login: 'spelt',
  });
  assert.ok(
    await floor.opens(await afterForgetting('spelt', () => mailTo(home))),
  );
});

const addressChanges = {
  login: (admin, {id}, login) => admin.call(memberApi.update, {id, login}),
  email: (admin, {id}, email) => admin.call(memberApi.update, {id, email}),
  import: (admin, _, email) =>
    admin.call(
      peopleImportApi.import,
      {},
      {
        files: [
          {
            name: 'a.csv',
            content: `Name,Staff no,E-mail\nTest Person,7,${email}`,
          },
        ],
      },
    ),
};

for (const [way, change] of Object.entries(addressChanges)) {
  test(`a link to an address changed by ${way} is sealed, and the former address is told`, async context => {
    const [former, address] = [
      `former.${way}@test.example`,
      `new.${way}@test.example`,
    ];
    const {admin, owner, opens} = await company({
      login: `floor.${way}`,
      email: former,
      staff_no: '7',
    });
    const mailTo = withMail(server, context);
    await change(admin, owner, address);
    assert.match((await mailTo(former))[0].body, /Test Operator/);
    assert.match(await titlesOf(owner), /changed your login or e-mail/);
    const login = way === 'login' ? address : owner.login;
    assert.ok(await opens(await signIn(server.url, login)));
    assert.ok(
      !(await opens(await afterForgetting(login, () => mailTo(address)))),
    );
    if (way !== 'login') {
      await admin.call(memberApi.resetAccess, {id: owner.id});
      const {body} = (await mailTo(address)).at(-1);
      assert.ok(!(await opens(await redeem(linkIn(body), login))));
    }
  });
}

test('an identity provider opens a newcomer’s payslips, and others’ that came after it and their login', async context => {
  const {id, admin, colleague, owner, publish, opens, shownBy} =
    await company();
  const provider = await startOpenIdProvider(
    (await admin.call(identityProviderApi.get)).redirect_uri,
  );
  context.after(provider.stop);
  async function vouchedFor(login) {
    const code_verifier = 'v'.repeat(43);
    const start = signInAddress(server.url, code_verifier).replace(
      '/sign-in',
      `/oidc/${id}`,
    );
    const code = codeFrom(
      await fetch(await provider.authorise(start, login), {redirect: 'manual'}),
    );
    const tokens = await new Client(server.url).call(accountApi.startSession, {
      code,
      code_verifier,
    });
    return new Client(server.url, tokens, id);
  }
  const {id: newcomer, login} = await admin.call(memberApi.create, {
    login: 'newcomer@test.example',
    display_name: 'Test Newcomer',
  });
  const waiting = await publish('2027-01', newcomer);
  await admin.call(identityProviderApi.set, provider.settings);
  for (const visit of ['joining', 'returning']) {
    assert.ok(await opens(await vouchedFor(login), waiting), visit);
  }
  const later = await publish('2027-02');
  await admin.call(identityProviderApi.set, {
    ...provider.settings,
    label: 'Renamed',
  });
  const [own, another] = [
    await vouchedFor(owner.login),
    await vouchedFor(owner.login),
  ];
  assert.deepEqual(
    [await opens(own), await opens(own, later), await opens(owner)],
    [false, true, true],
  );
  await colleague.call(payslipApi.unseal, await shownBy(own));
  assert.deepEqual([await opens(own), await opens(another)], [true, false]);

  await admin.call(memberApi.update, {id: owner.id, login: 'hr@test.example'});
  assert.ok(!(await opens(await vouchedFor('hr@test.example'), later)));
});

test("inviting a deleted account's membership again gives none of its payslips", async () => {
  const {admin, owner, publish, opens} = await company();
  await admin.call(deletionApi.complete, {
    id: (await owner.call(deletionApi.ask)).id,
  });
  await admin.call(memberApi.update, {
    id: owner.id,
    active: true,
    login: 'rehired',
  });
  const holder = await afterReset(admin, {id: owner.id, login: 'rehired'});
  assert.ok(!(await opens(holder)));
  assert.deepEqual((await holder.call(payslipApi.list)).items, []);
  assert.ok(await opens(holder, await publish('2027-01')));
});
