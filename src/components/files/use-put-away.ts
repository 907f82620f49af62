import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {isHandingOver} from '../../services/share-file';
import type {UsePutAway} from './use-put-away.types';

// A killed app cannot tidy up, but it leaves the front before it is killed. It
// also leaves it for Android's share sheet, which still needs the file.
export const usePutAway: UsePutAway = () => {
  const [isAway, setIsAway] = useState(false);
  useEffect(() => {
    const listener = AppState.addEventListener('change', state =>
      setIsAway(state !== 'active' && !isHandingOver()),
    );
    return () => listener.remove();
  }, []);
  return isAway;
};
