import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout, space} from '../styles';
import {useAppTheme} from '../themes';
import {SheetContent, type SheetProps, sheetWidth} from './action-sheet';
import {Overlay} from './overlay';

// The library's own parts announce themselves in English, as sliders.
function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        accessibilityRole="none"
      />
    </View>
  );
}

function Background({style}: BottomSheetBackgroundProps): ReactNode {
  const {colors} = useAppTheme();
  return (
    <View
      style={[style, styles.background, {backgroundColor: colors.surface}]}
    />
  );
}

function Handle(): ReactNode {
  const {colors} = useAppTheme();
  return <View style={[styles.handle, {backgroundColor: colors.outline}]} />;
}

/** A bottom sheet as tall as its content, shown for as long as it is mounted. */
export function Sheet(props: SheetProps): ReactNode {
  const {title, onDismiss} = props;
  const {width} = useWindowDimensions();
  const {top} = useSafeAreaInsets();
  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <GestureHandlerRootView style={layout.fill}>
        <BottomSheet
          enablePanDownToClose
          enableOverDrag={false}
          overDragResistanceFactor={0}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={top + space.xl}
          onClose={onDismiss}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          style={{marginHorizontal: Math.max(0, (width - sheetWidth) / 2)}}>
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <SheetContent {...props} />
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  background: {borderTopLeftRadius: 28, borderTopRightRadius: 28},
  handle: {
    alignSelf: 'center',
    width: 32,
    height: 4,
    borderRadius: 2,
    marginVertical: 10,
  },
});
