import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card as PaperCard, Divider} from 'react-native-paper';
import {cornerRadius, layout, space} from '../styles';
import {useAppTheme} from '../themes';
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
    <PaperCard.Title
      title={title}
      titleVariant="titleMedium"
      titleNumberOfLines={0}
      titleStyle={[styles.line, {color: colors.primary}]}
      subtitle={caption || undefined}
      subtitleVariant="bodySmall"
      subtitleNumberOfLines={0}
      subtitleStyle={[styles.line, {color: colors.onSurfaceVariant}]}
      left={left ? () => left : undefined}
      leftStyle={styles.left}
      right={() => right}
      style={styles.heading}
    />
  );
}

export function Card(props: Props): ReactNode {
  const {title, actions, onPress, onLongPress, children} = props;
  const content = [
    title ? <Heading key="heading" {...props} /> : null,
    title && children ? <Divider key="divider" /> : null,
    children ? (
      <PaperCard.Content key="body" style={styles.body}>
        {children}
      </PaperCard.Content>
    ) : null,
  ];
  return (
    <PaperCard mode="contained">
      {/* Paper's own `onPress` has no role and would cover the buttons too. */}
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
    </PaperCard>
  );
}

const styles = StyleSheet.create({
  rounded: {borderRadius: cornerRadius},
  heading: {minHeight: 0, paddingRight: space.lg, paddingVertical: space.md},
  line: {minHeight: 0, paddingRight: space.sm},
  left: {width: 'auto', height: 'auto', marginRight: space.md},
  body: {gap: space.sm, paddingTop: space.md, paddingBottom: space.md},
  actions: {
    justifyContent: 'flex-end',
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
});
