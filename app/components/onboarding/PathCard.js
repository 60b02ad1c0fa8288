import { StyleSheet, View } from 'react-native';
import { size, space } from '../../utils/tokens.js';
import { Card } from '../cards/index.js';
import { BayText, Icon, IconDisc } from '../common/index.js';

/** One of the two ways into a business. */
export function PathCard({ icon, tone, title, message, onPress }) {
    return (
        <Card onPress={onPress} style={styles.card}>
            <IconDisc icon={icon} tone={tone} size={size.button} solid />
            <View style={styles.words}>
                <BayText variant="subheading">{title}</BayText>
                <BayText variant="caption" tone="muted">
                    {message}
                </BayText>
            </View>
            <Icon name="chevron-forward" size={size.iconSmall} tone="muted" />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xxl },
    words: { flex: 1, gap: space.xs },
});
