import type {InputProps} from './field';

export interface ClockInputProps extends Omit<InputProps, 'hint'> {
  mode: 'date' | 'time';
  spokenLabel?: string;
  /** YYYY-MM-DD or HH:mm, and empty when nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
}
