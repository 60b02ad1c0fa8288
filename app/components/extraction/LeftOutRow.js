import { formatAmount } from '@tallybay/rules';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/tokens.js';
import { ActionButton } from '../buttons/index.js';
import { CardSlice } from '../cards/index.js';
import { BayText } from '../common/index.js';
import { LEFT_OUT_AS } from './draftWords.js';

/** A row that was not taken for goods, with the one tap that makes it a line. */
export const LeftOutRow = memo(function LeftOutRow({ row, onBringBack, ...place }) {
    return (
        <CardSlice style={styles.row} {...place}>
            <View style={styles.words}>
                <BayText variant="label" numberOfLines={2}>
                    {row.description}
                </BayText>
                <BayText variant="caption" tone="muted">
                    {LEFT_OUT_AS[row.leftOut] ?? 'Not goods'} · {formatAmount(row.expectedQty, row.unit)}
                </BayText>
            </View>
            <ActionButton
                label="Bring back"
                aria-label={`Bring back ${row.description}`}
                kind="quiet"
                compact
                onPress={() => onBringBack(row)}
            />
        </CardSlice>
    );
});

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', padding: space.xs, paddingLeft: space.lg },
    words: { flex: 1, paddingVertical: space.xs },
});
