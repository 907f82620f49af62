import type {AccountsTables} from './accounts.ts';
import type {AnnouncementsTables} from './announcements.ts';
import type {ApprovalsTables} from './approvals.ts';
import type {AttachmentsTables} from './attachments.ts';
import type {AuditTables} from './audit.ts';
import type {DeletionTables} from './deletion.ts';
import type {HomeTables} from './home.ts';
import type {IdentityProvidersTables} from './identity-providers.ts';
import type {LeaveTables} from './leave.ts';
import type {LeavingTables} from './leaving.ts';
import type {MembersTables} from './members.ts';
import type {MessagesTables} from './messages.ts';
import type {MonthEndTables} from './month-end.ts';
import type {NotificationsTables} from './notifications.ts';
import type {OrganisationsTables} from './organisations.ts';
import type {OvertimeTables} from './overtime.ts';
import type {PayslipsTables} from './payslips.ts';
import type {PerformanceTables} from './performance.ts';
import type {PortalTables} from './portal.ts';
import type {QualityTables} from './quality.ts';
import type {ResourcesTables} from './resources.ts';
import type {ServicesTables} from './services.ts';
import type {TasksTables} from './tasks.ts';
import type {VehiclesTables} from './vehicles.ts';

declare module '../../platform/db/tables.ts' {
  interface Tables
    extends
      AccountsTables,
      AnnouncementsTables,
      ApprovalsTables,
      AttachmentsTables,
      AuditTables,
      DeletionTables,
      HomeTables,
      IdentityProvidersTables,
      LeaveTables,
      LeavingTables,
      MembersTables,
      MessagesTables,
      MonthEndTables,
      NotificationsTables,
      OrganisationsTables,
      OvertimeTables,
      PayslipsTables,
      PerformanceTables,
      PortalTables,
      QualityTables,
      ResourcesTables,
      ServicesTables,
      TasksTables,
      VehiclesTables {}
}
