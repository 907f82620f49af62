import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../button';
import type {AttachProps} from '../../files/attach-buttons';
import {useFilePicker} from '../../files/use-file-picker';

export function CameraButton({
  onFiles,
}: Pick<AttachProps, 'onFiles'>): ReactNode {
  const {t} = useTranslation();
  const {pick} = useFilePicker(onFiles, {}, 'camera-button');
  return (
    <IconButton
      icon="camera-outline"
      mode="tonal"
      label={t('tasks.detail.takePhoto')}
      onPress={() => pick('camera')}
    />
  );
}
