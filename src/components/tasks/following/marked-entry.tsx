import {type ReactNode, useRef} from 'react';
import {type LayoutChangeEvent, StyleSheet, View} from 'react-native';
import {cornerRadius} from '../../../styles';
import {useAppTheme} from '../../../themes';

interface Props {
  /** Called once, with how far down the log the entry lies. */
  onPlaced: (offset: number) => void;
  children: ReactNode;
}

/** Frames the entry of the log that a notification was about. */
export function MarkedEntry({onPlaced, children}: Props): ReactNode {
  const borderColor = useAppTheme().colors.primary;
  const isPlaced = useRef(false);
  const place = (event: LayoutChangeEvent): void => {
    if (!isPlaced.current) {
      isPlaced.current = true;
      onPlaced(event.nativeEvent.layout.y);
    }
  };
  return (
    <View
      testID="marked-entry"
      style={[styles.frame, {borderColor}]}
      onLayout={place}>
      {children}
    </View>
  );
}

const frameWidth = 2;

const styles = StyleSheet.create({
  frame: {
    margin: -frameWidth,
    borderWidth: frameWidth,
    borderRadius: cornerRadius + frameWidth,
  },
});
