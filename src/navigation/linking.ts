import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
  type PathConfigMap,
} from '@react-navigation/native';
import {Platform} from 'react-native';
import {linkSource} from './links';
import {
  isTab,
  type NamedRoute,
  routes,
  startScreen,
  tabHost,
  tabs,
  withinTabs,
} from './routes';

function pathsOf(screens: NamedRoute[]): PathConfigMap<ParamListBase> {
  return Object.fromEntries(
    screens.map(({name, path, parse}) => [name, {path, parse}]),
  );
}

const screens = {
  [tabHost]: {path: '', screens: pathsOf(tabs)},
  ...pathsOf(routes.filter(route => !route.tab)),
};

export const linking: LinkingOptions<ParamListBase> = {
  ...linkSource,
  config: {
    // Android's back button needs a screen under the one that a link opens.
    initialRouteName: Platform.OS === 'web' ? undefined : tabHost,
    screens,
  },
  getStateFromPath: (path, config) =>
    /^\/?(\?|$)/.test(path)
      ? withinTabs({name: startScreen})
      : getStateFromPath(path, config),
  getPathFromState(state, config) {
    // A tab's screen has the same address when it is pushed on the stack.
    const shown = findFocusedRoute(state);
    const isTabs = shown && isTab(shown.name);
    return getPathFromState(isTabs ? withinTabs(shown) : state, config);
  },
};
