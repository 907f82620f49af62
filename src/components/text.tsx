import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text, type TextProps} from 'react-native-paper';
import {layout, space} from '../styles';
import {useAppTheme} from '../themes';

/** Secondary text: times, hints and labels. */
export function Muted({style, ...props}: TextProps<never>): ReactNode {
  const {colors} = useAppTheme();
  return (
    <Text
      variant="bodySmall"
      {...props}
      style={[{color: colors.onSurfaceVariant}, style]}
    />
  );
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
