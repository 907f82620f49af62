import type {CSSProperties, ReactNode} from 'react';
import {View} from 'react-native';
import {TextInput} from 'react-native-paper';
import {useAppTheme} from '../../themes';
import type {ClockInputProps} from './clock-input.types';

const plain: CSSProperties = {
  boxSizing: 'border-box',
  position: 'relative',
  width: '100%',
  height: 50,
  padding: '0 12px 0 16px',
  border: 0,
  outline: 0,
  background: 'none',
  fontSize: 16,
};

/** The browser's own date or time input, inside Paper's outline. */
export function ClockInput({
  mode,
  label,
  spokenLabel = label,
  value,
  onChange,
  error,
  disabled,
}: ClockInputProps): ReactNode {
  const {colors, fonts} = useAppTheme();
  return (
    <TextInput
      mode="outlined"
      label={label}
      // The input always shows its pattern, so the label has to stay afloat.
      value=" "
      error={Boolean(error)}
      disabled={disabled}
      render={({onFocus, onBlur, onLayout}) => (
        // Paper cuts the label short until it learns the input's width.
        <View onLayout={onLayout}>
          <input
            type={mode}
            aria-label={spokenLabel}
            aria-invalid={Boolean(error)}
            max={mode === 'date' ? '2199-12-31' : undefined}
            value={value}
            disabled={disabled}
            onChange={event => onChange(event.target.value)}
            onFocus={onFocus}
            onBlur={onBlur}
            style={{
              ...plain,
              fontFamily: fonts.bodyLarge.fontFamily,
              color: value ? colors.onSurface : colors.onSurfaceVariant,
            }}
          />
        </View>
      )}
    />
  );
}
