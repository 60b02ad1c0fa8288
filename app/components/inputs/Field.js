import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { themed, useColors } from '../../utils/themed.js';
import { font, growth, halo, radius, size, space, typeScale } from '../../utils/tokens.js';
import { BayText } from '../common/BayText.js';
import { Icon } from '../common/Icon.js';

/**
 * A text field with its label above and its `error` or `hint` underneath. `right` is a slot inside
 * the box, and `hideLabel` keeps the label for screen readers only. Other props, `ref` among them,
 * go to the `TextInput`.
 */
export function Field({
    label,
    hideLabel,
    icon,
    error,
    hint,
    right,
    style,
    boxStyle,
    inputStyle,
    onBlur,
    ...inputProps
}) {
    const styles = useStyles();
    const colors = useColors();
    const [focused, setFocused] = useState(false);
    const calmTone = focused ? 'brand' : 'muted';

    return (
        <View style={[styles.field, style]}>
            {!hideLabel && (
                <BayText variant="label" aria-hidden>
                    {label}
                </BayText>
            )}
            <View style={[styles.box, boxStyle, focused && styles.focused, Boolean(error) && styles.wrong]}>
                {icon && (
                    <View style={[styles.icon, inputProps.multiline && styles.iconAtTop]}>
                        <Icon name={icon} tone={error ? 'danger' : calmTone} />
                    </View>
                )}
                <TextInput
                    aria-label={label}
                    aria-invalid={Boolean(error)}
                    // Android crashes on a hint of `false`.
                    accessibilityHint={error || hint || undefined}
                    placeholderTextColor={colors.muted}
                    cursorColor={colors.brand}
                    maxFontSizeMultiplier={growth.reading}
                    style={[styles.input, inputProps.multiline && styles.tall, inputStyle]}
                    onFocus={() => setFocused(true)}
                    onBlur={(event) => {
                        setFocused(false);
                        onBlur?.(event);
                    }}
                    {...inputProps}
                />
                {right}
            </View>
            {error ? (
                <BayText variant="caption" tone="danger" role="alert" aria-live="polite">
                    {error}
                </BayText>
            ) : (
                Boolean(hint) && (
                    <BayText variant="caption" tone="muted">
                        {hint}
                    </BayText>
                )
            )}
        </View>
    );
}

const useStyles = themed((colors) =>
    StyleSheet.create({
        field: { gap: space.xs + space.hair },
        box: {
            flexDirection: 'row',
            alignItems: 'center',
            borderRadius: radius.md,
            borderWidth: size.border,
            borderColor: colors.outline,
            backgroundColor: colors.card,
        },
        focused: { borderColor: colors.brand, boxShadow: halo(colors.tones.brand.tint) },
        wrong: { borderColor: colors.tones.danger.ink, boxShadow: halo(colors.tones.danger.tint) },
        icon: { paddingLeft: space.md },
        iconAtTop: { alignSelf: 'flex-start', paddingTop: space.md },
        input: {
            flex: 1,
            minWidth: 0,
            minHeight: size.target,
            padding: space.md,
            color: colors.text,
            fontFamily: font.regular,
            fontSize: typeScale.body.fontSize,
            // The box around the input shows the focus.
            outlineStyle: 'solid',
            outlineWidth: 0,
        },
        tall: { minHeight: size.target * 2, textAlignVertical: 'top' },
    }),
);
