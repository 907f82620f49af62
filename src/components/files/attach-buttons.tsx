import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {LocalFile} from '../../services/local-file';
import type {FileSource, PickOptions} from '../../services/pickers.types';
import {cornerRadius, layout, space} from '../../styles';
import {useAppTheme} from '../../themes';
import {ActionSheet} from '../action-sheet';
import {IconButton} from '../button';
import {Icon} from '../icon';
import {Text} from '../text';
import {Touchable} from '../touchable';
import {useDroppedFiles} from './use-dropped-files';
import {useFilePicker} from './use-file-picker';

const icons: Record<FileSource, string> = {
  camera: 'camera-outline',
  gallery: 'image-multiple-outline',
  files: 'paperclip',
};

export interface AttachProps extends PickOptions {
  sources?: FileSource[];
  /** Gets temporary files, all within the size limit. */
  onFiles: (files: LocalFile[]) => void;
}

interface SourcesProps extends Pick<AttachProps, 'sources'> {
  onChoose: (source: FileSource) => void;
}

function Sources({
  sources = ['camera', 'gallery', 'files'],
  onChoose,
}: SourcesProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  return (
    <View style={styles.sources}>
      {sources.map(source => (
        <Touchable
          key={source}
          role="button"
          aria-label={t(`files.sources.${source}`)}
          style={[styles.source, {borderColor: colors.outlineVariant}]}
          onPress={() => onChoose(source)}>
          <View style={layout.centred}>
            <Icon source={icons[source]} size={22} color={colors.primary} />
            <Text
              variant="labelLarge"
              style={[layout.centredText, {color: colors.primary}]}>
              {t(`files.sources.${source}`)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

/** Camera, gallery and files, one tap each. The browser also drops and pastes. */
export function AttachButtons({
  sources,
  onFiles,
  ...options
}: AttachProps): ReactNode {
  const {t} = useTranslation();
  const {text, fill} = useAppTheme().tones.info;
  const {pick, take} = useFilePicker(onFiles, options);
  const isDropTarget = useDroppedFiles(take, options);
  return (
    <View>
      <Sources sources={sources} onChoose={pick} />
      {isDropTarget ? (
        <View
          style={[
            StyleSheet.absoluteFill,
            layout.centred,
            styles.dropTarget,
            {borderColor: text, backgroundColor: fill},
          ]}>
          <Text variant="labelLarge" style={{color: text}}>
            {t('files.drop')}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

/** The same behind one paper clip, for a composer. */
export function AttachIcon({
  sources,
  onFiles,
  ...options
}: AttachProps): ReactNode {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const {pick, take} = useFilePicker(onFiles, options, 'paper-clip');
  const isDropTarget = useDroppedFiles(take, options);
  const choose = (source: FileSource): void => {
    setOpen(false);
    void pick(source);
  };
  return (
    <>
      <IconButton
        icon="paperclip"
        mode={isDropTarget ? 'filled' : undefined}
        label={t('files.attach')}
        onPress={() => setOpen(true)}
      />
      {open ? (
        <ActionSheet title={t('files.attach')} onDismiss={() => setOpen(false)}>
          <Sources sources={sources} onChoose={choose} />
        </ActionSheet>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  sources: {flexDirection: 'row', gap: space.sm},
  source: {
    flex: 1,
    padding: space.sm,
    borderWidth: 1,
    borderRadius: cornerRadius,
  },
  dropTarget: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: cornerRadius,
    pointerEvents: 'none',
  },
});
