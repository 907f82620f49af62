import NetInfo from '@react-native-community/netinfo';
import type {WatchNetwork} from './connectivity.types';

export const watchNetwork: WatchNetwork = (healthUrl, listener) => {
  // Left to itself, NetInfo polls a third party's address.
  NetInfo.configure({
    reachabilityUrl: healthUrl,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.ok,
    useNativeReachability: false,
  });
  // Null means unknown.
  return NetInfo.addEventListener(state =>
    listener(state.isConnected !== false),
  );
};
