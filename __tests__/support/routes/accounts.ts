import {randomUUID} from 'node:crypto';
import {accountApi} from '../../../contract/accounts.ts';
import {deletionApi} from '../../../contract/deletion.ts';
import {codeOf} from '../second-factor.ts';
import {
  codeFrom,
  postForm,
  signIn,
  signInAddress,
  testPassword,
} from '../sign-in.ts';
import {
  accounts,
  admin,
  anyone,
  fresh,
  members,
  owner,
  ownerAndAdmin,
  person,
  secret,
  the,
  unique,
  type Examples,
  type RecordKinds,
} from './example.ts';

const verifier = randomUUID() + randomUUID();

async function signInCode({office}) {
  const fields = {login: office.people.owner.login, password: testPassword};
  return codeFrom(await postForm(signInAddress(office.url, verifier), fields));
}

const otherDevice = ({office}) => signIn(office.url, office.people.owner.login);

async function otherSession(call) {
  const {items} = await (await otherDevice(call)).call(accountApi.sessions);
  return items.find(session => session.current)?.id;
}

async function deletionRequest({office}) {
  return (await (await office.join()).call(deletionApi.ask)).id;
}

const secret32 = 'FICTIONALSECRETFICTIONALSECRET23';

/** Gives the caller a second factor without ending their sessions, and one of its codes. */
async function plantedCode({office, me}) {
  const user_id = me.tokens.user_id;
  await office.database.transact(async ({db}) => {
    await db
      .deleteFrom('second_factors')
      .where('user_id', '=', user_id)
      .execute();
    await db
      .insertInto('second_factors')
      .values({
        user_id,
        secret: secret32,
        last_period: 0,
        recovery_hashes: [],
        failures: 0,
        locked_until: '',
      })
      .execute();
  });
  return codeOf(secret32, 1);
}

async function refusedMail({office}) {
  const id = randomUUID();
  const instant = '2027-02-01T09:00:00.000Z';
  await office.database.transact(({db}) =>
    db
      .insertInto('outgoing_mail')
      .values({
        id,
        org_id: office.id,
        recipient: 'gone@test.example',
        subject: '',
        body: '',
        attempts: 1,
        send_at: instant,
        failed_at: instant,
        last_error: '550 5.1.1',
      })
      .execute(),
  );
  return id;
}

export const accountRecords: RecordKinds = {
  'api token': {from: 'POST /api-tokens', seenBy: ownerAndAdmin},
  'personnel record': {from: 'POST /admin/members', seenBy: admin},
  invitee: {from: 'POST /admin/members', with: {staff_no: null}},
};

export const accountExamples: Examples = {
  'GET /health': {who: anyone},
  'POST /auth/session': {
    who: anyone,
    input: {code: signInCode, code_verifier: verifier, device_name: 'Phone'},
  },
  'POST /auth/refresh': {
    who: anyone,
    input: {
      refresh_token: async call =>
        (await otherDevice(call)).tokens?.refresh_token,
    },
  },
  'DELETE /auth/session': {who: accounts, disruptive: true},
  'GET /me': {who: accounts},
  'PATCH /me': {who: accounts, input: {language: 'en'}},
  'GET /me/memberships': {who: accounts},
  'GET /sessions': {who: accounts},
  'GET /sessions/:id': {who: owner, input: {id: otherSession}},
  'DELETE /sessions/:id': {who: owner, input: {id: otherSession}},
  'PUT /me/password': {
    who: accounts,
    input: {current_password: testPassword, password: testPassword},
    disruptive: true,
  },
  'GET /me/second-factor': {who: accounts},
  'POST /me/second-factor/key': {who: accounts},
  'POST /me/second-factor': {
    who: accounts,
    input: {
      secret: secret32,
      code: () => codeOf(secret32, 1),
      password: testPassword,
    },
    disruptive: true,
  },
  // Turning off comes second, so that everyone can sign in again afterwards.
  'POST /me/second-factor/recovery-codes': {
    who: accounts,
    input: {code: plantedCode},
    changesSignIn: true,
  },
  'POST /me/second-factor/turn-off': {
    who: accounts,
    input: {code: plantedCode},
    changesSignIn: true,
  },
  'GET /admin/second-factor': {who: admin},
  'PUT /admin/second-factor': {who: admin, input: {required: false}},
  'GET /api-tokens': {who: members, shows: 'api token'},
  'POST /api-tokens': {
    who: members,
    input: {name: secret, read_only: true, expires_in_days: 30},
    changesSignIn: true,
  },
  'DELETE /api-tokens/:id': {
    who: ownerAndAdmin,
    input: {id: fresh('api token')},
  },
  'GET /admin/mail-problems': {who: admin},
  'POST /admin/mail-problems/retry': {who: admin},
  'DELETE /admin/mail-problems/:id': {who: admin, input: {id: refusedMail}},

  'GET /privacy-notices': {who: anyone},
  'GET /organisation': {who: members},
  'POST /admin/organisations': {
    who: ['operator'],
    input: {name: 'Another', country: null, work_days: [1]},
  },
  'GET /admin/server-status': {who: ['operator']},
  'POST /admin/server-status/test-mail': {who: ['operator']},
  'PATCH /admin/organisation': {who: admin, input: {name: 'Renamed'}},
  'GET /admin/set-up': {who: admin},
  'GET /admin/audit': {who: admin},
  'GET /admin/identity-provider': {who: admin},
  'PUT /admin/identity-provider': {
    who: admin,
    input: {
      label: 'Test ID',
      issuer: call => call.office.provider.issuer,
      client_id: 'workspace',
      client_secret: 'fictional-secret',
    },
  },
  'POST /admin/identity-provider/test': {who: admin},
  'DELETE /admin/identity-provider': {who: admin},

  'GET /directory': {who: members},
  'GET /members': {who: members},
  'GET /admin/members': {who: admin, shows: 'personnel record'},
  'GET /admin/members/:id': {who: admin, input: {id: person('owner')}},
  'POST /admin/members': {
    who: admin,
    input: {
      login: () => `${randomUUID().slice(0, 8)}@test.example`,
      display_name: 'Invited Person',
      manager_id: person('manager'),
      staff_no: call => (call.kind ? secret(call) : unique('S')(call)),
      roles: ['employee'],
      work_days: [1],
    },
  },
  'PATCH /admin/members/:id': {
    who: admin,
    input: {id: fresh('invitee'), manager_id: person('manager')},
  },
  'POST /admin/members/:id/reset-access': {
    who: admin,
    input: {id: the('invitee')},
  },
  'POST /admin/invitations/mail': {who: admin, input: {id: the('invitee')}},
  'POST /admin/invitations/sheet': {who: admin, input: {id: the('invitee')}},
  'GET /admin/members/template': {who: admin},
  'GET /admin/members/export': {who: admin, shows: 'personnel record'},
  'POST /admin/members/import': {
    who: admin,
    files: [
      {
        name: 'people.csv',
        content: call => `Name,E-mail\nNew Person,n${call.serial}@test.example`,
      },
    ],
  },

  'GET /me/deletion-request': {who: members},
  'POST /me/deletion-request': {who: members},
  'DELETE /me/deletion-request': {who: members},
  'GET /admin/deletion-requests': {who: admin},
  'POST /admin/deletion-requests/:id/complete': {
    who: admin,
    input: {id: deletionRequest},
  },
};
