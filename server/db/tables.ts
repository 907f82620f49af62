import type {AccountsTables} from '../accounts/accounts.tables.ts';
import type {AnnouncementsTables} from '../announcements/announcements.tables.ts';
import type {ApprovalsTables} from '../approvals/approvals.tables.ts';
import type {AttachmentsTables} from '../attachments/attachments.tables.ts';
import type {AuditTables} from '../audit/audit.tables.ts';
import type {DeletionTables} from '../deletion/deletion.tables.ts';
import type {HomeTables} from '../home/home.tables.ts';
import type {IdentityProvidersTables} from '../identity-providers/identity-providers.tables.ts';
import type {LeaveTables} from '../leave/leave.tables.ts';
import type {MailTables} from '../mail/mail.tables.ts';
import type {MembersTables} from '../members/members.tables.ts';
import type {MessagesTables} from '../messages/messages.tables.ts';
import type {NotificationsTables} from '../notifications/notifications.tables.ts';
import type {OrganisationsTables} from '../organisations/organisations.tables.ts';
import type {OvertimeTables} from '../overtime/overtime.tables.ts';
import type {PayslipsTables} from '../payslips/payslips.tables.ts';
import type {PerformanceTables} from '../performance/performance.tables.ts';
import type {PortalTables} from '../portal/portal.tables.ts';
import type {QualityTables} from '../quality/quality.tables.ts';
import type {ResourcesTables} from '../resources/resources.tables.ts';
import type {ServicesTables} from '../services/services.tables.ts';
import type {StorageTables} from '../storage/storage.tables.ts';
import type {TasksTables} from '../tasks/tasks.tables.ts';
import type {VehiclesTables} from '../vehicles/vehicles.tables.ts';

interface BookkeepingTables {
  migrations: {name: string};
  idempotency_keys: {
    user_id: string;
    key: string;
    request_hash: string;
    reply: unknown;
    created_at: string;
  };
}

export interface Tables
  extends
    BookkeepingTables,
    AccountsTables,
    AnnouncementsTables,
    ApprovalsTables,
    AttachmentsTables,
    AuditTables,
    DeletionTables,
    HomeTables,
    IdentityProvidersTables,
    LeaveTables,
    MailTables,
    MembersTables,
    MessagesTables,
    NotificationsTables,
    OrganisationsTables,
    OvertimeTables,
    PayslipsTables,
    PerformanceTables,
    PortalTables,
    QualityTables,
    ResourcesTables,
    ServicesTables,
    StorageTables,
    TasksTables,
    VehiclesTables {}
