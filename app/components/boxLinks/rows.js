import { describeBarcode } from '@tallybay/rules';
import { StyleSheet, View } from 'react-native';
import { useStore } from '../../hooks/useStore.js';
import { productName, productOrigin } from '../../utils/productWords.js';
import { growth, size, space } from '../../utils/tokens.js';
import { Card } from '../cards/index.js';
import { BayText, Icon, IconDisc } from '../common/index.js';

function CatalogueRow({ icon, tone, product, barcode, onPress, children }) {
    const origin = productOrigin(useStore().catalogue, product);
    return (
        <Card onPress={onPress} style={styles.row}>
            <IconDisc icon={icon} tone={tone} />
            <View style={styles.words}>
                <BayText variant="strong" maxFontSizeMultiplier={growth.control}>
                    {productName(product)}
                </BayText>
                <BayText variant="caption" numberOfLines={2} maxFontSizeMultiplier={growth.control}>
                    {barcode}
                </BayText>
                {Boolean(origin) && (
                    <BayText
                        variant="caption"
                        tone="muted"
                        numberOfLines={1}
                        maxFontSizeMultiplier={growth.control}
                    >
                        {origin}
                    </BayText>
                )}
            </View>
            {children}
        </Card>
    );
}

/** A box's barcode, its product and the pieces in it. */
export function BoxRow({ link, onPress }) {
    const product = useStore().catalogue.product(link.productId);
    return (
        <CatalogueRow icon="cube" product={product} barcode={link.boxBarcode} onPress={onPress}>
            <View style={styles.pieces}>
                <BayText variant="heading" tone="brand">
                    {link.piecesPerBox}
                </BayText>
                <BayText variant="micro" tone="muted" maxFontSizeMultiplier={growth.bar}>
                    per box
                </BayText>
            </View>
        </CatalogueRow>
    );
}

/** A product with the first of its unit barcodes. */
export function ProductRow({ product, onPress }) {
    const [first, ...others] = product.barcodes;
    const barcode = first && describeBarcode(first) + (others.length ? ` and ${others.length} more` : '');
    return (
        <CatalogueRow
            icon="barcode"
            tone={first ? 'brand' : 'neutral'}
            product={product}
            barcode={barcode ?? 'No barcode yet'}
            onPress={onPress}
        >
            <Icon name="chevron-forward" size={size.iconSmall} tone="muted" />
        </CatalogueRow>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
    words: { flex: 1 },
    pieces: { alignItems: 'center' },
});
