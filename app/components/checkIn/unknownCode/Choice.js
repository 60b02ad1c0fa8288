import { StyleSheet, View } from 'react-native';
import { space } from '../../../utils/tokens.js';
import { Card } from '../../cards/index.js';
import { BayText, IconDisc } from '../../common/index.js';

/** One answer to a sheet's question, as a card large enough for a glove. */
export function Choice({ icon, tone, label, detail, onPress }) {
    return (
        <Card onPress={() => onPress()} style={styles.choice}>
            <IconDisc icon={icon} tone={tone} />
            <View style={styles.words}>
                <BayText variant="subheading">{label}</BayText>
                {Boolean(detail) && (
                    <BayText variant="caption" tone="muted" numberOfLines={3}>
                        {detail}
                    </BayText>
                )}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    choice: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
    words: { flex: 1, gap: space.hair },
});
