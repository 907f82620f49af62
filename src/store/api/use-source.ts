import {NavigationContext} from '@react-navigation/native';
import {useCallback, useContext, useEffect, useState} from 'react';
import type {Unsubscribe} from '../../services/emitter';
import {fetchNow, fetchUnlessFresh, type Source, watch} from './freshness';

export interface Refreshable {
  /** True only during `refresh`, so that it can drive a pull-to-refresh. */
  refreshing: boolean;
  refresh(): Promise<void>;
}

/** Keeps a source current while its screen is the one in front. */
export function useSource(source: Source | undefined): Refreshable {
  const navigation = useContext(NavigationContext);
  const [refreshing, setRefreshing] = useState(false);

  useEffect(() => {
    let stop: Unsubscribe | undefined;
    const follow = (focused: boolean): void => {
      stop?.();
      stop = source && focused ? watch(source) : undefined;
    };
    follow(navigation?.isFocused() ?? true);
    // A tab that is drawn ahead has its data by the first visit.
    if (source && !stop) {
      fetchUnlessFresh(source);
    }
    const offFocus = navigation?.addListener('focus', () => follow(true));
    const offBlur = navigation?.addListener('blur', () => follow(false));
    return () => {
      offFocus?.();
      offBlur?.();
      stop?.();
    };
  }, [source, navigation]);

  const refresh = useCallback(async () => {
    if (source) {
      setRefreshing(true);
      await fetchNow(source);
      setRefreshing(false);
    }
  }, [source]);

  return {refreshing, refresh};
}
