import { useConfirm, useToast } from '../components/modals/index.js';
import { receiptName } from '../utils/wording.js';
import { useStore } from './useStore.js';

/** Gives a function that asks before discarding a receipt, and resolves to whether it did. */
export function useDiscard() {
    const store = useStore();
    const confirm = useConfirm();
    const toast = useToast();

    return async (receipt) => {
        const isDraft = receipt.status === 'draft';
        const agreed = await confirm({
            title: isDraft ? 'Discard this draft?' : 'Discard this receipt?',
            message: `${receiptName(receipt)} goes from every phone, with its lines and invoice pages.`,
            confirmLabel: 'Discard',
            icon: 'trash',
            danger: true,
        });
        if (!agreed) return false;
        await store.discardReceipt(receipt.id);
        toast(isDraft ? 'Draft discarded' : 'Receipt discarded');
        return true;
    };
}
