import { HandheldInput } from '../components/capture/index.js';
import { IconRow, RowGroup } from '../components/cards/index.js';
import { EmptyBay, Page, SlimHeader } from '../components/common/index.js';
import { TrialScan } from '../components/settings/index.js';
import { useTrialScans } from '../hooks/useTrialScans.js';

export function ScannerTestScreen() {
    const { scans, listeners } = useTrialScans();

    return (
        <Page header={<SlimHeader title="Test your scanner" subtitle="Nothing is counted here" />}>
            <HandheldInput {...listeners} />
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
