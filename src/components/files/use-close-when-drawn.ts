import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useRef} from 'react';
import {Platform} from 'react-native';

const drawingMs = 700;

/**
 * Android's PDF view can crash the app if it is closed while its thread draws a
 * page, and does not say when it has finished. So leaving the screen waits until
 * the view has been still for a moment. Call the result whenever the view moves.
 */
export function useCloseWhenDrawn(): () => void {
  const navigation = useContext(NavigationContext);
  const movedAt = useRef(Date.now());
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    let timer: ReturnType<typeof setTimeout> | undefined;
    const topKey = (): string | undefined =>
      navigation?.getState().routes.at(-1)?.key;
    const stop = navigation?.addListener('beforeRemove', event => {
      const waitMs = movedAt.current + drawingMs - Date.now();
      if (waitMs > 0) {
        event.preventDefault();
        clearTimeout(timer);
        const top = topKey();
        timer = setTimeout(() => {
          // A screen that a link or an alert has opened meanwhile stays.
          if (topKey() === top) {
            navigation.dispatch(event.data.action);
          }
        }, waitMs);
      }
    });
    return () => {
      stop?.();
      clearTimeout(timer);
    };
  }, [navigation]);
  return () => {
    movedAt.current = Date.now();
  };
}
