import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {isHandingOver} from '../../services/share-file';
import type {UseHasLeftApp} from './use-has-left-app.types';

// A killed app cannot delete its files, so they go when it moves to the
// background. Android's share sheet does not count, as it still needs the file.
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
