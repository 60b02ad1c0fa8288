import { formatAmount, formatQuantity } from '@tallybay/rules';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { differenceOf, signed } from '../../utils/lineWords.js';
import { size, space } from '../../utils/tokens.js';
import { Touch } from '../buttons/index.js';
import { CardSlice } from '../cards/index.js';
import { Badge, BayText, Icon, LINE_STATE_LOOK } from '../common/index.js';

/** One line of a group with its difference from the invoice. */
export const ReviewLine = memo(function ReviewLine({ line, state, onOpen, ...place }) {
    const difference = differenceOf(line);
    const count = line.isExtra
        ? formatAmount(line.receivedQty, line.unit)
        : `${formatQuantity(line.receivedQty)} of ${formatAmount(line.expectedQty, line.unit)}`;
    const spoken = [
        line.description,
        LINE_STATE_LOOK[state].label,
        count,
        line.needsRecount && 'Recount',
        line.note,
    ];

    return (
        <CardSlice {...place}>
            <Touch
                label={spoken.filter(Boolean).join(', ')}
                onPress={() => onOpen(line.id)}
                style={styles.row}
            >
                <View style={styles.words}>
                    <BayText variant="strong">{line.description}</BayText>
                    <BayText variant="caption" tone="muted">
                        {[count, line.code].filter(Boolean).join(' · ')}
                    </BayText>
                    {Boolean(line.note) && <BayText variant="caption">“{line.note}”</BayText>}
                    {line.needsRecount && <Badge label="Recount" icon="repeat" tone="warning" />}
                </View>
                {difference ? (
                    <BayText variant="heading" tone={state}>
                        {signed(difference)}
                    </BayText>
                ) : (
                    <Icon name="checkmark" tone="correct" />
                )}
                <Icon name="chevron-forward" size={size.iconSmall} tone="muted" />
            </Touch>
        </CardSlice>
    );
});

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.lg,
        paddingVertical: space.md,
    },
    words: { flex: 1, gap: space.hair },
});
