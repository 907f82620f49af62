import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export interface TouchableProps {
  role?: 'button' | 'checkbox' | 'radio' | 'row' | 'tab';
  'aria-label'?: string;
  'aria-checked'?: boolean;
  /** For a tab, or a button that stays pressed. */
  selected?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
  onLongPress?: () => void;
  children?: ReactNode;
}
