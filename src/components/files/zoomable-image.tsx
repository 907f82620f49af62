import {type ReactElement, type Ref, useImperativeHandle} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {clampZoom, type Zoomable} from './zoom';

const doubleTapZoom = 2.5;

interface Props {
  ref: Ref<Zoomable>;
  uri: string;
  label: string;
  onError(): void;
}

/** A picture that fills its parent, with pinch, drag and double tap. */
export function ZoomableImage({ref, uri, label, onError}: Props): ReactElement {
  const frame = useSharedValue({width: 0, height: 0});
  const view = useSharedValue({zoom: 1, x: 0, y: 0});

  /** Zooms about a point of the frame and keeps the picture inside it. */
  const zoomed = (
    factor: number,
    focus = {x: 0.5, y: 0.5},
    shift = {x: 0, y: 0},
  ): {zoom: number; x: number; y: number} => {
    'worklet';
    const now = view.get();
    const zoom = clampZoom(now.zoom * factor);
    const along = (axis: 'x' | 'y', length: number): number => {
      const fixed = (focus[axis] - 0.5) * length;
      const moved = fixed + ((now[axis] - fixed) * zoom) / now.zoom;
      const slack = ((zoom - 1) * length) / 2;
      return clamp(moved + shift[axis], -slack, slack);
    };
    const {width, height} = frame.get();
    return {zoom, x: along('x', width), y: along('y', height)};
  };

  const inFrame = (x: number, y: number): {x: number; y: number} => {
    'worklet';
    return {x: x / frame.get().width, y: y / frame.get().height};
  };

  useImperativeHandle(ref, () => ({
    zoomBy: factor => view.set(withTiming(zoomed(factor))),
  }));

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({scaleChange, focalX, focalY}) => {
      view.set(zoomed(scaleChange, inFrame(focalX, focalY)));
    }),
    Gesture.Pan().onChange(({changeX, changeY}) => {
      view.set(zoomed(1, undefined, {x: changeX, y: changeY}));
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(({x, y}) => {
        const factor = view.get().zoom > 1 ? 0 : doubleTapZoom;
        view.set(withTiming(zoomed(factor, inFrame(x, y))));
      }),
  );

  const placement = useAnimatedStyle(() => {
    const {zoom, x, y} = view.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale: zoom}]};
  });

  return (
    <GestureHandlerRootView style={styles.frame}>
      <GestureDetector gesture={gestures}>
        <View
          collapsable={false}
          style={styles.frame}
          onLayout={({nativeEvent: {layout}}) =>
            frame.set({width: layout.width, height: layout.height})
          }>
          <Animated.Image
            accessible
            accessibilityLabel={label}
            source={{uri}}
            resizeMode="contain"
            onError={onError}
            style={[styles.frame, placement]}
          />
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
});
