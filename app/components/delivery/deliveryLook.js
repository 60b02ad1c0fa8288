import { countDiscrepancies, formatQuantity, LINE_STATES } from '@tallybay/rules';
import { LINE_STATE_LOOK } from '../common/index.js';

const DRAFT_NOTES = {
    pending: { icon: 'hourglass', tone: 'brand', note: 'Reading the invoice…' },
    waiting: { icon: 'cloud-offline', tone: 'neutral', note: 'Will process when online' },
    done: { icon: 'document-text', tone: 'brand', note: 'Check the lines, then start' },
    failed: { icon: 'alert-circle', tone: 'danger', note: 'Could not read invoice' },
    skipped: { icon: 'create', tone: 'neutral', note: 'Add the lines to start receiving' },
};

function draftStage({ extractionStatus, reading }, isOnline) {
    if (extractionStatus === 'pending') return isOnline ? 'pending' : 'waiting';
    // Most tax codes hold no lines, and that is no failure.
    return extractionStatus === 'failed' && reading.isLookup ? 'skipped' : extractionStatus;
}

/** A receipt's icon and tone, its status `chip`, and for a draft a `note` on what happens next. */
export function deliveryLook(receipt, isOnline) {
    if (receipt.status === 'draft') {
        return { ...DRAFT_NOTES[draftStage(receipt, isOnline)], chip: { label: 'Draft' } };
    }
    if (receipt.status === 'receiving') {
        return { icon: 'barcode', tone: 'brand', chip: { label: 'Receiving', tone: 'brand' } };
    }
    const look = countDiscrepancies(receipt.tally)
        ? { icon: 'warning', tone: 'warning' }
        : { icon: 'checkmark-done', tone: 'success' };
    return { ...look, chip: { label: 'Closed' } };
}

/** "24 / 36 units". It says so when kilograms or litres are among them. */
export const unitsText = ({ received, expected, measured }) =>
    `${formatQuantity(received)} / ${formatQuantity(expected)} ${measured ? 'mixed units' : 'units'}`;

/** Badges for what is wrong. While goods are still being scanned, a short line is only not done yet. */
export function deliveryMarks({ status, tally, changedAfterClosing }) {
    const states = { draft: [], receiving: ['over', 'extra'], closed: LINE_STATES.slice(0, -1) }[status];
    const marks = states
        .filter((state) => tally[state])
        .map((state) => ({
            label: `${tally[state]} ${state}`,
            icon: LINE_STATE_LOOK[state].icon,
            tone: state,
        }));
    return changedAfterClosing
        ? [...marks, { label: 'Changed after closing', icon: 'time', tone: 'warning' }]
        : marks;
}
