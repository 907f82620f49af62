import type {ParsedInputOf, ReplyOf} from '../../../contract/endpoint.ts';
import type {payslipApi} from '../../../contract/payslips.ts';
import type {MemberReading} from '../../platform/context.ts';
import {paged} from '../../platform/db/paging.ts';
import {loadMemberRow} from '../members/members.queries.ts';

type Api = typeof payslipApi.memberReceipts;

export async function listMemberReceipts(
  context: MemberReading,
  {membership_id, ...paging}: ParsedInputOf<Api>,
): Promise<ReplyOf<Api>> {
  const {org_id} = context.caller;
  await loadMemberRow(context, org_id, membership_id);
  const query = context.db
    .selectFrom('payslips')
    .select(['period', 'opened_at'])
    .where(eb => eb.and({org_id, membership_id}));
  return paged(query, paging, ['period'], 'desc');
}
