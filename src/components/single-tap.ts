import type {GestureResponderEvent} from 'react-native';
import {secondTaps} from '../services/second-tap';

/**
 * A control's `onPress`. The second half of a double tap is ignored, since the
 * first may have moved another row or screen under the finger. A `repeatable`
 * control, such as a stepper or a check box, stays in place and takes every tap.
 */
export function singleTap(
  onPress: (() => void) | undefined,
  repeatable = false,
): (event?: GestureResponderEvent) => void {
  return event => {
    if (event && !repeatable) {
      secondTaps.ignoreAfter(event);
    }
    onPress?.();
  };
}
