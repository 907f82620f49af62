import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Badge} from 'react-native-paper';

interface Props {
  count: number;
  /** Sits on the top right corner of its parent. */
  corner?: boolean;
}

export function badgeText(count: number): string {
  return count > 99 ? '99+' : String(count);
}

export function CountBadge({count, corner}: Props): ReactNode {
  return count > 0 ? (
    <Badge
      size={corner ? 18 : 22}
      style={[styles.badge, corner && styles.corner]}>
      {badgeText(count)}
    </Badge>
  ) : null;
}

const styles = StyleSheet.create({
  badge: {alignSelf: 'center', fontSize: 11, fontWeight: '700', maxWidth: 40},
  corner: {position: 'absolute', top: -6, left: 14, pointerEvents: 'none'},
});
