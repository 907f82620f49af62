import type {ReactNode} from 'react';
import {
  attachmentApi,
  type AttachmentOwner,
} from '../../../contract/attachments.ts';
import {FileViewer} from '../../components/files/file-viewer';
import {useThumbnail} from '../../components/files/picture';
import {useDownloadedFile} from '../../components/files/use-downloaded-file';
import {useDeleteAction} from '../../components/files/use-file-actions';
import {useGo} from '../../navigation/go';
import {useAppSelector} from '../../store';
import {useOnline} from '../../store/connection';
import {useAttachments} from '../../store/attachments';
import {useMembership} from '../../store/session';

/** With its owner, the viewer also steps through the owner's other files. */
interface Params extends Partial<AttachmentOwner> {
  id: string;
}

export default function AttachmentViewer({
  id,
  owner_type,
  owner_id,
}: Params): ReactNode {
  const go = useGo();
  const me = useMembership().id;
  const online = useOnline();
  const list = useAttachments(
    owner_type && owner_id ? {owner_type, owner_id} : undefined,
  );
  const opened = useAppSelector(state => state.attachments.opened);
  const {queued} = list;
  const isUnknown = list.loading || list.error?.kind === 'offline';
  const stored = isUnknown
    ? opened.filter(each => each.owner_id === owner_id)
    : list.stored;
  const attachment = stored.find(each => each.id === id);
  const unsent = queued.find(entry => entry.record === id)?.file;
  const download = useDownloadedFile(
    attachmentApi.file,
    unsent ? undefined : id,
  );
  // Offline the list may be unknown, though the thumbnail is on the device.
  const mayHaveThumbnail = attachment?.has_thumbnail ?? (!unsent && !online);
  const thumbnail = useThumbnail(mayHaveThumbnail ? id : undefined);
  const name = (attachment ?? unsent ?? download.file)?.name;
  const remove = useDeleteAction({id, name: name ?? ''}, go.back);

  const ids = [
    ...stored.map(each => each.id),
    ...queued.map(entry => entry.record),
  ];
  const siblings = {
    current: ids.indexOf(id) + 1,
    total: ids.length,
    goTo: (position: number) => go.setParams({id: ids[position - 1]}),
  };
  return (
    <FileViewer
      title={name}
      download={unsent ? {...download, file: unsent} : download}
      standIn={thumbnail && {...thumbnail, name: name ?? thumbnail.name}}
      siblings={ids.includes(id) ? siblings : undefined}
      menu={[attachment?.uploaded_by === me && remove]}
    />
  );
}
