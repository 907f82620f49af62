import {useNavigationState, useRoute} from '@react-navigation/native';
import type {ReactNode, RefObject} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {FAB} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useToastClearance} from '../../context/feedback';
import {useFieldInView} from '../../hooks/use-field-in-view';
import {layout, space, useIsWide} from '../../styles';
import {useAppTheme} from '../../themes';
import type {Action} from '../action-menu';
import {singleTap} from '../single-tap';
import {Banners} from './banners';
import {Header, type HeaderProps} from './header';
import {roomForFab, useRefreshControl, type Refreshable} from './scrolling';

interface Props extends HeaderProps {
  /** Off when the content scrolls by itself, as a `List` does. */
  scroll?: boolean;
  /** For a screen that scrolls its page to something. */
  scrollRef?: RefObject<ScrollView | null>;
  /** A read to refresh when the page is pulled down. */
  read?: Refreshable;
  /** Stays under the app bar: tabs or filters. */
  top?: ReactNode;
  /** Stays above the keyboard: a composer, or the buttons of a decision. */
  footer?: ReactNode;
  fab?: Action | false;
  /** Room for a table or a board. */
  wide?: boolean;
  children?: ReactNode;
}

/** About what the bottom bar, a footer and the floating button each take. */
const barHeight = 78;

/** The frame of every screen behind the sign-in. */
export function Screen({
  scroll = true,
  scrollRef,
  read,
  top,
  footer,
  fab,
  wide,
  children,
  ...header
}: Props): ReactNode {
  const {name} = useRoute();
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const topLevel = useNavigationState(state => state.type === 'tab');
  const hasBottomBar = !useIsWide() && topLevel;
  const fieldInView = useFieldInView(scrollRef);
  const refreshControl = useRefreshControl(read);
  useToastClearance(
    [hasBottomBar, fab, footer].filter(Boolean).length * barHeight,
  );
  const column = [styles.column, wide && styles.wideColumn];
  const safe = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasBottomBar ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the room left for that goes under it.
      keyboardVerticalOffset={-safe.paddingBottom}
      role="main"
      style={layout.fill}>
      <Header {...header} screen={name} topLevel={topLevel} />
      <Banners screen={name} />
      <View style={[layout.fill, safe]}>
        {top ? <View style={[column, styles.top]}>{top}</View> : null}
        <View style={layout.fill}>
          {scroll ? (
            <ScrollView
              {...fieldInView}
              tabIndex={0}
              refreshControl={refreshControl}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                column,
                styles.page,
                fab && styles.aboveFab,
              ]}>
              {children}
            </ScrollView>
          ) : (
            <View style={[column, layout.fill]}>{children}</View>
          )}
          {fab ? (
            <View style={[column, styles.fabLine]}>
              <FAB
                icon={fab.icon}
                label={fab.label}
                disabled={fab.disabled}
                color={fab.disabled ? undefined : colors.onPrimary}
                style={!fab.disabled && {backgroundColor: colors.primary}}
                onPress={singleTap(fab.onPress)}
              />
            </View>
          ) : null}
        </View>
        {footer ? (
          <View
            style={[
              styles.footer,
              {
                backgroundColor: colors.background,
                borderColor: colors.outlineVariant,
              },
            ]}>
            <View style={[column, styles.footerContent]}>{footer}</View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  column: {width: '100%', maxWidth: 760, alignSelf: 'center'},
  wideColumn: {maxWidth: 1280},
  top: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  page: {flexGrow: 1, gap: space.md, padding: space.lg},
  aboveFab: {paddingBottom: roomForFab},
  fabLine: {
    position: 'absolute',
    bottom: 0,
    alignItems: 'flex-end',
    padding: space.lg,
    pointerEvents: 'box-none',
  },
  footer: {borderTopWidth: StyleSheet.hairlineWidth},
  footerContent: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
