import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {isHandingOver} from '../../services/share-file';
import type {UseHasLeftApp} from './use-has-left-app.types';

// A killed app cannot tidy up, but it leaves the front before it is killed. It
// also leaves it for Android's share sheet, which still needs the file.
export const useHasLeftApp: UseHasLeftApp = () => {
  const [hasLeft, setHasLeft] = useState(false);
  useEffect(() => {
    const listener = AppState.addEventListener('change', state =>
      setHasLeft(state !== 'active' && !isHandingOver()),
    );
    return () => listener.remove();
  }, []);
  return hasLeft;
};
