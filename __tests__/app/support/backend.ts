import {fork} from 'node:child_process';
import {once} from 'node:events';
import type {Client} from '../../support/client.ts';
import {eventually} from '../../support/eventually.ts';
import {foundOrganisation, setUpOperator} from '../../support/organisation.ts';
import {testPassword} from '../../support/sign-in.ts';
import {type StandIn, startStandIn} from '../../support/stand-in.ts';
import {launch} from './phone';

/** Runs the real server, in memory, for as long as the test file. */
function withServer(...args: string[]) {
  let child: ReturnType<typeof fork>;
  const server = {url: '', link: ''};
  beforeAll(async () => {
    child = fork(require.resolve('../../support/memory-server.ts'), args, {
      execArgv: ['--import', 'tsx'],
    });
    Object.assign(server, (await once(child, 'message'))[0]);
  }, 300_000);
  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });
  return server;
}

/** Gives a test file the demo's fictional company. */
export const withDemo = () => withServer('--demo');

/** Gives a test file the real server, in memory, behind the stand-in's switches. */
export function withBackend() {
  const server = withServer();
  let operator: Client;

  const backend = {
    standIn: undefined as unknown as StandIn,

    /** A new person in two new organisations, `a` and `b`. */
    async person() {
      const a = await foundOrganisation(operator, {name: 'Org A'});
      const b = await foundOrganisation(operator, {name: 'Org B'});
      const inA = await a.join({display_name: 'Name in A'});
      const inB = await b.join({login: inA.login, display_name: 'Name in B'});
      return {a, b, inA, inB, login: inA.login, password: testPassword};
    },

    /** Such a person, signed in on a new phone, in `a`, with the socket open. */
    async signedIn() {
      const person = await backend.person();
      const app = await launch();
      await app.signIn(backend.standIn.url, person);
      app.dispatch(app.session.chooseOrganisation(person.a.id));
      const {isSocketOpen} = require('../../../src/services/socket');
      await eventually(() => expect(isSocketOpen(person.a.id)).toBe(true));
      return {...person, person, app};
    },
  };

  beforeAll(async () => {
    operator = await setUpOperator(server.url, server.link);
    backend.standIn = await startStandIn(server.url);
  });
  beforeEach(() => backend.standIn.reset());
  afterAll(() => backend.standIn.close());

  return backend;
}
