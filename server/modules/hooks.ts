import type {
  LeaveOutlook,
  SubjectType,
  Summary,
  Verdict,
} from '../../contract/approvals.ts';
import type {OwnerType} from '../../contract/attachments.ts';
import type {MemberReading, Reading, Writing} from '../platform/context.ts';
import type {Refusal} from '../platform/http/refusal.ts';
import type {Form} from '../platform/pages/form-view.ts';
import type {Grant, LinkRow, SignInRequest} from '../schema/tables/accounts.ts';
import type {MemberRow} from '../schema/tables/members.ts';
import type {OrganisationRow} from '../schema/tables/organisations.ts';

/** How a kind of record lends its visibility to its attachments. */
export interface AttachmentOwner {
  /** What the caller may do with the record's files; "none" if it is unseen. */
  access(
    context: MemberReading,
    ownerId: string,
  ): Promise<'none' | 'read' | 'attach' | 'manage'>;
  /** Whether the caller may still upload, although `access` no longer allows it. */
  acceptsLateFiles?(context: MemberReading, ownerId: string): Promise<boolean>;
  /** Tells those who see the record that its files changed. */
  changed(tx: Writing, orgId: string, ownerId: string): Promise<void>;
}

export interface SubjectKey {
  org_id: string;
  subject_id: string;
}

export interface Outcome extends SubjectKey {
  decision: Verdict['decision'];
  reason: string | null;
  /** Null when it was settled at once, or when nobody else could decide. */
  decided_by: string | null;
  /** What was asked for. */
  summary: Summary;
}

/** How a kind of record follows the decisions on it. */
export interface ApprovalSubject {
  /** Makes a decision take turns with all that reads or changes what it does. */
  lock(
    tx: Writing,
    subject: SubjectKey & {requester_id: string},
  ): Promise<void>;
  /** What stands in the way of approving it now. Must not write. */
  obstacle?(tx: Writing, subject: SubjectKey): Promise<Refusal | undefined>;
  /** Runs when the people who are asked may have changed. Must not refuse. */
  approversChanged?(tx: Writing, subject: SubjectKey): Promise<void>;
  /** What would follow from approving each of a page of requests, by subject. */
  outlooks?(
    context: MemberReading,
    summaries: Map<string, Summary>,
  ): Promise<Map<string, LeaveOutlook>>;
  /** Runs once, after the last approval or a rejection. Must not refuse. */
  settled(tx: Writing, outcome: Outcome): Promise<void>;
}

// A module cannot import one that imports it, so it calls these hooks instead.
// Those that take `tx` run inside the transaction of their cause.
declare module '../platform/module.ts' {
  interface Module {
    attachmentOwners?: Partial<Record<OwnerType, AttachmentOwner>>;
    approvalSubjects?: Partial<Record<SubjectType, ApprovalSubject>>;
    organisationChanged?(
      tx: Writing,
      revision: Revision<OrganisationRow>,
    ): Promise<void>;
    /** An import passes thousands at once. */
    membersChanged?(
      tx: Writing,
      orgId: string,
      revisions: Revision<MemberRow>[],
    ): Promise<void>;
    /** Departments were saved, perhaps with another place or head. */
    departmentsChanged?(tx: Writing, orgId: string): Promise<void>;
    /** An administrator has ended a member's sessions, and their links must end too. */
    accessReset?(tx: Writing, memberId: string): Promise<void>;
    /** With `giveBack`, leave that was already taken on that date is counted again too. */
    holidayChanged?(
      tx: Writing,
      orgId: string,
      day: {date: string; giveBack?: boolean},
    ): Promise<void>;
    projectHandedOver?(
      tx: Writing,
      projectId: string,
      owners: {former: string; next: string},
    ): Promise<void>;
    /** A reset link has set a new password. */
    passwordReset?(tx: Writing, userId: string, link: LinkRow): Promise<void>;
    /** The address of a page that this person must pass before they are signed in. */
    furtherSignInStep?(
      tx: Writing,
      request: SignInRequest,
      grant: Grant,
    ): Promise<string | undefined>;
    /** Other ways to sign in, which the sign-in page offers. */
    signInLinks?(
      context: Reading,
      request: SignInRequest,
    ): Promise<NonNullable<Form['links']>>;
  }
}
