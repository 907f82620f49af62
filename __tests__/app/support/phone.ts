import {MissingFileError} from '../../../src/services/local-file.types';
import {createDevice, keychainOn, mmkvOn} from './device';

const realSetTimeout = setTimeout;
// A killed app's timers must not keep Jest alive.
global.setTimeout = Object.assign(
  (...args: Parameters<typeof setTimeout>) => realSetTimeout(...args).unref(),
  realSetTimeout,
);

// The preset's own fails the run if it fires after the file's last test.
global.requestAnimationFrame = run =>
  setTimeout(() => run(Date.now())) as never;

/** Something to wait for, and the means to let it go. */
export function gate() {
  let open!: () => void;
  let arrive!: () => void;
  const opened = new Promise<void>(resolve => (open = resolve));
  const reached = new Promise<void>(resolve => (arrive = resolve));
  const delay = () => {
    arrive();
    return opened;
  };
  return {delay, reached, open};
}

/** Fills in the hosted page as a user would, and gives its redirect. */
export async function submitSignIn(url: string, {login, password}) {
  const reply = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams({login, password}),
    redirect: 'manual',
  });
  return reply.headers.get('location')!;
}

function filesOn(contents: Map<string, string>, isRunning: () => boolean) {
  return {
    MissingFileError,
    localFiles: {
      async appendTo(form, file) {
        if (!contents.has(file.uri)) {
          throw new MissingFileError(file);
        }
        const content = new Blob([contents.get(file.uri)!], {type: file.mime});
        form.append('file', content, file.name);
      },
      saveDownload: async (content, label) => ({
        ...label,
        uri: await content.text(),
        size: content.size,
      }),
      remove: async file => isRunning() && contents.delete(file.uri),
      removeLeftovers: async () => undefined,
      removeUnkept: async () => undefined,
    },
  };
}

/** Once the app is killed, nothing leaves it and nothing reaches it. */
function cutNetworkUnless(isRunning: () => boolean) {
  const axios = require('axios');
  const send = axios.getAdapter('fetch');
  const whileRunning = () => (isRunning() ? undefined : new Promise(() => {}));
  axios.defaults.adapter = async config => {
    await whileRunning();
    return send(config).finally(whileRunning);
  };
}

const runningApps = new Set<() => void>();
afterEach(() => runningApps.forEach(kill => kill()));

export function createPhone() {
  return {...createDevice(), keptFiles: new Map<string, string>()};
}

/** Starts the app's data layer afresh on a phone's storage, after `prepare`. */
export async function launch(
  phone = createPhone(),
  {realFiles = false, prepare = () => {}} = {},
) {
  let running = true;
  const isRunning = () => running;
  jest.resetModules();
  jest.doMock('react-native-mmkv', () => mmkvOn(phone, isRunning));
  jest.doMock('react-native-keychain', () => keychainOn(phone, isRunning));
  jest.doMock('../../../src/services/local-file', () =>
    realFiles
      ? jest.requireActual('../../../src/services/local-file')
      : filesOn(phone.keptFiles, isRunning),
  );
  jest.doMock('../../../src/services/backoff', () => ({
    backoffMs: () => (running ? 15 : 2 ** 30),
  }));
  cutNetworkUnless(isRunning);
  prepare();

  const {store, startStore} = require('../../../src/store');
  const session = require('../../../src/store/session');
  const openAuth = require('react-native-inappbrowser-reborn').InAppBrowser
    .openAuth as jest.Mock;

  function kill() {
    running = false;
    runningApps.delete(kill);
    // Closes the socket.
    store.dispatch({type: 'session/sessionClosed'});
  }
  runningApps.add(kill);
  await startStore();

  return {
    phone,
    store,
    dispatch: store.dispatch,
    select: (selector, ...args) => selector(store.getState(), ...args),
    stage: () => session.selectStage(store.getState()),
    session,
    outbox: require('../../../src/store/outbox'),
    api: require('../../../src/services/api'),
    isOnline: require('../../../src/services/reachability').reachability.get,
    openAuth,
    kill,
    async signIn(address: string, user) {
      await store.dispatch(session.setServerAddress(address));
      openAuth.mockImplementationOnce(async url => ({
        type: 'success',
        url: await submitSignIn(url, user),
      }));
      await store.dispatch(session.signIn());
    },
  };
}

export type App = Awaited<ReturnType<typeof launch>>;

/** Everything in the phone's storage, as one text to search. */
export function storedText(phone: ReturnType<typeof createPhone>) {
  return JSON.stringify(
    [...phone.files.values()].map(file => [...file.values]),
  );
}
