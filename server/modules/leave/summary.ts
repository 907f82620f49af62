import type {Summary} from '../../../contract/approvals.ts';
import type {Reading} from '../../platform/context.ts';
import {found} from '../../platform/http/refusal.ts';
import type {LeaveRow, LeaveTypeRow} from '../../schema/tables/leave.ts';
import {loadLeaveTypes} from './types.queries.ts';

/** The line that approvers see. */
export function summaryOf(
  {start, end, half, days}: LeaveRow,
  type: LeaveTypeRow,
): Summary {
  return {type: 'leave', leave_type_name: type.names, start, end, half, days};
}

/** Loads an organisation's types once, to summarise any of its requests. */
export async function summariser(
  context: Reading,
  orgId: string,
): Promise<(row: LeaveRow) => Summary> {
  const types = await loadLeaveTypes(context, orgId);
  return row =>
    summaryOf(row, found(types.find(({id}) => id === row.leave_type_id)));
}
