import { Pressable, StyleSheet } from 'react-native';
import { size } from '../../utils/tokens.js';
import { useShielded } from './TapShield.js';

/**
 * The base of all that can be tapped: a role, a `label`, a full-size target and a pressed look.
 * A double tap is one tap, unless the control `repeats`, as + and − do.
 */
export function Touch({ label, role = 'button', disabled, repeats, onPress, style, ...pressableProps }) {
    const pressOnce = useShielded(onPress);
    return (
        <Pressable
            role={role}
            aria-label={label}
            disabled={disabled}
            onPress={repeats ? onPress : pressOnce}
            style={({ pressed }) => [
                styles.target,
                style,
                pressed && styles.pressed,
                disabled && styles.disabled,
            ]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    target: { minWidth: size.target, minHeight: size.target },
    pressed: { opacity: 0.72, transform: [{ scale: 0.985 }] },
    disabled: { opacity: 0.45 },
});
