import { canDiscard } from '@tallybay/rules';
import { conflict } from '../http/errors.js';
import { presentReceipt } from './present.js';
import { lockReceipt, refuseIfClosed, refuseIfDraft, updateReceipt } from './receiptRecords.js';

export async function closeReceipt({ books, params, body, user, fromPhoneClock }) {
    const receipt = await lockReceipt(books, params.id);
    refuseIfDraft(receipt);
    if (receipt.status === 'closed') return presentReceipt(receipt);
    const closing = {
        status: 'closed',
        closedBy: user.id,
        closedAt: fromPhoneClock(body.at),
    };
    return presentReceipt(await updateReceipt(books, receipt, closing));
}

export async function reopenReceipt({ books, params }) {
    const receipt = await lockReceipt(books, params.id);
    if (receipt.status !== 'closed') return presentReceipt(receipt);
    const reopening = {
        status: 'receiving',
        closedBy: null,
        closedAt: null,
        lateChangesSeen: receipt.lateChanges,
    };
    return presentReceipt(await updateReceipt(books, receipt, reopening));
}

/** Clears "Changed after closing" only for the changes that the manager had before them. */
export async function markLateChangesSeen({ books, params, body }) {
    const receipt = await lockReceipt(books, params.id);
    const lateChangesSeen = Math.max(
        receipt.lateChangesSeen,
        Math.min(body.lateChanges, receipt.lateChanges),
    );
    return presentReceipt(await updateReceipt(books, receipt, { lateChangesSeen }));
}

/** The row and its lines stay, so that scans still waiting on another phone can bring the receipt back. */
export async function discardReceipt({ books, params }) {
    const receipt = await lockReceipt(books, params.id, { evenDiscarded: true });
    refuseIfClosed(receipt);
    if (!canDiscard(receipt)) {
        throw conflict('receipt_counted', 'Goods are counted on this receipt, so it stays.');
    }
    for (const table of ['InvoiceFile', 'InvoicePage']) {
        await books.table(table).destroy({ receiptId: receipt.id });
    }
    await updateReceipt(books, receipt, { removed: true, sourceFileRefs: [], reading: {} });

    if (!receipt.invoiceKey) return;
    const repeats = await books
        .table('Receipt')
        .findAll({ invoiceKey: receipt.invoiceKey, duplicateOf: receipt.id });
    for (const repeat of repeats) await updateReceipt(books, repeat, { duplicateOf: null });
}
