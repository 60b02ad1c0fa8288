import { useState } from 'react';
import { HandheldInput } from '../components/capture/index.js';
import { IconRow, RowGroup } from '../components/cards/index.js';
import { EmptyBay, Page, SlimHeader } from '../components/common/index.js';
import { judgeScan, TrialScan } from '../components/settings/index.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useFeedback } from '../hooks/useFeedback.js';

const SCANS_SHOWN = 10;

export function ScannerTestScreen() {
    const signal = useFeedback();
    const [scans, setScans] = useState([]);
    useAnnouncement(scans[0] && `${scans[0].verdict.label}. ${scans[0].text}`);

    const note = (hasEnding) => (text) => {
        const verdict = judgeScan({ text, hasEnding });
        signal(verdict.isGood ? 'counted' : 'error');
        setScans((earlier) =>
            [{ text, verdict, turn: (earlier[0]?.turn ?? 0) + 1 }, ...earlier].slice(0, SCANS_SHOWN),
        );
    };

    return (
        <Page header={<SlimHeader title="Test your scanner" subtitle="Nothing is counted here" />}>
            <HandheldInput onScan={note(true)} onUnfinished={note(false)} />
            {scans.map((scan) => (
                <TrialScan key={scan.turn} {...scan} />
            ))}
            {!scans.length && (
                <>
                    <EmptyBay
                        picture="camera"
                        title="Scan any barcode"
                        message="You will see exactly what your handheld sends."
                    />
                    <RowGroup title="If nothing appears">
                        <IconRow icon="bluetooth" label="Pair it" detail="By Bluetooth, or plug it in." />
                        <IconRow
                            icon="keypad"
                            label="Set it to keyboard mode"
                            detail="Its manual may call this HID or wedge."
                        />
                    </RowGroup>
                </>
            )}
        </Page>
    );
}
