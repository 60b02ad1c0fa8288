import {
    countAfterEdit,
    LIMITS,
    lineEditProblem,
    lineEditSchema,
    newLineSchema,
    withoutBoxCode,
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
    body.line.productId ??=
        context.catalogue.matchProduct(body.line, receipt.supplierId)?.id ?? context.newId();
    return { type: 'addLine', receiptId: receipt.id, supplierId: receipt.supplierId, body };
}

/** Null if the fields change nothing. */
export function editLineChange({ catalogue }, receiptId, line, fields) {
    const changed = differingFields(line, checked(lineEditSchema, fields));
    if (!Object.keys(changed).length) return null;
    const isBoxCode = changed.barcode && catalogue.boxLinkFor(changed.barcode);
    const problem = lineEditProblem(line, changed, { isBoxCode });
    if (problem) throw new Refusal(problem);
    const { productId, code, barcode, description, unit, expectedQty, packSize, billedCases } = line;
    return {
        type: 'editLine',
        receiptId,
        targetId: line.id,
        before: { productId, code, barcode, description, unit, expectedQty, packSize, billedCases },
        body: { ...changed, sawOpen: true },
    };
}

function recountChanges(context, delivery, line, edited) {
    const count = countAfterEdit(line, edited);
    if (count === line.receivedQty) return [];
    if (!Number.isInteger(count)) {
        throw new Refusal('The pieces counted do not make whole cases. Change the count first');
    }
    checkCount(count, edited.unit);
    return scanChanges(context, delivery.receipt.id, [typedTotal(line, delivery, count)]);
}

export const lineActions = {
    /** Adds a line that the reader missed, or with `isExtra` one that expects 0. Gives its id. */
    async addLine(context, receiptId, fields) {
        const change = addLineChange(context, await context.openDelivery(receiptId), fields);
        await context.commit(change);
        return change.body.line.id;
    },

    async editLine(context, receiptId, lineId, fields) {
        const delivery = await context.openDelivery(receiptId);
        const line = context.lineOf(delivery, lineId);
        const change = editLineChange(context, receiptId, line, fields);
        if (!change) return;
        await context.commit(change, ...recountChanges(context, delivery, line, { ...line, ...change.body }));
    },

    async removeLine(context, receiptId, lineId) {
        const line = context.lineOf(await context.openDelivery(receiptId), lineId);
        if (line.receivedQty > 0) {
            throw new Refusal('Goods have been counted on this line. Set its count to 0 first');
        }
        await context.commit({ type: 'removeLine', receiptId, targetId: line.id });
    },
};
