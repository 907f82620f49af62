import type {MemberWriting} from '../../platform/context.ts';
import {newId} from '../../platform/db/ids.ts';
import {insertRows} from '../../platform/db/insert-rows.ts';
import type {AuditRow} from '../../schema/tables/audit.ts';

type Entry = Pick<AuditRow, 'area' | 'subject_id' | 'summary'>;

/** Records what the caller decided or changed, for administrators to read. */
export async function audit(
  {db, caller, now}: MemberWriting,
  entries: Entry | Entry[],
): Promise<void> {
  const rows = [entries].flat().map(entry => ({
    ...entry,
    id: newId(),
    org_id: caller.org_id,
    actor_id: caller.id,
    created_at: now.toISOString(),
  }));
  await insertRows(db, 'audit_entries', rows);
}
