import { TextInput } from 'react-native';

export function patchReactNativeWeb(): void {
  // BottomSheetTextInput calls this on blur; react-native-web has it only under its former name.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });

  // The app's text fields draw their own focus indicator.
  const style = document.createElement('style');
  style.textContent = 'input:focus, textarea:focus { outline: none; }';
  document.head.append(style);
}
