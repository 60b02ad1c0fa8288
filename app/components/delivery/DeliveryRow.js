import { useNavigation } from '@react-navigation/native';
import { canDiscard } from '@tallybay/rules';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDiscard } from '../../hooks/useDiscard.js';
import { useSinglePress } from '../../hooks/useSinglePress.js';
import { useIsOnline } from '../../hooks/useStore.js';
import { formatRecentDay } from '../../utils/dates.js';
import { size, space } from '../../utils/tokens.js';
import { receiptName, supplierOf } from '../../utils/wording.js';
import { RoundButton } from '../buttons/index.js';
import { Card } from '../cards/index.js';
import { Badge, BayText, IconDisc } from '../common/index.js';
import { deliveryLook, deliveryMarks } from './deliveryLook.js';
import { UnitProgress, unitsText } from './UnitProgress.js';

/** The screen on which work on a receipt goes on. */
export const routeOf = ({ status }) =>
    ({ draft: 'Extraction', receiving: 'CheckIn', closed: 'Review' })[status];

/** One receipt in a list. A tap opens it where its work stands. */
export const DeliveryRow = memo(function DeliveryRow({ receipt }) {
    const navigation = useNavigation();
    const discard = useDiscard();
    const [pressDiscard] = useSinglePress(() => discard(receipt));
    const { icon, tone, chip, note } = deliveryLook(receipt, useIsOnline());
    const marks = deliveryMarks(receipt);
    const day = formatRecentDay(receipt.createdAt);
    const spoken = [
        receiptName(receipt),
        day,
        chip.label,
        note ?? unitsText(receipt.tally),
        ...marks.map(({ label }) => label),
    ];
    const besideBin = canDiscard(receipt) && styles.besideBin;

    return (
        <View>
            <Card
                label={spoken.join(', ')}
                onPress={() => navigation.navigate(routeOf(receipt), { receiptId: receipt.id })}
                style={styles.card}
            >
                <View style={styles.top}>
                    <IconDisc icon={icon} tone={tone} />
                    <View style={styles.words}>
                        <BayText variant="strong" numberOfLines={2}>
                            {supplierOf(receipt)}
                        </BayText>
                        <BayText variant="caption" tone="muted" numberOfLines={2}>
                            {[receipt.invoiceNumber, day].filter(Boolean).join(' · ')}
                        </BayText>
                    </View>
                    <Badge {...chip} />
                </View>
                {note ? (
                    <BayText variant="caption" tone={tone === 'danger' ? tone : 'muted'} style={besideBin}>
                        {note}
                    </BayText>
                ) : (
                    <UnitProgress tally={receipt.tally} tone={tone} style={besideBin} />
                )}
                {marks.length > 0 && (
                    <View style={styles.marks}>
                        {marks.map((mark) => (
                            <Badge key={mark.label} {...mark} />
                        ))}
                    </View>
                )}
            </Card>
            {besideBin && (
                <RoundButton
                    icon="trash-outline"
                    label={`Discard ${receiptName(receipt)}`}
                    onPress={pressDiscard}
                    style={styles.bin}
                />
            )}
        </View>
    );
});

const styles = StyleSheet.create({
    card: { gap: space.md },
    top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    words: { flex: 1 },
    marks: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    besideBin: { marginRight: size.target - space.sm },
    bin: { position: 'absolute', right: space.xs, bottom: space.hair },
});
