import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout, space} from '../../styles';
import {Text} from '../text';
import {Touchable} from '../touchable';

export const previewSizes = StyleSheet.create({
  row: {width: 48, height: 48},
  tile: {width: 96, height: 96},
});

interface Props {
  name: string;
  preview: ReactNode;
  /** Under the name. */
  children: ReactNode;
  /** Buttons, outside the part that `onPress` covers. */
  right?: ReactNode;
  onPress?: () => void;
}

export function FileRow({
  name,
  preview,
  children,
  right,
  onPress,
}: Props): ReactNode {
  const content = (
    <View style={styles.content}>
      {preview}
      <View style={styles.texts}>
        <Text variant="bodyMedium" numberOfLines={2}>
          {name}
        </Text>
        {children}
      </View>
    </View>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable role="button" style={styles.main} onPress={onPress}>
          {content}
        </Touchable>
      ) : (
        <View style={layout.fill}>{content}</View>
      )}
      {right}
    </View>
  );
}

export function FileTile({
  name,
  preview,
  onPress,
}: Pick<Props, 'name' | 'preview' | 'onPress'>): ReactNode {
  return (
    <Touchable
      role="button"
      aria-label={name}
      disabled={!onPress}
      style={styles.tile}
      onPress={onPress}>
      <View>{preview}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', minWidth: 220},
  main: {flex: 1, borderRadius: space.sm},
  content: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  texts: {flex: 1, gap: 2},
  tile: {borderRadius: space.sm},
});
