import type {CSSProperties, ReactNode} from 'react';
import {View} from 'react-native';
import {useAppTheme} from '../../themes';
import type {ClockInputProps} from './clock-input.types';
import {inputHeight, Outlined} from './field';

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
    <Outlined
      {...{label, error, disabled}}
      // An empty input shows the browser's pattern, so the label must stay above it.
      value={value || ' '}
      render={({onFocus, onBlur, onLayout}) => (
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
