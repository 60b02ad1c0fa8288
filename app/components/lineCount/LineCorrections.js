import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSinglePress } from '../../hooks/useSinglePress.js';
import { useStore } from '../../hooks/useStore.js';
import { differingFields } from '../../store/actions/lines.js';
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
            onSave={(fields) =>
                store.editLine(receiptId, line.id, differingFields(opened, fields)).then(onClose)
            }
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
