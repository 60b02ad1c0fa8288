import { Keyboard } from 'react-native';

/** iOS calls the keyboard visible whenever a field has the focus, even if it is 0 high. */
export const keyboardHeight = () => (Keyboard.isVisible() ? Keyboard.metrics().height : 0);

/** Closes the soft keyboard. A field that shows none, as a handheld scanner's, keeps its focus. */
export function putKeyboardAway() {
    if (keyboardHeight() > 0) Keyboard.dismiss();
}
