import type {App} from './phone';

/** Renders a hook over a launched app, and records what every render saw. */
export function mountHook(
  app: App,
  useHook: (api) => any,
  navigation?: object,
) {
  // Loaded late, to share the launched app's copy of each module.
  const {createElement} = require('react');
  const {Provider} = require('react-redux');
  const {NavigationContext} = require('@react-navigation/native');
  const {act, create} = require('react-test-renderer');
  const api = require('../../../src/store/api');
  const frames: any[] = [];

  function Probe() {
    frames.push(useHook(api));
    return null;
  }

  const screen = createElement(
    NavigationContext,
    {value: navigation},
    createElement(Probe),
  );
  function atOnce(change: () => void) {
    Object.assign(global, {IS_REACT_ACT_ENVIRONMENT: true});
    act(change);
    // From here on the real server sets the pace.
    Object.assign(global, {IS_REACT_ACT_ENVIRONMENT: false});
  }
  let root;
  atOnce(() => {
    root = create(createElement(Provider, {store: app.store}, screen));
  });
  const unmount = () => atOnce(() => root.unmount());
  return {frames, now: () => frames.at(-1), unmount};
}
