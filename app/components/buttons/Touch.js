import { Pressable, StyleSheet } from 'react-native';
import { size } from '../../utils/tokens.js';

/** The base of all that can be tapped: a role, a `label`, a full-size target and a pressed look. */
export function Touch({ label, role = 'button', disabled, style, ...pressableProps }) {
    return (
        <Pressable
            role={role}
            aria-label={label}
            disabled={disabled}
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
