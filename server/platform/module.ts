import type {FastifyInstance} from 'fastify';
import type {SubjectType, Verdict} from '../../contract/approvals.ts';
import type {OwnerType} from '../../contract/attachments.ts';
import type {MemberReading, Services, Writing} from './context.ts';
import type {Refusal} from './http/refusal.ts';
import type {Route} from './http/routes.ts';
import type {Job} from './jobs.ts';
import type {MemberRow} from '../schema/tables/members.ts';
import type {OrganisationRow} from '../schema/tables/organisations.ts';
import type {MemberSocket} from './realtime/realtime.ts';

/** How a kind of record lends its visibility to its attachments. */
export interface AttachmentOwner {
  /** What the caller may do with the record's files; "none" if it is unseen. */
  access(
    context: MemberReading,
    ownerId: string,
  ): Promise<'none' | 'read' | 'attach' | 'manage'>;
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
  /** Null when nobody else could decide. */
  decided_by: string | null;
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
  /** Runs once, after the last approval or a rejection. Must not refuse. */
  settled(tx: Writing, outcome: Outcome): Promise<void>;
}

/** `before` is missing for something new. */
export interface Revision<Row> {
  before?: Row;
  after: Row;
}

/** One domain of the server. Hooks run inside the transaction of their cause. */
export interface Module {
  routes?: Route[];
  /** Hosted HTML pages and anything else outside the JSON API. */
  pages?(app: FastifyInstance, services: Services): void;
  jobs?: Job[];
  attachmentOwners?: Partial<Record<OwnerType, AttachmentOwner>>;
  approvalSubjects?: Partial<Record<SubjectType, ApprovalSubject>>;
  socketConnected?(socket: MemberSocket, services: Services): void;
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
}
