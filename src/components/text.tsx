import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text as PaperText, type TextProps} from 'react-native-paper';
import {layout, space} from '../styles';
import {useAppTheme} from '../themes';

export function Text(props: TextProps<never>): ReactNode {
  return <PaperText variant="bodyMedium" {...props} />;
}

/** Secondary text: times, hints and labels. */
export function Muted({style, ...props}: TextProps<never>): ReactNode {
  const color = useAppTheme().colors.onSurfaceVariant;
  return <PaperText variant="bodySmall" {...props} style={[{color}, style]} />;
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
