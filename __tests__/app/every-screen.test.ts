import {format} from 'node:util';
import {demoPassword, loginOf} from '../../server/demo/cast.ts';
import {eventually} from '../support/eventually.ts';
import {signIn} from '../support/sign-in.ts';
import {withDemo} from './support/backend';
import {demoStops, linkTo} from './support/demo-stops';
import {nativeFaults} from './support/native-faults';
import {createPhone} from './support/phone';
import {wipeDisk} from './support/phone-disk';
import {launchWithScreens, shownScreen} from './support/whole-app';

const demo = withDemo();
afterAll(wipeDisk);

const failures = ['crashed', 'notLoaded', 'notAuthorised', 'offlineTitle'];

/** A screen that was covered while it loaded keeps its spinner until it is shown again. */
const screenOf = node =>
  node && (node.props.route?.name ?? screenOf(node.parent));

/** A PDF's spinner waits for the native viewer, which is not here. */
function spinners({UNSAFE_root: root}) {
  const {Spinner} = require('../../src/components/loaded');
  const shown = type =>
    root
      .findAllByType(type)
      .filter(node => [shownScreen(), undefined, null].includes(screenOf(node)))
      .length;
  return shown(Spinner) - shown('Pdf');
}

async function faultsAt(app, name: string, link: string) {
  const {t} = require('i18next');
  await app.act(() => require('../../src/navigation/go').go.toTab('Home'));
  await app.act(() => app.followLink(link));
  await eventually(() =>
    expect([link, shownScreen(), spinners(app.screen)]).toEqual([
      link,
      name,
      0,
    ]),
  );
  const texts = [...failures, ...(name === 'NotFound' ? [] : ['notFound'])]
    .map(key => t(`common.errors.${key}`))
    .filter(text => app.screen.queryAllByText(text).length > 0);
  return [...texts, ...nativeFaults(app.screen.UNSAFE_root)];
}

async function enter(app, part: string) {
  const [login, password] = [loginOf(part), demoPassword];
  const client = await signIn(demo.url, login, {password});
  await app.dispatch(app.session.signOut());
  await app.signIn(demo.url, {login, password});
  app.dispatch(app.session.chooseOrganisation(client.org_id));
  await app.screen.findByLabelText('Home');
  return client;
}

test.each(['ios', 'android'])(
  'on %s, a link opens every screen with nothing that a phone would refuse',
  async platform => {
    const app = await launchWithScreens(createPhone(), {platform});
    expect(require('react-native').Platform.OS).toBe(platform);
    const logged: string[] = [];
    const errors = jest
      .spyOn(console, 'error')
      .mockImplementation((...args) => logged.push(format(...args)));
    const unseen = new Set(demoStops());
    const faults: string[] = [];
    for (const part of ['manager', 'employee', 'admin', 'quality']) {
      const client = await enter(app, part);
      const {roles} = app.select(app.session.selectMembership);
      for (const stop of unseen) {
        const link = await linkTo(stop, client, roles);
        if (link) {
          const found = await faultsAt(app, stop.name, link);
          for (const fault of new Set([...found, ...logged.splice(0)])) {
            faults.push(`${stop.path}: ${fault}`);
          }
          unseen.delete(stop);
        }
      }
    }
    errors.mockRestore();
    expect(faults).toEqual([]);
    expect([...unseen].map(stop => stop.path)).toEqual([]);
  },
  900_000,
);
