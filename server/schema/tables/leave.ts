import type {RequestStatus} from '../../../contract/approvals.ts';
import type {CollectiveLeave} from '../../../contract/collective-leave.ts';
import type {Holiday} from '../../../contract/holidays.ts';
import type {
  LedgerLine,
  recordedKinds,
} from '../../../contract/leave-balances.ts';
import type {CountedDay} from '../../../contract/leave-count.ts';
import type {FullSpan, LeaveSpan} from '../../../contract/leave-spans.ts';
import type {KeptGrant} from '../../../contract/leave-ledger.ts';
import type {EnteredGap} from '../../../contract/leave-records.ts';
import type {DatedTerms, LeaveType} from '../../../contract/leave-types.ts';
import type {LeaveChange} from '../../../contract/leave.ts';

export interface LeaveTypeRow extends Pick<
  LeaveType,
  | 'id'
  | 'names'
  | 'unit'
  | 'limit'
  | 'event_days'
  | 'needs_document'
  | 'health'
  | 'counts_as_service'
  | 'road_leave'
  | 'active'
> {
  org_id: string;
  /** Oldest first. Empty unless the type is yearly. */
  terms: DatedTerms[];
}

export interface LeaveRow extends FullSpan {
  id: string;
  org_id: string;
  membership_id: string;
  leave_type_id: string;
  days: number;
  minutes: number;
  worked_dates: string[] | null;
  covered_by: LeaveSpan[];
  collective_id: string | null;
  /** Each date as it was counted, which later calendars do not rewrite. */
  breakdown: CountedDay[];
  note: string;
  /** Where the person can be reached. Only the printed form shows it. */
  address: string;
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

export type ServiceGapRow = OfMember & EnteredGap;

export type KeptGrantRow = OfMember & KeptGrant & {leave_type_id: string};

export interface LeaveTables {
  holidays: Holiday & {org_id: string};
  holiday_warnings: {org_id: string; year: number};
  leave_types: LeaveTypeRow;
  leave_requests: LeaveRow;
  leave_entries: EntryRow;
  collective_leaves: Omit<CollectiveLeave, 'type_names'> & {org_id: string};
  service_gaps: ServiceGapRow;
  kept_grants: KeptGrantRow;
  /** Organisations whose administrators have yet to accept or decline the default terms. */
  leave_terms_offers: {org_id: string};
  calendar_feeds: OfMember & {token_hash: string; created_at: string};
}
