import {type ReactNode, useEffect, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Dialog as PaperDialog} from 'react-native-paper';
import {useFieldInView} from '../hooks/use-field-in-view';
import {layout, space} from '../styles';
import {useAppTheme} from '../themes';
import {Overlay} from './overlay';
import {singleTap} from './single-tap';

interface Props {
  title: string;
  onDismiss: () => void;
  actions?: ReactNode;
  /** Off for content that scrolls by itself and runs from edge to edge. */
  scroll?: boolean;
  children?: ReactNode;
}

/** Paper fades a dialog in only if it was first drawn hidden. */
export function useFadeIn(): boolean {
  const [visible, setVisible] = useState(false);
  useEffect(() => setVisible(true), []);
  return visible;
}

function Box({
  title,
  onDismiss,
  actions,
  scroll = true,
  children,
}: Props): ReactNode {
  const {background, outlineVariant} = useAppTheme().colors;
  const fieldInView = useFieldInView();
  return (
    <PaperDialog
      visible={useFadeIn()}
      onDismiss={singleTap(onDismiss)}
      style={[
        styles.box,
        {backgroundColor: background, borderColor: outlineVariant},
      ]}>
      <PaperDialog.Title aria-level={2}>{title}</PaperDialog.Title>
      {scroll ? (
        <ScrollView
          {...fieldInView}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        children
      )}
      <View style={[layout.wrap, styles.actions]}>{actions}</View>
    </PaperDialog>
  );
}

/** Shown for as long as it is mounted. */
export function Dialog(props: Props): ReactNode {
  return (
    <Overlay label={props.title} onDismiss={props.onDismiss}>
      <Box {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  box: {
    alignSelf: 'center',
    flexShrink: 1,
    width: '92%',
    maxWidth: 480,
    marginHorizontal: 0,
    marginVertical: space.lg,
    borderWidth: 1,
  },
  content: {
    paddingHorizontal: space.xl,
    paddingVertical: space.xs,
    gap: space.md,
  },
  actions: {justifyContent: 'flex-end', padding: space.lg},
});
