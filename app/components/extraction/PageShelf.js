import { Animated, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePageCount } from '../../hooks/useInvoicePages.js';
import { useIsShortScreen } from '../../hooks/useIsShortScreen.js';
import { useUploads } from '../../hooks/usePaperwork.js';
import { useSwing } from '../../hooks/useSwing.js';
import { themed } from '../../utils/themed.js';
import { growth, motion, radius, size, space } from '../../utils/tokens.js';
import { BayText, Icon, IconDisc } from '../common/index.js';
import { PageThumb, PaperTile } from '../invoicePages/index.js';

const WIDEST = { tall: 124, short: 84 };

/** Pages shrink until all of them show, though never below what a thumb can hit. */
function usePageWidth(count) {
    const widest = WIDEST[useIsShortScreen() && count ? 'short' : 'tall'];
    const room = Math.min(useWindowDimensions().width, size.column) - 2 * (space.lg + space.md);
    return Math.max(size.target, Math.min(widest, Math.floor(room / count) - space.sm));
}

function Beam({ width }) {
    const styles = useStyles();
    const drop = useSwing(0, width * Math.SQRT2 - space.xs, 2 * motion.pulse);
    return <Animated.View style={[styles.beam, { transform: [{ translateY: drop }] }]} />;
}

/** The invoice's pages side by side. While it `isReading`, a beam sweeps the page in hand. */
export function PageShelf({ receipt, isReading }) {
    const styles = useStyles();
    const count = usePageCount(receipt) ?? 0;
    const pdf = useUploads(receipt.id)?.find(({ isPhoto }) => !isPhoto);
    const pagesRead = receipt.reading.progress?.pagesRead ?? 0;
    const width = usePageWidth(count);
    if (!count && !pdf) return null;

    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={[styles.shelf, isReading && styles.lit]}
            contentContainerStyle={styles.pages}
        >
            {Array.from({ length: count }, (_, number) => (
                <PageThumb key={number} receipt={receipt} number={number} width={width}>
                    {isReading && number === pagesRead && <Beam width={width} />}
                    {isReading && number < pagesRead && (
                        <IconDisc icon="checkmark" tone="success" size={size.discSmall} solid />
                    )}
                </PageThumb>
            ))}
            {!count && (
                <PaperTile width={width}>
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
                    {isReading && <Beam width={width} />}
                </PaperTile>
            )}
        </ScrollView>
    );
}

const useStyles = themed(({ sunken, tones: { brand } }) =>
    StyleSheet.create({
        shelf: { borderRadius: radius.lg, backgroundColor: sunken },
        lit: { backgroundColor: brand.tint },
        pages: {
            flexGrow: 1,
            justifyContent: 'center',
            gap: space.xs + space.hair,
            paddingHorizontal: space.xs + space.hair,
            paddingVertical: space.md,
        },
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
