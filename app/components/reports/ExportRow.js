import { useReceiptPapers } from '../../hooks/useReceiptPapers.js';
import { useSinglePress } from '../../hooks/useSinglePress.js';
import { IconRow } from '../cards/index.js';

/** A row for a `RowGroup` that runs `onExport` and says so while the file is made. */
export function ExportRow({ detail, onExport }) {
    const [press, isRunning] = useSinglePress(onExport);
    return (
        <IconRow
            icon="download"
            label="Export as CSV"
            detail={isRunning ? 'Making the file…' : detail}
            aria-busy={isRunning}
            onPress={press}
        />
    );
}

/** The row that exports one receipt. */
export function ReceiptExportRow({ receipt }) {
    return <ExportRow detail="Every line, for a spreadsheet" onExport={useReceiptPapers(receipt).shareCsv} />;
}
