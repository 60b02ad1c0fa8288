import { dayFirstDate, nationalTaxNumber } from '@tallybay/rules';
import { z } from 'zod';
import { looseText, NOT_FOUND, parseJson, pointNumber, UNREADABLE } from './parsing.js';

const SOLD = 'K';
// Every other type takes money off: a discount, a voucher or an advance.
const REASONS = new Map([
    ['VO', 'deposit'],
    ['V', 'return'],
    ['O', 'return'],
]);

const receiptSchema = z.object({
    receiptId: looseText,
    okp: looseText,
    receiptNumber: looseText,
    issueDate: looseText,
    icDph: looseText,
    dic: looseText,
    organization: z.object({ name: looseText }).nullish(),
    items: z.array(z.object({ name: looseText, quantity: looseText, itemType: z.string() })).nullish(),
});
const replySchema = z.object({ returnValue: z.number(), receipt: receiptSchema.nullish() });

/** A receipt from Slovakia's eKasa, which gives neither codes nor units. */
export function readEkasaReply(text) {
    const reply = parseJson(text, replySchema);
    if (!reply) return UNREADABLE;
    const { returnValue, receipt } = reply;
    if (returnValue !== 0) return { failure: 'refused' };
    if (!receipt) return NOT_FOUND;
    return {
        ids: { receiptId: receipt.receiptId, okp: receipt.okp },
        invoiceNumber: receipt.receiptNumber,
        supplierVat: nationalTaxNumber(receipt.icDph || receipt.dic, 'SK'),
        supplierName: receipt.organization?.name,
        invoiceDate: dayFirstDate(receipt.issueDate),
        rows: (receipt.items ?? []).map(({ name, quantity, itemType }) => ({
            description: name,
            quantity: pointNumber(quantity),
            reason: itemType === SOLD ? null : (REASONS.get(itemType) ?? 'discount'),
        })),
    };
}
