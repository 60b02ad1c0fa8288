import { Keyboard } from 'react-native';

/** Closes the soft keyboard. A field that shows none, as a handheld scanner's, keeps its focus. */
export function putKeyboardAway() {
    if (Keyboard.isVisible()) Keyboard.dismiss();
}
