import type {Summary} from '../../../contract/approvals.ts';
import type {Reading} from '../../platform/context.ts';
import {found} from '../../platform/http/refusal.ts';
import type {LeaveRow, LeaveTypeRow} from '../../schema/tables/leave.ts';
import {loadLeaveTypes} from './types.queries.ts';

/** The line that approvers see. */
export function summaryOf(
  row: LeaveRow,
  type: LeaveTypeRow,
): Extract<Summary, {type: 'leave'}> {
  const {start, end, half, from_noon, from_time, to_time, days, minutes} = row;
  return {
    type: 'leave',
    leave_type_name: type.names,
    start,
    end,
    half,
    days,
    ...(from_noon && {from_noon}),
    ...(from_time && {from_time, to_time, minutes}),
  };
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
