import {
    AMOUNT_FIELDS,
    amountOf,
    hasBarcode,
    LIMITS,
    lineEditProblem,
    lineEditSchema,
    markSharedCodes,
    newLineSchema,
    packingOf,
    replacedPacking,
    withoutBoxCode,
    wordingOf,
} from '@tallybay/rules';
import { checked, Refusal } from '../faults.js';
import { checkCount, scanChanges, typedTotal } from './counting.js';

/** Those of `fields` whose value is not the record's already. */
export const differingFields = (record, fields) =>
    Object.fromEntries(
        Object.entries(fields).filter(([name, value]) => value !== undefined && value !== record[name]),
    );

export function addLineChange(context, { receipt, outline }, fields) {
    if (outline.length >= LIMITS.linesPerReceipt) {
        throw new Refusal(`A receipt holds at most ${LIMITS.linesPerReceipt} lines`);
    }
    const body = checked(newLineSchema, {
        line: withoutBoxCode({ id: context.newId(), ...fields }, (code) =>
            context.catalogue.boxLinkFor(code),
        ),
        sawOpen: true,
    });
    body.line = markSharedCodes([...outline, body.line]).at(-1);
    body.line.productId ??=
        context.catalogue.matchProduct(body.line, receipt.supplierId)?.id ?? context.newId();
    return { type: 'addLine', receiptId: receipt.id, supplierId: receipt.supplierId, body };
}

/** The whole amount goes if any of it changed, or two phones' corrections could mix into one that nobody made. */
export function changedFields(line, fields) {
    const changed = differingFields(line, checked(lineEditSchema, fields));
    if (!AMOUNT_FIELDS.some((name) => name in changed)) return changed;
    const edited = { ...line, ...changed };
    const casesArePieces = packingOf(edited) === 1 && replacedPacking(line, edited) !== undefined;
    return { ...changed, ...amountOf(edited), ...(casesArePieces && { packSize: null }) };
}

/** Null if the fields change nothing. */
export function editLineChange(receipt, line, fields) {
    const changed = changedFields(line, fields);
    if (!Object.keys(changed).length) return null;
    const { productId, code, barcode, description } = line;
    return {
        type: 'editLine',
        receiptId: receipt.id,
        supplierId: receipt.supplierId,
        targetId: line.id,
        before: { productId, code, barcode, description, ...amountOf(line) },
        body: { ...changed, sawOpen: true },
    };
}

/** A line as it will be with these fields, its count included. Refuses fields that it cannot take. */
export function lineAfterEdit({ catalogue }, { ledger }, line, fields) {
    const receivedQty = ledger.count({ ...line, ...fields });
    const isBoxCode = fields.barcode && catalogue.boxLinkFor(fields.barcode);
    const problem = lineEditProblem({ ...line, receivedQty }, fields, { isBoxCode });
    if (problem) throw new Refusal(problem);
    if (receivedQty !== line.receivedQty) checkCount(receivedQty, fields.unit);
    return { ...line, ...fields, receivedQty };
}

/** A line whose wording is corrected to that of another known product becomes that product's. */
function relinking({ catalogue }, { receipt, outline }, line, fields) {
    if (line.isExtra || wordingOf({ ...line, ...fields }) === wordingOf(line)) return null;
    // Unless the first product was made from this very line, the line's barcode came from it.
    const isBorrowed = wordingOf(catalogue.product(line.productId) ?? line) !== wordingOf(line);
    const edited = { ...line, ...(isBorrowed && { barcode: null }), ...fields, readAs: line };
    const others = outline.filter(({ id }) => id !== line.id);
    const product = catalogue.matchProduct(markSharedCodes([...others, edited]).at(-1), receipt.supplierId);
    if (!product || product.id === line.productId) return null;
    return {
        productId: product.id,
        barcode: hasBarcode(product, line.barcode) ? line.barcode : edited.barcode,
    };
}

export const lineActions = {
    /** Adds a line that the reader missed, or with `isExtra` one that expects 0. Gives its id. */
    async addLine(context, receiptId, fields) {
        const change = addLineChange(context, await context.openDelivery(receiptId), fields);
        await context.commit(change);
        return change.body.line.id;
    },

    /** `count` is what the person says has been counted, where the correction leaves that open. */
    async editLine(context, receiptId, lineId, fields, count) {
        const delivery = await context.openDelivery(receiptId);
        const line = context.lineOf(delivery, lineId);
        const change = editLineChange(delivery.receipt, line, {
            ...relinking(context, delivery, line, fields),
            ...fields,
        });
        if (!change) return;
        const edited = lineAfterEdit(context, delivery, line, change.body);
        const isRecounted = count !== undefined && count !== edited.receivedQty;
        if (isRecounted) checkCount(count, edited.unit);
        const recount = isRecounted ? [typedTotal(edited, delivery, count)] : [];
        await context.commit(change, ...scanChanges(context, receiptId, recount));
    },

    async removeLine(context, receiptId, lineId) {
        const line = context.lineOf(await context.openDelivery(receiptId), lineId);
        if (line.receivedQty > 0) {
            throw new Refusal('Goods have been counted on this line. Set its count to 0 first');
        }
        await context.commit({ type: 'removeLine', receiptId, targetId: line.id });
    },
};
