import { formatAmount, formatQuantity } from '@tallybay/rules';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { themed } from '../../utils/themed.js';
import { radius, size, space } from '../../utils/tokens.js';
import { Touch } from '../buttons/index.js';
import { Badge, BayText, Icon, LINE_STATE_LOOK } from '../common/index.js';
import { differenceOf } from './reviewWords.js';

/** One line of a group with its difference from the invoice. The first and last round the group's card. */
export const ReviewLine = memo(function ReviewLine({ line, state, isFirst, isLast, onOpen }) {
    const styles = useStyles();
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
        <View style={[styles.slab, isFirst && styles.first, isLast && styles.last]}>
            <Touch
                label={spoken.filter(Boolean).join(', ')}
                onPress={() => onOpen(line.id)}
                style={[styles.row, !isFirst && styles.ruled]}
            >
                <View style={styles.words}>
                    <BayText variant="strong" numberOfLines={3}>
                        {line.description}
                    </BayText>
                    <BayText variant="caption" tone="muted">
                        {[count, line.code].filter(Boolean).join(' · ')}
                    </BayText>
                    {Boolean(line.note) && <BayText variant="caption">“{line.note}”</BayText>}
                    {line.needsRecount && <Badge label="Recount" icon="repeat" tone="warning" />}
                </View>
                {difference ? (
                    <BayText variant="heading" tone={state}>
                        {`${difference < 0 ? '−' : '+'}${formatQuantity(Math.abs(difference))}`}
                    </BayText>
                ) : (
                    <Icon name="checkmark" tone="correct" />
                )}
                <Icon name="chevron-forward" size={size.iconSmall} tone="muted" />
            </Touch>
        </View>
    );
});

const useStyles = themed((colors) =>
    StyleSheet.create({
        slab: {
            paddingHorizontal: space.lg,
            backgroundColor: colors.card,
            borderColor: colors.line,
            borderLeftWidth: 1,
            borderRightWidth: 1,
        },
        first: { borderTopWidth: 1, borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl },
        last: { borderBottomWidth: 1, borderBottomLeftRadius: radius.xl, borderBottomRightRadius: radius.xl },
        row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.md },
        ruled: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.line },
        words: { flex: 1, gap: space.hair },
    }),
);
