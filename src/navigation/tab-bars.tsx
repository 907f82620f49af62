import {type ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Text} from '../components/text';
import {useScreenText} from '../context/language';
import {layout, space} from '../styles';
import {useAppTheme} from '../themes';
import {go} from './go';
import {BadgedIcon, RouteButton} from './route-badge';
import {isTab, parentOf, startScreen, tabs} from './routes';
import {useOpenRoutes} from './use-open-routes';

interface ItemsProps {
  current: string;
  style: StyleProp<ViewStyle>;
}

function TabItems({current, style}: ItemsProps): ReactNode {
  const {colors} = useAppTheme();
  const textOf = useScreenText();
  return useOpenRoutes(tabs).map(tab => {
    const active = tab.name === current;
    const color = active ? colors.onSurface : colors.onSurfaceVariant;
    return (
      <RouteButton
        key={tab.name}
        route={tab}
        role="tab"
        selected={active}
        style={[styles.item, style]}
        onPress={() => go.toTab(tab.name)}>
        <View
          style={[
            layout.centred,
            styles.pill,
            active && {backgroundColor: colors.secondaryContainer},
          ]}>
          <BadgedIcon
            route={tab}
            icon={active ? tab.activeIcon : tab.icon}
            color={active ? colors.onSecondaryContainer : color}
          />
        </View>
        <Text
          variant="labelMedium"
          maxFontSizeMultiplier={1}
          style={[styles.label, {color}]}>
          {textOf(tab.name).title}
        </Text>
      </RouteButton>
    );
  });
}

export function BottomBar({current}: {current: string}): ReactNode {
  const {colors} = useAppTheme();
  const {bottom, left, right} = useSafeAreaInsets();
  const ground = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    paddingBottom: bottom,
    paddingHorizontal: Math.max(left, right),
  };
  return (
    <View role="navigation" style={[styles.bar, ground]}>
      <View role="tablist" style={styles.line}>
        <TabItems current={current} style={styles.inBar} />
      </View>
    </View>
  );
}

/** The last tab in the stack, or the tab that its first screen belongs under. */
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
  const ground = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    paddingTop: insets.top + space.md,
    paddingLeft: insets.left,
  };
  return (
    <View role="navigation" style={[styles.rail, ground]}>
      <View role="tablist">
        <TabItems current={tabOf(stack)} style={styles.inRail} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {borderTopWidth: StyleSheet.hairlineWidth},
  rail: {borderRightWidth: StyleSheet.hairlineWidth},
  line: {flexDirection: 'row'},
  item: {alignItems: 'center', gap: space.xs},
  inBar: {flex: 1, paddingTop: space.md, paddingBottom: space.lg},
  inRail: {width: 88, paddingVertical: space.sm},
  // Five Turkish labels fit 320 points only without Material's letter spacing.
  label: {letterSpacing: 0, textAlign: 'center'},
  pill: {width: 56, height: 32, borderRadius: 16},
});
