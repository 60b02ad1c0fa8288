import { StyleSheet } from 'react-native';
import { useSinglePress } from '../../hooks/useSinglePress.js';
import { useColors } from '../../utils/themed.js';
import { growth, radius, size, space } from '../../utils/tokens.js';
import { BayText } from '../common/BayText.js';
import { Icon } from '../common/Icon.js';
import { Touch } from './Touch.js';

/** A square button with a short `word` under its icon. `onSolid` suits a coloured ground. */
export function ToolButton({ icon, word, label = word, onSolid, onPress, style }) {
    const { shade, tones } = useColors();
    const [press] = useSinglePress(onPress);
    const [tone, backgroundColor] = onSolid ? ['onBrand', shade] : ['brand', tones.brand.tint];
    return (
        <Touch label={label} onPress={press} style={[styles.tool, { backgroundColor }, style]}>
            <Icon name={icon} tone={tone} />
            <BayText variant="micro" tone={tone} centred maxFontSizeMultiplier={growth.tight}>
                {word}
            </BayText>
        </Touch>
    );
}

const styles = StyleSheet.create({
    tool: {
        width: size.button,
        minHeight: size.button,
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.hair,
        padding: space.xs,
        borderRadius: radius.lg,
    },
});
