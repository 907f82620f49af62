import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout, space} from '../styles';
import {useAppTheme} from '../themes';
import {Overlay} from './overlay';
import {Text} from './text';

interface Props {
  title: string;
  onDismiss: () => void;
  actions?: ReactNode;
  /** Off for content that scrolls by itself and runs from edge to edge. */
  scroll?: boolean;
  children?: ReactNode;
}

/** Dims the page. Readers and keyboards have their own ways to close a layer. */
export function Backdrop({onPress}: {onPress: () => void}): ReactNode {
  const {colors} = useAppTheme();
  return (
    <View
      style={[StyleSheet.absoluteFill, {backgroundColor: colors.backdrop}]}
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
    />
  );
}

/** Shown for as long as it is mounted. */
export function Dialog({
  title,
  onDismiss,
  actions,
  scroll = true,
  children,
}: Props): ReactNode {
  const {colors} = useAppTheme();
  const {top, bottom} = useSafeAreaInsets();
  const margins = {
    paddingTop: top + space.lg,
    paddingBottom: bottom + space.lg,
  };
  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <View style={[styles.layer, margins]}>
        <Backdrop onPress={onDismiss} />
        <View
          style={[
            styles.box,
            {backgroundColor: colors.background},
            {borderColor: colors.outlineVariant},
          ]}>
          <Text
            role="heading"
            aria-level={2}
            variant="titleLarge"
            style={styles.title}>
            {title}
          </Text>
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          <View style={[layout.wrap, styles.actions]}>{actions}</View>
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  layer: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
  },
  box: {
    width: '100%',
    maxWidth: 480,
    flexShrink: 1,
    borderRadius: 28,
    borderWidth: 1,
  },
  title: {padding: space.xl, paddingBottom: space.md},
  content: {
    paddingHorizontal: space.xl,
    paddingVertical: space.xs,
    gap: space.md,
  },
  actions: {justifyContent: 'flex-end', padding: space.lg},
});
