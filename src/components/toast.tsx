import {type ReactNode, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space} from '../styles';
import {useAppTheme} from '../themes';
import {Button} from './button';
import {Text} from './text';
import {useKeyboardHeight} from '../hooks/use-keyboard-height';

export interface ToastContent {
  text: string;
  action?: {label: string; onPress: () => void};
}

interface Props {
  toast: ToastContent | undefined;
  /** How much of the screen's lower edge to leave uncovered. */
  clearance: number;
  onDismiss: () => void;
}

/** Stays mounted, since a reader announces only changes to a region that it knows. */
export function Toast({toast, clearance, onDismiss}: Props): ReactNode {
  const {colors} = useAppTheme();
  const bottom = useSafeAreaInsets().bottom + useKeyboardHeight() + clearance;
  const action = toast?.action;
  useEffect(() => {
    const timer = toast && setTimeout(onDismiss, toast.action ? 8000 : 5000);
    return () => clearTimeout(timer);
  }, [toast, onDismiss]);
  return (
    // Android would flatten the view away, and its announcements with it.
    <View
      collapsable={false}
      aria-live="polite"
      style={[styles.region, {bottom}]}>
      {toast ? (
        <View style={[styles.toast, {backgroundColor: colors.inverseSurface}]}>
          <Text
            variant="bodyMedium"
            style={[styles.text, {color: colors.inverseOnSurface}]}>
            {toast.text}
          </Text>
          {action ? (
            <Button
              textColor={colors.inversePrimary}
              onPress={() => {
                onDismiss();
                action.onPress();
              }}>
              {action.label}
            </Button>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  region: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 560,
    marginBottom: space.sm,
    paddingRight: space.sm,
    borderRadius: space.xs,
    boxShadow: '0 2px 6px rgba(0, 0, 0, 0.3)',
  },
  text: {flex: 1, marginVertical: 14, marginLeft: space.lg},
});
