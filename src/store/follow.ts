import type {Unsubscribe} from '../services/emitter';
import type {RootState, store} from './store';

export type AppStore = typeof store;

/** Keeps an effect running for as long as the selected value stays the same. */
export function follow(
  {subscribe, getState}: AppStore,
  select: (state: RootState) => string | undefined,
  effect: (value: string) => Unsubscribe | void,
): void {
  let current: string | undefined;
  let stop: Unsubscribe | void;
  subscribe(() => {
    const value = select(getState());
    if (value !== current) {
      current = value;
      stop?.();
      stop = undefined;
      stop = value === undefined ? undefined : effect(value);
    }
  });
}
