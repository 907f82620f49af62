import type {AuditArea} from '../../../contract/audit.ts';
import type {Phrase} from '../../../contract/language.ts';

export interface AuditRow {
  id: string;
  org_id: string;
  actor_id: string | null;
  area: AuditArea;
  subject_id: string;
  summary: Phrase;
  created_at: string;
}

export interface AuditTables {
  audit_entries: AuditRow;
}
