import {NavigationContext} from '@react-navigation/native';
import {QueryStatus} from '@reduxjs/toolkit/query';
import {useCallback, useContext, useEffect, useMemo, useState} from 'react';
import type {ApiError} from '../../services/api-error';
import {useAppDispatch, useAppSelector} from '../hooks';
import type {AppThunk, RootState} from '../store';
import type {Query} from './reads.api';

/** A screen that returns after this long asks again, though told of nothing. */
const freshForSeconds = 60;

export interface Refreshable {
  /** True only during `refresh`, so that it can drive a pull-to-refresh. */
  refreshing: boolean;
  refresh(): Promise<void>;
}

/** How to fetch one kind of query, and what to show until it has been. */
export interface QueryKind<Arg extends Query, Data> {
  start(
    query: Arg,
    options: {subscribe?: boolean; forceRefetch: boolean | number},
    shown?: Data,
  ): AppThunk<Promise<unknown> & {unsubscribe(): void}>;
  stored?(query: Arg): Data | undefined;
}

/**
 * The cache drops a covered screen's data once it is out of date. This goes on
 * giving the last data, so that the screen does not return to a spinner.
 */
function latestDataOf<Arg extends Query, Data>(
  kind: QueryKind<Arg, Data>,
  query: Arg | undefined,
): (state: RootState) => Data | undefined {
  let latest: {data: Data | undefined} | undefined;
  return ({reads}) => {
    const cached = query && (reads.queries[query.key]?.data as Data);
    if (query && (cached || !latest)) {
      latest = {data: cached ?? kind.stored?.(query)};
    }
    return latest?.data;
  };
}

function selectFailure(
  {reads}: RootState,
  query: Query | undefined,
): ApiError | undefined {
  const entry = query && reads.queries[query.key];
  return entry?.status === QueryStatus.rejected
    ? (entry.error as ApiError)
    : undefined;
}

/** Subscribes to a memoised query while its screen is the one in front. */
export function useQuery<Arg extends Query, Data>(
  kind: QueryKind<Arg, Data>,
  query: Arg | undefined,
): Refreshable & {data: Data | undefined; error: ApiError | undefined} {
  const dispatch = useAppDispatch();
  const navigation = useContext(NavigationContext);
  const selectData = useMemo(() => latestDataOf(kind, query), [kind, query]);
  const data = useAppSelector(selectData);
  const error = useAppSelector(state => selectFailure(state, query));
  const [refreshing, setRefreshing] = useState(false);

  // Listeners rather than state, because a frozen screen does not render.
  useEffect(() => {
    if (!query) {
      return;
    }
    let subscription: {unsubscribe(): void} | undefined;
    const leave = (): void => {
      subscription?.unsubscribe();
      subscription = undefined;
    };
    const enter = (): void =>
      dispatch((_, getState) => {
        const forceRefetch =
          selectFailure(getState(), query) !== undefined || freshForSeconds;
        subscription ??= dispatch(
          kind.start(query, {forceRefetch}, selectData(getState())),
        );
      });
    if (navigation?.isFocused() ?? true) {
      enter();
    }
    const stops = [
      navigation?.addListener('focus', enter),
      navigation?.addListener('blur', leave),
      leave,
    ];
    return () => stops.forEach(stop => stop?.());
  }, [kind, query, selectData, navigation, dispatch]);

  const refresh = useCallback(async () => {
    if (query) {
      setRefreshing(true);
      await dispatch(kind.start(query, {subscribe: false, forceRefetch: true}));
      setRefreshing(false);
    }
  }, [kind, query, dispatch]);

  return {data, error, refreshing, refresh};
}

/** The same object for as long as its key stays the same. */
export function useStableQuery<Arg extends Query>(
  query: Arg | undefined,
): Arg | undefined {
  const [stable, setStable] = useState(query);
  if (stable?.key === query?.key) {
    return stable;
  }
  setStable(query);
  return query;
}
