import { StyleSheet, View } from 'react-native';
import { size, space } from '../../utils/tokens.js';
import { Touch } from '../buttons/Touch.js';
import { BayText } from '../common/BayText.js';
import { Icon } from '../common/Icon.js';

/** One of several rows of which one is chosen. */
export function ChoiceRow({ label, detail, isChosen, disabled, onPress }) {
    return (
        <Touch
            role="radio"
            aria-checked={isChosen}
            disabled={disabled}
            onPress={() => onPress()}
            style={styles.row}
        >
            <View style={styles.words}>
                <BayText variant="strong" tone={isChosen ? 'brand' : 'text'}>
                    {label}
                </BayText>
                {Boolean(detail) && (
                    <BayText variant="caption" tone="muted">
                        {detail}
                    </BayText>
                )}
            </View>
            <Icon
                name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
                size={size.iconLarge}
                tone={isChosen ? 'brand' : 'muted'}
            />
        </Touch>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
    words: { flex: 1 },
});
