import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  BottomNavigation,
  Divider,
  Drawer,
  TouchableRipple,
} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {badgeText} from '../components/count-badge';
import {useScreenText} from '../context/language';
import {usePendingCount} from '../screens/approvals/routes';
import {space} from '../styles';
import {useAppTheme} from '../themes';
import {go} from './go';
import {isTab, parentOf, type ScreenName, startScreen, tabs} from './routes';

interface TabItem {
  key: ScreenName;
  title: string;
  focusedIcon: string;
  unfocusedIcon: string;
  badge?: string;
  accessibilityLabel: string;
}

function useTabItems(): TabItem[] {
  const textOf = useScreenText();
  const pending = usePendingCount();
  return tabs.map(({name, icon, activeIcon}) => {
    const {title} = textOf(name);
    const badge =
      name === 'Approvals' && pending > 0 ? badgeText(pending) : undefined;
    return {
      key: name,
      title,
      focusedIcon: activeIcon,
      unfocusedIcon: icon,
      badge,
      accessibilityLabel: badge ? `${badge} ${title}` : title,
    };
  });
}

// Five labels fit a width of 320 points only without Material's letter spacing.
const tightLabels = {fonts: {labelMedium: {letterSpacing: 0}}};

export function BottomBar({index}: {index: number}): ReactNode {
  const {colors} = useAppTheme();
  return (
    <View role="navigation">
      <Divider />
      <BottomNavigation.Bar
        navigationState={{index, routes: useTabItems()}}
        onTabPress={({route}) => go.toTab(route.key)}
        keyboardHidesNavigationBar={false}
        theme={tightLabels}
        style={{backgroundColor: colors.surface}}
        // Paper's own shows no press, and lacks the browser's `aria-selected`.
        renderTouchable={({key, ...props}) => (
          <TouchableRipple
            key={key}
            {...props}
            rippleColor={undefined}
            aria-selected={props.accessibilityState?.selected}
          />
        )}
      />
    </View>
  );
}

/** The last tab in the stack, or else the tab above its first screen. */
function tabOf(stack: string[]): string {
  let name = stack.filter(isTab).at(-1) ?? stack[0] ?? startScreen;
  while (!isTab(name)) {
    name = parentOf(name);
  }
  return name;
}

export function SideRail({stack}: {stack: string[]}): ReactNode {
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const current = tabOf(stack);
  const ground = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    paddingTop: insets.top + space.lg,
    paddingLeft: insets.left,
  };
  return (
    <View role="navigation" style={[styles.rail, ground]}>
      {useTabItems().map(({key, title, ...item}) => (
        <Drawer.CollapsedItem
          key={key}
          {...item}
          label={title}
          active={key === current}
          aria-current={key === current && 'page'}
          onPress={() => go.toTab(key)}
          theme={tightLabels}
          style={styles.pill}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: {borderRightWidth: StyleSheet.hairlineWidth},
  // Paper widens the pill only after a press, but links change the tab too.
  pill: {transform: []},
});
