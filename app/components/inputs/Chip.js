import { StyleSheet, View } from 'react-native';
import { breakable } from '../../utils/people.js';
import { useColors } from '../../utils/themed.js';
import { growth, radius, size, space } from '../../utils/tokens.js';
import { Touch } from '../buttons/Touch.js';
import { BayText } from '../common/BayText.js';
import { Icon } from '../common/Icon.js';

/**
 * A small pill. With `onPress` it is a button, or one of a set of choices when `selected` is given.
 * With `onRemove` it ends in a cross.
 */
export function Chip({ label, icon, selected, disabled, onPress, onRemove, style }) {
    const { tint, solid } = useColors().tones.brand;
    const ink = selected ? 'onBrand' : 'brand';
    const face = [styles.face, onRemove && styles.beforeCross];
    const choice = selected === undefined ? {} : { role: 'radio', 'aria-checked': selected };
    const content = (
        <>
            {icon && <Icon name={icon} size={size.iconSmall} tone={ink} />}
            <BayText variant="label" tone={ink} maxFontSizeMultiplier={growth.control} style={styles.label}>
                {breakable(label)}
            </BayText>
        </>
    );
    return (
        <View style={[styles.chip, style]}>
            {!disabled && <View style={[styles.pill, { backgroundColor: selected ? solid : tint }]} />}
            {onPress ? (
                <Touch label={label} disabled={disabled} onPress={() => onPress()} style={face} {...choice}>
                    {content}
                </Touch>
            ) : (
                <View style={face}>{content}</View>
            )}
            {onRemove && (
                <Touch label={`Remove ${label}`} onPress={() => onRemove()} style={styles.cross}>
                    <Icon name="close-circle" tone={ink} />
                </Touch>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    chip: { flexDirection: 'row', alignSelf: 'flex-start', maxWidth: '100%', minHeight: size.target },
    // The pill is drawn slimmer than the target that a thumb can hit.
    pill: {
        position: 'absolute',
        top: space.xs,
        bottom: space.xs,
        left: 0,
        right: 0,
        borderRadius: radius.xl,
    },
    face: {
        flexGrow: 1,
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.xs,
        paddingVertical: space.md,
        paddingHorizontal: space.lg,
    },
    beforeCross: { paddingRight: 0 },
    label: { flexShrink: 1, minWidth: 0 },
    cross: { alignItems: 'center', justifyContent: 'center' },
});
