import {useRef, type ReactNode} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {space, touchTarget} from '../styles';
import {useAppTheme} from '../themes';
import {Icon} from './icon';
import {Text} from './text';
import {Touchable} from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: string;
}

interface Props<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Segmented buttons that fill the width, and scroll when they need more. */
export function Tabs<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const {colors} = useAppTheme();
  const scroller = useRef<ScrollView>(null);
  const {width: windowWidth} = useWindowDimensions();
  const index = options.findIndex(option => option.value === value);
  // A tab that was chosen by the address may lie past the edge.
  const revealChosen = (width: number): void => {
    const middle = ((index + 0.5) / options.length) * width;
    scroller.current?.scrollTo({x: middle - windowWidth / 2, animated: false});
  };
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={revealChosen}
      style={styles.scroller}
      contentContainerStyle={styles.content}>
      {options.map((option, place) => {
        const chosen = place === index;
        const color = chosen ? colors.onSecondaryContainer : colors.onSurface;
        return (
          <Touchable
            key={option.value}
            selected={chosen}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              place === 0 && styles.first,
              place === options.length - 1 && styles.last,
              {borderColor: colors.outline},
              chosen && {backgroundColor: colors.secondaryContainer},
            ]}>
            {option.icon ? (
              <Icon source={option.icon} size={18} color={color} />
            ) : null}
            <Text variant="labelLarge" numberOfLines={1} style={{color}}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const round = touchTarget / 2;

const styles = StyleSheet.create({
  // Tabs that run off the window's edge, not the margin, show that there are more.
  scroller: {flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg},
  content: {flexGrow: 1, paddingHorizontal: space.lg},
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: 56,
    minHeight: touchTarget + 2,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRightWidth: 0,
  },
  first: {borderTopLeftRadius: round, borderBottomLeftRadius: round},
  last: {
    borderRightWidth: 1,
    borderTopRightRadius: round,
    borderBottomRightRadius: round,
  },
});
