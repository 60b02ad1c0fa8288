import { useIsFocused } from '@react-navigation/native';
import { createScanCutter, LIMITS } from '@tallybay/rules';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { frontListener, listenToHandheld, noteHandheldTyping } from './handheldListeners.js';
import { KeystrokeField } from './KeystrokeField.js';

const FOCUS_CHECK_MS = 100;
const FOCUS_ANSWER_MS = 500;
const UNFINISHED_AFTER_MS = 3000;
const KEYBOARD_TURN_MS = 20_000;

function someFieldHasFocus() {
    const { State } = TextInput;
    return Boolean(
        State.currentlyFocusedInput ? State.currentlyFocusedInput() : State.currentlyFocusedField(),
    );
}

/**
 * Hears a handheld scanner while its screen is in front, with no tap and no soft keyboard. `onScan` gets each
 * scan, even an empty one or the start of one over `maxLength`. `onUnfinished` gets text that no key ended.
 */
export function HandheldInput(props) {
    return useIsFocused() ? <ListeningFields {...props} /> : null;
}

function ListeningFields({ onScan, onUnfinished, maxLength = LIMITS.scanLength }) {
    const main = useRef(null);
    const afterTab = useRef(null);
    const unfinished = useRef(null);
    const keyboardUntil = useRef(0);
    const focusDue = useRef(Infinity);
    const [cutter] = useState(() => createScanCutter(maxLength));
    const hear = useEffectEvent((scan) => onScan(scan));

    useEffect(() => {
        const listener = {
            hear: (scan) => hear(scan),
            takeFocus() {
                const now = performance.now();
                if (frontListener() !== listener || now <= keyboardUntil.current) return;
                // React Native counts a field as focused once it has asked, even if the phone did not comply.
                if (now > focusDue.current) main.current?.blur();
                if (someFieldHasFocus()) return;
                focusDue.current = now + FOCUS_ANSWER_MS;
                main.current?.focus();
            },
        };
        const stopListening = listenToHandheld(listener);
        listener.takeFocus();
        // No event tells when another field gives the focus up.
        const focusCheck = setInterval(listener.takeFocus, FOCUS_CHECK_MS);
        return () => {
            clearInterval(focusCheck);
            clearTimeout(unfinished.current);
            stopListening();
        };
    }, []);

    function dropUnfinished() {
        const text = cutter.take();
        if (text) onUnfinished?.(text);
    }

    const noteFocus = () => void (focusDue.current = Infinity);

    function read(edit) {
        noteFocus();
        noteHandheldTyping();
        keyboardUntil.current = 0;
        clearTimeout(unfinished.current);
        unfinished.current = setTimeout(dropUnfinished, UNFINISHED_AFTER_MS);
        for (const scan of cutter.feed(edit, performance.now())) frontListener().hear(scan);
    }

    // Android reports no hardware Tab key; it only moves the focus, to the second field.
    function endByTab() {
        const scan = cutter.take();
        if (scan) {
            main.current.focus();
            frontListener().hear(scan);
        } else {
            // A bare Tab is a person with a keyboard, who must be able to reach the buttons.
            keyboardUntil.current = performance.now() + KEYBOARD_TURN_MS;
        }
    }

    const shared = {
        roomFor: 2 * maxLength,
        onEdit: read,
        onBlur: () => setTimeout(() => frontListener()?.takeFocus()),
    };
    return (
        <View style={styles.corner}>
            <KeystrokeField ref={main} aria-label="Handheld scanner" onFocus={noteFocus} {...shared} />
            <KeystrokeField ref={afterTab} aria-label="End of scan" onFocus={endByTab} {...shared} />
        </View>
    );
}

const styles = StyleSheet.create({
    corner: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
