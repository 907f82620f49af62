import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useAppTheme} from '../themes';
import {Text} from './text';

interface Props {
  count: number;
  /** Sits on the top right corner of its parent. */
  corner?: boolean;
}

export function badgeText(count: number): string {
  return count > 99 ? '99+' : String(count);
}

export function CountBadge({count, corner}: Props): ReactNode {
  const {colors} = useAppTheme();
  return count > 0 ? (
    <Text
      variant="labelSmall"
      numberOfLines={1}
      maxFontSizeMultiplier={1}
      style={[
        styles.badge,
        corner ? styles.corner : styles.inline,
        {color: colors.onError, backgroundColor: colors.error},
      ]}>
      {badgeText(count)}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: 3,
    borderRadius: 11,
    overflow: 'hidden',
    fontWeight: '700',
    letterSpacing: 0,
    textAlign: 'center',
  },
  corner: {
    position: 'absolute',
    top: -6,
    left: 14,
    minWidth: 18,
    maxWidth: 40,
    lineHeight: 18,
    pointerEvents: 'none',
  },
  inline: {alignSelf: 'center', minWidth: 22, lineHeight: 22, fontSize: 12},
});
