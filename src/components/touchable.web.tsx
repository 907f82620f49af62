import type {ReactNode} from 'react';
import {Pressable} from 'react-native';
import {domStyle} from '../styles/dom-style.web';
import './touchable.css';
import type {TouchableProps} from './touchable.types';

const marked = {dataSet: {touchable: ''}};

/** The browser's own button, where CSS shows a press and nothing is redrawn. */
export function Touchable({
  role = 'button',
  selected,
  style,
  onPress,
  onLongPress,
  ...props
}: TouchableProps): ReactNode {
  const shared = {
    ...props,
    role,
    [role === 'tab' ? 'aria-selected' : 'aria-pressed']: selected,
  };
  const press = (): void => onPress?.();
  // A button knows no long press, and cannot be a table's row.
  return onLongPress || role === 'row' ? (
    <Pressable
      {...shared}
      {...marked}
      style={style}
      onPress={press}
      onLongPress={onLongPress}
    />
  ) : (
    <button
      {...shared}
      {...domStyle('view', style)}
      type="button"
      data-touchable=""
      onClick={press}
    />
  );
}
