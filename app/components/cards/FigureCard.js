import { StyleSheet } from 'react-native';
import { growth, space } from '../../utils/tokens.js';
import { BayText } from '../common/BayText.js';
import { IconDisc } from '../common/IconDisc.js';
import { Card } from './Card.js';

/** One figure with its caption. Several in a row share the width equally. */
export function FigureCard({ icon, tone, value, caption, onPress }) {
    return (
        <Card onPress={onPress} label={`${caption}: ${value}`} style={styles.card}>
            <IconDisc icon={icon} tone={tone} style={styles.disc} />
            <BayText variant="heading" numberOfLines={1} adjustsFontSizeToFit>
                {value}
            </BayText>
            <BayText
                variant="caption"
                tone="muted"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={growth.bar}
            >
                {caption}
            </BayText>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flex: 1, alignItems: 'center', paddingHorizontal: space.xs, paddingVertical: space.md },
    disc: { marginBottom: space.sm },
});
