import { Children } from 'react';
import { StyleSheet, Text } from 'react-native';
import { inkOf, useColors } from '../../utils/themed.js';
import { growth, typeScale } from '../../utils/tokens.js';

// Big type is already legible, and doubling it would push the work off the screen.
const MOST_GROWTH = { display: growth.bar, title: growth.bar, heading: growth.control };

// Inter's tabular set widens hyphens too, so it suits counts but not "e-mail" or "INV-204".
const holdsHyphen = (children) =>
    Children.toArray(children).some((part) => typeof part === 'string' && part.includes('-'));

/**
 * All text in the app. Figures are tabular, so a count does not jitter as it rises.
 * `variant` is a key of `typeScale`; `tone` is a tone, `muted`, `onBrand` or `onBrandMuted`.
 */
export function BayText({ variant = 'body', tone = 'text', centred, style, children, ...textProps }) {
    const color = inkOf(useColors(), tone);
    const figures = !holdsHyphen(children) && styles.tabular;
    return (
        <Text
            maxFontSizeMultiplier={MOST_GROWTH[variant] ?? growth.reading}
            style={[styles[variant], figures, centred && styles.centred, { color }, style]}
            {...textProps}
        >
            {children}
        </Text>
    );
}

const styles = StyleSheet.create({
    ...typeScale,
    tabular: { fontVariant: ['tabular-nums'] },
    centred: { textAlign: 'center' },
});
