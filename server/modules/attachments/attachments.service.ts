import {rm, writeFile} from 'node:fs/promises';
import {
  attachment,
  type Attachment,
  type attachmentApi,
  type AttachmentOwner,
} from '../../../contract/attachments.ts';
import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import type {Page} from '../../../contract/fields.ts';
import {
  type Caller,
  type MemberReading,
  type MemberWriting,
  type Reading,
  type Services,
  transactIn,
  type Writing,
} from '../../platform/context.ts';
import {newId} from '../../platform/db/ids.ts';
import {Download} from '../../platform/http/download.ts';
import {
  clash,
  forbidden,
  found,
  notFound,
  type Refusal,
} from '../../platform/http/refusal.ts';
import type {Staging} from '../../platform/http/routes.ts';
import {onlyUpload} from '../../platform/http/uploads.ts';
import type {AttachmentOwner as OwnerRule} from '../hooks.ts';
import {scratchPath} from '../../platform/storage/scratch.ts';
import {
  deleteAttachment,
  findAttachment,
  insertAttachment,
  pageOfAttachments,
} from './attachments.queries.ts';
import type {AttachmentRow} from '../../schema/tables/attachments.ts';
import {storeContent} from './content.ts';

type Upload = ParsedInputOf<typeof attachmentApi.upload> & {
  id: string;
  sha256: string;
};
type Access = 'read' | 'attach' | 'manage';

function ruleFor({services}: Reading, owner: AttachmentOwner): OwnerRule {
  return found(
    services.modules
      .map(module => module.attachmentOwners?.[owner.owner_type])
      .find(Boolean),
  );
}

async function accessTo(
  context: MemberReading,
  owner: AttachmentOwner,
): Promise<Access> {
  const access = await ruleFor(context, owner).access(context, owner.owner_id);
  if (access === 'none') {
    throw notFound();
  }
  return access;
}

async function accessToUpload(
  context: MemberReading,
  owner: AttachmentOwner,
): Promise<Access> {
  const rule = ruleFor(context, owner);
  const access = await rule.access(context, owner.owner_id);
  const isBarred = access === 'none' || access === 'read';
  if (isBarred && (await rule.acceptsLateFiles?.(context, owner.owner_id))) {
    return 'attach';
  }
  return found(access === 'none' ? undefined : access);
}

async function loadVisible(
  context: MemberReading,
  id: string,
): Promise<{row: AttachmentRow; access: Access}> {
  const row = found(await findAttachment(context, context.caller.org_id, id));
  return {row, access: await accessTo(context, row)};
}

function idInUse(): Refusal {
  return clash('id_in_use', {
    en: 'Another attachment already has this id.',
    tr: 'Bu kimlik başka bir ek için kullanılmış.',
  });
}

/** Refuses an upload that is not allowed, and recognises one sent before. */
async function admit(
  context: MemberReading,
  upload: Upload,
): Promise<AttachmentRow | undefined> {
  const {caller} = context;
  const access = await accessToUpload(context, upload);
  const earlier = await findAttachment(context, caller.org_id, upload.id);
  if (!earlier) {
    if (access === 'read') {
      throw forbidden();
    }
    return undefined;
  }
  if (
    earlier.uploaded_by !== caller.id ||
    earlier.owner_id !== upload.owner_id
  ) {
    throw idInUse();
  }
  return earlier;
}

/** Other bytes under the same id would be dropped unseen, so they are refused. */
function repeated(earlier: AttachmentRow, {sha256}: Upload): Attachment {
  if (earlier.sha256 && earlier.sha256 !== sha256) {
    throw idInUse();
  }
  return attachment.parse(earlier);
}

async function attach(
  tx: Writing,
  fields: Omit<AttachmentRow, 'created_at'>,
): Promise<Attachment> {
  const row = {...fields, created_at: tx.now.toISOString()};
  await insertAttachment(tx, row);
  await ruleFor(tx, row).changed(tx, row.org_id, row.owner_id);
  return attachment.parse(row);
}

export async function uploadAttachment(
  context: Staging<Caller>,
  input: ParsedInputOf<typeof attachmentApi.upload>,
): Promise<Attachment> {
  const {caller, services} = context;
  const file = onlyUpload(context.uploads);
  const name = input.name ?? (file.name || 'file');
  const upload = {...input, id: input.id ?? newId(), name, sha256: file.sha256};
  const earlier = await admit(context, upload);
  if (earlier) {
    // Committed all the same, so that a key sent with other bytes is refused.
    return context.commit(async () => repeated(earlier, upload));
  }
  const content = await storeContent(
    services,
    file.path,
    name,
    context.requester,
  );
  const uploader = {org_id: caller.org_id, uploaded_by: caller.id};
  // Storing takes time, in which the record may go or a repeat may arrive.
  return context.commit(async tx => {
    const meanwhile = await admit(tx, upload);
    return meanwhile
      ? repeated(meanwhile, upload)
      : attach(tx, {...upload, ...content, ...uploader});
  });
}

type GeneratedFile = AttachmentOwner &
  Pick<AttachmentRow, 'org_id' | 'uploaded_by' | 'name'>;

/** Attaches a file that the server made. Call it outside a transaction. */
export async function attachBytes(
  services: Services,
  file: GeneratedFile,
  bytes: Uint8Array,
): Promise<Attachment> {
  const path = scratchPath(services.settings);
  try {
    await writeFile(path, bytes);
    const content = await storeContent(services, path, file.name);
    return await transactIn(services, file.org_id, tx =>
      attach(tx, {...file, ...content, id: newId()}),
    );
  } finally {
    await rm(path, {force: true});
  }
}

export async function listAttachments(
  context: MemberReading,
  {owner_type, owner_id, ...paging}: ParsedInputOf<typeof attachmentApi.list>,
): Promise<Page<Attachment>> {
  const owner = {org_id: context.caller.org_id, owner_type, owner_id};
  await accessTo(context, owner);
  return pageOfAttachments(context, owner, paging);
}

export async function openAttachment(
  context: MemberReading,
  {id}: {id: string},
): Promise<Download> {
  const {row} = await loadVisible(context, id);
  const content = await context.services.files.open(row.storage_path);
  const {name, mime, size_bytes: size} = row;
  return new Download(content, {name, mime, size});
}

export async function openThumbnail(
  context: MemberReading,
  {id}: {id: string},
): Promise<Download> {
  const {row} = await loadVisible(context, id);
  const path = found(row.thumbnail_path ?? undefined);
  const content = await context.services.files.open(path);
  return new Download(content, {name: 'thumbnail.jpg', mime: 'image/jpeg'});
}

export async function removeAttachment(
  tx: MemberWriting,
  {id}: {id: string},
): Promise<Record<string, never>> {
  const {row, access} = await loadVisible(tx, id);
  const isOwn = row.uploaded_by === tx.caller.id;
  if (access !== 'manage' && !(access === 'attach' && isOwn)) {
    throw forbidden();
  }
  await deleteAttachment(tx, row);
  await ruleFor(tx, row).changed(tx, row.org_id, row.owner_id);
  return {};
}
