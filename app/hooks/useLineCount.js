import { parseQuantity } from '@tallybay/rules';
import { AccessibilityInfo } from 'react-native';
import { useToast } from '../components/modals/index.js';
import { useShift } from '../contexts/ShiftContext.js';
import { isUndoable } from '../store/actions/counting.js';
import { Refusal } from '../store/faults.js';
import { spoken } from '../utils/lineWords.js';
import { useDelivery } from './useDelivery.js';
import { useFailureWords } from './useFailureWords.js';
import { useFeedback } from './useFeedback.js';
import { useTypedDraft } from './useTypedDraft.js';

/** All that Line edit can do to a line's count and note. */
export function useLineCount(receiptId, line) {
    const { store, profile } = useShift();
    const signal = useFeedback();
    const toast = useToast();
    const explain = useFailureWords();
    const history = useDelivery(receiptId, ({ ledger }) => ledger.history(line.id));

    const quantity = useTypedDraft(String(line.receivedQty), async (text) => {
        const typed = parseQuantity(text, line.unit);
        if (typed.error) throw new Refusal(typed.error);
        if (typed.quantity !== line.receivedQty) await store.setCount(receiptId, line.id, typed.quantity);
    });
    const note = useTypedDraft(line.note ?? '', (text) => store.editLine(receiptId, line.id, { note: text }));

    function refuse(message) {
        signal('error');
        toast(message, { tone: 'danger' });
    }

    const fail = (error) => refuse(explain(error));
    const announce = () =>
        AccessibilityInfo.announceForAccessibility(spoken(store.delivery(receiptId).line(line.id)));

    function setCount(count) {
        quantity.discard();
        return store.setCount(receiptId, line.id, count).then(announce, fail);
    }

    /** A button acts on the typed count, if that is valid. */
    async function afterTyping(act) {
        if (!(await quantity.save())) quantity.discard();
        await act().then(announce, fail);
    }

    return {
        quantity,
        note,
        history,
        setCount,
        canUndo: history.some((event) => isUndoable(event, profile.user.id)),
        step: (change) => afterTyping(() => store.adjustCount(receiptId, line.id, change)),
        undo: () => afterTyping(() => store.undoLast(receiptId, line.id)),
        saveTyped: async () => (await Promise.all([quantity.save(), note.save()])).every(Boolean),
        refuseScan: () => refuse('That barcode was not counted. Tap Done, then scan it again.'),
    };
}
