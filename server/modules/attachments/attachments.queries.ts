import type {
  Attachment,
  AttachmentOwner,
  OwnerType,
} from '../../../contract/attachments.ts';
import type {Page, Paging} from '../../../contract/fields.ts';
import type {Reading, Writing} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';
import {paged} from '../../platform/db/paging.ts';
import {prepared, type Params} from '../../platform/db/prepared.ts';
import {discardFiles, keepFiles} from '../../platform/storage/stored-files.ts';
import type {AttachmentRow} from '../../schema/tables/attachments.ts';

type Key = Pick<AttachmentRow, 'org_id' | 'id'>;
type OwnerKey = AttachmentOwner & {org_id: string};
type Paths = Pick<AttachmentRow, 'storage_path' | 'thumbnail_path'>;

const shownColumns = [
  'id',
  'owner_type',
  'owner_id',
  'name',
  'mime',
  'size_bytes',
  'has_thumbnail',
  'uploaded_by',
  'created_at',
] as const;

const pathColumns = ['storage_path', 'thumbnail_path'] as const;

function pathsOf({storage_path, thumbnail_path}: Paths): string[] {
  return thumbnail_path ? [storage_path, thumbnail_path] : [storage_path];
}

const selectOne = prepared((db, param: Params<Key>) =>
  db
    .selectFrom('attachments')
    .selectAll()
    .where('org_id', '=', param('org_id'))
    .where('id', '=', param('id')),
);

export async function findAttachment(
  {db}: Reading,
  org_id: string,
  id: string,
): Promise<AttachmentRow | undefined> {
  return (await selectOne(db, {org_id, id}))[0];
}

export function pageOfAttachments(
  {db}: Reading,
  owner: OwnerKey,
  paging: Paging,
): Promise<Page<Attachment>> {
  const query = db
    .selectFrom('attachments')
    .select(shownColumns)
    .where(eb => eb.and(owner));
  return paged(query, paging, ['created_at', 'id']);
}

/** By owner id, oldest first. The caller has checked who may see the owners. */
export async function attachmentsOf(
  {db}: Reading,
  orgId: string,
  ownerType: OwnerType,
  ownerIds: readonly string[],
): Promise<Map<string, Attachment[]>> {
  const byOwner = new Map<string, Attachment[]>(ownerIds.map(id => [id, []]));
  for (const batch of batches([...byOwner.keys()])) {
    const rows = await db
      .selectFrom('attachments')
      .select(shownColumns)
      .where('org_id', '=', orgId)
      .where('owner_type', '=', ownerType)
      .where('owner_id', 'in', batch)
      .orderBy('created_at')
      .orderBy('id')
      .execute();
    rows.forEach(row => byOwner.get(row.owner_id)?.push(row));
  }
  return byOwner;
}

export async function insertAttachment(
  tx: Writing,
  row: AttachmentRow,
): Promise<void> {
  await tx.db.insertInto('attachments').values(row).execute();
  await keepFiles(tx, pathsOf(row));
}

export async function deleteAttachment(
  tx: Writing,
  row: AttachmentRow,
): Promise<void> {
  await tx.db
    .deleteFrom('attachments')
    .where('org_id', '=', row.org_id)
    .where('id', '=', row.id)
    .execute();
  await discardFiles(tx, pathsOf(row));
}

/** For a module that deletes records which can have attachments. */
export async function removeAttachmentsOf(
  tx: Writing,
  orgId: string,
  ownerType: OwnerType,
  ownerIds: readonly string[],
): Promise<void> {
  for (const batch of batches(ownerIds)) {
    const removed = await tx.db
      .deleteFrom('attachments')
      .where('org_id', '=', orgId)
      .where('owner_type', '=', ownerType)
      .where('owner_id', 'in', batch)
      .returning(pathColumns)
      .execute();
    await discardFiles(tx, removed.flatMap(pathsOf));
  }
}
