import {useState, type ReactNode, type Ref} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {useLanguage} from '../../context/language';
import {space} from '../../styles';
import {typeScale, useAppTheme} from '../../themes';
import {FieldFrame, type Bound, type InputProps} from './field';
import {inputHeight, Outline} from './outline';

type TextBoxProps = InputProps &
  Omit<TextInputProps, 'onFocus'> & {ref?: Ref<TextInput>};

/** An outlined text input that is not tied to a form. */
export function TextBox({
  label,
  hint,
  error,
  disabled,
  placeholder,
  style,
  onBlur,
  onChangeText,
  ...input
}: TextBoxProps): ReactNode {
  const {colors} = useAppTheme();
  const [focused, setFocused] = useState(false);
  // Without a `value`, only the input knows what it holds.
  const [isFilled, setFilled] = useState(Boolean(input.defaultValue));
  const floats = focused || Boolean(input.value ?? isFilled);
  const labelColor = error && !floats ? colors.error : colors.onSurfaceVariant;
  return (
    <FieldFrame hint={hint} error={error}>
      <Outline label={floats && label} {...{focused, error, disabled}}>
        <TextInput
          aria-label={label}
          readOnly={disabled}
          placeholder={floats ? placeholder : label}
          placeholderTextColor={labelColor}
          cursorColor={colors.primary}
          {...input}
          onChangeText={text => {
            setFilled(text !== '');
            onChangeText?.(text);
          }}
          onFocus={() => setFocused(true)}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            {color: colors.onSurface},
            style,
          ]}
        />
      </Outline>
    </FieldFrame>
  );
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  ...box
}: Bound<Values> & TextBoxProps): ReactNode {
  const {field, fieldState} = useController({control, name});
  return (
    <TextBox
      {...box}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}

/** Text that is no number is passed on as it is, for the schema to refuse. */
function readNumber(text: string): number | string | null {
  const digits = text.trim().replace(',', '.');
  if (!digits) {
    return null;
  }
  return /^[-+]?(\d+\.?\d*|\.\d+)$/.test(digits) ? Number(digits) : text;
}

/** Takes a decimal comma or point. */
export function NumberField<Values extends FieldValues>({
  control,
  name,
  signed,
  ...box
}: Bound<Values> & TextBoxProps & {signed?: boolean}): ReactNode {
  const {field, fieldState} = useController({control, name});
  const mark = useLanguage() === 'tr' ? ',' : '.';
  const [typed, setTyped] = useState('');
  const value: unknown = field.value ?? null;
  return (
    <TextBox
      // The decimal keypad of an iPhone has no minus sign.
      keyboardType={signed ? 'numbers-and-punctuation' : 'decimal-pad'}
      {...box}
      ref={field.ref}
      value={
        readNumber(typed) === value
          ? typed
          : String(value ?? '').replace('.', mark)
      }
      onChangeText={text => {
        setTyped(text);
        field.onChange(readNumber(text));
      }}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: inputHeight,
    paddingHorizontal: space.lg,
    fontFamily: typeScale.bodyLarge.fontFamily,
    fontSize: typeScale.bodyLarge.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 104,
    paddingTop: space.lg,
    paddingBottom: space.sm,
    textAlignVertical: 'top',
  },
});
