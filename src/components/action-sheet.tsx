import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout, space} from '../styles';
import {useAppTheme} from '../themes';
import {IconButton} from './button';
import {Backdrop} from './dialog';
import {Overlay} from './overlay';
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

/** A few choices at the lower edge. It does not slide in, so the next tap need not wait. */
export function ActionSheet(props: SheetProps): ReactNode {
  const {colors} = useAppTheme();
  const {top} = useSafeAreaInsets();
  return (
    <Overlay label={props.title} onDismiss={props.onDismiss}>
      <View style={[styles.layer, {paddingTop: top + space.xl}]}>
        <Backdrop onPress={props.onDismiss} />
        <View style={[styles.sheet, {backgroundColor: colors.surface}]}>
          <ScrollView>
            <SheetContent {...props} />
          </ScrollView>
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  layer: {flex: 1, alignItems: 'center', justifyContent: 'flex-end'},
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
