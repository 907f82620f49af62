import type {MemberWriting} from '../context.ts';
import {newId} from '../db/ids.ts';
import type {AuditRow} from './audit.tables.ts';

/** Records what the caller decided or changed, for administrators to read. */
export async function audit(
  {db, caller, now}: MemberWriting,
  entry: Pick<AuditRow, 'area' | 'subject_id' | 'summary'>,
): Promise<void> {
  await db
    .insertInto('audit_entries')
    .values({
      ...entry,
      id: newId(),
      org_id: caller.org_id,
      actor_id: caller.id,
      created_at: now.toISOString(),
    })
    .execute();
}
