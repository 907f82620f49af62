import i18next from 'i18next';
import {
  attachmentApi,
  type AttachmentOwner,
} from '../../../contract/attachments.ts';
import {download} from '../../services/api';
import {localError} from '../../services/api-error';
import {newId} from '../../services/ids';
import {type LocalFile, localFiles} from '../../services/local-file';
import {enqueue} from '../outbox';
import {selectOrgId} from '../session';
import type {AppThunk} from '../store';

export interface NewAttachments {
  owner: AttachmentOwner;
  /** Temporary files, which this uses up. */
  files: readonly LocalFile[];
  /** Further records that the uploads belong to, such as an activity's task. */
  needs?: readonly string[];
}

/** Resolves to the new ids once every file is safely on the device. */
export function enqueueAttachments({
  owner,
  files,
  needs = [],
}: NewAttachments): AppThunk<Promise<string[]>> {
  return async (dispatch, getState) => {
    const orgId = selectOrgId(getState());
    if (!orgId) {
      throw localError('signed_out');
    }
    const ids: string[] = [];
    for (const picked of files) {
      const file = await localFiles.keep(picked).catch(() => {
        throw localError('no_room');
      });
      const id = newId();
      try {
        dispatch(
          enqueue({
            endpoint: attachmentApi.upload,
            input: {...owner, id, name: file.name},
            orgId,
            record: id,
            needs: [owner.owner_id, ...needs],
            file,
            label: i18next.t('files.attachment'),
            text: file.name,
          }),
        );
      } catch (error) {
        await localFiles.remove(file);
        throw error;
      }
      ids.push(id);
    }
    return ids;
  };
}

const thumbnailLabel = {name: 'thumbnail.jpg', mime: 'image/jpeg'};
const loading = new Map<string, Promise<LocalFile>>();

async function fetchThumbnail(
  id: string,
  orgId: string | undefined,
  key: string,
): Promise<LocalFile> {
  const cached = await localFiles.findCached(key, thumbnailLabel);
  if (cached) {
    return cached;
  }
  const file = await download(attachmentApi.thumbnail, {id}, {orgId});
  return localFiles.cache(key, {...file, ...thumbnailLabel});
}

/** An attachment never changes, so its thumbnail is fetched only once. */
export function loadThumbnail(id: string): AppThunk<Promise<LocalFile>> {
  return (_, getState) => {
    const orgId = selectOrgId(getState());
    const key = `${orgId}-${id}`;
    const thumbnail =
      loading.get(key) ??
      fetchThumbnail(id, orgId, key).finally(() => loading.delete(key));
    loading.set(key, thumbnail);
    return thumbnail;
  };
}
