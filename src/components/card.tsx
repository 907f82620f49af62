import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {cornerRadius, layout, space} from '../styles';
import {useAppTheme} from '../themes';
import {Divider} from './divider';
import {Muted, Text} from './text';
import {Touchable} from './touchable';
import {useFormat} from '../hooks/use-format';

interface Props {
  title?: string;
  subtitle?: string;
  /** An instant, shown after the subtitle as "2 hours ago". */
  at?: string;
  left?: ReactNode;
  /** Beside the title: a chip or a mark. */
  right?: ReactNode;
  /** Buttons. They lie outside the part that `onPress` covers. */
  actions?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  children?: ReactNode;
}

function Heading({title, subtitle, at, left, right}: Props): ReactNode {
  const {colors} = useAppTheme();
  const format = useFormat();
  const caption = [subtitle, at && format.ago(at)].filter(Boolean).join(' · ');
  return (
    <View style={styles.heading}>
      {left}
      <View style={styles.titles}>
        <Text variant="titleMedium" style={{color: colors.primary}}>
          {title}
        </Text>
        {caption ? <Muted>{caption}</Muted> : null}
      </View>
      {right}
    </View>
  );
}

export function Card(props: Props): ReactNode {
  const {title, actions, onPress, onLongPress, children} = props;
  const {colors} = useAppTheme();
  const content = (
    <>
      {title ? <Heading {...props} /> : null}
      {title && children ? <Divider /> : null}
      {children ? <View style={styles.body}>{children}</View> : null}
    </>
  );
  return (
    <View style={[styles.rounded, {backgroundColor: colors.surfaceVariant}]}>
      {onPress || onLongPress ? (
        <Touchable style={styles.rounded} {...{onPress, onLongPress}}>
          {content}
        </Touchable>
      ) : (
        content
      )}
      {actions ? (
        <View style={[layout.wrap, styles.actions]}>{actions}</View>
      ) : null}
    </View>
  );
}

const inset = {paddingHorizontal: space.lg, paddingVertical: space.md};

const styles = StyleSheet.create({
  rounded: {borderRadius: cornerRadius},
  heading: {
    ...inset,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  titles: {flex: 1, gap: 2},
  body: {...inset, gap: space.sm},
  actions: {...inset, paddingTop: 0, justifyContent: 'flex-end'},
});
