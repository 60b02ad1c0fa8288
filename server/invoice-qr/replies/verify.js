import { nationalTaxNumber } from '@tallybay/rules';
import { z } from 'zod';
import { looseText, NOT_FOUND, parseJson, pointNumber, UNREADABLE } from './parsing.js';

const EMPTY_JSON = /^(null|\{\s*\}|\[\s*\])$/;

const replySchema = z.object({
    iic: looseText,
    invoiceNumber: looseText,
    invoiceType: looseText,
    seller: z.object({ name: looseText, idNum: looseText }),
    items: z
        .array(
            z.object({
                name: looseText,
                code: looseText,
                unit: looseText,
                quantity: looseText,
                priceAfterVat: looseText,
            }),
        )
        .nullish(),
});

/** An invoice from the verifying service of Montenegro or Albania. */
export function readVerifyReply(text) {
    if (EMPTY_JSON.test(text.trim())) return NOT_FOUND;
    const reply = parseJson(text, replySchema);
    if (!reply) return UNREADABLE;
    const isCreditNote = reply.invoiceType === 'CREDIT_NOTE';
    return {
        ids: { iic: reply.iic },
        invoiceNumber: reply.invoiceNumber,
        supplierVat: nationalTaxNumber(reply.seller.idNum, 'ME', 'AL'),
        supplierName: reply.seller.name,
        isCreditNote,
        rows: (reply.items ?? []).map(({ name, code, unit, quantity, priceAfterVat }) => ({
            code,
            description: name,
            quantity: pointNumber(quantity),
            unit,
            reason: quantity > 0 && priceAfterVat < 0 && !isCreditNote ? 'discount' : null,
        })),
    };
}
