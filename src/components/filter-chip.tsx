import {type ReactNode, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {layout, space} from '../styles';
import {Chip} from './form';

interface FilterProps {
  label: string;
  /** What is chosen, if anything. */
  text: string | undefined;
  dialog: (shared: {label: string; onDismiss: () => void}) => ReactNode;
}

/** A chip that shows what a filter is set to, and opens the dialog that sets it. */
export function Filter({label, text, dialog}: FilterProps): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        role="button"
        icon="menu-down"
        label={text || label}
        spokenLabel={text ? `${label}: ${text}` : label}
        checked={Boolean(text)}
        onPress={() => setOpen(true)}
      />
      {open ? dialog({label, onDismiss: () => setOpen(false)}) : null}
    </>
  );
}

/** One row of filters, which scrolls sideways when they do not fit. */
export function FilterRow({children}: {children: ReactNode}): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[layout.bleed, styles.bar]}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: {flexGrow: 0, flexShrink: 0},
  content: {gap: space.sm, paddingHorizontal: space.lg},
});
