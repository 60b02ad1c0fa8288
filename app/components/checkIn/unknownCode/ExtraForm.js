import { LIMITS } from '@tallybay/rules';
import { useState } from 'react';
import { UNIT_LABELS } from '../../../utils/lineWords.js';
import { Segments } from '../../inputs/index.js';
import { EntryForm } from '../EntryForm.js';

const UNITS = ['pcs', 'kg', 'l'].map((value) => ({ value, label: UNIT_LABELS[value] }));

/** Names an item that is not on the invoice. Left blank, it is named after its code. */
export function ExtraForm({ code, onAdd }) {
    const [unit, setUnit] = useState('pcs');
    const unnamed = `Item ${code}`.slice(0, LIMITS.descriptionLength);
    return (
        <>
            <Segments label="Counted in" options={UNITS} value={unit} onChange={setUnit} />
            <EntryForm
                label="What is it?"
                hint="You can leave this blank and name it later."
                autoFocus={false}
                action="Add extra item"
                onEnter={(name) => onAdd({ description: name.trim() || unnamed, unit })}
            />
        </>
    );
}
