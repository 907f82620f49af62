import type {ApiError} from '../../services/api-error';
import {useAppDispatch, useAppSelector} from '../hooks';
import {selectOrgId, selectSignInId} from '../session/session.selectors';
import type {AppThunk} from '../store';
import {type Load, readsApi} from './reads.api';
import {
  type QueryKind,
  type Refreshable,
  useQuery,
  useStableQuery,
} from './use-query';

export interface SyncResult<Outcome = unknown> extends Refreshable {
  /** Why the latest load failed. */
  error: ApiError | undefined;
  /** What the load last resolved to. */
  outcome?: Outcome;
}

const loads: QueryKind<Load, {outcome: unknown}> = {
  start: (load, options) => readsApi.endpoints.load.initiate(load, options),
};

/**
 * Runs a load into a table whenever `useRead` would fetch. The name says what
 * is loaded, filters included; without one, nothing is.
 */
export function useSync<Outcome>(
  name: string | undefined,
  tags: readonly string[],
  load: (orgId: string) => AppThunk<Promise<Outcome>>,
): SyncResult<Outcome> {
  const dispatch = useAppDispatch();
  const signInId = useAppSelector(selectSignInId);
  const orgId = useAppSelector(selectOrgId);
  const key = `${signInId} ${orgId} ${name}`;
  const query = useStableQuery<Load>(
    name && orgId
      ? {key, orgId, tags, run: () => dispatch(load(orgId))}
      : undefined,
  );
  const {data, ...result} = useQuery(loads, query);
  return {...result, outcome: data?.outcome as Outcome | undefined};
}
