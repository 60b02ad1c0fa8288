import { LIMITS } from '@tallybay/rules';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSinglePress } from '../../hooks/useSinglePress.js';
import { useColors } from '../../utils/themed.js';
import { radius, size, space } from '../../utils/tokens.js';
import { Card, IconRow, RowGroup } from '../cards/index.js';
import { BayText } from '../common/index.js';
import { SourceArt } from './SourceArt.js';

function SourceTile({ art, tone, label, detail, onPress, isMain }) {
    const { tint, ink } = useColors().tones[tone];
    const [press, running] = useSinglePress(onPress);
    return (
        <Card
            label={label}
            accessibilityHint={detail}
            aria-busy={running}
            onPress={press}
            style={[styles.tile, isMain ? styles.main : styles.half]}
        >
            <View style={[styles.stage, { backgroundColor: tint }]}>
                {running ? (
                    <ActivityIndicator aria-hidden size="large" color={ink} />
                ) : (
                    <SourceArt name={art} tone={tone} style={styles.art} />
                )}
            </View>
            <View style={styles.words}>
                <BayText variant={isMain ? 'subheading' : 'label'}>{label}</BayText>
                <BayText variant="caption" tone="muted">
                    {detail}
                </BayText>
            </View>
        </Card>
    );
}

/** The four ways to start a receipt. The drawings take whatever height the phone has to spare. */
export function SourceChoices({ intake }) {
    return (
        <View style={styles.choices}>
            <SourceTile
                art="photo"
                tone="brand"
                label="Take photo"
                detail={`Up to ${LIMITS.photosPerInvoice} pages, or from the gallery`}
                onPress={intake.takePhotos}
                isMain
            />
            <View style={styles.pair}>
                <SourceTile
                    art="pdf"
                    tone="extra"
                    label="Upload PDF"
                    detail={`Up to ${LIMITS.fileBytes / 2 ** 20} MB`}
                    onPress={intake.uploadPdf}
                />
                <SourceTile
                    art="qr"
                    tone="over"
                    label="Scan invoice QR"
                    detail="On an e-invoice"
                    onPress={intake.scanTaxCode}
                />
            </View>
            <RowGroup>
                <IconRow
                    icon="create"
                    tone="neutral"
                    label="Manual"
                    aria-label="Manual"
                    detail="Type the lines yourself"
                    onPress={intake.startByHand}
                />
            </RowGroup>
        </View>
    );
}

const styles = StyleSheet.create({
    choices: { flexGrow: 1, gap: space.md },
    main: { flexGrow: 5 },
    pair: { flexGrow: 2, flexDirection: 'row', gap: space.md },
    half: { flex: 1 },
    tile: { padding: space.xs + space.hair },
    stage: {
        flexGrow: 1,
        minHeight: size.button + space.md,
        justifyContent: 'center',
        borderRadius: radius.lg,
    },
    art: { position: 'absolute', left: 0, right: 0, top: '10%', bottom: '10%' },
    words: { padding: space.sm },
});
