import {
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import {Platform} from 'react-native';
import {linkSource} from './links';
import {routes, startScreen} from './routes';

export const linking: LinkingOptions<ParamListBase> = {
  ...linkSource,
  config: {
    // Android's back button needs a screen under the one that a link opens.
    initialRouteName: Platform.OS === 'web' ? undefined : startScreen,
    screens: Object.fromEntries(
      routes.map(({name, path, parse}) => [name, {path, parse}]),
    ),
  },
  getStateFromPath: (path, config) =>
    /^\/?(\?|$)/.test(path)
      ? {routes: [{name: startScreen}]}
      : getStateFromPath(path, config),
};
