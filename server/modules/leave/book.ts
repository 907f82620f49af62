import type {Writing} from '../../platform/context.ts';
import {newId} from '../../platform/db/ids.ts';
import {insertRows} from '../../platform/db/insert-rows.ts';
import type {LeaveRow} from '../../schema/tables/leave.ts';
import {spanOf, type LeaveSpan} from '../../../contract/leave-spans.ts';
import type {LeaveCount} from '../../../contract/leave-count.ts';
import {recordApproved} from '../approvals/engine.ts';
import {addEntries, entriesFor} from './entries.ts';
import {tellAbsences} from './notify-and-audit.ts';
import {summariser} from './summary.ts';

type NewLeave = Pick<
  LeaveRow,
  'org_id' | 'membership_id' | 'leave_type_id' | 'status' | 'filed_by'
> &
  Partial<
    Pick<LeaveRow, 'note' | 'address' | 'worked_dates' | 'collective_id'>
  >;

export function newLeave(
  fields: NewLeave,
  span: LeaveSpan,
  count: LeaveCount,
  now: Date,
): LeaveRow {
  return {
    id: newId(),
    ...spanOf(span),
    ...count,
    note: '',
    address: '',
    worked_dates: null,
    covered_by: [],
    collective_id: null,
    changes: [],
    created_at: now.toISOString(),
    ...fields,
  };
}

/** Stores and charges leave that needs no chain. It checks nothing. */
export async function bookApproved(
  tx: Writing,
  org_id: string,
  rows: LeaveRow[],
): Promise<void> {
  const summarise = await summariser(tx, org_id);
  await insertRows(tx.db, 'leave_requests', rows);
  await addEntries(
    tx,
    rows.flatMap(row =>
      entriesFor(row, [], row.breakdown, {
        kind: 'taken',
        actor_id: row.filed_by,
      }),
    ),
  );
  await recordApproved(
    tx,
    rows.map(row => ({
      org_id,
      subject_id: row.id,
      requester_id: row.membership_id,
      summary: summarise(row),
    })),
  );
  tellAbsences(tx, org_id);
}
