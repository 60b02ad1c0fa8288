import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { usePageCount } from '../../hooks/useInvoicePages.js';
import { useUploads } from '../../hooks/usePaperwork.js';
import { useSwing } from '../../hooks/useSwing.js';
import { themed } from '../../utils/themed.js';
import { growth, motion, radius, size, space } from '../../utils/tokens.js';
import { BayText, Icon, IconDisc } from '../common/index.js';
import { PageThumb, PaperTile } from '../invoicePages/index.js';

const WIDTH = 124;
const SWEEP = WIDTH * Math.SQRT2 - space.xs;

function Beam() {
    const styles = useStyles();
    const drop = useSwing(0, SWEEP, 2 * motion.pulse);
    return <Animated.View style={[styles.beam, { transform: [{ translateY: drop }] }]} />;
}

/** The invoice's pages side by side. While it `isReading`, a beam sweeps the page in hand. */
export function PageShelf({ receipt, isReading }) {
    const styles = useStyles();
    const count = usePageCount(receipt) ?? 0;
    const pdf = useUploads(receipt.id)?.find(({ isPhoto }) => !isPhoto);
    const pagesRead = receipt.reading.progress?.pagesRead ?? 0;
    if (!count && !pdf) return null;

    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={[styles.shelf, isReading && styles.lit]}
            contentContainerStyle={styles.pages}
        >
            {Array.from({ length: count }, (_, number) => (
                <PageThumb key={number} receipt={receipt} number={number} width={WIDTH}>
                    {isReading && number === pagesRead && <Beam />}
                    {isReading && number < pagesRead && <IconDisc icon="checkmark" tone="success" solid />}
                </PageThumb>
            ))}
            {!count && (
                <PaperTile width={WIDTH}>
                    <View style={styles.file}>
                        <Icon name="document-text" size={size.disc} tone="extra" />
                        <BayText
                            variant="micro"
                            tone="muted"
                            centred
                            numberOfLines={3}
                            maxFontSizeMultiplier={growth.tight}
                            style={styles.name}
                        >
                            {pdf.ref.name}
                        </BayText>
                    </View>
                    {isReading && <Beam />}
                </PaperTile>
            )}
        </ScrollView>
    );
}

const useStyles = themed(({ sunken, tones: { brand } }) =>
    StyleSheet.create({
        shelf: { borderRadius: radius.lg, backgroundColor: sunken },
        lit: { backgroundColor: brand.tint },
        pages: { flexGrow: 1, justifyContent: 'center', gap: space.md, padding: space.lg },
        file: { alignSelf: 'stretch', alignItems: 'center', gap: space.sm, padding: space.sm },
        name: { maxWidth: '100%' },
        beam: {
            position: 'absolute',
            top: 0,
            left: 0,
            right: 0,
            height: space.hair,
            backgroundColor: brand.solid,
            boxShadow: `0 0 12px 3px ${brand.solid}`,
        },
    }),
);
