import { useNavigation } from '@react-navigation/native';
import { countsAfterEdit, formatAmount, formatQuantity } from '@tallybay/rules';
import { useState } from 'react';
import { useSinglePress } from '../../hooks/useSinglePress.js';
import { useStore } from '../../hooks/useStore.js';
import { changedFields } from '../../store/actions/lines.js';
import { IconRow, RowGroup } from '../cards/index.js';
import { LineFormSheet, MissedLineSheet } from '../lines/index.js';
import { useConfirm, useToast } from '../modals/index.js';

function CorrectionSheet({ receiptId, line, onClose }) {
    const store = useStore();
    const navigation = useNavigation();
    const confirm = useConfirm();
    const toast = useToast();
    // Only what was typed is saved, since a colleague may change the rest while the form is open.
    const [opened] = useState(line);

    async function countOnceEdited(edited) {
        const [converted, unchanged] = countsAfterEdit(line, edited);
        if (unchanged === undefined) return converted;
        const isConverted = await confirm({
            title: 'Does the count change too?',
            message: `It stands at ${formatQuantity(unchanged)}. Keep that if single pieces were counted, and change it if they were counted by the case.`,
            confirmLabel: `Change to ${formatAmount(converted, edited.unit)}`,
            cancelLabel: `Keep ${formatAmount(unchanged, edited.unit)}`,
        });
        return isConverted ? converted : unchanged;
    }

    async function save(typed) {
        const fields = changedFields(opened, typed);
        await store.editLine(receiptId, line.id, fields, await countOnceEdited({ ...line, ...fields }));
        onClose();
    }

    const [remove] = useSinglePress(async () => {
        const question = {
            title: 'Delete this line?',
            message: line.description,
            confirmLabel: 'Delete',
            danger: true,
        };
        if (!(await confirm(question))) return;
        await store.removeLine(receiptId, line.id);
        navigation.goBack();
        toast('Line deleted');
    });

    return (
        <LineFormSheet
            title="Correct this line"
            line={opened}
            onSave={save}
            onDelete={line.receivedQty === 0 ? remove : undefined}
            onClose={onClose}
        />
    );
}

/** Puts right a line that the reader got wrong, or adds one that it missed. */
export function LineCorrections({ receiptId, line }) {
    const [sheet, setSheet] = useState(null);
    const close = () => setSheet(null);

    return (
        <>
            <RowGroup title="Not as on the invoice?">
                <IconRow icon="create" label="Correct this line" onPress={() => setSheet('correct')} />
                <IconRow icon="add" label="Add a missed line" onPress={() => setSheet('add')} />
            </RowGroup>
            {sheet === 'correct' && <CorrectionSheet receiptId={receiptId} line={line} onClose={close} />}
            {sheet === 'add' && <MissedLineSheet receiptId={receiptId} onClose={close} />}
        </>
    );
}
