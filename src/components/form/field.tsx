import type {ReactNode, Ref} from 'react';
import {
  useController,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import {
  StyleSheet,
  Text as NativeText,
  type TextInput as NativeInput,
  View,
} from 'react-native';
import {TextInput, type TextInputProps} from 'react-native-paper';
import {layout, space} from '../../styles';
import {useAppTheme} from '../../themes';
import {Icon} from '../icon';
import {Muted, Text} from '../text';
import {Touchable} from '../touchable';

/** The height of the room inside Paper's outline. */
export const inputHeight = 48;

/** What every input takes, inside a form or on its own. */
export interface InputProps {
  label: string;
  hint?: string;
  error?: string;
  disabled?: boolean;
}

/** Ties an input to one value of a form. */
export interface Bound<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
}

interface Binding<Value> {
  value: Value | undefined;
  onChange: (value: Value) => void;
  error: string | undefined;
}

/** The props that make any controlled input a field of a form. */
export function useBinding<Values extends FieldValues, Value = string | null>({
  control,
  name,
}: Bound<Values>): Binding<Value> {
  const {field, fieldState} = useController({control, name});
  return {
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
  };
}

interface FieldFrameProps extends Pick<InputProps, 'hint' | 'error'> {
  children: ReactNode;
}

/** An input with its error, or else its hint, underneath. */
export function FieldFrame({
  hint,
  error,
  children,
}: FieldFrameProps): ReactNode {
  const {colors} = useAppTheme();
  return (
    <View>
      {children}
      {error ? (
        <Text
          role="alert"
          aria-live="polite"
          variant="bodySmall"
          style={[styles.note, {color: colors.error}]}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Muted style={styles.note}>{hint}</Muted> : null}
    </View>
  );
}

export type OutlinedProps = Omit<InputProps, 'hint'> &
  Omit<TextInputProps, keyof InputProps | 'ref'> & {ref?: Ref<NativeInput>};

/** Paper's outlined input. `render` puts another control inside the outline. */
export function Outlined({label, error, ...input}: OutlinedProps): ReactNode {
  const {colors} = useAppTheme();
  return (
    <TextInput
      mode="outlined"
      aria-label={label}
      // Paper draws the label twice, and the input already carries it as its name.
      label={
        <NativeText aria-hidden aria-disabled={input.disabled}>
          {label}
        </NativeText>
      }
      error={Boolean(error)}
      textColor={input.disabled ? colors.onSurfaceVariant : undefined}
      {...input}
    />
  );
}

interface FieldButtonProps extends Omit<InputProps, 'hint'> {
  spokenLabel?: string;
  text: string;
  icon: string;
  onPress: () => void;
}

/** Looks like an outlined text input, and opens a picker. */
export function FieldButton({
  label,
  spokenLabel = label,
  text,
  icon,
  error,
  disabled,
  onPress,
}: FieldButtonProps): ReactNode {
  const {colors} = useAppTheme();
  return (
    <Outlined
      {...{label, error, disabled}}
      value={text}
      render={({onLayout}) => (
        <View onLayout={onLayout}>
          <Touchable
            aria-label={text ? `${spokenLabel}: ${text}` : spokenLabel}
            disabled={disabled}
            onPress={onPress}
            style={[layout.row, styles.button]}>
            <Text variant="bodyLarge" numberOfLines={3} style={layout.fill}>
              {text}
            </Text>
            <Icon source={icon} size={22} color={colors.onSurfaceVariant} />
          </Touchable>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  note: {paddingHorizontal: space.lg, paddingTop: space.xs},
  button: {
    minHeight: inputHeight,
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingVertical: space.sm,
  },
});
