import { linesToConfirm } from '@tallybay/rules';
import { useConfirm, useToast } from '../components/modals/index.js';
import { countOf } from '../utils/wording.js';
import { useStore } from './useStore.js';

/** Gives the action that confirms a draft. A line that stands in its way goes to `onCheck`. */
export function useStartReceiving({ receipt, details, lines }, { onCheck, onStart }) {
    const store = useStore();
    const confirm = useConfirm();
    const toast = useToast();

    return async function startReceiving() {
        const invalid = lines.find((line) => line.problem);
        if (invalid) {
            toast(`${invalid.description}: ${invalid.problem}`, { tone: 'danger' });
            return onCheck(invalid);
        }
        const doubted = lines.filter((line) => line.doubts.length);
        const question = {
            title: `${countOf(doubted.length, 'line')} not checked`,
            message:
                'A misread line shows a shortage that is not there, or hides one. You can still correct lines while you scan.',
            tone: 'warning',
            confirmLabel: 'Start anyway',
            cancelLabel: 'Check first',
        };
        if (doubted.length && !(await confirm(question))) return onCheck(doubted[0]);
        onStart();
        return store.startReceiving(receipt.id, { ...details, lines: linesToConfirm(lines) });
    };
}
