import { createDraftTable, draftDetails, findRepeated, NO_EDITS, readingState } from '@tallybay/rules';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useToast } from '../components/modals/index.js';
import { useDelivery } from './useDelivery.js';
import { useFailureWords } from './useFailureWords.js';
import { useCatalogue, useIsOnline, useStore, useStored } from './useStore.js';

/** The edits, and `edit(step, ...input)`, which applies one of `draftEdits` and resolves to whether it is stored. */
function useEdits(receiptId, stored) {
    const { paperwork } = useStore();
    const toast = useToast();
    const explain = useFailureWords();
    const [edits, setEdits] = useState(stored ?? NO_EDITS);
    // A toast's Undo may come after further edits.
    const latest = useRef(edits);

    const edit = useCallback(
        async (step, ...input) => {
            latest.current = step(latest.current, ...input);
            setEdits(latest.current);
            try {
                await paperwork.saveEdits(receiptId, latest.current);
                return true;
            } catch (error) {
                toast(explain(error), { tone: 'danger' });
                return false;
            }
        },
        [paperwork, receiptId, toast, explain],
    );
    return [edits, edit];
}

function useTable(receipt, supplierId, edits) {
    const { catalogue } = useStore();
    const lines = useDelivery(receipt.id, (delivery) => delivery.outline);
    const leftOut = useDelivery(receipt.id, (delivery) => delivery.leftOut);
    // On a new phone the products may arrive after the draft, and its rows are then worked out afresh.
    const hasCatalogue = useStored((store) => store.sync.status.hasCatalogue);
    const id = receipt.reading.id ?? receipt.id;
    const isOutdated = receipt.extractionStatus === 'pending';

    const table = useMemo(
        () =>
            createDraftTable(isOutdated ? { id, lines: [], leftOut: [] } : { id, lines, leftOut }, {
                catalogue,
                supplierId,
                hasCatalogue,
            }),
        [id, isOutdated, lines, leftOut, catalogue, supplierId, hasCatalogue],
    );
    return useMemo(() => table(edits), [table, edits]);
}

/** A draft as this phone shows it: the reading, what the business has learned, and the `stored` edits on top. */
export function useDraft(receipt, stored) {
    const [edits, edit] = useEdits(receipt.id, stored);
    const suppliers = useCatalogue('suppliers');
    const details = useMemo(
        () => draftDetails(receipt, edits.details, suppliers),
        [receipt, edits.details, suppliers],
    );
    const receipts = useStored((store) => store.receipts());
    return {
        ...useTable(receipt, details.supplierId, edits),
        receipt,
        details,
        edit,
        state: readingState(receipt, useIsOnline()),
        repeatedId: useMemo(() => findRepeated(receipt, details, receipts), [receipt, details, receipts]),
    };
}
