import {rm, stat} from 'node:fs/promises';
import {extname} from 'node:path';
import {
  maxAttachmentBytes,
  maxPhotoMegapixels,
} from '../../../contract/attachments.ts';
import type {Services} from '../../platform/context.ts';
import type {Owner} from '../../platform/fair-queue.ts';
import {heavyWork} from '../../platform/heavy-work.ts';
import {brokenRule, tooLarge} from '../../platform/http/refusal.ts';
import {scratchPath} from '../../platform/storage/scratch.ts';
import {storeBytes, storeFile} from '../../platform/storage/stored-files.ts';
import type {AttachmentRow} from '../../schema/tables/attachments.ts';
import {cleanMedia, isMedia} from './media.ts';

export type StoredContent = Pick<
  AttachmentRow,
  'mime' | 'size_bytes' | 'has_thumbnail' | 'storage_path' | 'thumbnail_path'
>;

const unknownMime = 'application/octet-stream';

// Text cannot be recognised by its bytes, so these harmless kinds go by the file's name.
const textTypes: Record<string, string> = {
  '.txt': 'text/plain',
  '.csv': 'text/csv',
};

const mediaRefusals = {
  damaged: brokenRule(
    'damaged_photo',
    {
      en: 'This picture or video is damaged, so its location cannot be removed. Take or export it again.',
      tr: 'Görsel ya da video bozuk olduğu için konum bilgisi silinemiyor. Yeniden çekin ya da yeniden dışa aktarın.',
    },
    'file',
  ),
  too_heavy: brokenRule(
    'too_many_pixels',
    {
      en: 'This picture is too large for the way it was saved. Save it smaller, or as an ordinary JPEG that is not progressive.',
      tr: 'Görsel, kaydedildiği biçim için çok büyük. Daha küçük boyutta ya da aşamalı (progressive) olmayan sıradan bir JPEG olarak kaydedin.',
    },
    'file',
  ),
  too_many_pixels: brokenRule(
    'too_many_pixels',
    {
      en: `A picture may have at most ${maxPhotoMegapixels} megapixels.`,
      tr: `Görsel en fazla ${maxPhotoMegapixels} megapiksel olabilir.`,
    },
    'file',
  ),
};

export async function typeOf(path: string, name: string): Promise<string> {
  const {fileTypeFromFile} = await import('file-type');
  // It throws on some files that are cut short.
  const found = await fileTypeFromFile(path).catch(() => undefined);
  // A browser can run XML as a page, and SVG is XML.
  if (found && found.mime !== 'application/xml') {
    return found.mime;
  }
  return textTypes[extname(name).toLowerCase()] ?? unknownMime;
}

async function store(
  services: Services,
  path: string,
  mime: string,
  thumbnail?: Buffer,
): Promise<StoredContent> {
  const {size} = await stat(path);
  if (size > maxAttachmentBytes) {
    throw tooLarge({
      en: 'This picture is too large to store. Send a smaller one.',
      tr: 'Görsel, saklanamayacak kadar büyük. Daha küçüğünü gönderin.',
    });
  }
  const [storage_path, thumbnail_path] = await Promise.all([
    storeFile(services, path),
    thumbnail ? storeBytes(services, thumbnail) : null,
  ]);
  const has_thumbnail = thumbnail_path !== null;
  return {mime, size_bytes: size, has_thumbnail, storage_path, thumbnail_path};
}

/** Stores a scratch file under the type that its bytes show. Call it outside a transaction. */
export async function storeContent(
  services: Services,
  path: string,
  name: string,
  owner: Owner = {id: 'server'},
): Promise<StoredContent> {
  const mime = await typeOf(path, name);
  if (!isMedia(mime)) {
    return store(services, path, mime);
  }
  const copy = scratchPath(services.settings);
  try {
    const media = await heavyWork(owner, () => cleanMedia(path, mime, copy));
    if (media.outcome === 'clean') {
      return await store(services, copy, mime, media.thumbnail);
    }
    if (media.outcome === 'opaque') {
      return await store(services, path, unknownMime);
    }
    throw mediaRefusals[media.outcome];
  } finally {
    await rm(copy, {force: true});
  }
}
