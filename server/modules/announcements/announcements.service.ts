import type {
  Announcement,
  announcementApi,
} from '../../../contract/announcements.ts';
import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import {fold} from '../../../contract/text.ts';
import {removeAttachmentsOf} from '../attachments/attachments.queries.ts';
import type {
  MemberReading,
  MemberWriting,
  Reading,
} from '../../platform/context.ts';
import {newId} from '../../platform/db/ids.ts';
import {brokenRule, clash, found} from '../../platform/http/refusal.ts';
import type {AttachmentOwner} from '../hooks.ts';
import {tellOrganisation} from '../../platform/realtime/realtime.ts';
import {
  findSeenAnnouncement,
  isEditor,
  isScheduled,
} from './announcements.queries.ts';
import type {AnnouncementRow} from '../../schema/tables/announcements.ts';
import {recallNotices, retitleNotices, spread} from './notices.ts';
import {countReaders, ownReceipt, saveReceipt} from './receipts.ts';

const excerptLength = 160;

type Wording = Pick<AnnouncementRow, 'title' | 'body'>;

export function derivedFrom({
  title,
  body,
}: Wording): Pick<AnnouncementRow, 'excerpt' | 'search_text'> {
  const letters = [...body.replace(/\s+/g, ' ')];
  const rest = letters.length > excerptLength ? '…' : '';
  return {
    excerpt: letters.slice(0, excerptLength).join('') + rest,
    search_text: fold(`${title} ${body}`),
  };
}

/** A mistyped date must not send to everyone what was meant for later. */
function publishingTime(
  {now}: Reading,
  wanted: string | null | undefined,
): string {
  if (wanted && wanted < now.toISOString()) {
    throw brokenRule(
      'time_has_passed',
      {
        en: 'This time has passed. Choose a later one, or clear it to publish now.',
        tr: 'Bu zaman geçti. İleri bir zaman seçin ya da hemen yayımlamak için alanı temizleyin.',
      },
      'published_at',
    );
  }
  return wanted ?? now.toISOString();
}

async function present(
  context: MemberReading,
  row: AnnouncementRow,
): Promise<Announcement> {
  return {
    id: row.id,
    title: row.title,
    body: row.body,
    author_id: row.author_id,
    published_at: row.published_at,
    pinned: row.pinned,
    needs_confirmation: row.needs_confirmation,
    edited_at: row.edited_at,
    ...(await ownReceipt(context, row.id)),
    scheduled: isScheduled(context, row),
    readership: isEditor(context)
      ? {
          done: await countReaders(context, row, 'done'),
          waiting: await countReaders(context, row, 'waiting'),
        }
      : null,
  };
}

export async function showAnnouncement(
  context: MemberReading,
  {id}: {id: string},
): Promise<Announcement> {
  return present(context, found(await findSeenAnnouncement(context, id)));
}

export async function createAnnouncement(
  tx: MemberWriting,
  input: ParsedInputOf<typeof announcementApi.create>,
): Promise<Announcement> {
  const row: AnnouncementRow = {
    pinned: false,
    needs_confirmation: false,
    ...input,
    ...derivedFrom(input),
    id: newId(),
    org_id: tx.caller.org_id,
    author_id: tx.caller.id,
    published_at: publishingTime(tx, input.published_at),
    notified: false,
    edited_at: null,
  };
  await tx.db.insertInto('announcements').values(row).execute();
  // Nobody is asked to read what they wrote.
  await saveReceipt(tx, row.id, true);
  await spread(tx, row);
  return present(tx, row);
}

function movedTime(
  context: Reading,
  row: AnnouncementRow,
  wanted: string | null | undefined,
): string {
  if (wanted === undefined || wanted === row.published_at) {
    return row.published_at;
  }
  if (!isScheduled(context, row)) {
    throw clash('already_published', {
      en: 'This announcement has been published, so its time cannot change.',
      tr: 'Bu duyuru yayımlandığı için yayın zamanı değiştirilemez.',
    });
  }
  return publishingTime(context, wanted);
}

export async function changeAnnouncement(
  tx: MemberWriting,
  {id, published_at, ...changes}: ParsedInputOf<typeof announcementApi.update>,
): Promise<Announcement> {
  const before = found(await findSeenAnnouncement(tx, id));
  const changed = {...before, ...changes};
  const reworded =
    changed.title !== before.title || changed.body !== before.body;
  const row = {
    ...changed,
    ...derivedFrom(changed),
    published_at: movedTime(tx, before, published_at),
    edited_at:
      reworded && !isScheduled(tx, before)
        ? tx.now.toISOString()
        : before.edited_at,
  };
  await tx.db
    .updateTable('announcements')
    .set(row)
    .where('id', '=', id)
    .execute();
  if (row.title !== before.title) {
    await retitleNotices(tx, row);
  }
  await spread(tx, row);
  return present(tx, row);
}

export async function withdrawAnnouncement(
  tx: MemberWriting,
  {id}: {id: string},
): Promise<Record<string, never>> {
  const row = found(await findSeenAnnouncement(tx, id));
  await removeAttachmentsOf(tx, row.org_id, 'announcement', [id]);
  await recallNotices(tx, row);
  await tx.db
    .deleteFrom('announcement_receipts')
    .where('announcement_id', '=', id)
    .execute();
  await tx.db.deleteFrom('announcements').where('id', '=', id).execute();
  tellOrganisation(tx, row.org_id, {topics: ['announcements', 'attachments']});
  return {};
}

export const announcementFiles: AttachmentOwner = {
  async access(context, id) {
    if (!(await findSeenAnnouncement(context, id))) {
      return 'none';
    }
    return isEditor(context) ? 'manage' : 'read';
  },
  async changed(tx, orgId) {
    tellOrganisation(tx, orgId, {topics: ['attachments']});
  },
};
