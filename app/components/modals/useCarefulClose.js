import { useConfirm } from './Questions.js';

const QUESTION = {
    title: 'Discard what you typed?',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    danger: true,
};

/** Wraps a form's `onClose`, so that typed text is not lost without a question. */
export function useCarefulClose(isDirty, onClose) {
    const confirm = useConfirm();
    return async () => {
        if (!isDirty || (await confirm(QUESTION))) onClose();
    };
}
