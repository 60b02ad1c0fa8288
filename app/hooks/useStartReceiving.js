import { linesToConfirm } from '@tallybay/rules';
import { useConfirm, useToast } from '../components/modals/index.js';
import { countOf } from '../utils/wording.js';
import { useStore } from './useStore.js';

const aboutDoubts = ({ length }) => ({
    title: `${countOf(length, 'line')} not checked`,
    message:
        'A misread line shows a shortage that is not there, or hides one. You can still correct lines while you scan.',
    tone: 'warning',
    confirmLabel: 'Start anyway',
    cancelLabel: 'Check first',
});

const aboutOffer = ({ length }) => ({
    title: `Start without the ${countOf(length, 'read line')}?`,
    message: 'The invoice has been read since you began typing. Only your own lines would be expected.',
    tone: 'warning',
    confirmLabel: 'Start with mine',
});

/** Gives the action that confirms a draft. A line that stands in its way goes to `onCheck`. */
export function useStartReceiving({ receipt, details, lines, offered }, { onCheck, onStart }) {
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
        if (doubted.length && !(await confirm(aboutDoubts(doubted)))) return onCheck(doubted[0]);
        if (offered.length && !(await confirm(aboutOffer(offered)))) return undefined;
        onStart();
        return store.startReceiving(receipt.id, { ...details, lines: linesToConfirm(lines) });
    };
}
