import {type ReactNode, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {type Attachment, attachmentApi} from '../../../contract/attachments.ts';
import {type LocalFile, localFiles} from '../../services/local-file';
import {useDownload} from '../../store/api';
import {useDirectory} from '../../store/session';
import {ActionMenu} from '../action-menu';
import {Muted} from '../text';
import {useFormat} from '../../hooks/use-format';
import {FileRow, previewSizes} from './file-row';
import {AttachmentImage} from './picture';
import {useDeleteAction, useSharingActions} from './use-file-actions';

/** Keeps the download while the row shows: another app may still be reading it. */
function useDownloadOnce({id, name}: Attachment): () => Promise<LocalFile> {
  const download = useDownload();
  const held = useRef<LocalFile>(undefined);
  useEffect(
    () => () => void (held.current && localFiles.remove(held.current)),
    [],
  );
  return async () => {
    held.current ??= {...(await download(attachmentApi.file, {id})), name};
    return held.current;
  };
}

interface Props {
  attachment: Attachment;
  /** Leaves out who attached it and when, which the owner already shows. */
  brief: boolean;
  mayDelete: boolean;
  onOpen: () => void;
  onDeleted: () => void;
}

export function StoredRow({
  attachment,
  brief,
  mayDelete,
  onOpen,
  onDeleted,
}: Props): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {nameOf} = useDirectory();
  const {name, size_bytes, uploaded_by, created_at} = attachment;
  const {share, save} = useSharingActions(
    attachment,
    useDownloadOnce(attachment),
  );
  const remove = useDeleteAction(attachment, onDeleted);
  const origin = brief ? [] : [nameOf(uploaded_by), format.ago(created_at)];
  return (
    <FileRow
      name={name}
      preview={
        <AttachmentImage attachment={attachment} style={previewSizes.row} />
      }
      onPress={onOpen}
      right={
        <>
          {save.disabled ? (
            <ActivityIndicator aria-label={t('common.loading')} />
          ) : null}
          <ActionMenu
            label={t('files.actionsFor', {name})}
            actions={[share, save, mayDelete && remove]}
          />
        </>
      }>
      <Muted>
        {[format.bytes(size_bytes), ...origin].filter(Boolean).join(' · ')}
      </Muted>
    </FileRow>
  );
}
