import { textEdit } from '@tallybay/rules';
import { useEffect, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';

const TIDY_AFTER_MS = 400;

/**
 * An invisible field that reports each edit. React Native drops a `clear()` that a key overtakes, so the
 * text only grows, and is cleared in a lull once it passes `roomFor` characters.
 */
export function KeystrokeField({ ref, roomFor, onEdit, ...inputProps }) {
    const field = useRef({ text: '', clearing: false, timer: null }).current;
    useEffect(() => () => clearTimeout(field.timer), [field]);

    function tidy() {
        field.clearing = true;
        ref.current.clear();
    }

    function read(text) {
        const wasCleared = field.clearing && textEdit(field.text, text).removed > roomFor / 2;
        const edit = textEdit(wasCleared ? '' : field.text, text);
        clearTimeout(field.timer);
        field.text = text;
        field.clearing = false;
        if (text.length > roomFor) field.timer = setTimeout(tidy, TIDY_AFTER_MS);
        onEdit(edit);
    }

    // Multiline, so that Enter and a pasted line end arrive as text, in order with the code.
    return (
        <TextInput
            ref={ref}
            multiline
            inputMode="none"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            smartInsertDelete={false}
            importantForAutofill="no"
            caretHidden
            contextMenuHidden
            disableKeyboardShortcuts
            onChangeText={read}
            style={styles.hidden}
            {...inputProps}
        />
    );
}

const styles = StyleSheet.create({
    // Android gives no focus to a view without size, and a narrow one would wrap at every character.
    hidden: { width: 200, height: 1, opacity: 0 },
});
