import { useNavigation } from '@react-navigation/native';
import { canTakeBackBoxLink, describeBarcode } from '@tallybay/rules';
import { useShift } from '../../contexts/ShiftContext.js';
import { useStored } from '../../hooks/useStore.js';
import { ActionButton } from '../buttons/index.js';
import { IconRow, RowGroup } from '../cards/index.js';
import { useConfirm, useToast } from '../modals/index.js';

/** The barcodes of a line's product, and the boxes scanned onto it. Each can be taken back. */
export function TaughtCodes({ receiptId, line, events }) {
    const { store, profile, isManager } = useShift();
    const navigation = useNavigation();
    const confirm = useConfirm();
    const toast = useToast();

    const boxCodes = new Set(
        events.filter(({ kind }) => kind === 'box').map(({ scannedCode }) => scannedCode),
    );
    const linksIn = ({ catalogue }) => [
        ...new Set([...boxCodes].flatMap((code) => catalogue.boxLinkFor(code) ?? [])),
    ];
    // Links change apart from the line, so they are followed too.
    useStored((current) => linksIn(current).length);

    const codes = [
        ...line.barcodes.map((barcode) => ({
            barcode,
            icon: 'barcode',
            label: 'Single item',
            canForget: true,
        })),
        ...linksIn(store).map((link) => ({
            barcode: link.boxBarcode,
            icon: 'cube',
            label: `Box of ${link.piecesPerBox}`,
            canForget: isManager || canTakeBackBoxLink(link, profile.user.id, new Date()),
        })),
    ];

    async function forget(barcode) {
        const agreed = await confirm({
            title: 'Forget this code?',
            message: `It will no longer count as ${line.description}, and your scans of it on this receipt are undone.`,
            confirmLabel: 'Forget code',
            danger: true,
        });
        if (!agreed) return;
        await store.takeBackMatch(receiptId, { lineId: line.id, barcode });
        toast('Code forgotten');
        // An extra line goes with its last scan.
        if (!store.delivery(receiptId).line(line.id)) navigation.goBack();
    }

    if (!codes.length) return null;
    return (
        <RowGroup
            title="Matched codes"
            note={!codes.every(({ canForget }) => canForget) && 'A manager can change a box link.'}
        >
            {codes.map(({ barcode, icon, label, canForget }) => (
                <IconRow
                    key={icon + barcode}
                    icon={icon}
                    label={label}
                    detail={describeBarcode(barcode)}
                    right={
                        canForget && (
                            <ActionButton
                                label="Forget"
                                aria-label={`Forget ${describeBarcode(barcode)}`}
                                kind="quiet"
                                tone="danger"
                                compact
                                onPress={() => forget(barcode)}
                            />
                        )
                    }
                />
            ))}
        </RowGroup>
    );
}
