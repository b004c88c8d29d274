import { Keyboard } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

export function dismissKeyboard(): void {
  Keyboard.dismiss();
  // `Keyboard` blurs only a TextInput, which the rich-text editor is not.
  void KeyboardController.dismiss();
}
