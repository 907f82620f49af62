import type {auditApi, AuditEntry} from '../../../contract/audit.ts';
import {addDays, instantAt} from '../../../contract/dates.ts';
import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import type {Page} from '../../../contract/fields.ts';
import type {MemberReading} from '../../platform/context.ts';
import {paged} from '../../platform/db/paging.ts';

export async function listAuditEntries(
  {db, caller, language}: MemberReading,
  {area, actor_id, from, to, ...paging}: ParsedInputOf<typeof auditApi.list>,
): Promise<Page<AuditEntry>> {
  const startOf = (date: string): string =>
    instantAt(date, '00:00', caller.time_zone);
  let query = db
    .selectFrom('audit_entries')
    .select(['id', 'actor_id', 'area', 'subject_id', 'summary', 'created_at'])
    .where(eb => eb.and({org_id: caller.org_id, area, actor_id}));
  if (from) {
    query = query.where('created_at', '>=', startOf(from));
  }
  if (to) {
    query = query.where('created_at', '<', startOf(addDays(to, 1)));
  }
  const page = await paged(query, paging, ['created_at', 'id'], 'desc');
  return {
    ...page,
    items: page.items.map(row => ({...row, summary: row.summary[language]})),
  };
}
