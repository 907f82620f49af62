import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {useKeyboardHeight} from '../hooks/use-keyboard-height';
import {layout} from '../styles';
import {singleTap} from './single-tap';

export interface ToastContent {
  text: string;
  action?: {label: string; onPress: () => void};
}

interface Props {
  /** A toast with a new `id` is shown afresh, for its whole time. */
  toast: (ToastContent & {id: number}) | undefined;
  /** How much of the screen's lower edge to leave uncovered. */
  clearance: number;
}

/** The region stays mounted, since screen readers announce only changes to one. */
export function Toast({toast, clearance}: Props): ReactNode {
  const bottom = useKeyboardHeight() + clearance;
  const [dismissedId, setDismissedId] = useState<number>();
  const action = toast?.action;
  return (
    // Android would flatten the view away, and its announcements with it.
    <View
      collapsable={false}
      aria-live="polite"
      style={[styles.region, {bottom}]}>
      {toast ? (
        <Snackbar
          key={toast.id}
          visible={toast.id !== dismissedId}
          duration={action ? 8000 : 5000}
          action={
            action && {
              label: action.label,
              onPress: singleTap(action.onPress),
              contentStyle: layout.touchable,
            }
          }
          accessibilityLiveRegion="none"
          wrapperStyle={styles.wrapper}
          onDismiss={() => setDismissedId(toast.id)}>
          {toast.text}
        </Snackbar>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  region: {position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none'},
  wrapper: {position: 'relative', alignSelf: 'center', maxWidth: 576},
});
