import {useMemo, useRef, useState} from 'react';
import type {Topic} from '../../../contract/events.ts';
import {type ApiError, toApiError} from '../../services/api-error';
import {useAppDispatch, useAppSelector} from '../hooks';
import {selectOrgId, selectSignInId} from '../session/session.selectors';
import type {AppThunk} from '../store';
import {type Refreshable, useSource} from './use-source';

export interface SyncResult extends Refreshable {
  /** Why the latest load failed. */
  error: ApiError | undefined;
}

/**
 * Runs a load into a table whenever `useRead` would fetch. The name says what
 * is loaded, filters included; without one, nothing is.
 */
export function useSync(
  name: string | undefined,
  topics: readonly Topic[],
  load: (orgId: string) => AppThunk<Promise<unknown>>,
): SyncResult {
  const dispatch = useAppDispatch();
  const signInId = useAppSelector(selectSignInId);
  const orgId = useAppSelector(selectOrgId);
  const key = name && orgId && `${signInId} ${orgId} ${name}`;
  const [failure, setFailure] = useState<{key: string; error: ApiError}>();
  const latest = useRef({topics, load});
  latest.current = {topics, load};

  const source = useMemo(() => {
    const named = latest.current;
    if (!key || !orgId) {
      return undefined;
    }
    const fetch = async (): Promise<boolean> => {
      try {
        await dispatch(named.load(orgId));
        setFailure(undefined);
        return true;
      } catch (thrown) {
        setFailure({key, error: toApiError(thrown)});
        return false;
      }
    };
    return {key, topics: named.topics, fetch};
  }, [key, orgId, dispatch]);

  const error = failure?.key === key ? failure?.error : undefined;
  return {...useSource(source), error};
}
