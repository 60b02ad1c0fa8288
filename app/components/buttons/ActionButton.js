import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useQuestionOpen } from '../../contexts/QuestionContext.js';
import { useSinglePress } from '../../hooks/useSinglePress.js';
import { inkOf, themed, useColors } from '../../utils/themed.js';
import { growth, radius, size, space } from '../../utils/tokens.js';
import { BayText } from '../common/BayText.js';
import { BrandWash } from '../common/BrandWash.js';
import { Icon } from '../common/Icon.js';
import { Touch } from './Touch.js';

/**
 * A labelled button. `kind` is `main` (the gradient, once per screen), `secondary`, `quiet` or
 * `danger`; `tone` recolours a secondary or quiet one. While an async `onPress` runs, or `busy`
 * is set, it ignores taps and shows a spinner, unless it is only waiting for an answer to a question.
 */
export function ActionButton({
    label,
    icon,
    kind = 'main',
    tone = 'brand',
    compact,
    busy,
    disabled,
    onPress,
    style,
    ...touchProps
}) {
    const styles = useStyles();
    const colors = useColors();
    const [press, running] = useSinglePress(onPress);
    const isAsking = useQuestionOpen();
    const working = (Boolean(busy) || running) && !isAsking;
    const ink = kind === 'main' || kind === 'danger' ? 'onBrand' : tone;
    const ground = kind === 'secondary' ? { backgroundColor: colors.tones[tone].tint } : styles[kind];

    return (
        <Touch
            label={label}
            aria-busy={working}
            disabled={disabled}
            onPress={busy ? undefined : press}
            style={[styles.button, compact && styles.compact, ground, style]}
            {...touchProps}
        >
            {kind === 'main' && <BrandWash style={styles.wash} />}
            {(working || icon) && (
                <View aria-hidden style={icon ? styles.sign : styles.overLabel}>
                    {working ? (
                        <ActivityIndicator color={inkOf(colors, ink)} />
                    ) : (
                        <Icon name={icon} tone={ink} />
                    )}
                </View>
            )}
            <BayText
                variant={compact ? 'label' : 'strong'}
                tone={ink}
                centred
                maxFontSizeMultiplier={growth.control}
                style={[styles.label, working && !icon && styles.unseen]}
            >
                {label}
            </BayText>
        </Touch>
    );
}

const useStyles = themed((colors) =>
    StyleSheet.create({
        button: {
            minHeight: size.button,
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'center',
            gap: space.sm,
            paddingVertical: space.sm,
            paddingHorizontal: space.lg,
            borderRadius: radius.lg,
        },
        compact: { minHeight: size.target, paddingHorizontal: space.md },
        main: { boxShadow: colors.glow },
        quiet: { minHeight: size.target },
        danger: { backgroundColor: colors.tones.danger.solid },
        wash: { position: 'absolute', inset: 0, borderRadius: radius.lg },
        sign: { width: size.icon, alignItems: 'center' },
        // With no icon to replace, the spinner takes the label's place, so the button keeps its size.
        overLabel: { position: 'absolute', inset: 0, justifyContent: 'center' },
        label: { flexShrink: 1 },
        unseen: { opacity: 0 },
    }),
);
