import { useEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform } from 'react-native';
import { keyboardHeight } from '../../utils/keyboard.js';

/** Android sends no event when an open keyboard passes to a new field, and `KeyboardAvoidingView` waits for one. */
function useInheritedHeight() {
    const [height, setHeight] = useState(Platform.OS === 'android' ? keyboardHeight : 0);
    useEffect(() => {
        if (!height) return undefined;
        if (!keyboardHeight()) return setHeight(0);
        const listeners = ['keyboardDidShow', 'keyboardDidHide'].map((event) =>
            Keyboard.addListener(event, () => setHeight(0)),
        );
        return () => listeners.forEach((listener) => listener.remove());
    }, [height]);
    return height;
}

/** A view that ends where the keyboard begins. The keyboard may cover the `homeBar` padding at its foot. */
export function AboveKeyboard({ homeBar, style, children }) {
    const marginBottom = useInheritedHeight();

    // Android draws edge to edge and does not resize the window for the keyboard, so it pads as iOS does.
    return (
        <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-homeBar}
            style={[style, { marginBottom }]}
        >
            {children}
        </KeyboardAvoidingView>
    );
}
