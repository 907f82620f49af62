import {sql, type SelectQueryBuilder, type SqlBool} from 'kysely';
import type {
  announcementApi,
  AnnouncementSummary,
} from '../../../contract/announcements.ts';
import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import type {Page} from '../../../contract/fields.ts';
import type {MemberReading, Reading} from '../../platform/context.ts';
import type {Db} from '../../platform/db/database.ts';
import {paged} from '../../platform/db/paging.ts';
import {paramsOf, prepared, type Params} from '../../platform/db/prepared.ts';
import {holdsWords} from '../../platform/db/search.ts';
import type {Tables} from '../../platform/db/tables.ts';
import {forbidden} from '../../platform/http/refusal.ts';
import type {AnnouncementRow} from '../../schema/tables/announcements.ts';

interface Viewer {
  org_id: string;
  member_id: string;
  now: string;
}

function viewerOf({caller, now}: MemberReading): Viewer {
  return {org_id: caller.org_id, member_id: caller.id, now: now.toISOString()};
}

export function isScheduled({now}: Reading, row: AnnouncementRow): boolean {
  return row.published_at > now.toISOString();
}

export function isEditor({caller}: MemberReading): boolean {
  return caller.roles.includes('admin');
}

function summaries(
  db: Db,
  param: Params<Viewer>,
  time: '<=' | '>' = '<=',
): SelectQueryBuilder<Tables, never, AnnouncementSummary> {
  return db
    .selectFrom('announcements as a')
    .leftJoin('announcement_receipts as r', join =>
      join
        .onRef('r.announcement_id', '=', 'a.id')
        .on('r.membership_id', '=', param('member_id')),
    )
    .select(['a.id', 'a.title', 'a.excerpt', 'a.author_id', 'a.published_at'])
    .select(['a.pinned', 'a.needs_confirmation', 'r.read_at', 'r.confirmed_at'])
    .where('a.org_id', '=', param('org_id'))
    .where('a.published_at', time, param('now'));
}

export async function listAnnouncements(
  context: MemberReading,
  {only, q, ...paging}: ParsedInputOf<typeof announcementApi.list>,
): Promise<Page<AnnouncementSummary>> {
  if (only === 'scheduled' && !isEditor(context)) {
    throw forbidden();
  }
  const time = only === 'scheduled' ? '>' : '<=';
  const query = summaries(context.db, paramsOf(viewerOf(context)), time)
    .where(only === 'pinned' ? sql<SqlBool>`a.pinned` : sql<SqlBool>`true`)
    .where(holdsWords('a.search_text', q));
  return paged(query, paging, ['a.published_at', 'a.id'], 'desc');
}

function firstThree(
  db: Db,
  param: Params<Viewer>,
): ReturnType<typeof summaries> {
  return summaries(db, param)
    .orderBy(sql`a.published_at desc, a.id desc`)
    .limit(sql.lit(3));
}

const selectLatest = prepared(firstThree);

export function latestAnnouncements(
  context: MemberReading,
): Promise<AnnouncementSummary[]> {
  return selectLatest(context.db, viewerOf(context));
}

// The first condition is spelled as in the partial index, so that it is used.
const selectProminent = prepared((db, param: Params<Viewer>) =>
  firstThree(db, param).where(
    sql<SqlBool>`(a.pinned or a.needs_confirmation) and (a.pinned or r.confirmed_at is null)`,
  ),
);

/** The latest that are pinned, or that the caller has yet to confirm. */
export function prominentAnnouncements(
  context: MemberReading,
): Promise<AnnouncementSummary[]> {
  return selectProminent(context.db, viewerOf(context));
}

const selectOne = prepared((db, param: Params<{org_id: string; id: string}>) =>
  db
    .selectFrom('announcements')
    .selectAll()
    .where('org_id', '=', param('org_id'))
    .where('id', '=', param('id')),
);

export async function findAnnouncement(
  {db}: Reading,
  org_id: string,
  id: string,
): Promise<AnnouncementRow | undefined> {
  return (await selectOne(db, {org_id, id}))[0];
}

/** Until its time, an announcement exists for administrators alone. */
export async function findSeenAnnouncement(
  context: MemberReading,
  id: string,
): Promise<AnnouncementRow | undefined> {
  const row = await findAnnouncement(context, context.caller.org_id, id);
  return row && (isEditor(context) || !isScheduled(context, row))
    ? row
    : undefined;
}
