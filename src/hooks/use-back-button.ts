import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Takes Android's back button from the screen, and from what opened earlier. */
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
