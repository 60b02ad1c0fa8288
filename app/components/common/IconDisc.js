import { StyleSheet, View } from 'react-native';
import { useColors } from '../../utils/themed.js';
import { radius, size as sizes } from '../../utils/tokens.js';
import { Icon } from './Icon.js';

/** An icon in a tinted circle. `solid` fills the circle with the tone itself. */
export function IconDisc({ icon, tone = 'brand', size = sizes.disc, solid, style }) {
    const backgroundColor = useColors().tones[tone][solid ? 'solid' : 'tint'];
    return (
        <View style={[styles.disc, { width: size, height: size, backgroundColor }, style]}>
            <Icon name={icon} size={Math.round(size * 0.52)} tone={solid ? 'onBrand' : tone} />
        </View>
    );
}

const styles = StyleSheet.create({
    disc: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
