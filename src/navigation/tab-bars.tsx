import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {BottomNavigation, Text} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useScreenText} from '../context/language';
import {layout, space} from '../styles';
import {useAppTheme} from '../themes';
import {go} from './go';
import {BadgedIcon, RouteButton} from './route-badge';
import {parentOf, startScreen, tabs} from './routes';
import {useOpenRoutes} from './use-open-routes';

/** Five Turkish labels fit 320 points only without Material's letter spacing. */
const tightLabels = {fonts: {labelMedium: {letterSpacing: 0}}};

function TabBar({current}: {current: string}): ReactNode {
  const {colors} = useAppTheme();
  const textOf = useScreenText();
  const shown = useOpenRoutes(tabs).map(tab => ({
    key: tab.name,
    title: textOf(tab.name).title,
    tab,
  }));
  const index = shown.findIndex(({key}) => key === current);
  return (
    <View role="navigation">
      <BottomNavigation.Bar
        compact={false}
        activeIndicatorStyle={styles.pill}
        theme={tightLabels}
        navigationState={{index, routes: shown}}
        onTabPress={({route}) => go.toTab(route.key)}
        renderTouchable={({route, children, onPress, style}) => (
          <RouteButton
            key={route.key}
            route={route.tab}
            role="tab"
            aria-selected={route.key === current}
            rippleColor="transparent"
            style={style}
            onPress={onPress}>
            {children}
          </RouteButton>
        )}
        renderIcon={({route: {tab}, focused, color}) => (
          <BadgedIcon
            route={tab}
            icon={focused ? tab.activeIcon : tab.icon}
            color={color}
          />
        )}
        style={[
          styles.bar,
          {backgroundColor: colors.surface, borderColor: colors.outlineVariant},
        ]}
      />
    </View>
  );
}

export const BottomBar = memo(TabBar);

/** The last tab in the stack, or the tab that its first screen belongs under. */
function tabOf(stack: string[]): string {
  const isTab = (name: string): boolean => tabs.some(tab => tab.name === name);
  let name = stack.filter(isTab).at(-1) ?? stack[0] ?? startScreen;
  while (!isTab(name)) {
    name = parentOf(name);
  }
  return name;
}

export function SideRail({stack}: {stack: string[]}): ReactNode {
  const {colors} = useAppTheme();
  const textOf = useScreenText();
  const insets = useSafeAreaInsets();
  const current = tabOf(stack);
  const ground = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    paddingTop: insets.top + space.md,
    paddingLeft: insets.left,
  };
  return (
    <View role="navigation" style={[styles.rail, ground]}>
      <View role="tablist">
        {useOpenRoutes(tabs).map(tab => {
          const active = tab.name === current;
          const {title} = textOf(tab.name);
          return (
            <RouteButton
              route={tab}
              key={tab.name}
              role="tab"

              aria-selected={active}
              onPress={() => go.toTab(tab.name)}>
              <View style={[layout.centred, styles.item]}>
                <View
                  style={[
                    layout.centred,
                    styles.pill,
                    active && {backgroundColor: colors.secondaryContainer},
                  ]}>
                  <BadgedIcon
                    route={tab}
                    icon={active ? tab.activeIcon : tab.icon}
                    color={
                      active
                        ? colors.onSecondaryContainer
                        : colors.onSurfaceVariant
                    }
                  />
                </View>
                <Text variant="labelMedium">{title}</Text>
              </View>
            </RouteButton>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {borderTopWidth: StyleSheet.hairlineWidth},
  rail: {borderRightWidth: StyleSheet.hairlineWidth},
  item: {width: 88, gap: space.xs, paddingVertical: space.sm},
  pill: {width: 56, height: 32, borderRadius: 16},
});
