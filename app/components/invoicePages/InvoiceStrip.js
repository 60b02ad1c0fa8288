import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReadPage } from '../../hooks/useInvoicePages.js';
import { themed } from '../../utils/themed.js';
import { radius, size, space } from '../../utils/tokens.js';
import { Touch } from '../buttons/index.js';
import { BayText, Icon } from '../common/index.js';
import { cutStrip } from './geometry.js';
import { MarkedPage } from './MarkedPage.js';

/** The strip of the invoice that a line was read from. A tap opens the whole page. */
export function InvoiceStrip({ receipt, region }) {
    const styles = useStyles();
    const navigation = useNavigation();
    const [width, setWidth] = useState(0);
    const { data: uri, error } = useReadPage(receipt, region.page);
    const page = receipt.reading.pages?.[region.page];
    if (!page) return null;
    const cut = cutStrip(page, region, width);

    return (
        <Touch
            label={`See this line on page ${region.page + 1} of the invoice`}
            onPress={() =>
                navigation.navigate('InvoicePages', { receiptId: receipt.id, page: region.page, region })
            }
            style={styles.strip}
        >
            <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.caption}>
                <BayText variant="caption" tone="muted" style={styles.words}>
                    {error
                        ? 'The picture of this line needs a connection'
                        : `On page ${region.page + 1}${cut.lefts.length > 1 ? ', in two halves' : ' of the invoice'}`}
                </BayText>
                <Icon name="expand" size={size.iconSmall} tone="brand" />
            </View>
            {!error &&
                cut.lefts.map((left, place) => (
                    <View key={place} style={styles.paper}>
                        <View style={[styles.piece, { height: cut.height }]}>
                            {uri && (
                                <MarkedPage
                                    uri={uri}
                                    size={cut.size}
                                    style={[styles.page, { left: -left, top: -cut.top }]}
                                />
                            )}
                        </View>
                    </View>
                ))}
        </Touch>
    );
}

const useStyles = themed((colors) =>
    StyleSheet.create({
        strip: {
            justifyContent: 'center',
            gap: space.hair,
            overflow: 'hidden',
            borderWidth: size.border,
            borderColor: colors.sunken,
            borderRadius: radius.md,
            backgroundColor: colors.sunken,
        },
        caption: {
            flexDirection: 'row',
            alignItems: 'center',
            paddingHorizontal: space.md,
            paddingVertical: space.xs,
        },
        words: { flex: 1 },
        paper: { paddingVertical: space.xs, backgroundColor: colors.paper },
        piece: { overflow: 'hidden' },
        page: { position: 'absolute' },
    }),
);
