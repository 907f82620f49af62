import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

function subscribe(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Whether the app, or its browser tab, is the one in front. */
export function useAppInFront(): boolean {
  return useSyncExternalStore(
    subscribe,
    () => AppState.currentState === 'active',
  );
}
