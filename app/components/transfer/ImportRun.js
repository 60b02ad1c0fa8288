import { EmptyBay, Notice, ProgressBar } from '../common/index.js';
import { changesIn } from './PreviewSummary.js';

/** How a confirmed import stands. */
export function ImportRun({ run: { status, progress, error }, counts }) {
    if (status === 'done') {
        return (
            <EmptyBay
                title="Your list is in"
                message={`Every phone in your team gets ${changesIn(counts)}.`}
            />
        );
    }
    if (status === 'failed') {
        return (
            <EmptyBay
                picture="trouble"
                title="The import stopped"
                message="What went in is kept. Choose the same file again to import the rest."
            />
        );
    }
    return (
        <EmptyBay
            picture="invoice"
            title="Importing your list…"
            message="It carries on if you leave this screen."
        >
            <ProgressBar value={progress} label="Imported so far" />
            {error && <Notice tone="warning" message={error.message} />}
        </EmptyBay>
    );
}
