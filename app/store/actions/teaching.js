import {
    addQuantities,
    barcodeField,
    countAfterEdit,
    hasBarcode,
    indexBoxLinks,
    indexLines,
    inPieces,
    isTaughtScaleLabel,
    matchScan,
    scannedBarcode,
    subtractQuantities,
} from '@tallybay/rules';
import { checked } from '../faults.js';
import { linkBoxChange } from './catalogue.js';
import { addsOf, isUndoable, recordMatch, reversalOf, scanChanges, typedTotal } from './counting.js';
import { addLineChange, editLineChange } from './lines.js';

/** Matches a scan to lines that answer to nothing but the one barcode, or the one box link. */
const matchAsTaught = (text, lines, barcode, link) =>
    matchScan(text, {
        lineIndex: indexLines(
            lines.map((line) => ({ ...line, code: '', barcode: null, barcodes: link ? [] : [barcode] })),
        ),
        boxIndex: indexBoxLinks(link ? [{ ...link, productId: lines[0].productId }] : []),
        receivedOf: (line) => line.receivedQty,
    });

function chosenLine(context, delivery, { lineId, extra, piecesPerBox }, barcode) {
    if (lineId) return { line: context.lineOf(delivery, lineId), changes: [] };
    // By its barcode the server knows the same extra item, made on two phones under two names.
    const printed = piecesPerBox || isTaughtScaleLabel(barcode) ? null : barcode;
    const change = addLineChange(context, delivery, {
        ...extra,
        barcode: printed,
        expectedQty: 0,
        isExtra: true,
    });
    const { productId, unit } = change.body.line;
    const twin = delivery.lines.find(
        (line) => line.isExtra && line.productId === productId && line.unit === unit,
    );
    return twin
        ? { line: twin, changes: [] }
        : { line: { ...change.body.line, receivedQty: 0 }, changes: [change] };
}

/** Turns a line that is billed in cases into one of pieces, where a case is a box or itself a piece. */
function countInPieces(context, delivery, line, { billedIn, piecesPerBox }) {
    const { receipt } = delivery;
    const fields = { boxes: inPieces(line, piecesPerBox), pieces: { unit: 'pcs' } }[billedIn];
    if (!fields) return { line, changes: [] };
    const { unit, expectedQty, billedCases, packSize } = line;
    const typedQty = countAfterEdit(line, { ...line, ...fields });
    const recount = { id: context.newId(), ...typedTotal(line, delivery, typedQty) };
    return {
        line: { ...line, ...fields, receivedQty: typedQty },
        changes: [
            editLineChange(context, receipt.id, line, fields),
            ...scanChanges(context, receipt.id, recount.qtyAdded ? [recount] : []),
        ],
        lesson: { lineBefore: { unit, expectedQty, billedCases, packSize }, recountId: recount.id },
    };
}

function remember(context, { productId }, barcode, piecesPerBox) {
    if (!piecesPerBox) return { changes: [{ type: 'teachBarcode', targetId: productId, body: { barcode } }] };
    const link = { boxBarcode: barcode, productId, piecesPerBox };
    const known = context.catalogue.boxLinkFor(barcode);
    return known?.productId === productId && known.piecesPerBox === piecesPerBox
        ? { link, changes: [], lesson: { keepsLink: true } }
        : { link, changes: [linkBoxChange(context, link)], lesson: { replacedLink: known } };
}

/** Reversals of the user's own events on a line that pass a test, as far as its count allows. */
function reversalsOn(line, { ledger }, userId, passes) {
    let left = line.receivedQty;
    return ledger.history(line.id).flatMap((event) => {
        if (!isUndoable(event, userId) || event.qtyAdded > left || !passes(event)) return [];
        left = subtractQuantities(left, event.qtyAdded);
        return reversalOf(event);
    });
}

const countAfter = ({ id, receivedQty }, events) =>
    events.reduce(
        (count, { lineId, qtyAdded }) => addQuantities(count, lineId === id ? qtyAdded : 0),
        receivedQty,
    );

export const teachingActions = {
    /**
     * Resolves an unknown scan and counts it, in one write. The line is `lineId`, or a new `extra`
     * `{ description, unit, code, productId }`. With `piecesPerBox` the code becomes a box link, and `billedIn`
     * says whether the line's cases are such 'boxes' or their 'pieces'; otherwise it becomes a unit barcode.
     * `barcode` is what to remember, if not the scanned code. Gives what `scan` gives, and the `lesson`
     * for `takeBackMatch`.
     */
    async teach(context, receiptId, text, answer) {
        const delivery = await context.openDelivery(receiptId);
        const barcode = checked(barcodeField, answer.barcode ?? scannedBarcode(text) ?? '');
        const chosen = chosenLine(context, delivery, answer, barcode);
        const { line, ...recounted } = countInPieces(context, delivery, chosen.line, answer);
        const { link, ...remembered } = remember(context, line, barcode, answer.piecesPerBox);

        const isTwin = (other) =>
            other.productId === line.productId && other.barcode === line.barcode && other.unit === line.unit;
        const twins = delivery.lines.map((other) => (other.id === line.id ? line : other)).filter(isTwin);
        const match = matchAsTaught(text, twins.includes(line) ? twins : [line], barcode, link);
        const changes = [chosen, recounted, remembered].flatMap((part) => part.changes);
        return {
            ...(await recordMatch(context, receiptId, match, ...changes)),
            lesson: { lineId: line.id, barcode, ...recounted.lesson, ...remembered.lesson },
        };
    },

    /**
     * Forgets a wrong match and undoes the user's own scans that it counted on that product.
     * Takes a `lesson` from `teach`, or just `{ lineId, barcode }`.
     */
    async takeBackMatch(context, receiptId, lesson) {
        const { lineId, barcode, replacedLink, keepsLink, lineBefore, recountId } = lesson;
        const delivery = await context.openDelivery(receiptId);
        const line = context.lineOf(delivery, lineId);
        const link = hasBarcode(line, barcode) ? null : context.catalogue.boxLinkFor(barcode);
        const cameOfIt = ({ id, scannedCode }) =>
            id === recountId || matchAsTaught(scannedCode, [line], barcode, link).adds.length > 0;
        const reversals = delivery.lines
            .filter(({ productId }) => productId === line.productId)
            .flatMap((twin) => reversalsOn(twin, delivery, context.userId, cameOfIt));

        const forgetting = link
            ? !keepsLink && { type: 'takeBackBoxLink', targetId: link.id }
            : { type: 'forgetBarcode', targetId: line.productId, body: { barcode } };
        const changes = [
            ...scanChanges(context, receiptId, reversals),
            forgetting,
            replacedLink && linkBoxChange(context, replacedLink),
            line.isExtra &&
                line.barcode === barcode &&
                editLineChange(context, receiptId, line, { barcode: null }),
            lineBefore && editLineChange(context, receiptId, line, lineBefore),
            line.isExtra &&
                !countAfter(line, reversals) && { type: 'removeLine', receiptId, targetId: line.id },
        ];
        await context.commit(...changes.filter(Boolean));
        return { adds: addsOf(reversals) };
    },
};
