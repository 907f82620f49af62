import type {Unsubscribe} from './emitter';

/** Reports whether the device has a network, each time that may have changed. */
export type WatchNetwork = (
  healthUrl: string,
  listener: (connected: boolean) => void,
) => Unsubscribe;
