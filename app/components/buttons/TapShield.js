import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { size } from '../../utils/tokens.js';

const DOUBLE_TAP_MS = 400;

const ShieldContext = createContext(() => {});

/**
 * Covers the spot of each tap for a moment. The second half of a double tap would otherwise press whatever
 * the first has put there, unseen: Send, a line to match a barcode to, or the answer to a question.
 */
export function TapShield({ children }) {
    const [spot, setSpot] = useState(null);
    useEffect(() => {
        if (!spot) return undefined;
        const timer = setTimeout(() => setSpot(null), DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
    }, [spot]);

    return (
        <ShieldContext value={setSpot}>
            {children}
            {spot && <View aria-hidden collapsable={false} style={[styles.shield, spot]} />}
        </ShieldContext>
    );
}

/** Wraps a press handler so that it raises the shield. A key or a screen reader presses no spot. */
export function useShielded(onPress) {
    const shield = useContext(ShieldContext);
    return (event) => {
        const { pageX, pageY } = event?.nativeEvent ?? {};
        if (pageX) shield({ left: pageX, top: pageY });
        onPress?.();
    };
}

const styles = StyleSheet.create({
    shield: { position: 'absolute', width: size.button, height: size.button, margin: -size.button / 2 },
});
