import { describeBarcode } from '@tallybay/rules';
import { useMemo } from 'react';
import { useCatalogue, useStore, useStored } from '../../hooks/useStore.js';
import { productName, productOrigin } from '../../utils/productWords.js';
import { ActionButton } from '../buttons/index.js';
import { IconRow, RowGroup } from '../cards/index.js';
import { Sheet, useConfirm, useToast } from '../modals/index.js';

/** Everything that counts as one product: its unit barcodes, which can be removed, and its boxes. */
export function ProductSheet({ productId, onOpenLink, onClose }) {
    const store = useStore();
    const confirm = useConfirm();
    const toast = useToast();
    const product = useStored(({ catalogue }) => catalogue.product(productId));
    const allLinks = useCatalogue('boxLinks');
    const links = useMemo(
        () => allLinks?.filter((link) => link.productId === productId),
        [allLinks, productId],
    );

    async function remove(barcode) {
        const agreed = await confirm({
            title: 'Remove this barcode?',
            message: `${describeBarcode(barcode)} will no longer be known as ${product.description}. Past counts stay as they are.`,
            confirmLabel: 'Remove',
            icon: 'trash',
            danger: true,
        });
        if (agreed) await store.forgetBarcode(productId, barcode).then(() => toast('Barcode removed'));
    }

    return (
        <Sheet
            title={productName(product)}
            subtitle={productOrigin(store.catalogue, product)}
            onClose={onClose}
            footer={
                <ActionButton
                    label="Link a box"
                    icon="cube"
                    kind="secondary"
                    onPress={() => onOpenLink({ productId })}
                />
            }
        >
            <RowGroup title="Unit barcodes">
                {product?.barcodes.map((barcode) => (
                    <IconRow
                        key={barcode}
                        label={describeBarcode(barcode)}
                        right={
                            <ActionButton
                                label="Remove"
                                aria-label={`Remove ${describeBarcode(barcode)}`}
                                kind="quiet"
                                tone="danger"
                                compact
                                onPress={() => remove(barcode)}
                            />
                        }
                    />
                ))}
                {!product?.barcodes.length && (
                    <IconRow label="None yet" detail="It learns one when it is next scanned in." />
                )}
            </RowGroup>
            {links?.length > 0 && (
                <RowGroup title="Boxes">
                    {links.map((link) => (
                        <IconRow
                            key={link.id}
                            icon="cube"
                            label={`Box of ${link.piecesPerBox}`}
                            detail={link.boxBarcode}
                            onPress={() => onOpenLink(link)}
                        />
                    ))}
                </RowGroup>
            )}
        </Sheet>
    );
}
