import { formatQuantity } from '@tallybay/rules';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDelivery } from '../../hooks/useDelivery.js';
import { lookOf, references, spoken, unitName } from '../../utils/lineWords.js';
import { themed } from '../../utils/themed.js';
import { radius, size, space } from '../../utils/tokens.js';
import { ToolButton, Touch } from '../buttons/index.js';
import { BayText, Icon } from '../common/index.js';

/** One line of the Scan screen. It follows its own count, so a scan redraws no other row. */
export const CountRow = memo(function CountRow({ receiptId, lineId, onOpen, onArrived }) {
    const styles = useStyles();
    const line = useDelivery(receiptId, (delivery) => delivery.line(lineId));
    if (!line) return null;

    const { tone, label, icon } = lookOf(line);
    const isComplete = tone === 'correct';
    const ink = isComplete ? 'muted' : 'text';
    const isCountedByEye = Boolean(onArrived) && !line.barcode && !line.barcodes.length;
    const isShort = line.receivedQty < line.expectedQty;
    return (
        <View style={[styles.row, isComplete ? styles.complete : styles.open]}>
            <Touch label={spoken(line)} onPress={() => onOpen(lineId)} style={styles.main}>
                <BayText variant="strong" tone={ink} style={isCountedByEye && !isShort && styles.sameWidth}>
                    {line.description}
                </BayText>
                <View style={styles.facts}>
                    <Icon name={icon} tone={tone} size={size.iconSmall + space.hair} />
                    <BayText variant="label" tone={tone}>
                        {label}
                    </BayText>
                    <BayText variant="caption" tone="muted" numberOfLines={1} style={styles.references}>
                        {references(line) && `· ${references(line)}`}
                    </BayText>
                    <BayText variant="label" tone="muted" style={styles.count}>
                        <BayText variant="heading" tone={ink}>
                            {formatQuantity(line.receivedQty)}
                        </BayText>
                        {!line.isExtra && ` / ${formatQuantity(line.expectedQty)}`}
                        {line.unit !== 'pcs' && ` ${unitName(line.unit, line.expectedQty)}`}
                    </BayText>
                </View>
            </Touch>
            {isCountedByEye && isShort && (
                <ToolButton
                    icon="checkmark-done"
                    word="All arrived"
                    label={`All arrived: ${line.description}`}
                    onPress={() => onArrived(line)}
                    style={styles.arrived}
                />
            )}
        </View>
    );
});

const useStyles = themed((colors) =>
    StyleSheet.create({
        row: { flexDirection: 'row', marginBottom: space.sm, borderRadius: radius.lg },
        open: { backgroundColor: colors.card, boxShadow: colors.shadow },
        complete: { backgroundColor: colors.spent },
        main: {
            flex: 1,
            gap: space.hair,
            paddingTop: space.md,
            paddingBottom: space.sm,
            paddingHorizontal: space.lg,
        },
        // The name wraps as it did beside its button, so the rows below stay put.
        sameWidth: { marginRight: size.button },
        facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
        references: { flex: 1 },
        count: { marginLeft: 'auto', paddingLeft: space.sm },
        arrived: { borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
    }),
);
