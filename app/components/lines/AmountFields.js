import { casesSum, readAmount, UNITS } from '@tallybay/rules';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { UNIT_LABELS } from '../../utils/lineWords.js';
import { growth, space } from '../../utils/tokens.js';
import { Badge } from '../common/index.js';
import { Segments } from '../inputs/index.js';
import { GuardedField } from './GuardedField.js';

/** A line's quantity, its unit and, for cases, the pieces in each. An extra line has only the unit. */
export function AmountFields({ control, isExtra, quantityRef, onSubmit }) {
    const { field: unit } = useController({ control, name: 'unit', rules: { deps: 'quantity' } });
    const [quantity, packSize] = useWatch({ control, name: ['quantity', 'packSize'] });
    const [units] = useState(() => [...new Set([...UNITS, unit.value])]);
    const isLargeText = useWindowDimensions().fontScale > growth.tight;
    const half = !isLargeText && styles.half;
    const { fields } = readAmount({ quantity, unit: unit.value, packSize });
    const sum = fields && casesSum(fields);

    return (
        <View style={styles.amount}>
            {!isExtra && (
                <View style={isLargeText ? styles.amount : styles.row}>
                    <GuardedField
                        ref={quantityRef}
                        control={control}
                        name="quantity"
                        label="Quantity"
                        inputMode="decimal"
                        selectTextOnFocus
                        onSubmit={onSubmit}
                        style={half}
                    />
                    {unit.value === 'case' && (
                        <GuardedField
                            control={control}
                            name="packSize"
                            label="Pieces per case"
                            placeholder="If known"
                            inputMode="numeric"
                            selectTextOnFocus
                            onSubmit={onSubmit}
                            style={half}
                        />
                    )}
                </View>
            )}
            <Segments
                label="Unit"
                options={units.map((value) => ({
                    value,
                    label: UNITS.includes(value) ? UNIT_LABELS[value] : value,
                }))}
                value={unit.value}
                onChange={unit.onChange}
            />
            {Boolean(sum) && <Badge tone="brand" icon="cube" label={`${sum} pieces to count`} />}
        </View>
    );
}

const styles = StyleSheet.create({
    amount: { gap: space.sm },
    row: { flexDirection: 'row', gap: space.md },
    half: { flex: 1 },
});
