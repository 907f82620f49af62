import type {MemberWriting, Writing} from '../../platform/context.ts';
import {newId} from '../../platform/db/ids.ts';
import {insertRows} from '../../platform/db/insert-rows.ts';
import type {AuditRow} from '../../schema/tables/audit.ts';

type Entry = Pick<AuditRow, 'area' | 'subject_id' | 'summary'>;

async function record(
  {db, now}: Writing,
  by: Pick<AuditRow, 'org_id' | 'actor_id'>,
  entries: Entry[],
): Promise<void> {
  const created_at = now.toISOString();
  const rows = entries.map(entry => ({
    ...entry,
    ...by,
    id: newId(),
    created_at,
  }));
  await insertRows(db, 'audit_entries', rows);
}

function namingToken({summary, ...entry}: Entry, name: string): Entry {
  return {
    ...entry,
    summary: {
      en: `${summary.en} (API token “${name}”)`,
      tr: `${summary.tr} (“${name}” API anahtarı)`,
    },
  };
}

/** Records what the caller decided or changed, for administrators to read. */
export function audit(
  tx: MemberWriting,
  entries: Entry | Entry[],
): Promise<void> {
  const {org_id, id, api_token} = tx.caller;
  const all = [entries].flat();
  return record(
    tx,
    {org_id, actor_id: id},
    api_token ? all.map(entry => namingToken(entry, api_token.name)) : all,
  );
}

/** Records what was done on the server's command line, where no member acts. */
export function auditOperator(
  tx: Writing,
  org_id: string,
  entry: Entry,
): Promise<void> {
  return record(tx, {org_id, actor_id: null}, [entry]);
}
