import { TextInput } from 'react-native';

// The bottom sheet calls this on blur, and react-native-web has it only under its older name.
if (!('currentlyFocusedInput' in TextInput.State)) {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
}
