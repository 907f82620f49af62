import type {ReactElement} from 'react';
import {Platform, RefreshControl, type RefreshControlProps} from 'react-native';
import {useAppTheme} from '../../themes';

/** Lets the last row scroll clear of the floating button. */
export const roomForFab = 88;

export interface Refreshable {
  refreshing: boolean;
  refresh: () => unknown;
}

/** Pull to refresh, which a browser does not have. */
export function useRefreshControl(
  read: Refreshable | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const {colors} = useAppTheme();
  return read && Platform.OS !== 'web' ? (
    <RefreshControl
      refreshing={read.refreshing}
      onRefresh={() => void read.refresh()}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  ) : undefined;
}
