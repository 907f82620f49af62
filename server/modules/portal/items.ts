import {sql} from 'kysely';
import {portalItemApi} from '../../../contract/portal.ts';
import {endOfDate, startOfDate} from '../../../contract/tasks-dates.ts';
import {attachmentsOf} from '../attachments/attachments.queries.ts';
import {invalidField} from '../../platform/http/refusal.ts';
import {serveResource} from '../resources/resource-service.ts';

export const portalItems = serveResource(portalItemApi, 'portal_items', {
  sortKey: row => row.starts_at ?? row.published_at,
  endsAt: sql.ref('sort_key'),
  initial: tx => ({published_at: tx.now.toISOString()}),
  where({caller}, {kind, day}) {
    const zone = caller.time_zone;
    const ofKind = kind ? sql`kind = ${kind}` : sql`true`;
    return day
      ? sql`${ofKind} and sort_key between ${startOfDate(day, zone)} and ${endOfDate(day, zone)}`
      : sql`${ofKind}`;
  },
  check(_, {after: {kind, starts_at}}) {
    if (!starts_at && (kind === 'event' || kind === 'menu')) {
      throw invalidField('starts_at', {
        en: 'Choose a date.',
        tr: 'Bir tarih seçin.',
      });
    }
  },
  async derive(context, rows) {
    const files = await attachmentsOf(
      context,
      context.caller.org_id,
      'portal_item',
      rows.map(row => row.id),
    );
    return ({id}) => ({
      cover_id: files.get(id)?.find(file => file.has_thumbnail)?.id ?? null,
    });
  },
});
