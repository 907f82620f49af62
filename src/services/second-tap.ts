import type {NativeTouchEvent} from 'react-native';
import {secondTap, type SecondTaps} from './second-tap.types';

let lastPress: NativeTouchEvent | undefined;

// The touches' own times are compared, so a slow redraw in between changes nothing.
export const secondTaps: SecondTaps = {
  ignoreAfter(press) {
    lastPress = press.nativeEvent;
  },
  shouldCapture: ({nativeEvent: {timestamp, pageX, pageY}}) =>
    lastPress !== undefined &&
    timestamp - lastPress.timestamp < secondTap.withinMs &&
    Math.hypot(pageX - lastPress.pageX, pageY - lastPress.pageY) <
      secondTap.withinPoints,
};
