import { nationalTaxNumber } from '@tallybay/rules';
import { z } from 'zod';
import { looseText, NOT_FOUND, parseJson, UNREADABLE } from './parsing.js';
import { readSufJournal } from './sufJournal.js';

const replySchema = z.object({
    invoiceRequest: z.object({ taxId: looseText, businessName: looseText }).nullish(),
    invoiceResult: z.object({ invoiceNumber: looseText }).nullish(),
    journal: z.string().nullish(),
    isValid: z.boolean().nullish(),
});

/** The Serbian tax administration's record of a receipt. */
export function readSufReply(text) {
    const reply = parseJson(text, replySchema);
    if (!reply) return UNREADABLE;
    if (reply.isValid === false) return NOT_FOUND;
    return {
        invoiceNumber: reply.invoiceResult?.invoiceNumber,
        supplierVat: nationalTaxNumber(reply.invoiceRequest?.taxId, 'RS'),
        supplierName: reply.invoiceRequest?.businessName,
        ...readSufJournal(reply.journal ?? ''),
    };
}
