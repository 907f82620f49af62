import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {singleTap} from './single-tap';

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

/** Anything that can be tapped. The ripple stays within its corners. */
export function Touchable({
  role = 'button',
  selected,
  onPress,
  children,
  ...props
}: TouchableProps): ReactNode {
  return (
    <TouchableRipple
      {...props}
      borderless
      role={role}
      accessibilityState={{selected}}
      onPress={singleTap(onPress, role === 'checkbox')}>
      <>{children}</>
    </TouchableRipple>
  );
}
