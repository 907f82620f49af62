import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Modal} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout, space} from '../styles';
import {useAppTheme} from '../themes';
import {IconButton} from './button';
import {useFadeIn} from './dialog';
import {Overlay} from './overlay';
import {singleTap} from './single-tap';
import {Text} from './text';

export const sheetWidth = 640;

export interface SheetProps {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

export function SheetContent({
  title,
  onDismiss,
  children,
}: SheetProps): ReactNode {
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  return (
    <View style={[styles.content, {paddingBottom: bottom + space.xl}]}>
      <View style={layout.row}>
        <Text
          role="heading"
          aria-level={2}
          variant="titleLarge"
          style={layout.fill}>
          {title}
        </Text>
        <IconButton
          icon="close"
          label={t('common.close')}
          onPress={onDismiss}
        />
      </View>
      {children}
    </View>
  );
}

function Panel(props: SheetProps): ReactNode {
  const {t} = useTranslation();
  const backgroundColor = useAppTheme().colors.surface;
  return (
    <Modal
      visible={useFadeIn()}
      overlayAccessibilityLabel={t('common.close')}
      onDismiss={singleTap(props.onDismiss)}
      style={styles.layer}
      contentContainerStyle={[styles.sheet, {backgroundColor}]}>
      <ScrollView>
        <SheetContent {...props} />
      </ScrollView>
    </Modal>
  );
}

/** A few choices at the lower edge of the screen. */
export function ActionSheet(props: SheetProps): ReactNode {
  return (
    <Overlay label={props.title} onDismiss={props.onDismiss}>
      <Panel {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  layer: {alignItems: 'center', justifyContent: 'flex-end', marginBottom: 0},
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sheetWidth,
    paddingTop: space.lg,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
  },
  content: {paddingHorizontal: space.lg, gap: space.md},
});
