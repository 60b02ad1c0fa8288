import { useNavigation } from '@react-navigation/native';
import { ActionButton } from '../components/buttons/index.js';
import { HandheldInput } from '../components/capture/index.js';
import { EmptyBay, Notice, Page, SlimHeader } from '../components/common/index.js';
import { DeliveryGate } from '../components/delivery/index.js';
import {
    CountCard,
    CountHistory,
    LineCorrections,
    LineNote,
    TaughtCodes,
} from '../components/lineCount/index.js';
import { useDelivery } from '../hooks/useDelivery.js';
import { useLineCount } from '../hooks/useLineCount.js';
import { receiptName } from '../utils/wording.js';

/** Line edit: one line's count, note and history. On a closed receipt it can only be read. */
export function LineCountScreen({ route: { params }, navigation }) {
    const { receiptId, lineId } = params;
    const line = useDelivery(receiptId, (delivery) => delivery.line(lineId));
    return (
        <DeliveryGate receiptId={receiptId} title="Line">
            {line ? (
                <LineCount key={lineId} receiptId={receiptId} line={line} />
            ) : (
                <Page header={<SlimHeader title="Line" />}>
                    <EmptyBay
                        picture="search"
                        title="This line was removed"
                        action={{ label: 'Back to the receipt', onPress: () => navigation.goBack() }}
                    />
                </Page>
            )}
        </DeliveryGate>
    );
}

function LineCount({ receiptId, line }) {
    const navigation = useNavigation();
    const name = useDelivery(receiptId, ({ receipt }) => receipt && receiptName(receipt));
    const isOpen = useDelivery(receiptId, ({ receipt }) => receipt?.status === 'receiving');
    const counting = useLineCount(receiptId, line);
    const finish = async () => (await counting.saveTyped()) && navigation.goBack();

    return (
        <>
            <Page
                header={<SlimHeader title={isOpen ? 'Edit line' : 'Line'} subtitle={name} />}
                footer={isOpen && <ActionButton label="Done" icon="checkmark" onPress={finish} />}
            >
                {!isOpen && (
                    <Notice
                        tone="neutral"
                        icon="lock-closed"
                        message="This receipt is closed. A manager can reopen it."
                    />
                )}
                <CountCard line={line} counting={isOpen ? counting : null} />
                <LineNote line={line} draft={isOpen ? counting.note : null} />
                <CountHistory events={counting.history} unit={line.unit} />
                {isOpen && (
                    <>
                        <TaughtCodes receiptId={receiptId} line={line} events={counting.history} />
                        <LineCorrections receiptId={receiptId} line={line} />
                    </>
                )}
            </Page>
            {isOpen && <HandheldInput onScan={counting.refuseScan} />}
        </>
    );
}
