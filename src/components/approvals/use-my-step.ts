import {approvalApi, type RequestRecord} from '../../../contract/approvals.ts';
import {skip, useRead} from '../../store/api';
import {useMembership} from '../../store/session';

/** The step of a request that the reader may decide now, if there is one. */
export function useMyStep(
  request: RequestRecord | undefined,
): string | null | undefined {
  const me = useMembership().id;
  const mayBeMine =
    request &&
    request.membership_id !== me &&
    request.steps.some(({state}) => state === 'waiting');
  const {data} = useRead(approvalApi.get, mayBeMine ? {id: request.id} : skip);
  return mayBeMine ? data?.my_step_id : null;
}
