import {NavigationRouteContext} from '@react-navigation/native';
import {useContext, useEffect, useEffectEvent} from 'react';
import {AppState} from 'react-native';
import {drafts} from '../services/drafts';

/**
 * Keeps a piece of a screen's unsaved state on the phone, as JSON. If the app is
 * killed, the screen reopens and `restore` gets it back. Pass `undefined` while
 * there is nothing to lose. The name must be unique on the screen.
 */
export function useDraft<Value>(
  name: string,
  value: Value | undefined,
  restore: (value: Value) => void,
): void {
  const key = `${useContext(NavigationRouteContext)?.key}/${name}`;
  const onRecovered = useEffectEvent(restore);
  useEffect(() => {
    const recovered = drafts.take(key);
    if (recovered !== undefined) {
      onRecovered(recovered as Value);
    }
    return () => void (wasLeftByUser() && drafts.remove(key));
  }, [key]);
  useEffect(
    () => (value === undefined ? drafts.remove(key) : drafts.save(key, value)),
    [key, value],
  );
}

/** Android also unmounts the screens of an app that is in the background. */
export function wasLeftByUser(): boolean {
  return AppState.currentState !== 'background';
}
