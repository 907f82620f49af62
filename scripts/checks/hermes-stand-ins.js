// What a phone gives the bundle before it starts: native modules that do nothing,
// an empty storage, and a renderer that collects the texts that are drawn.
/* global print */

const nothing = () => undefined;

/** Has the given members, and a function that does nothing for any other name. */
function standIn(members, otherwise = nothing) {
  return new Proxy(members, {
    get: (known, name) =>
      name in known || name === 'then' || typeof name === 'symbol'
        ? known[name]
        : otherwise,
  });
}

function report(error) {
  print(`error: ${(error && error.stack) || error}`);
}

// The VM's own timers ignore their delay. These follow a clock that never waits.
const timers = new Map();
let [clock, lastTimer] = [0, 0];
function addTimer(task, delay, repeats) {
  timers.set(++lastTimer, {
    id: lastTimer,
    task,
    at: clock + delay,
    delay,
    repeats,
  });
  return lastTimer;
}
globalThis.setTimeout = (task, delay = 0) => addTimer(task, delay, false);
globalThis.setInterval = (task, delay) => addTimer(task, delay || 1, true);
globalThis.clearTimeout = id => timers.delete(id);
globalThis.clearInterval = globalThis.clearTimeout;
globalThis.requestAnimationFrame = task => setTimeout(() => task(clock), 16);
globalThis.cancelAnimationFrame = globalThis.clearTimeout;

function runTimersUntil(end) {
  for (let runs = 0; timers.size > 0 && clock < end; runs++) {
    if (runs > 20000) {
      throw new Error('The app never comes to rest');
    }
    const next = [...timers.values()].reduce((a, b) => (b.at < a.at ? b : a));
    clock = next.at;
    next.at += next.delay;
    if (!next.repeats) {
      timers.delete(next.id);
    }
    next.task();
  }
}

const size = {width: 390, height: 800, scale: 3, fontScale: 1};
const constants = values => ({getConstants: () => values});

const modules = {
  PlatformConstants: constants({
    Version: 36,
    osVersion: '18.0',
    reactNativeVersion: {major: 0, minor: 86, patch: 3},
  }),
  DeviceInfo: constants({Dimensions: {window: size, screen: size}}),
  SourceCode: constants({scriptURL: 'file:///index.bundle'}),
  AppState: constants({initialAppState: 'active'}),
  RNCSafeAreaContext: constants({}),
  NativePerformanceCxx: {now: () => clock},
  ExceptionsManager: {reportException: error => report(error.message)},
  NativeMicrotasksCxx: {
    // This VM builds its promises on React Native's microtasks, so these are timers.
    queueMicrotask: task => setTimeout(task, 0),
  },
  RNCNetInfo: {
    getCurrentState: () => Promise.resolve({type: 'none', isConnected: false}),
  },
};

function emptyStorage() {
  const values = new Map();
  return standIn({
    getString: key => values.get(key),
    set: (key, value) => values.set(key, value),
    getAllKeys: () => [...values.keys()],
  });
}

modules.NitroModules = {
  install() {
    globalThis.NitroModulesProxy = standIn({
      createHybridObject: () => standIn({createMMKV: emptyStorage}),
    });
  },
};

// This VM lacks the following, which the phones' Hermes has.
Promise.allSettled = all =>
  Promise.all(
    all.map(each =>
      Promise.resolve(each).then(
        value => ({status: 'fulfilled', value}),
        reason => ({status: 'rejected', reason}),
      ),
    ),
  );
// eslint-disable-next-line no-extend-native
Object.defineProperty(Array.prototype, 'at', {
  value(index) {
    return this[index < 0 ? this.length + index : index];
  },
});
function intlPart() {
  return standIn({resolvedOptions: () => ({locale: 'tr-TR'})});
}
globalThis.Intl = {
  Collator: intlPart,
  DateTimeFormat: intlPart,
  NumberFormat: intlPart,
};

globalThis.RN$Bridgeless = true;
globalThis.RN$handleException = error => {
  report(error);
  return true;
};
globalThis.RN$registerCallableModule = nothing;
globalThis.__nativeComponentRegistry__hasComponent = () => true;
globalThis.nativeLoggingHook = (text, level) => level > 2 && report(text);
// React Native's own C++ modules answer at once, and the others with a promise.
const moduleNamed = name =>
  standIn(
    {...constants({}), ...modules[name]},
    name.endsWith('Cxx') ? nothing : () => Promise.resolve(null),
  );
globalThis.nativeModuleProxy = new Proxy(
  {},
  {get: (_, name) => moduleNamed(name)},
);

const node = (name, props, children) => ({name, props, children});
const textsOf = ({name, props, children}) =>
  name === 'RCTRawText' ? [props.text] : children.flatMap(textsOf);

let sendEvent;
globalThis.nativeFabricUIManager = standIn({
  registerEventHandler: handler => (sendEvent = handler),
  createNode(_tag, name, _root, props, instance) {
    // The app draws nothing until it is told where the system's bars are.
    if (name === 'RNCSafeAreaProvider') {
      const insets = {top: 0, right: 0, bottom: 0, left: 0};
      const frame = {x: 0, y: 0, ...size};
      setTimeout(
        () => sendEvent(instance, 'topInsetsChange', {insets, frame}),
        16,
      );
    }
    return node(name, props, []);
  },
  cloneNodeWithNewChildren: old => node(old.name, old.props, []),
  cloneNodeWithNewProps: (old, props) =>
    node(old.name, {...old.props, ...props}, old.children),
  cloneNodeWithNewChildrenAndProps: (old, props) =>
    node(old.name, {...old.props, ...props}, []),
  appendChild: (parent, child) => parent.children.push(child),
  createChildSet: () => [],
  appendChildToSet: (set, child) => set.push(child),
  completeRoot: (_root, set) =>
    print(`drawn: ${set.flatMap(textsOf).join(' | ')}`),
});

globalThis.launchApp = () => {
  globalThis.HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => report(error),
  });
  globalThis.RN$AppRegistry.runApplication('HrTaskApproval', {
    rootTag: 1,
    initialProps: {},
    fabric: true,
  });
  runTimersUntil(3000);
};
