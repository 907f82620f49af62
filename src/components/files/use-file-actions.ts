import {useTranslation} from 'react-i18next';
import {type Attachment, attachmentApi} from '../../../contract/attachments.ts';
import {useConfirm, useToast} from '../../context/feedback';
import type {LocalFile} from '../../services/local-file';
import type {FileLabel} from '../../services/local-file.types';
import {fileSharing} from '../../services/share-file';
import {useWrite} from '../../store/api';
import type {Action, Actions} from '../action-menu';
import {useAction} from '../../hooks/use-action';

/** Share and save. `getFile` may download it first. */
export function useSharingActions(
  label: FileLabel,
  getFile: () => LocalFile | Promise<LocalFile>,
): {share: Actions[number]; save: Action} {
  const {t} = useTranslation();
  const [run, disabled] = useAction(async (how: 'share' | 'save') =>
    fileSharing[how](await getFile()),
  );
  return {
    share: fileSharing.canShare(label) && {
      icon: 'share-variant-outline',
      label: t('files.share'),
      disabled,
      onPress: () => run('share'),
    },
    save: {
      icon: 'download-outline',
      label: t('files.save'),
      disabled,
      onPress: () => run('save'),
    },
  };
}

export function useDeleteAction(
  {id, name}: Pick<Attachment, 'id' | 'name'>,
  onDeleted: () => void,
): Action {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const [remove] = useWrite(attachmentApi.remove);
  const [onPress] = useAction(async () => {
    const isSure = await confirm({
      title: t('files.delete.title'),
      message: t('files.delete.message', {name}),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (isSure) {
      await remove({id});
      toast.show(t('files.delete.done'));
      onDeleted();
    }
  });
  return {
    icon: 'delete-outline',
    label: t('common.delete'),
    danger: true,
    onPress,
  };
}
