import {shallowEqual} from 'react-redux';
import {useAppSelector} from '../store';
import {selectHasAccess} from '../store/session';
import type {ScreenRoute} from './screen-route';

/** Those of the screens that the user may open. */
export function useOpenRoutes<Route extends ScreenRoute>(
  candidates: Route[],
): Route[] {
  return useAppSelector(
    state =>
      candidates.filter(route =>
        selectHasAccess(state, route.access ?? 'member'),
      ),
    shallowEqual,
  );
}
