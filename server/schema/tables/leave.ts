import type {RequestStatus} from '../../../contract/approvals.ts';
import type {Holiday} from '../../../contract/holidays.ts';
import type {
  LedgerLine,
  recordedKinds,
} from '../../../contract/leave-balances.ts';
import type {CountedDay, LeaveSpan} from '../../../contract/leave-count.ts';
import type {DatedTerms, ServiceBreak} from '../../../contract/leave-ledger.ts';
import type {LeaveType} from '../../../contract/leave-types.ts';
import type {LeaveChange} from '../../../contract/leave.ts';

export interface LeaveTypeRow extends Pick<
  LeaveType,
  | 'id'
  | 'names'
  | 'limit'
  | 'event_days'
  | 'needs_document'
  | 'health'
  | 'active'
> {
  org_id: string;
  /** Oldest first. Empty unless the type is yearly. */
  terms: DatedTerms[];
}

export interface LeaveRow extends LeaveSpan {
  id: string;
  org_id: string;
  membership_id: string;
  leave_type_id: string;
  days: number;
  /** Each date as it was counted, which later calendars do not rewrite. */
  breakdown: CountedDay[];
  note: string;
  status: RequestStatus;
  filed_by: string;
  changes: LeaveChange[];
  created_at: string;
}

export interface EntryRow extends LedgerLine {
  id: string;
  org_id: string;
  membership_id: string;
  leave_type_id: string;
  year: number;
  kind: (typeof recordedKinds)[number];
}

interface OfMember {
  membership_id: string;
  org_id: string;
}

export interface LeaveTables {
  holidays: Holiday & {org_id: string};
  holiday_warnings: {org_id: string; year: number};
  leave_types: LeaveTypeRow;
  leave_requests: LeaveRow;
  leave_entries: EntryRow;
  service_breaks: OfMember & {breaks: ServiceBreak[]};
  calendar_feeds: OfMember & {token_hash: string; created_at: string};
}
