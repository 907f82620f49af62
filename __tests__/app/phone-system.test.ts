import {payslipApi} from '../../contract/payslips.ts';
import {demoPassword as password, loginOf} from '../../server/demo/cast.ts';
import {eventually} from '../support/eventually.ts';
import {signIn} from '../support/sign-in.ts';
import {withDemo} from './support/backend';
import {nativeFaults} from './support/native-faults';
import {createPhone, gate} from './support/phone';
import {filesOnDisk, wipeDisk} from './support/phone-disk';
import {launchWithScreens, shownScreen} from './support/whole-app';

const demo = withDemo();
afterAll(wipeDisk);

const login = loginOf('employee');

async function enter(app) {
  const client = await signIn(demo.url, login, {password});
  await app.signIn(demo.url, {login, password});
  app.dispatch(app.session.chooseOrganisation(client.org_id));
  return client;
}

const arrivesAt = (name: string) =>
  eventually(() => expect(shownScreen()).toBe(name));

/** Signed in on Android, at the screen that a link names. */
async function androidAt(path: string, name: string) {
  const link = `hrtaskapproval://${path}`;
  const app = await launchWithScreens(createPhone(), {
    platform: 'android',
    link,
  });
  const client = await enter(app);
  await arrivesAt(name);
  return {...app, client};
}

test('the first launch asks for a server, explains a wrong address and remembers the right one', async () => {
  const app = await launchWithScreens();
  const connectTo = async (address: string) => {
    const box = await app.screen.findByLabelText('Server address');
    app.fireEvent.changeText(box, address);
    await app.press('Connect');
  };
  await connectTo('not an address');
  await app.screen.findByText(
    require('../../src/services/api-error').localError('bad_address').message,
  );
  expect(nativeFaults(app.screen.UNSAFE_root)).toEqual([]);
  await connectTo(` ${demo.url}/tasks?view=kanban `);
  await app.screen.findByRole('button', {name: 'Change server'});
  expect(nativeFaults(app.screen.UNSAFE_root)).toEqual([]);
  app.kill();
  const again = await launchWithScreens(app.phone);
  expect(again.store.getState().session.serverAddress).toBe(demo.url);
});

describe('a link', () => {
  test('that launches the app waits for the sign-in, and has Home under it', async () => {
    const app = await androidAt('leave/new', 'LeaveForm');
    await app.act(app.pressBack);
    await arrivesAt('Home');
  });

  test('that arrives while signed out waits too, but not the end of a sign-in', async () => {
    const app = await launchWithScreens();
    app.followLink('hrtaskapproval://payslips');
    app.followLink(
      `${require('../../contract/accounts.ts').appRedirectUri}?code=x`,
    );
    await enter(app);
    await arrivesAt('Payslips');
  });

  test('opens its screen when Android has kept the code running with no window', async () => {
    const app = await androidAt('overtime', 'Overtime');
    app.reopen('hrtaskapproval://settings');
    await arrivesAt('Settings');
  });
});

test("Android's pickers open at the field's value, and only a choice changes it", async () => {
  const app = await androidAt('overtime/new', 'OvertimeForm');
  const {RNCDatePicker, RNCTimePicker} = require('react-native').NativeModules;
  const chosen = new Date(2027, 2, 8, 18, 5).getTime();
  RNCDatePicker.open
    .mockResolvedValueOnce({action: 'dateSetAction', timestamp: chosen})
    .mockResolvedValueOnce({action: 'dismissedAction'});
  RNCTimePicker.open.mockResolvedValueOnce({
    action: 'timeSetAction',
    timestamp: chosen,
  });
  await app.press(/^Date/);
  await app.press('Date: 8 Mar 2027');
  expect(RNCDatePicker.open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      value: new Date(2027, 2, 8).getTime(),
      firstDayOfWeek: 1,
    }),
  );
  await app.press(/^Start/);
  await app.screen.findByRole('button', {name: /^Start.*: 18:05$/});
  await app.screen.findByRole('button', {name: 'Date: 8 Mar 2027'});
});

test("Android's back button closes a menu, a sheet or a dialog, and leaves the screen open", async () => {
  const app = await androidAt('tasks', 'Tasks');
  const closes = async (text: string | RegExp) => {
    await app.screen.findByText(text, {includeHiddenElements: true});
    expect(nativeFaults(app.screen.UNSAFE_root)).toEqual([]);
    await app.act(app.pressBack);
    expect(
      app.screen.queryByText(text, {includeHiddenElements: true}),
    ).toBeNull();
  };
  await app.press('More actions');
  await closes(require('i18next').t('tasks.export'));
  await app.press('Help');
  const {help} = require('../../src/locales').screenText('Tasks', 'en');
  await closes(help.split('\n\n')[0]);
  expect(shownScreen()).toBe('Tasks');

  await app.act(() => app.followLink('hrtaskapproval://overtime/new'));
  app.fireEvent.changeText(await app.screen.findByLabelText('Reason'), 'Leak');
  const dismiss = jest.spyOn(require('react-native').Keyboard, 'dismiss');
  await app.act(app.pressBack);
  await closes(require('i18next').t('common.form.leaveTitle'));
  expect(dismiss).toHaveBeenCalled();
  expect(shownScreen()).toBe('OvertimeForm');
});

test('a toast shows above the keyboard', async () => {
  const app = await androidAt('overtime/new', 'OvertimeForm');
  await app.act(() => app.raiseKeyboard(300));
  await app.act(app.comeToFront);
  await app.act(() =>
    require('../../src/store/notifications').pushArrivals.emit({
      org_id: app.client.org_id,
      subject_type: 'task',
      subject_id: 'a-task',
      title: 'A new task',
    }),
  );
  const region = app.screen.UNSAFE_getByProps({'aria-live': 'polite'});
  expect(
    require('react-native').StyleSheet.flatten(region.props.style).bottom,
  ).toBe(300);
  expect(app.screen.getByText('A new task')).toBeTruthy();
});

describe('a payslip', () => {
  const pdfs = (count: number) =>
    eventually(() =>
      expect(filesOnDisk().filter(name => name.endsWith('.pdf'))).toHaveLength(
        count,
      ),
    );

  async function viewing() {
    const app = await androidAt('payslips', 'Payslips');
    const [{id}] = (await app.client.call(payslipApi.list)).items;
    await app.act(() => app.followLink(`hrtaskapproval://payslips/${id}`));
    await app.screen.findByRole('button', {name: 'Share'});
    await pdfs(1);
    return app;
  }

  test('is on the disk only while it is on screen', async () => {
    const app = await viewing();
    const view = () => app.screen.UNSAFE_getByType('Pdf');
    const opened = await eventually(view);
    expect(app.tray.system.hideFromPictures).toHaveBeenLastCalledWith(true);
    await app.act(app.goToBackground);
    await pdfs(0);
    await app.act(app.comeToFront);
    await app.screen.findByRole('button', {name: 'Share'});
    await pdfs(1);
    // Closing the view while it draws can crash Android.
    expect(view() === opened).toBe(true);
    await app.act(() => {
      view().props.onPageChanged(1, 1);
      app.pressBack();
      expect(shownScreen()).toBe('PayslipViewer');
    });
    await arrivesAt('Payslips');
    await pdfs(0);
    expect(app.tray.system.hideFromPictures).toHaveBeenLastCalledWith(false);
  });

  test('that waits to close leaves a screen opened meanwhile alone', async () => {
    const app = await viewing();
    const view = await eventually(() => app.screen.UNSAFE_getByType('Pdf'));
    await app.act(() => {
      view.props.onPageChanged(1, 1);
      require('../../src/navigation/go').go.toTab('Home');
      app.followLink('hrtaskapproval://messages');
    });
    await new Promise(resolve => setTimeout(resolve, 1500));
    expect(shownScreen()).toBe('Conversations');
  });

  test('stays for the app that it is shared with, and goes afterwards', async () => {
    const app = await viewing();
    const sheet = gate();
    require('react-native-share').open = sheet.delay;
    const sharing = app.press('Share');
    await sheet.reached;
    await app.act(app.goToBackground);
    expect(app.screen.UNSAFE_queryByType('Pdf')).not.toBeNull();
    await pdfs(1);
    sheet.open();
    await sharing;
    await app.act(app.comeToFront);
    await app.act(app.goToBackground);
    await pdfs(0);
  });

  test('that a crash left behind goes at the next launch', async () => {
    const app = await viewing();
    require('../../src/services/local-file').localFiles.remove = jest.fn();
    app.kill();
    await pdfs(1);
    await launchWithScreens(app.phone);
    await pdfs(0);
  });
});

test('a screen reader reaches only the topmost menu, dialog or sheet', async () => {
  const app = await androidAt('payslips', 'Payslips');
  const reaches = (name: string | RegExp) =>
    app.screen.queryAllByRole('button', {name}).length > 0;
  await app.press('More actions');
  const item = await app.screen.findByText('Confirm a colleague');
  expect(reaches('Help')).toBe(false);
  app.fireEvent.press(item);
  await app.press(/^Colleague/);
  await app.screen.findAllByRole('radio');
  expect([reaches('Help'), reaches('Confirm')]).toEqual([false, false]);
  await app.act(app.pressBack);
  await eventually(() => expect(reaches('Confirm')).toBe(true));
  await app.press('Cancel');
  await app.press('Help');
  await eventually(() =>
    expect([reaches('Close'), reaches('Help')]).toEqual([true, false]),
  );
});
