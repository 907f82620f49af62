import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';
import {layout, space} from '../../styles';
import {useAppTheme} from '../../themes';
import {Muted, Text} from '../text';
import {FieldFrame, useBinding, type Bound, type InputProps} from './field';

interface Props extends InputProps {
  value: boolean | undefined;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  label,
  hint,
  error,
  disabled,
  value = false,
  onChange,
}: Props): ReactNode {
  const {colors} = useAppTheme();
  return (
    <FieldFrame error={error}>
      <View style={[layout.row, layout.touchable]}>
        <Text
          aria-hidden
          variant="bodyLarge"
          style={styles.label}
          onPress={disabled ? undefined : () => onChange(!value)}>
          {label}
        </Text>
        <Switch
          aria-label={label}
          color={colors.primary}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
        />
      </View>
      {hint ? <Muted>{hint}</Muted> : null}
    </FieldFrame>
  );
}

export function SwitchField<Values extends FieldValues>(
  props: Bound<Values> & InputProps,
): ReactNode {
  return <SwitchRow {...props} {...useBinding<Values, boolean>(props)} />;
}

const styles = StyleSheet.create({
  label: {flex: 1, paddingVertical: space.sm + 2},
});
