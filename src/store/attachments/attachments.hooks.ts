import {useState} from 'react';
import {
  type Attachment,
  attachmentApi,
  type AttachmentOwner,
} from '../../../contract/attachments.ts';
import type {InputOf} from '../../../contract/endpoint.ts';
import type {LocalFile} from '../../services/local-file';
import {type PagesResult, skip, useReadPages} from '../api';
import {useAppSelector} from '../hooks';
import {
  type OutboxEntry,
  selectUnsent,
  useDeliveredSince,
  useUnsent,
} from '../outbox';

export type QueuedAttachment = OutboxEntry<
  InputOf<typeof attachmentApi.upload>
> & {file: LocalFile};

/** For an owner whose own reply lists its attachments: saves a request. */
export interface KnownAttachments {
  attachments?: readonly Attachment[];
  /** When that reply was asked for. */
  fetchedAt?: number;
}

type List = PagesResult<{items: Attachment[]; next_cursor: string | null}>;

interface OwnersAttachments extends Pick<
  List,
  'loading' | 'error' | 'refresh' | 'hasMore' | 'loadMore'
> {
  stored: Attachment[];
  queued: QueuedAttachment[];
}

/** What the server holds for a record, and what is still on its way there. */
export function useAttachments(
  owner: AttachmentOwner | undefined,
  known: KnownAttachments = {},
): OwnersAttachments {
  const ownerId = owner?.owner_id;
  const isOwnerUnsent = useAppSelector(state =>
    selectUnsent(state).some(
      ({record, method, path}) =>
        record === ownerId && method === 'POST' && !path.includes(':id'),
    ),
  );
  const list = useReadPages(
    attachmentApi.list,
    !owner || known.attachments || isOwnerUnsent ? skip : owner,
  );
  const [mountedAt] = useState(Date.now);
  const delivered = useDeliveredSince(
    attachmentApi.upload,
    known.attachments ? (known.fetchedAt ?? mountedAt) : list.fetchedAt,
  );
  const unsent = useUnsent(attachmentApi.upload);

  // Once the server has listed a file, its absence means that it was deleted.
  const [everListed] = useState(() => new Set<string>());
  const listed = known.attachments ?? list.items;
  listed.forEach(each => everListed.add(each.id));
  const stored = [
    ...listed,
    ...delivered.filter(
      each => each.owner_id === ownerId && !everListed.has(each.id),
    ),
  ];
  const queued = unsent.filter(
    (entry): entry is QueuedAttachment =>
      entry.input.owner_id === ownerId &&
      !stored.some(each => each.id === entry.record),
  );
  return {...list, stored, queued};
}
