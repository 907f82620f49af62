import {useRef, type ReactNode} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {SegmentedButtons} from 'react-native-paper';
import {space} from '../styles';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: string;
}

interface Props<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Segmented buttons that fill the width, and scroll when they need more. */
export function Tabs<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const {width: windowWidth} = useWindowDimensions();
  const index = options.findIndex(option => option.value === value);
  // A tab that was chosen by the address may lie past the edge.
  const revealChosen = (width: number): void => {
    const middle = ((index + 0.5) / options.length) * width;
    scroller.current?.scrollTo({x: middle - windowWidth / 2, animated: false});
  };
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={revealChosen}
      style={styles.scroller}
      contentContainerStyle={styles.content}>
      <SegmentedButtons
        value={value}
        onValueChange={onChange}
        style={styles.buttons}
        buttons={options.map(option => ({
          ...option,
          style: styles.button,
          labelStyle: styles.label,
        }))}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Reaches the window's edges, where a cut-off tab shows that there are more.
  scroller: {flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg},
  content: {flexGrow: 1, paddingHorizontal: space.lg},
  buttons: {flexGrow: 1},
  button: {flexGrow: 1, flexShrink: 0, flexBasis: 'auto', minWidth: 56},
  // Makes a segment 44 points tall, and narrow enough for four on a phone.
  label: {marginVertical: 3, marginHorizontal: -4, maxWidth: 320},
});
