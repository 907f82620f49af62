import type {ReactNode} from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps,
  View,
} from 'react-native';
import {layout, space} from '../styles';
import {typeScale, useAppTheme} from '../themes';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
}

/** Text on Material's scale, in the theme's colour. */
export function Text({
  variant = 'bodyMedium',
  style,
  ...props
}: Props): ReactNode {
  const color = useAppTheme().colors.onSurface;
  return <NativeText {...props} style={[typeScale[variant], {color}, style]} />;
}

/** Secondary text: times, hints and labels. */
export function Muted({
  variant = 'bodySmall',
  style,
  ...props
}: Props): ReactNode {
  const color = useAppTheme().colors.onSurfaceVariant;
  return <NativeText {...props} style={[typeScale[variant], {color}, style]} />;
}

interface SectionTitleProps {
  title: string;
  right?: ReactNode;
}

export function SectionTitle({title, right}: SectionTitleProps): ReactNode {
  return (
    <View style={[layout.row, styles.section]}>
      <Text
        role="heading"
        aria-level={2}
        variant="titleMedium"
        style={styles.title}>
        {title}
      </Text>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {paddingTop: space.xs},
  title: {flex: 1, fontWeight: '700'},
});
