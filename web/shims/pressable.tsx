// Paper describes its controls with props that react-native-web ignores.
import type {KeyboardEvent, ReactNode, RefAttributes} from 'react';
import type {PressableProps, ViewProps} from 'react-native';
import {Pressable as WebPressable, View} from 'react-native-web';

const stateNames: Record<string, string> = {
  button: 'aria-pressed',
  checkbox: 'aria-checked',
  radio: 'aria-checked',
  tab: 'aria-selected',
};

/** react-native-web takes the space bar for buttons only. */
function pressOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key === ' ' && event.target === event.currentTarget) {
    event.preventDefault();
    event.currentTarget.click();
  }
}

export function Pressable(
  props: PressableProps & RefAttributes<View>,
): ReactNode {
  const {accessibilityState, style, children} = props;
  // Paper marks a row without `onPress` as disabled, and so all buttons in it.
  if (props.disabled && !props.onPress) {
    const idle = {pressed: false};
    return (
      <View
        role={props.role}
        style={typeof style === 'function' ? style(idle) : style}>
        {typeof children === 'function' ? children(idle) : children}
      </View>
    );
  }
  // A dialog's backdrop must not take the focus. Escape does what it does.
  if (props.importantForAccessibility === 'no') {
    return (
      <View
        {...{onClick: props.onPress}}
        ref={props.ref}
        style={style as ViewProps['style']}
      />
    );
  }
  const role = props.role ?? props.accessibilityRole ?? '';
  const stateName = stateNames[role];
  const forBrowser = {
    ...(stateName && {
      [stateName]: accessibilityState?.checked ?? accessibilityState?.selected,
    }),
    ...(role !== 'button' && {onKeyDown: pressOnSpace}),
  };
  return <WebPressable {...forBrowser} {...props} />;
}
