import {accountApi} from '../../contract/accounts.ts';
import {messageApi} from '../../contract/messages.ts';
import {notificationApi} from '../../contract/notifications.ts';
import {eventually} from '../support/eventually.ts';
import {withBackend} from './support/backend';
import {androidTray} from './support/notification-tray';
import {createPhone, launch, storedText} from './support/phone';
import {scriptedPush} from './support/scripted-push';

const backend = withBackend();
const press = 1;
const actionPress = 2;

/** What index.js does when the system starts it, with no screen. */
async function launchClosed(phone, tray, channel?) {
  let push;
  const prepare = () => {
    tray.install('background');
    require('../../src/locales');
    push = require('../../src/store/notifications');
    push.followPush(channel ?? require('../../src/services/push').pushChannel);
  };
  const app = await launch(phone, {prepare});
  const {alerts} = require('../../src/services/push-alerts');
  return {...app, push, alerts};
}

async function phoneInOrgA(channel?) {
  const person = await backend.person();
  const tray = androidTray();
  const app = await launchClosed(createPhone(), tray, channel);
  await app.signIn(backend.standIn.url, person);
  app.dispatch(app.session.chooseOrganisation(person.a.id));
  if (!channel) {
    await eventually(() =>
      expect(storedText(app.phone)).toContain('push-cursor'),
    );
  }
  return {...person, tray, app};
}

const say = (from, to, body) =>
  from.call(messageApi.send, {threadId: to.id, body});

const threadOf = async (reader, peer) =>
  (await reader.call(messageApi.list, {id: peer.id})).items
    .map(message => message.body)
    .reverse();

const alertFrom = (tray, sender) =>
  eventually(() => {
    expect(tray.shown.has(sender.id)).toBe(true);
    return tray.shown.get(sender.id);
  });

const replyTo = (tray, notification, input) =>
  tray.deliver({
    type: actionPress,
    detail: {
      notification,
      input,
      pressAction: notification.android.actions[0].pressAction,
    },
  });

test('acceptance 9: with the app closed a push arrives, and a reply from it lands in the thread', async () => {
  const {a, inA, tray, app} = await phoneInOrgA();
  await app.alerts.whileClosed.turn(true);
  expect(tray.shown.has('connection')).toBe(true);

  await say(a.admin, inA, 'Is <b> & 6 bar enough?');
  const shown = await alertFrom(tray, a.admin);
  expect(shown.body).toBe('Is &lt;b&gt; &amp; 6 bar enough?');
  expect(shown.android.actions[0].input.allowFreeFormInput).toBe(true);

  // The system may end the process, and start a new one for the reply.
  app.kill();
  await launchClosed(app.phone, tray);
  tray.native.displayNotification.mockClear();
  await replyTo(tray, shown, 'Yeterli');
  // Only an update ends Android's "sending" mark, and the quiet channel makes no sound.
  expect(tray.native.displayNotification.mock.calls).toMatchObject([
    [{id: shown.id, android: {channelId: 'connection'}}],
  ]);
  expect(tray.shown.has(shown.id)).toBe(false);
  expect(await threadOf(a.admin, inA)).toEqual([
    'Is <b> & 6 bar enough?',
    'Yeterli',
  ]);
});

test("a reply with no signal waits, then goes to its own organisation's thread", async () => {
  const {b, inB, tray, app} = await phoneInOrgA();
  await say(b.admin, inB, 'From B');
  const shown = await alertFrom(tray, b.admin);
  backend.standIn.goOffline();
  void replyTo(tray, shown, 'Later');
  await eventually(() =>
    expect(app.select(app.outbox.selectUnsent)).toHaveLength(1),
  );
  app.kill();
  backend.standIn.reset();
  await launchClosed(app.phone, tray);
  await eventually(async () =>
    expect(await threadOf(b.admin, inB)).toEqual(['From B', 'Later']),
  );
});

test('what was missed in any organisation is pushed after the gap, and nothing twice', async () => {
  const {a, b, inA, inB, tray, app} = await phoneInOrgA();
  await say(a.admin, inA, 'Heard live');
  await alertFrom(tray, a.admin);
  app.kill();
  await say(b.admin, inB, 'Missed');
  const fresh = androidTray();
  await launchClosed(app.phone, fresh);
  await alertFrom(fresh, b.admin);
  expect([...fresh.shown.values()].map(shown => shown.body)).toEqual([
    'Missed',
  ]);
});

test('a press that launches the app opens its record once', async () => {
  const {a, inA, tray, app} = await phoneInOrgA();
  await say(a.admin, inA, 'Look');
  const notification = await alertFrom(tray, a.admin);
  app.kill();
  tray.launchedBy = {notification};
  const {push} = await launchClosed(app.phone, tray);
  const opened = jest.fn();
  push.onPushOpened(opened);
  await eventually(() => expect(opened).toHaveBeenCalled());
  await tray.deliver({type: press, detail: {notification}});
  expect(opened.mock.calls).toMatchObject([[{subject_id: a.admin.id}]]);
});

test("a revoked session's alerts and service go", async () => {
  const {a, inA, tray, app} = await phoneInOrgA();
  await app.alerts.whileClosed.turn(true);
  await say(a.admin, inA, 'Private');
  await alertFrom(tray, a.admin);
  const {items} = await inA.call(accountApi.sessions);
  for (const {id} of items.filter(session => !session.current)) {
    await inA.call(accountApi.revokeSession, {id});
  }
  await eventually(() => expect(tray.shown.size).toBe(0));
  expect(app.stage()).toBe('signed-out');
});

test('the scripted channel drives the same handlers, and a blank reply sends nothing', async () => {
  const script = scriptedPush();
  const {a, inA, app} = await phoneInOrgA(script.channel);
  await say(a.admin, inA, 'Scripted');
  const [notification] = (await inA.call(notificationApi.list)).items;
  const [arrived, opened] = [jest.fn(), jest.fn()];
  app.push.pushArrivals.on(arrived);
  script.arrive(notification);
  script.press(notification);
  app.push.onPushOpened(opened);
  expect(arrived.mock.calls).toEqual([[notification]]);
  expect(opened.mock.calls).toEqual([[notification]]);
  await script.reply(notification, ' ');
  await script.reply(notification, 'Answer');
  expect(await threadOf(a.admin, inA)).toEqual(['Scripted', 'Answer']);
});

test("after a reboot, the service's check connects with no screen, and then ends", async () => {
  const {a, inA, app} = await phoneInOrgA();
  app.kill();
  await say(a.admin, inA, 'While it was off');
  const tray = androidTray();
  await launchClosed(app.phone, tray);
  await tray.checkConnection();
  expect(require('../../src/services/socket').isSocketOpen(a.id)).toBe(true);
  expect((await alertFrom(tray, a.admin)).body).toBe('While it was off');
});
