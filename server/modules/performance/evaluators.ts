import {mayEvaluate} from '../../../contract/performance.ts';
import type {MemberReading} from '../../platform/context.ts';
import {asLeader} from '../members/managers.queries.ts';
import {loadMemberRow} from '../members/members.queries.ts';

/** Refuses a person of another organisation as not found. */
export async function callerMayEvaluate(
  context: MemberReading,
  personId: string,
): Promise<boolean> {
  const {id, org_id, roles} = context.caller;
  await loadMemberRow(context, org_id, personId);
  return mayEvaluate(
    {...(await asLeader(context, id, [personId])), roles},
    personId,
  );
}
