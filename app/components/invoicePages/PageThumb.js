import { useNavigation } from '@react-navigation/native';
import { Image, StyleSheet, View } from 'react-native';
import { usePagePicture } from '../../hooks/useInvoicePages.js';
import { themed } from '../../utils/themed.js';
import { radius, size } from '../../utils/tokens.js';
import { Touch } from '../buttons/index.js';
import { Icon } from '../common/index.js';

/** A small sheet of paper, `width` wide. */
export function PaperTile({ width, children }) {
    const styles = useStyles();
    return <View style={[styles.paper, { width, height: width * Math.SQRT2 }]}>{children}</View>;
}

/** A small picture of one page of a receipt's invoice, which opens it. Children lie over it. */
export function PageThumb({ receipt, number, width, label = `Open page ${number + 1}`, children }) {
    const navigation = useNavigation();
    const { uri } = usePagePicture(receipt, number);
    return (
        <Touch
            label={label}
            onPress={() => navigation.navigate('InvoicePages', { receiptId: receipt.id, page: number })}
        >
            <PaperTile width={width}>
                {uri ? (
                    <Image source={{ uri }} style={StyleSheet.absoluteFill} />
                ) : (
                    <Icon name="document-text-outline" tone="muted" />
                )}
                {children}
            </PaperTile>
        </Touch>
    );
}

const useStyles = themed((colors) =>
    StyleSheet.create({
        paper: {
            alignItems: 'center',
            justifyContent: 'center',
            overflow: 'hidden',
            borderWidth: size.rule,
            borderColor: colors.outline,
            borderRadius: radius.sm,
            backgroundColor: colors.card,
        },
    }),
);
