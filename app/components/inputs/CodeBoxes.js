import { useState } from 'react';
import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { themed, useColors } from '../../utils/themed.js';
import { growth, halo, radius, size, space } from '../../utils/tokens.js';
import { BayText } from '../common/BayText.js';
import { Notice } from '../common/Notice.js';

/**
 * A code in one box per character, with its `problem` or a `busyLabel` underneath. The boxes are a picture:
 * one unseen field lies over them, so paste, autofill and screen readers work as in any other.
 */
export function CodeBoxes({ label, length, value, problem, busyLabel, ...inputProps }) {
    const styles = useStyles();
    const colors = useColors();
    const [focused, setFocused] = useState(false);
    const isLong = length > 6;
    useAnnouncement(problem);

    return (
        <View style={styles.stack}>
            <View style={[styles.row, isLong && styles.tight]}>
                {Array.from({ length }, (_, place) => {
                    const isNext = focused && place === value.length;
                    return (
                        <View
                            key={place}
                            aria-hidden
                            style={[
                                styles.box,
                                place === length / 2 && styles.secondHalf,
                                place < value.length && styles.filled,
                                isNext && styles.next,
                                Boolean(problem) && styles.wrong,
                            ]}
                        >
                            {isNext ? (
                                <View style={styles.caret} />
                            ) : (
                                <BayText
                                    variant={isLong ? 'heading' : 'title'}
                                    maxFontSizeMultiplier={growth.tight}
                                >
                                    {value[place]}
                                </BayText>
                            )}
                        </View>
                    );
                })}
                <TextInput
                    aria-label={label}
                    aria-invalid={Boolean(problem)}
                    value={value}
                    autoCorrect={false}
                    caretHidden
                    onFocus={() => setFocused(true)}
                    onBlur={() => setFocused(false)}
                    style={styles.input}
                    {...inputProps}
                />
            </View>
            {busyLabel ? (
                <View role="status" style={styles.busy}>
                    <ActivityIndicator aria-hidden color={colors.brand} />
                    <BayText variant="label" tone="muted">
                        {busyLabel}
                    </BayText>
                </View>
            ) : (
                Boolean(problem) && <Notice tone="danger" message={problem} />
            )}
        </View>
    );
}

const useStyles = themed((colors) =>
    StyleSheet.create({
        stack: { width: '100%', maxWidth: size.dialog, alignSelf: 'center', gap: space.md },
        row: { height: size.button, flexDirection: 'row', gap: space.xs + space.hair },
        tight: { height: size.target, gap: space.xs },
        box: {
            flex: 1,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: radius.sm + space.hair,
            borderWidth: size.border,
            borderColor: colors.outline,
        },
        secondHalf: { marginLeft: space.sm },
        filled: { backgroundColor: colors.tones.brand.tint, borderColor: colors.tones.brand.tint },
        next: { borderColor: colors.brand, boxShadow: halo(colors.tones.brand.tint) },
        wrong: { borderColor: colors.tones.danger.ink, backgroundColor: colors.card },
        caret: { width: space.hair, height: space.xxl, backgroundColor: colors.brand },
        // iOS gives no touches, and so no Paste menu, to a view that is wholly transparent.
        input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' },
        busy: { flexDirection: 'row', justifyContent: 'center', gap: space.sm, paddingVertical: space.md },
    }),
);
