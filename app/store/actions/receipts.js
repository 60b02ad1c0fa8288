import { canDiscard, receiptEditSchema } from '@tallybay/rules';
import { checked, Refusal } from '../faults.js';
import { supplierIdFor } from './drafts.js';
import { differingFields } from './lines.js';

function act({ commit, newId }, type, receiptId) {
    const id = newId();
    return commit({ id, type, receiptId, body: { id, at: new Date().toISOString() } });
}

export const receiptActions = {
    /** Corrects the supplier, number or date of a receipt that is being received. */
    async editReceipt(context, receiptId, fields) {
        const { receipt } = await context.openDelivery(receiptId);
        const body = differingFields(receipt, checked(receiptEditSchema, fields));
        if ('supplierName' in body) body.supplierId = supplierIdFor(context, body);
        if (Object.keys(body).length) await context.commit({ type: 'editReceipt', receiptId, body });
    },

    async discardReceipt(context, receiptId) {
        const { receipt } = await context.loadDelivery(receiptId);
        if (!receipt) return;
        if (!canDiscard(receipt)) throw new Refusal('Goods are counted on this receipt, so it stays');
        await context.commit({ type: 'discardReceipt', receiptId });
    },

    async closeReceipt(context, receiptId) {
        await context.openDelivery(receiptId);
        await act(context, 'close', receiptId);
    },

    reopenReceipt: (context, receiptId) => act(context, 'reopen', receiptId),

    /** Clears "Changed after closing". */
    markSeen: ({ commit, receipt }, receiptId) =>
        commit({ type: 'markSeen', receiptId, body: { lateChanges: receipt(receiptId).lateChanges } }),

    /** Queues a report behind this phone's scans, and gives its id. */
    async sendReport({ commit, newId }, receiptId, fields) {
        const id = newId();
        await commit({ type: 'sendReport', receiptId, body: { ...fields, id } });
        return id;
    },

    retryReport: ({ commit }, receiptId, targetId) => commit({ type: 'retryReport', receiptId, targetId }),
};
