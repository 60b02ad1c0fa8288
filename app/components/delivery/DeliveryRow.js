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
import { Badge, BayText, IconDisc, ProgressBar } from '../common/index.js';
import { deliveryLook, deliveryMarks, unitsText } from './deliveryLook.js';

/** The screen on which work on a receipt goes on. */
export const routeOf = ({ status }) =>
    ({ draft: 'Extraction', receiving: 'CheckIn', closed: 'Review' })[status];

/** One receipt in a list. A tap opens it where its work stands. */
export const DeliveryRow = memo(function DeliveryRow({ receipt }) {
    const navigation = useNavigation();
    const discard = useDiscard();
    const [pressDiscard] = useSinglePress(() => discard(receipt));
    const { icon, tone, chip, note } = deliveryLook(receipt, useIsOnline());
    const { tally } = receipt;
    const marks = deliveryMarks(receipt);
    const day = formatRecentDay(receipt.createdAt);
    const spoken = [
        receiptName(receipt),
        day,
        chip.label,
        note ?? unitsText(tally),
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
                <View style={[styles.top, besideBin]}>
                    <IconDisc icon={icon} tone={tone} />
                    <View style={styles.words}>
                        <BayText variant="strong" numberOfLines={2}>
                            {supplierOf(receipt)}
                        </BayText>
                        <BayText variant="caption" tone="muted" numberOfLines={2}>
                            {[receipt.invoiceNumber, day].filter(Boolean).join(' · ')}
                        </BayText>
                    </View>
                </View>
                {!note && (
                    <ProgressBar
                        value={tally.received / tally.expected}
                        tone={tone}
                        label="Units received"
                        style={styles.bar}
                    />
                )}
                <View style={styles.standing}>
                    {[chip, ...marks].map((mark) => (
                        <Badge key={mark.label} {...mark} />
                    ))}
                    <BayText
                        variant="caption"
                        tone={tone === 'danger' ? tone : 'muted'}
                        style={!note && styles.units}
                    >
                        {note ?? unitsText(tally)}
                    </BayText>
                </View>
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
    card: { gap: space.sm + space.hair, paddingVertical: space.md + space.hair },
    top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    words: { flex: 1 },
    bar: { height: space.xs + space.hair },
    standing: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
    units: { marginLeft: 'auto' },
    besideBin: { marginRight: size.target - space.sm },
    bin: { position: 'absolute', right: space.xs, top: space.md },
});
