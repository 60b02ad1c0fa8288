import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { HandheldInput, Viewfinder } from '../components/capture/index.js';
import {
    AmendSheet,
    CheckInActions,
    CheckInHeader,
    CountList,
    CountProgress,
    LineSearchBar,
    ScanStrip,
    TypedBarcodeSheet,
    UnknownCodeSheet,
} from '../components/checkIn/index.js';
import { Page } from '../components/common/index.js';
import { DeliveryGate } from '../components/delivery/index.js';
import { MissedLineSheet } from '../components/lines/index.js';
import { useCheckIn } from '../hooks/useCheckIn.js';
import { useDelivery } from '../hooks/useDelivery.js';
import { usePreference } from '../hooks/usePreference.js';
import { useScreenAwake } from '../hooks/useScreenAwake.js';

const CAMERA_SHARE = 0.24;
const UNFINISHED = 'That code did not end with Enter. Set your scanner to send it after each code.';

/** The Scan screen: goods are counted in with the camera or a handheld. */
export function CheckInScreen({ route: { params } }) {
    return (
        <DeliveryGate receiptId={params.receiptId} title="Scan">
            <CheckIn key={params.receiptId} receiptId={params.receiptId} />
        </DeliveryGate>
    );
}

function CheckIn({ receiptId }) {
    const checkIn = useCheckIn(receiptId);
    const isClosed = useDelivery(receiptId, ({ receipt }) => receipt?.status === 'closed');
    const [cameraFolded] = usePreference('cameraFolded');
    const [search, setSearch] = useState(null);
    const [sheet, setSheet] = useState(null);
    const { height } = useWindowDimensions();
    const addLine = useCallback(() => setSheet('line'), []);
    const inSheet = { receiptId, onCounted: checkIn.confirm, onClose: () => setSheet(null) };
    useScreenAwake();

    return (
        <Page
            scroll={false}
            header={<CheckInHeader receiptId={receiptId} />}
            footer={
                search === null && (
                    <CheckInActions receiptId={receiptId} onSearch={setSearch} onSheet={setSheet} />
                )
            }
        >
            <Viewfinder
                folded={cameraFolded || isClosed || search !== null}
                paused={checkIn.covered}
                isTrusted={checkIn.isKnown}
                onScan={checkIn.scan}
                style={{ minHeight: height * CAMERA_SHARE }}
            />
            <ScanStrip
                lastScan={checkIn.lastScan}
                isClosed={isClosed}
                onUndo={checkIn.undo}
                onAmend={() => setSheet('amend')}
            />
            {search === null ? (
                <CountProgress receiptId={receiptId} />
            ) : (
                <LineSearchBar search={search} onSearch={setSearch} onClose={() => setSearch(null)} />
            )}
            <CountList
                receiptId={receiptId}
                search={search ?? ''}
                onArrived={isClosed ? null : checkIn.markArrived}
                onAddLine={isClosed ? null : addLine}
            />
            <HandheldInput onScan={checkIn.scan} onUnfinished={() => checkIn.refuse(UNFINISHED)} />

            {sheet === 'barcode' && (
                <TypedBarcodeSheet {...inSheet} isKnown={checkIn.isKnown} onEnter={checkIn.enter} />
            )}
            {sheet === 'amend' && <AmendSheet {...inSheet} lastScan={checkIn.lastScan} />}
            {sheet === 'line' && <MissedLineSheet {...inSheet} />}
            {checkIn.question && (
                <UnknownCodeSheet {...inSheet} question={checkIn.question} onClose={checkIn.dropQuestion} />
            )}
        </Page>
    );
}
