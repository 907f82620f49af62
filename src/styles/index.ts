import {StyleSheet, useWindowDimensions} from 'react-native';

export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;
export const touchTarget = 44;
export const cornerRadius = 12;

export const layout = StyleSheet.create({
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  /** Blocks below one another. */
  stack: {gap: space.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  centred: {alignItems: 'center', justifyContent: 'center'},
  centredText: {textAlign: 'center'},
  padded: {padding: space.lg},
  /** Takes back the page's margin, for rows that run from edge to edge. */
  bleed: {marginHorizontal: -space.lg},
  touchable: {minHeight: touchTarget},
  /** The place of an icon that can be tapped. */
  roundTarget: {
    alignItems: 'center',
    justifyContent: 'center',
    width: touchTarget,
    height: touchTarget,
    borderRadius: touchTarget / 2,
  },
});

/** Whether there is room for the side rail, and for columns side by side. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= 840;
}
