import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {LocalFile} from '../../services/local-file';
import type {PickOptions} from '../../services/pickers.types';
import {cornerRadius, layout, space} from '../../styles';
import {useAppTheme} from '../../themes';
import {Button} from '../button';
import {useDroppedFiles} from '../files/use-dropped-files';
import {useFilePicker} from '../files/use-file-picker';
import {Icon} from '../icon';
import {Muted, Text} from '../text';

interface Props extends PickOptions {
  title: string;
  hint: string;
  button: string;
  /** One line, for when a file has been chosen. */
  compact?: boolean;
  onFiles: (files: LocalFile[]) => void;
}

export function DropZone({
  title,
  hint,
  button,
  compact,
  onFiles,
  ...options
}: Props): ReactNode {
  const {colors, tones} = useAppTheme();
  const {pick, take} = useFilePicker(onFiles, options);
  const isDropTarget = useDroppedFiles(take, options);
  const aligned = !compact && layout.centredText;
  return (
    <View
      style={[
        styles.zone,
        compact ? layout.wrap : styles.tall,
        {borderColor: colors.outline},
        isDropTarget && {backgroundColor: tones.info.fill},
      ]}>
      <Icon
        source="file-upload-outline"
        size={compact ? 24 : 40}
        color={colors.primary}
      />
      <View style={compact ? styles.beside : styles.words}>
        <Text variant="titleMedium" style={aligned}>
          {title}
        </Text>
        <Muted variant="bodyMedium" style={aligned}>
          {hint}
        </Muted>
      </View>
      <Button
        mode={compact ? 'text' : 'contained'}
        onPress={() => pick('files')}>
        {button}
      </Button>
    </View>
  );
}

const styles = StyleSheet.create({
  zone: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: cornerRadius,
    padding: space.md,
  },
  tall: {alignItems: 'center', gap: space.md, paddingVertical: space.xl},
  words: {gap: space.xs, maxWidth: 440, width: '100%'},
  beside: {flexGrow: 1, flexShrink: 1, flexBasis: 200},
});
