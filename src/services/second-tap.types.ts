import type {GestureResponderEvent} from 'react-native';

/** A touch this soon after a press, and this close to it, is its second tap. */
export const secondTap = {withinMs: 400, withinPoints: 24};

export interface SecondTaps {
  /** Keeps a second tap at the place of this press from reaching any control. */
  ignoreAfter: (press: GestureResponderEvent) => void;
  /** For the app's root view, which takes such a touch away from the controls. */
  shouldCapture: (touch: GestureResponderEvent) => boolean;
}
