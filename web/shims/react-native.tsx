// What "react-native" means in the browser: react-native-web, plus the two
// things that our libraries expect of it and it lacks.
import type {ReactNode} from 'react';
import {
  Pressable as WebPressable,
  TextInput,
  type PressableProps,
} from 'react-native-web';

export * from 'react-native-web';

// The bottom sheet calls this by its current name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

const stateAttributes: Record<string, string> = {
  button: 'aria-pressed',
  tab: 'aria-selected',
  checkbox: 'aria-checked',
  radio: 'aria-checked',
  switch: 'aria-checked',
};

/** Paper states what is selected in `accessibilityState`, which the web drops. */
export function Pressable({
  accessibilityState: state,
  ...props
}: PressableProps): ReactNode {
  const attribute =
    stateAttributes[props.role ?? props.accessibilityRole ?? ''];
  const on = state?.checked ?? state?.selected;
  return <WebPressable {...(attribute && {[attribute]: on})} {...props} />;
}
