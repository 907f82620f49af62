import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Handles Android's back button ahead of the screen and of dialogs opened earlier. */
export function useBackButton(onBack: () => void, isOpen = true): void {
  // Listening again at each render would jump ahead of a later dialog.
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') {
      return undefined;
    }
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => listener.remove();
  }, [isOpen]);
}
