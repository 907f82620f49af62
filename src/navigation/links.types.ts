import type {LinkingOptions, ParamListBase} from '@react-navigation/native';

export type LinkSource = Pick<
  LinkingOptions<ParamListBase>,
  'prefixes' | 'getInitialURL' | 'subscribe'
>;
