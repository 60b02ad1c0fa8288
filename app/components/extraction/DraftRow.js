import { casesSum, formatAmount, formatQuantity } from '@tallybay/rules';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../utils/tokens.js';
import { Touch } from '../buttons/index.js';
import { CardSlice } from '../cards/index.js';
import { BayText, Icon } from '../common/index.js';

function Note({ icon, tone = 'muted', children }) {
    return (
        <View style={styles.note}>
            {icon && <Icon name={icon} size={size.iconSmall} tone={tone} style={styles.sign} />}
            <BayText variant="caption" tone={tone} style={styles.noteWords}>
                {children}
            </BayText>
        </View>
    );
}

/** One line of a draft: its wording, codes and expected quantity, and why it needs a look if it does. */
export const DraftRow = memo(function DraftRow({ row, onOpen, ...place }) {
    const { description, code, barcode, boxBarcode, expectedQty, unit, problem, doubts } = row;
    const amount = formatAmount(expectedQty, unit);
    const quantity = formatQuantity(expectedQty);
    const sum = casesSum(row);
    const warning = problem ?? doubts.join('\n');
    const tone = problem ? 'danger' : 'warning';

    return (
        <CardSlice tone={warning && tone} {...place}>
            <Touch
                label={[description, code, amount, sum, warning && `to check: ${warning}`]
                    .filter(Boolean)
                    .join(', ')}
                onPress={() => onOpen(row)}
                style={styles.row}
            >
                <View style={styles.columns}>
                    <BayText variant="strong" style={styles.name}>
                        {description}
                    </BayText>
                    <View style={styles.amount}>
                        <BayText variant="heading">
                            {quantity}
                            <BayText variant="caption" tone="muted">
                                {amount.slice(quantity.length)}
                            </BayText>
                        </BayText>
                        {Boolean(sum) && <Note tone="brand">{sum}</Note>}
                    </View>
                </View>
                <View style={styles.codes}>
                    {Boolean(code) && code !== barcode && <Note>{code}</Note>}
                    {Boolean(barcode) && <Note icon="barcode-outline">{barcode}</Note>}
                    {Boolean(boxBarcode) && <Note icon="cube-outline">{boxBarcode}</Note>}
                </View>
                {row.isCorrectedAsBefore && <Note icon="sparkles">Corrected as last time</Note>}
                {Boolean(warning) && (
                    <Note icon={problem ? 'alert-circle' : 'warning'} tone={tone}>
                        {warning}
                    </Note>
                )}
            </Touch>
        </CardSlice>
    );
});

const styles = StyleSheet.create({
    row: { gap: space.hair, paddingHorizontal: space.lg, paddingVertical: space.md },
    columns: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    name: { flex: 1, minWidth: 0 },
    codes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
    amount: { maxWidth: '45%', alignItems: 'flex-end' },
    note: { maxWidth: '100%', flexDirection: 'row', gap: space.xs },
    sign: { marginTop: size.rule },
    noteWords: { flexShrink: 1 },
});
