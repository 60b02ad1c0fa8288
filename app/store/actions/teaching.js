import {
    barcodeField,
    indexBoxLinks,
    indexLines,
    inPieces,
    matchScan,
    scannedBarcode,
} from '@tallybay/rules';
import { checked } from '../faults.js';
import { linkBoxChange } from './catalogue.js';
import { isUndoable, recordMatch, reversalOf, scanChanges } from './counting.js';
import { addLineChange, editLineChange } from './lines.js';

const matchAgainst = (text, lines, boxLinks) =>
    matchScan(text, {
        lineIndex: indexLines(lines),
        boxIndex: indexBoxLinks(boxLinks),
        receivedOf: (line) => line.receivedQty,
    });

/** Lines that answer to nothing but one barcode, or to none. */
const knownOnlyAs = (lines, barcode) =>
    lines.map((line) => ({ ...line, code: '', barcode: null, barcodes: barcode ? [barcode] : [] }));

function chosenLine(context, delivery, { lineId, extra }) {
    if (lineId) return { line: context.lineOf(delivery, lineId), changes: [] };
    const change = addLineChange(context, delivery, { ...extra, expectedQty: 0, isExtra: true });
    const twin = delivery.lines.find((line) => line.isExtra && line.productId === change.body.line.productId);
    return twin
        ? { line: twin, changes: [] }
        : { line: { ...change.body.line, receivedQty: 0 }, changes: [change] };
}

export const teachingActions = {
    /**
     * Resolves an unknown scan and counts it, in one write. The line is `lineId`, or a new `extra`
     * `{ description, unit, code, productId }`. With `piecesPerBox` the code becomes a box link, and
     * `countPieces` turns a line of cases into one of pieces; otherwise it becomes a unit barcode.
     * `barcode` is what to remember, if not the scanned code. Gives what `scan` gives, and the `lesson`
     * for `takeBackMatch`.
     */
    async teach(
        context,
        receiptId,
        text,
        { barcode = scannedBarcode(text), piecesPerBox, countPieces, ...target },
    ) {
        const delivery = await context.openDelivery(receiptId);
        const { line: chosen, changes } = chosenLine(context, delivery, target);
        const lesson = { lineId: chosen.id, barcode: checked(barcodeField, barcode ?? '') };
        const { productId } = chosen;

        const pieces = countPieces && inPieces(chosen, piecesPerBox);
        const line = { ...chosen, ...pieces };
        if (pieces) {
            const { unit, expectedQty, billedCases, packSize, receivedQty } = chosen;
            lesson.lineBefore = { unit, expectedQty, billedCases, packSize };
            changes.push(editLineChange(context, receiptId, chosen, pieces));
            if (receivedQty) {
                line.receivedQty = receivedQty * piecesPerBox;
                lesson.recountId = context.newId();
                const recount = {
                    id: lesson.recountId,
                    lineId: line.id,
                    kind: 'manual',
                    qtyAdded: line.receivedQty - receivedQty,
                };
                changes.push(...scanChanges(context, receiptId, [recount]));
            }
        }

        const link = piecesPerBox && { boxBarcode: barcode, productId, piecesPerBox };
        const known = link && context.catalogue.boxLinkFor(barcode);
        if (!link) {
            changes.push({ type: 'teachBarcode', targetId: productId, body: { barcode: lesson.barcode } });
        } else if (known?.productId === productId && known.piecesPerBox === piecesPerBox) {
            lesson.keepsLink = true;
        } else {
            lesson.replacedLink = known;
            changes.push(linkBoxChange(context, link));
        }

        const isTwin = (other) =>
            other.productId === productId && other.barcode === line.barcode && other.unit === line.unit;
        const twins = delivery.lines.map((other) => (other.id === line.id ? line : other)).filter(isTwin);
        const lines = knownOnlyAs(twins.includes(line) ? twins : [line], link ? null : barcode);
        const match = matchAgainst(text, lines, link ? [link] : []);
        return { ...(await recordMatch(context, receiptId, match, ...changes)), lesson };
    },

    /**
     * Forgets a wrong match and undoes the user's own scans that it counted on that product.
     * Takes a `lesson` from `teach`, or just `{ lineId, barcode }`.
     */
    async takeBackMatch(
        context,
        receiptId,
        { lineId, barcode, replacedLink, keepsLink, lineBefore, recountId },
    ) {
        const delivery = await context.openDelivery(receiptId);
        const line = context.lineOf(delivery, lineId);
        const known = context.catalogue.boxLinkFor(barcode);
        const link =
            known && context.catalogue.product(known.productId)?.id === line.productId ? known : null;
        const cameOfIt = ({ id, scannedCode }) =>
            id === recountId ||
            matchAgainst(scannedCode, knownOnlyAs([line], link ? null : barcode), link ? [link] : []).adds
                .length > 0;

        const reversals = [];
        for (const { id, receivedQty } of delivery.lines.filter(
            ({ productId }) => productId === line.productId,
        )) {
            let left = receivedQty;
            for (const event of delivery.ledger.history(id)) {
                if (!isUndoable(event, context.userId) || event.qtyAdded > left + 1e-6 || !cameOfIt(event))
                    continue;
                left -= event.qtyAdded;
                reversals.push(reversalOf(event));
            }
        }

        const forgetting = link
            ? !keepsLink && { type: 'takeBackBoxLink', targetId: link.id }
            : { type: 'forgetBarcode', targetId: line.productId, body: { barcode } };
        const changes = [
            ...scanChanges(context, receiptId, reversals),
            forgetting,
            replacedLink && linkBoxChange(context, replacedLink),
            lineBefore && editLineChange(context, receiptId, line, lineBefore),
        ];
        await context.commit(...changes.filter(Boolean));
        return { adds: reversals.map(({ lineId: id, qtyAdded }) => ({ lineId: id, qty: qtyAdded })) };
    },
};
