import {type Ref, type RefObject, useRef} from 'react';
import {
  Platform,
  type ScrollView,
  type ScrollViewProps,
  TextInput,
  type View,
} from 'react-native';
import {space} from '../styles';

type Props = ScrollViewProps & {
  ref?: Ref<ScrollView>;
  innerViewRef?: RefObject<View>;
};

/**
 * Props for a `ScrollView` that the keyboard makes shorter. iOS then scrolls a
 * one-line field into view by itself, but not a multi-line one.
 */
export function useFieldInView(given?: RefObject<ScrollView | null>): Props {
  const own = useRef<ScrollView>(null);
  const scroller = given ?? own;
  const content = useRef<View>(null as never);
  const offset = useRef(0);
  if (Platform.OS !== 'ios') {
    return {ref: scroller};
  }
  return {
    ref: scroller,
    innerViewRef: content,
    onScroll: ({nativeEvent}) => {
      offset.current = nativeEvent.contentOffset.y;
    },
    onLayout: ({nativeEvent: {layout}}) =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        content.current,
        (_x, top, _width, height) => {
          const y = top + height + space.lg - layout.height;
          if (y > offset.current) {
            scroller.current?.scrollTo({y});
          }
        },
        // The field lies outside this scroll view.
        () => undefined,
      ),
  };
}
