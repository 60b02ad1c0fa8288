import { StyleSheet } from 'react-native';
import { useColors } from '../../utils/themed.js';
import { radius, size as sizes } from '../../utils/tokens.js';
import { Icon } from '../common/Icon.js';
import { Touch } from './Touch.js';

/**
 * A round button that shows only an icon, so its `label` is required.
 * `kind` is `plain`, `tinted`, `solid`, or `glass` on a gradient or a camera picture.
 */
export function RoundButton({
    icon,
    kind = 'plain',
    tone,
    size = sizes.target,
    onPress,
    style,
    ...touchProps
}) {
    const colors = useColors();
    const { ink, tint, solid } = colors.tones[tone ?? (kind === 'plain' ? 'neutral' : 'brand')];
    const backgroundColor = { tinted: tint, solid, glass: colors.glass }[kind];
    const color = kind === 'solid' || kind === 'glass' ? colors.onBrand : ink;
    return (
        <Touch
            onPress={() => onPress()}
            style={[styles.round, { width: size, height: size, backgroundColor }, style]}
            {...touchProps}
        >
            <Icon name={icon} size={size / 2} color={color} />
        </Touch>
    );
}

const styles = StyleSheet.create({
    round: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
