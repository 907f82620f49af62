import {accountsModule} from './accounts/index.ts';
import {announcementsModule} from './announcements/index.ts';
import {apiTokensModule} from './api-tokens/index.ts';
import {approvalsModule} from './approvals/index.ts';
import {assistantModule} from './assistant/index.ts';
import {attachmentsModule} from './attachments/index.ts';
import {auditModule} from './audit/index.ts';
import {calendarFeedModule} from './calendar-feed/index.ts';
import {deletionModule} from './deletion/index.ts';
import {departmentsModule} from './departments/index.ts';
import {holidaysModule} from './holidays/index.ts';
import {homeModule} from './home/index.ts';
import {identityProvidersModule} from './identity-providers/index.ts';
import {joiningModule} from './joining/index.ts';
import {leaveImportModule} from './leave-import/index.ts';
import {leaveModule} from './leave/index.ts';
import {leavingModule} from './leaving/index.ts';
import {mailModule} from '../platform/mail/index.ts';
import {mailProblemsModule} from './mail-problems/index.ts';
import {membersModule} from './members/index.ts';
import {messagesModule} from './messages/index.ts';
import {monthEndModule} from './month-end/index.ts';
import {notificationsModule} from './notifications/index.ts';
import {organisationsModule} from './organisations/index.ts';
import {overtimeModule} from './overtime/index.ts';
import {ownRecordModule} from './own-record/index.ts';
import {payslipsModule} from './payslips/index.ts';
import {peopleImportModule} from './people-import/index.ts';
import {performanceModule} from './performance/index.ts';
import {portalModule} from './portal/index.ts';
import {projectsModule} from './projects/index.ts';
import {qualityModule} from './quality/index.ts';
import {searchModule} from './search/index.ts';
import {secondFactorModule} from './second-factor/index.ts';
import {serverStatusModule} from './server-status/index.ts';
import {servicesModule} from './services/index.ts';
import {storageModule} from '../platform/storage/index.ts';
import {taskImportModule} from './task-import/index.ts';
import {tasksModule} from './tasks/index.ts';
import {vehiclesModule} from './vehicles/index.ts';
import {workloadModule} from './workload/index.ts';
import type {Transaction} from '../platform/db/database.ts';
import type {Module} from '../platform/module.ts';

/** Their hooks run in this order. */
export const modules: Module[] = [
  accountsModule,
  identityProvidersModule,
  secondFactorModule,
  apiTokensModule,
  organisationsModule,
  membersModule,
  departmentsModule,
  joiningModule,
  peopleImportModule,
  storageModule,
  auditModule,
  notificationsModule,
  mailModule,
  mailProblemsModule,
  serverStatusModule,
  attachmentsModule,
  projectsModule,
  tasksModule,
  taskImportModule,
  workloadModule,
  holidaysModule,
  leaveModule,
  leaveImportModule,
  calendarFeedModule,
  overtimeModule,
  vehiclesModule,
  // After leave, whose balance it restores into, and before approvals are rerouted.
  leavingModule,
  approvalsModule,
  monthEndModule,
  payslipsModule,
  announcementsModule,
  homeModule,
  searchModule,
  messagesModule,
  assistantModule,
  deletionModule,
  portalModule,
  servicesModule,
  qualityModule,
  performanceModule,
  ownRecordModule,
];

/** Works all derived data out again from the records that it is derived from. */
export async function rebuildDerivedData(tx: Transaction): Promise<void> {
  for (const module of modules) {
    await module.rebuildDerived?.(tx);
  }
}
