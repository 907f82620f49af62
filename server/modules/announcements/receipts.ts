import {
  sql,
  type RawBuilder,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import type {
  Announcement,
  announcementApi,
  Reader,
  ReaderState,
} from '../../../contract/announcements.ts';
import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import type {Page} from '../../../contract/fields.ts';
import type {
  MemberReading,
  MemberWriting,
  Reading,
} from '../../platform/context.ts';
import {paged} from '../../platform/db/paging.ts';
import type {Tables} from '../../platform/db/tables.ts';
import {clash, found} from '../../platform/http/refusal.ts';
import {tellMembers, tellUser} from '../../platform/realtime/realtime.ts';
import {findSeenAnnouncement, isScheduled} from './announcements.queries.ts';
import type {AnnouncementRow} from '../../schema/tables/announcements.ts';
import {notifiesOf, notifyAbout} from './notices.ts';

type Receipt = Pick<Announcement, 'read_at' | 'confirmed_at'>;

export async function ownReceipt(
  {db, caller}: MemberReading,
  id: string,
): Promise<Receipt> {
  const receipt = await db
    .selectFrom('announcement_receipts')
    .select(['read_at', 'confirmed_at'])
    .where('announcement_id', '=', id)
    .where('membership_id', '=', caller.id)
    .executeTakeFirst();
  return receipt ?? {read_at: null, confirmed_at: null};
}

/** The first opening and the first confirmation are the ones that count. */
export async function saveReceipt(
  {db, caller, now}: MemberWriting,
  id: string,
  confirmed: boolean,
): Promise<void> {
  await db
    .insertInto('announcement_receipts')
    .values({
      announcement_id: id,
      membership_id: caller.id,
      org_id: caller.org_id,
      read_at: now.toISOString(),
      confirmed_at: confirmed ? now.toISOString() : null,
    })
    .onConflict(conflict =>
      conflict.columns(['announcement_id', 'membership_id']).doUpdateSet({
        confirmed_at: sql`coalesce(announcement_receipts.confirmed_at, excluded.confirmed_at)`,
      }),
    )
    .execute();
}

async function loadPublished(
  context: MemberReading,
  id: string,
): Promise<AnnouncementRow> {
  const row = found(await findSeenAnnouncement(context, id));
  if (isScheduled(context, row)) {
    throw clash('not_published', {
      en: 'This announcement has not been published yet.',
      tr: 'Bu duyuru henüz yayımlanmadı.',
    });
  }
  return row;
}

export async function markRead(
  tx: MemberWriting,
  {id, confirmed = false}: ParsedInputOf<typeof announcementApi.markRead>,
): Promise<Record<string, never>> {
  const {caller} = tx;
  const row = await loadPublished(tx, id);
  await saveReceipt(tx, id, confirmed && row.needs_confirmation);
  await tx.db
    .updateTable('notifications')
    .set({read: true})
    .where(notifiesOf(id))
    .where('membership_id', '=', caller.id)
    .execute();
  tellMembers(tx, [caller.id, row.author_id], {topics: ['announcements'], id});
  tellUser(tx, caller.user_id, {topics: ['notifications']});
  return {};
}

function isIn(state: ReaderState, row: AnnouncementRow): RawBuilder<SqlBool> {
  const mark = sql.ref(row.needs_confirmation ? 'r.confirmed_at' : 'r.read_at');
  return state === 'done' ? sql`${mark} is not null` : sql`${mark} is null`;
}

function readers(
  {db}: Reading,
  row: AnnouncementRow,
  state: ReaderState,
): SelectQueryBuilder<
  Tables,
  never,
  Omit<Reader, 'joined'> & {user_id: string | null}
> {
  return db
    .selectFrom('memberships as m')
    .leftJoin('announcement_receipts as r', join =>
      join
        .onRef('r.membership_id', '=', 'm.id')
        .on('r.announcement_id', '=', row.id),
    )
    .select(['m.id as membership_id', 'm.display_name', 'm.user_id'])
    .select(['r.read_at', 'r.confirmed_at'])
    .where('m.org_id', '=', row.org_id)
    .where('m.active', '=', true)
    .where(isIn(state, row));
}

export async function countReaders(
  context: Reading,
  row: AnnouncementRow,
  state: ReaderState,
): Promise<number> {
  const {count} = await readers(context, row, state)
    .clearSelect()
    .select(eb => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export async function listReaders(
  context: MemberReading,
  {id, state, ...paging}: ParsedInputOf<typeof announcementApi.readers>,
): Promise<Page<Reader>> {
  const row = found(await findSeenAnnouncement(context, id));
  const page = await paged(readers(context, row, state), paging, [
    'm.sort_name',
    'm.id',
  ]);
  const items = page.items.map(({user_id, ...reader}) => ({
    ...reader,
    joined: user_id !== null,
  }));
  return {...page, items};
}

export async function remindReaders(
  tx: MemberWriting,
  {id}: {id: string},
): Promise<{reminded: number}> {
  const row = await loadPublished(tx, id);
  const waiting = await readers(tx, row, 'waiting').execute();
  await notifyAbout(
    tx,
    row,
    waiting.map(reader => reader.membership_id),
    {en: 'Reminder: please read', tr: 'Hatırlatma: lütfen okuyun'},
  );
  return {reminded: waiting.length};
}
