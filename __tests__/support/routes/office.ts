import assert from 'node:assert/strict';
import {memberApi} from '../../../contract/members.ts';
import {allRoutes} from '../../../server/platform/http/api.ts';
import {approve} from '../approvals.ts';
import {Client} from '../client.ts';
import {mailServer} from '../mail-server.ts';
import {startOpenIdProvider} from '../openid-provider.ts';
import {pdfOf, untilRead} from '../payslips.ts';
import {sidewaysPhoto} from '../pictures.ts';
import {startTestServer} from '../server.ts';
import {accountExamples, accountRecords} from './accounts.ts';
import {communicationExamples, communicationRecords} from './communication.ts';
import {departmentExamples, departmentRecords} from './departments.ts';
import {importExamples} from './imports.ts';
import {leavingExamples} from './leaving.ts';
import {payslipExamples, payslipRecords} from './payslips.ts';
import {requestExamples, requestRecords} from './requests.ts';
import {resourceExamples, resourceRecords} from './resources.ts';
import {taskExamples, taskRecords} from './tasks.ts';

export const examples = {
  ...accountExamples,
  ...departmentExamples,
  ...importExamples,
  ...leavingExamples,
  ...taskExamples,
  ...requestExamples,
  ...payslipExamples,
  ...communicationExamples,
  ...resourceExamples,
};

export const recordKinds = {
  ...accountRecords,
  ...departmentRecords,
  ...taskRecords,
  ...requestRecords,
  ...payslipRecords,
  ...communicationRecords,
  ...resourceRecords,
};

export const routeOf = (example: string) => example.split(' ', 2).join(' ');

async function filled(value, call) {
  if (typeof value === 'function') {
    return value(call);
  }
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  const copy = Array.isArray(value) ? [] : {};
  for (const [name, part] of Object.entries(value)) {
    copy[name] = await filled(part, call);
  }
  return copy;
}

async function cast(org, elsewhere) {
  const {manager, employee, colleague} = await org.team();
  const people = {
    manager,
    colleague,
    owner: employee,
    operator: org.admin,
    admin: await org.join({roles: ['admin']}),
    quality: await org.join({roles: ['quality']}),
    leaver: await org.join({roles: ['admin', 'manager', 'quality']}),
    signedOutLeaver: await org.join({roles: ['admin', 'manager', 'quality']}),
    anonymous: new Client(org.admin.url, undefined, org.id),
  };
  // Another membership keeps this leaver's account open.
  await elsewhere.join({login: people.leaver.login});
  for (const {id} of [people.leaver, people.signedOutLeaver]) {
    await org.admin.call(memberApi.update, {id, active: false});
  }
  await org.admin.call(memberApi.update, {id: employee.id, staff_no: '1001'});
  return people;
}

/** An organisation with one person in each position, which fills in examples. */
async function openOffice(server, props) {
  const org = await server.organisation({country: null});
  const kept = new Map();
  let serial = 0;
  const office = {
    ...props,
    id: org.id,
    url: server.url,
    database: server.services.database,
    join: org.join,
    people: await cast(org, await server.organisation()),
    secretOf: (kind: string) =>
      `secret-${kind.replaceAll(' ', '-')}-${org.id.slice(-8)}`,

    /** The input and files of an example, for one call by that person. */
    async fill(name: string, me: Client, {kind = '', changes = {}} = {}) {
      const {input, files} = examples[name];
      const call = {office, me, kind, serial: serial++};
      const fields = typeof input === 'function' ? await input(call) : input;
      return filled({input: {...fields, ...changes}, files}, call);
    },

    async run(name: string, options = {}) {
      const me = office.people[examples[name].who[0]];
      const {input, files} = await office.fill(name, me, options);
      return me.call(props.endpointOf(name), input, {files});
    },

    async make(kind: string) {
      const {from, with: changes, then, approved} = recordKinds[kind];
      const record = await office.run(from, {kind, changes});
      if (approved) {
        await approve(office.people.manager, record.steps[0]);
      }
      if (then) {
        await office.run(then, {kind, changes: {id: record.id}});
      }
      return record.status === 'reading'
        ? untilRead(office.people.admin, record.id)
        : record;
    },

    async the(kind: string) {
      if (!kept.has(kind)) {
        kept.set(kind, await office.make(kind));
      }
      return kept.get(kind);
    },
  };
  return office;
}

/** A server with mail and an identity provider on loopback, and two offices. */
export async function startOffices() {
  const mail = await mailServer();
  await mail.start();
  const server = await startTestServer({
    now: '2027-02-01T09:00:00Z',
    settings: {smtpUrl: mail.url},
  });
  const provider = await startOpenIdProvider(`${server.url}/unused`);
  const endpoints = new Map(
    allRoutes(server.services).map(({endpoint}) => [
      `${endpoint.method} ${endpoint.path}`,
      endpoint,
    ]),
  );
  function endpointOf(example: string) {
    const endpoint = endpoints.get(routeOf(example));
    assert.ok(endpoint, `${example} is no route`);
    return endpoint;
  }
  const props = {
    endpointOf,
    provider: provider.settings,
    pdf: await pdfOf(['Sicil No: 1001']),
    photo: await sidewaysPhoto(),
  };
  return {
    server,
    endpoints,
    endpointOf,
    ours: await openOffice(server, props),
    theirs: await openOffice(server, props),
    async stop() {
      provider.stop();
      await server.stop();
      await mail.stop();
    },
  };
}
