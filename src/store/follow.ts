import type {Unsubscribe} from '../services/emitter';
import type {RootState, store} from './store';

export type AppStore = typeof store;

/** Keeps an effect running for as long as the selected value stays the same. */
export function follow<Value extends string>(
  {subscribe, getState}: AppStore,
  select: (state: RootState) => Value | undefined,
  effect: (value: Value) => Unsubscribe | void,
): void {
  let current: Value | undefined;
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
