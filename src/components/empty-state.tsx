import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout, space} from '../styles';
import {Emblem} from './avatar';
import {Button} from './button';
import {Muted, Text} from './text';

export interface EmptyStateProps {
  icon: string;
  title: string;
  /** What to do next. */
  hint?: string;
  action?: {label: string; onPress: () => void};
}

export function EmptyState({
  icon,
  title,
  hint,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <View style={[layout.centred, styles.box]}>
      <Emblem icon={icon} size={72} />
      <Text variant="titleMedium" style={layout.centredText}>
        {title}
      </Text>
      {hint ? (
        <Muted variant="bodyMedium" style={styles.hint}>
          {hint}
        </Muted>
      ) : null}
      {action ? (
        <Button mode="contained" onPress={() => action.onPress()}>
          {action.label}
        </Button>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {flexGrow: 1, gap: space.md, padding: space.xl},
  hint: {textAlign: 'center', maxWidth: 360},
});
