// What "react-native" means in the browser.
import {TextInput} from 'react-native-web';

export * from 'react-native-web';

// The bottom sheet calls this by its current name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});
export {Pressable} from './pressable';
