import { StyleSheet, Switch } from 'react-native';
import { useColors } from '../../utils/themed.js';
import { size, space } from '../../utils/tokens.js';
import { IconRow } from '../cards/IconRow.js';

/** An `IconRow` with a switch. A tap anywhere on the row flips it; screen readers meet only the switch. */
export function ToggleRow({ label, detail, value, onChange, ...rowProps }) {
    const colors = useColors();
    return (
        <IconRow
            label={label}
            detail={detail}
            onPress={() => onChange(!value)}
            role="none"
            aria-hidden
            tabIndex={-1}
            right={
                <Switch
                    // A phone's Switch does not take aria-label.
                    accessibilityLabel={label}
                    accessibilityHint={detail}
                    value={value}
                    onValueChange={onChange}
                    trackColor={{ false: colors.outline, true: colors.tones.brand.solid }}
                    thumbColor={colors.onBrand}
                    activeThumbColor={colors.onBrand}
                    hitSlop={space.md}
                    style={styles.toggle}
                />
            }
            {...rowProps}
        />
    );
}

const styles = StyleSheet.create({ toggle: { minWidth: size.target } });
