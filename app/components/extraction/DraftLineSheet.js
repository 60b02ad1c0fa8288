import { draftEdits } from '@tallybay/rules';
import { InvoiceStrip } from '../invoicePages/index.js';
import { LineFormSheet } from '../lines/index.js';
import { useToast } from '../modals/index.js';
import { needsCheck } from './draftWords.js';

function NewLine({ draft: { edit }, task: { besideReading }, onNext }) {
    const toast = useToast();

    async function add(fields) {
        if (await edit(draftEdits.addLine, fields, besideReading)) toast('Line added');
    }

    return (
        <LineFormSheet
            title="Add a line"
            submitLabel="Add"
            onSave={(fields) => add(fields).then(() => onNext(null))}
            onSaveAnother={add}
            onClose={() => onNext(null)}
        />
    );
}

function OpenLine({ draft: { receipt, edit }, task: { row, round = [row] }, onNext }) {
    const toast = useToast();
    const place = round.indexOf(row) + 1;
    const goOn = () => onNext(round[place] ? { row: round[place], round } : null);
    const words = needsCheck(row)
        ? { title: 'Check this line', submitLabel: round[place] ? 'Confirm and next' : 'Confirm' }
        : { title: 'Edit line' };

    async function save(fields) {
        await edit(draftEdits.correctLine, row, fields);
        goOn();
    }

    function remove() {
        edit(draftEdits.deleteLine, row);
        const undo = { label: 'Undo', onPress: () => edit(draftEdits.bringBack, row) };
        toast('Line deleted', { tone: 'neutral', icon: 'trash', action: undo });
        goOn();
    }

    return (
        <LineFormSheet
            {...words}
            subtitle={round.length > 1 && `${place} of ${round.length}`}
            line={row}
            doubts={[row.problem, ...row.doubts].filter(Boolean)}
            onSave={save}
            onDelete={remove}
            onClose={() => onNext(null)}
        >
            {row.region && <InvoiceStrip receipt={receipt} region={row.region} />}
        </LineFormSheet>
    );
}

/**
 * The sheet for a `task`: `{ row }` corrects a line, with a `round` of rows it steps through them, and
 * with no row it adds lines. `onNext` takes the following task, or null.
 */
export function DraftLineSheet(props) {
    return props.task.row ? <OpenLine {...props} /> : <NewLine {...props} />;
}
