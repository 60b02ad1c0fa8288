import { barcodeLookupKey, scannedBarcode } from '@tallybay/rules';
import { StyleSheet } from 'react-native';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useStore } from '../../hooks/useStore.js';
import { radius, size } from '../../utils/tokens.js';
import { ActionButton } from '../buttons/index.js';
import { HandheldInput, Viewfinder } from '../capture/index.js';
import { Sheet, useToast } from '../modals/index.js';
import { BoxLinkSheet } from './BoxLinkSheet.js';
import { ProductSheet } from './ProductSheet.js';

/**
 * Shows the sheet that is `open`: `{ isAiming }`, `{ link }`, `{ productId }` or null. A scan by camera or
 * handheld opens its link or its product, or starts a new link.
 */
export function BoxLinkSheets({ open, setOpen }) {
    const { catalogue } = useStore();
    const signal = useFeedback();
    const toast = useToast();
    const close = () => setOpen(null);
    const openLink = (link) => setOpen({ link });

    function refuse(message) {
        signal('error');
        toast(message, { tone: 'warning' });
    }

    function follow(scan) {
        const boxBarcode = scannedBarcode(scan);
        if (open?.link) return refuse('Finish with this box first.');
        if (!boxBarcode) return refuse('That scan could not be read. Try again.');
        const link = catalogue.boxLinkFor(boxBarcode);
        const [single] = catalogue.productsAt(barcodeLookupKey(boxBarcode));
        if (link) toast('This box is linked already', { tone: 'neutral' });
        else if (single) toast('That is the barcode of a single item', { tone: 'neutral' });
        return setOpen(single && !link ? { productId: single.id } : { link: link ?? { boxBarcode } });
    }

    return (
        <>
            <HandheldInput onScan={follow} />
            <Sheet
                visible={Boolean(open?.isAiming)}
                title="Scan the box"
                subtitle="With the camera or a handheld scanner"
                onClose={close}
                footer={
                    <ActionButton
                        label="Type it instead"
                        icon="keypad"
                        kind="secondary"
                        onPress={() => openLink({})}
                    />
                }
            >
                <Viewfinder
                    hint="Point at the box’s barcode"
                    isTrusted={() => false}
                    onScan={follow}
                    style={styles.camera}
                />
            </Sheet>
            {open?.link && <BoxLinkSheet link={open.link} onClose={close} />}
            {open?.productId && (
                <ProductSheet productId={open.productId} onOpenLink={openLink} onClose={close} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    camera: { width: '100%', maxHeight: size.dialog, aspectRatio: 1.2, borderRadius: radius.xl },
});
