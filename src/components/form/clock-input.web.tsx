import {type CSSProperties, type ReactNode, useState} from 'react';
import {useAppTheme} from '../../themes';
import type {ClockInputProps} from './clock-input.types';
import {inputHeight, Outline} from './outline';

const plain: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  height: inputHeight,
  padding: '0 12px 0 16px',
  border: 0,
  outline: 0,
  background: 'none',
  fontSize: 16,
};

/** The browser's own date or time input, inside our outline. */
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
  const [focused, setFocused] = useState(false);
  return (
    <Outline {...{label, focused, error, disabled}}>
      <input
        type={mode}
        aria-label={spokenLabel}
        aria-invalid={Boolean(error)}
        max={mode === 'date' ? '2199-12-31' : undefined}
        value={value}
        disabled={disabled}
        onChange={event => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{
          ...plain,
          fontFamily: fonts.bodyLarge.fontFamily,
          color: value ? colors.onSurface : colors.onSurfaceVariant,
        }}
      />
    </Outline>
  );
}
