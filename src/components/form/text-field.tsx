import {useState, type ReactNode, type Ref} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {StyleSheet, type TextInput as NativeInput} from 'react-native';
import {TextInput, type TextInputProps} from 'react-native-paper';
import {useLanguage} from '../../context/language';
import {FieldFrame, type Bound, type InputProps} from './field';

type TextBoxProps = InputProps &
  Omit<TextInputProps, keyof InputProps | 'ref'> & {ref?: Ref<NativeInput>};

/** An outlined text input that is not tied to a form. */
export function TextBox({
  label,
  hint,
  error,
  ...input
}: TextBoxProps): ReactNode {
  return (
    <FieldFrame hint={hint} error={error}>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        error={Boolean(error)}
        contentStyle={input.multiline && styles.multiline}
        {...input}
      />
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

const styles = StyleSheet.create({multiline: {minHeight: 104}});
