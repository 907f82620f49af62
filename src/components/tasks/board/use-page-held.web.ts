import {useEffect} from 'react';
import type {UsePageHeld} from './use-page-held.types';

// A browser lets a listener stop a scroll only if it was there before the touch.
export const usePageHeld: UsePageHeld = isHeld => {
  useEffect(() => {
    const hold = (event: Event): void => {
      if (isHeld() && event.cancelable) {
        event.preventDefault();
      }
    };
    document.addEventListener('touchmove', hold, {passive: false});
    document.addEventListener('contextmenu', hold);
    return () => {
      document.removeEventListener('touchmove', hold);
      document.removeEventListener('contextmenu', hold);
    };
  }, [isHeld]);
};
