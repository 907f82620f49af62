import type {
  Chain,
  ChainLink,
  LeaveChain,
} from '../../../contract/approval-chains.ts';
import type {
  ApprovalStep,
  RequestStatus,
  SubjectType,
  Summary,
} from '../../../contract/approvals.ts';
import type {Substitution} from '../../../contract/substitutions.ts';

/** One round of asking. Overtime and vehicles have one. Later rounds of leave ask to change it. */
export interface RequestRow {
  id: string;
  org_id: string;
  subject_type: SubjectType;
  subject_id: string;
  round: number;
  requester_id: string;
  /** Everyone who was assigned the task during this round. None of them may decide. */
  assignee_ids: string[];
  /** Someone other than the requester who finished the task, and so approves their own step. */
  finished_by: string | null;
  /** As it stood when the request was made. */
  chain: ChainLink[];
  summary: Summary;
  status: RequestStatus;
  requested_at: string;
}

export interface StepRow extends ApprovalStep {
  org_id: string;
  request_id: string;
  /** Its index in the request's chain. */
  link: number;
  waiting_since: string | null;
  reminded: boolean;
  /** The request as it was when this step was decided, for the decider's history. */
  decided_summary: Summary | null;
}

/** Who is or was asked. Whether that still gives a right is checked at each reading. */
export interface ApproverRow {
  org_id: string;
  step_id: string;
  member_id: string;
  subject_type: SubjectType;
  subject_id: string;
  /** What its list is ordered by. Null for a task. */
  subject_start: string | null;
  waiting: boolean;
}

export interface ApprovalsTables {
  approval_chains: Chain & {org_id: string};
  leave_chains: LeaveChain & {org_id: string};
  approval_requests: RequestRow;
  approval_steps: StepRow;
  approvers: ApproverRow;
  substitutions: Substitution & {org_id: string};
}
