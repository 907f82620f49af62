import type {Database, Db} from '../../platform/db/database.ts';
import accounts from './01-accounts.ts';
import records from './02-records.ts';
import notifications from './03-notifications.ts';
import attachments from './04-attachments.ts';
import approvals from './05-approvals.ts';
import tasks from './06-tasks.ts';
import leave from './07-leave.ts';
import overtime from './08-overtime.ts';
import vehicles from './09-vehicles.ts';
import payslips from './10-payslips.ts';
import announcements from './11-announcements.ts';
import home from './12-home.ts';
import messages from './13-messages.ts';
import portal from './14-portal.ts';
import services from './15-services.ts';
import quality from './16-quality.ts';
import performance from './17-performance.ts';
import quickReads from './18-quick-reads.ts';
import seals from './19-seals.ts';
import providerSubjects from './20-provider-subjects.ts';
import approvalRights from './21-approval-rights.ts';
import healthLeave from './22-health-leave.ts';
import departments from './23-departments.ts';
import spells from './24-spells.ts';
import signIn from './25-sign-in.ts';
import apiTokensAndMail from './26-api-tokens-and-mail.ts';
import leaveChains from './27-leave-chains.ts';
import taskGroups from './28-task-groups.ts';
import leaving from './29-leaving.ts';
import leaveTerms from './30-leave-terms.ts';
import keptGrants from './31-kept-grants.ts';
import privacyNotice from './32-privacy-notice.ts';
import uploadAllowance from './33-upload-allowance.ts';
import taskWork from './34-task-work.ts';
import workDates from './35-work-dates.ts';
import leaveRequests from './36-leave-requests.ts';
import plainParts from './37-plain-parts.ts';
import taskNumbers from './38-task-numbers.ts';
import taskFollowers from './39-task-followers.ts';
import search from './40-search.ts';
import monthEnd from './41-month-end.ts';
import payslipReceipts from './42-payslip-receipts.ts';
import attachmentHashes from './43-attachment-hashes.ts';

/** SQL that both engines accept, or a function where they share none, as for JSON. */
export type Migration =
  string | ((db: Db, engine: Database['engine']) => Promise<void>);

/** In order. A released one never changes. */
export const migrations: Record<string, Migration> = {
  '01-accounts': accounts,
  '02-records': records,
  '03-notifications': notifications,
  '04-attachments': attachments,
  '05-approvals': approvals,
  '06-tasks': tasks,
  '07-leave': leave,
  '08-overtime': overtime,
  '09-vehicles': vehicles,
  '10-payslips': payslips,
  '11-announcements': announcements,
  '12-home': home,
  '13-messages': messages,
  '14-portal': portal,
  '15-services': services,
  '16-quality': quality,
  '17-performance': performance,
  '18-quick-reads': quickReads,
  '19-seals': seals,
  '20-provider-subjects': providerSubjects,
  '21-approval-rights': approvalRights,
  '22-health-leave': healthLeave,
  '23-departments': departments,
  '24-spells': spells,
  '25-sign-in': signIn,
  '26-api-tokens-and-mail': apiTokensAndMail,
  '27-leave-chains': leaveChains,
  '28-task-groups': taskGroups,
  '29-leaving': leaving,
  '30-leave-terms': leaveTerms,
  '31-kept-grants': keptGrants,
  '32-privacy-notice': privacyNotice,
  '33-upload-allowance': uploadAllowance,
  '34-task-work': taskWork,
  '35-work-dates': workDates,
  '36-leave-requests': leaveRequests,
  '37-plain-parts': plainParts,
  '38-task-numbers': taskNumbers,
  '39-task-followers': taskFollowers,
  '40-search': search,
  '41-month-end': monthEnd,
  '42-payslip-receipts': payslipReceipts,
  '43-attachment-hashes': attachmentHashes,
};
