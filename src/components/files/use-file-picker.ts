import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {maxAttachmentBytes} from '../../../contract/attachments.ts';
import {useConfirm, useToast} from '../../context/feedback';
import {useDraft} from '../../hooks/use-draft';
import {cameraDraft} from '../../services/drafts.types';
import type {LocalFile} from '../../services/local-file';
import {pickFiles, recoverPhoto} from '../../services/pickers';
import type {
  FileSource,
  Picked,
  PickOptions,
} from '../../services/pickers.types';
import {useFormat} from '../../hooks/use-format';

interface FilePicker {
  pick(source: FileSource): Promise<void>;
  /** For `useDroppedFiles`. */
  take(picked: Picked): void;
}

/** Picking, with every failure explained to the user. */
export function useFilePicker(
  onFiles: (files: LocalFile[]) => void,
  options: PickOptions = {},
  /** Tells it from the screen's other pickers. */
  place = '',
): FilePicker {
  const {t} = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const toast = useToast();

  const take = ({files, refused}: Picked): void => {
    const limit = format.bytes(options.maxBytes ?? maxAttachmentBytes);
    const reasons = refused
      .slice(0, 3)
      .map(({name, reason}) => t(`files.refused.${reason}`, {name, limit}));
    if (refused.length > reasons.length) {
      reasons.push(t('files.refused.total', {total: refused.length}));
    }
    if (reasons.length > 0) {
      toast.show(reasons.join('\n'));
    }
    if (files.length > 0) {
      onFiles(files);
    }
  };

  const [isCameraOpen, setCameraOpen] = useState(false);
  useDraft(`${cameraDraft} ${place}`, isCameraOpen || undefined, async () => {
    const photo = await recoverPhoto(options);
    if (photo) {
      take(photo);
    } else {
      toast.show(t('files.photoLost'));
    }
  });

  const offerSettings = async (source: FileSource): Promise<void> => {
    const subject = source === 'camera' ? 'camera' : 'gallery';
    const agreed = await confirm({
      title: t(`files.denied.${subject}`),
      message: t('files.denied.message'),
      confirmLabel: t('files.denied.openSettings'),
    });
    if (agreed) {
      await Linking.openSettings().catch(toast.showError);
    }
  };

  return {
    take,
    async pick(source) {
      setCameraOpen(source === 'camera');
      const result = await pickFiles(source, options);
      setCameraOpen(false);
      if (result.outcome === 'picked') {
        take(result);
      } else if (result.outcome === 'denied') {
        await offerSettings(source);
      } else if (result.outcome === 'unavailable') {
        toast.show(t(`files.unavailable.${source}`));
      }
    },
  };
}
