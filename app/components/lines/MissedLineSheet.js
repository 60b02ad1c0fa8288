import { useStore } from '../../hooks/useStore.js';
import { useToast } from '../modals/index.js';
import { LineFormSheet } from './LineFormSheet.js';

/** Adds a line that is on the invoice but not on the receipt. */
export function MissedLineSheet({ receiptId, onClose }) {
    const store = useStore();
    const toast = useToast();

    async function add(fields) {
        await store.addLine(receiptId, fields);
        toast('Line added');
        onClose();
    }

    return <LineFormSheet title="Add a missed line" submitLabel="Add line" onSave={add} onClose={onClose} />;
}
