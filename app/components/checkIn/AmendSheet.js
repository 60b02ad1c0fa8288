import { parseQuantity } from '@tallybay/rules';
import { useState } from 'react';
import { useStore } from '../../hooks/useStore.js';
import { Refusal } from '../../store/faults.js';
import { Sheet } from '../modals/index.js';
import { EntryForm } from './EntryForm.js';

const LABELS = { kg: 'Weight in kg', l: 'Volume in litres' };

/** Takes the real quantity of a scan that carried none, in place of the 1 that it added. */
export function AmendSheet({ receiptId, lastScan, onCounted, onClose }) {
    const store = useStore();
    const [{ line, result }] = useState(lastScan.read);

    async function enter(text) {
        const { quantity, error } = parseQuantity(text, line.unit);
        if (error) throw new Refusal(error);
        onCounted({ ...(await store.amendScan(receiptId, result, quantity)), lesson: result.lesson });
        onClose();
    }

    return (
        <Sheet title="How much did you scan?" subtitle={line.description} onClose={onClose}>
            <EntryForm
                label={LABELS[line.unit] ?? 'Quantity'}
                hint="It replaces the 1 that was just added."
                inputMode="decimal"
                action="Save"
                onEnter={enter}
            />
        </Sheet>
    );
}
