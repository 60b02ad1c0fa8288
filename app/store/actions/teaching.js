import {
    addEvent,
    amountOf,
    barcodeField,
    barcodeKey,
    hasBarcode,
    indexBoxLinks,
    indexLines,
    isTaughtScaleLabel,
    matchScan,
    packingOf,
    repacked,
    scannedBarcode,
} from '@tallybay/rules';
import { checked, Refusal } from '../faults.js';
import { linkBoxChange } from './catalogue.js';
import { addsOf, isUndoable, recordMatch, reversalOf, scanChanges } from './counting.js';
import { addLineChange, editLineChange, lineAfterEdit } from './lines.js';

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

/** The chosen line with those that bill the same goods in the same way, such as its free goods. */
function twinsOf(line, { lines }) {
    const isTwin = (other) =>
        other.productId === line.productId && other.barcode === line.barcode && other.unit === line.unit;
    return lines.includes(line) ? lines.filter(isTwin) : [line];
}

/** Gives a line and its twins `packSize` pieces in each billed unit, if that is new. */
function repack(context, delivery, line, packSize) {
    const twins = twinsOf(line, delivery);
    const packing = packingOf(line);
    const [changes, amountsBefore] = [[], {}];
    const lines = twins.map((twin) => {
        if (!packSize || packSize === packing || twin.isExtra || packingOf(twin) !== packing) return twin;
        const fields = repacked(twin, packSize);
        if (!fields) throw new Refusal('This line cannot be counted in cases of that size');
        changes.push(editLineChange(delivery.receipt, twin, fields));
        amountsBefore[twin.id] = amountOf(twin);
        return lineAfterEdit(context, delivery, twin, fields);
    });
    return { lines, changes, amountsBefore };
}

const barcodeChange = (type, targetId, barcode) => ({ type, targetId, body: { barcode } });

function remember(context, { productId }, barcode, piecesPerBox) {
    const product = context.catalogue.product(productId);
    const isUnitBarcode = product && hasBarcode(product, barcode);
    const link = piecesPerBox && { boxBarcode: barcode, productId, piecesPerBox };
    const known = context.catalogue.boxLinkFor(barcode);
    const wasKnown = link
        ? known?.productId === productId && known.piecesPerBox === piecesPerBox
        : isUnitBarcode;
    if (wasKnown) return { link, changes: [], lesson: { wasKnown } };
    if (!link) return { changes: [barcodeChange('teachBarcode', productId, barcode)] };
    // A scan is tried as a single item first, so the link would never count beside that.
    const forgetting = isUnitBarcode ? [barcodeChange('forgetBarcode', productId, barcode)] : [];
    return { link, changes: [...forgetting, linkBoxChange(context, link)], lesson: { replacedLink: known } };
}

/**
 * The `reversals` of the user's own events on a line that pass a test, and the count that is `left`. A typed
 * total has replaced whatever came before it.
 */
function reverseOn(line, { ledger }, userId, passes) {
    let left = line.receivedQty;
    const reversals = [];
    for (const event of ledger.history(line.id)) {
        if (event.typedQty != null && !event.isUndone) break;
        const after = addEvent(left, reversalOf(event), line);
        if (!isUndoable(event, userId) || after < 0 || !passes(event)) continue;
        left = after;
        reversals.push(reversalOf(event));
    }
    return { line, reversals, left };
}

function forgettingChanges(context, { productId }, link, { barcode, replacedLink, wasKnown }) {
    const isRelinked = link && context.catalogue.product(link.productId)?.id !== productId;
    if (wasKnown || isRelinked) return [];
    return link
        ? [
              { type: 'takeBackBoxLink', targetId: link.id },
              replacedLink && linkBoxChange(context, replacedLink),
          ]
        : [barcodeChange('forgetBarcode', productId, barcode)];
}

/** A barcode that was learned earlier stands on the line too, and would go on counting from there. */
function restoringChanges(receipt, { line, left }, { barcode, amountsBefore, wasKnown }) {
    const isStruckOut =
        !wasKnown && (line.isExtra || !amountsBefore) && barcodeKey(line.barcode) === barcodeKey(barcode);
    return [
        editLineChange(receipt, line, { ...amountsBefore?.[line.id], ...(isStruckOut && { barcode: null }) }),
        line.isExtra && !left && { type: 'removeLine', receiptId: receipt.id, targetId: line.id },
    ];
}

export const teachingActions = {
    /**
     * Resolves an unknown scan and counts it, in one write. The line is `lineId`, or a new `extra`
     * `{ description, unit, code, productId }`. With `piecesPerBox` the code becomes a box link, and otherwise
     * a unit barcode. `packSize` says how many pieces each unit that the invoice bills turned out to hold.
     * `barcode` is what to remember, if not the scanned code. Gives what `scan` gives, and the `lesson`
     * for `takeBackMatch`.
     */
    async teach(context, receiptId, text, answer) {
        const delivery = await context.openDelivery(receiptId);
        const barcode = checked(barcodeField, answer.barcode ?? scannedBarcode(text) ?? '');
        const chosen = chosenLine(context, delivery, answer, barcode);
        const { lines, amountsBefore, ...edited } = repack(context, delivery, chosen.line, answer.packSize);
        const { link, ...remembered } = remember(context, chosen.line, barcode, answer.piecesPerBox);

        const taught = { receipt: delivery.receipt, line: (id) => lines.find((line) => line.id === id) };
        const changes = [chosen, edited, remembered].flatMap((part) => part.changes);
        return {
            ...(await recordMatch(context, taught, matchAsTaught(text, lines, barcode, link), ...changes)),
            lesson: { lineId: chosen.line.id, barcode, amountsBefore, ...remembered.lesson },
        };
    },

    /**
     * Forgets a wrong match and undoes the user's own scans that it counted on that product.
     * Takes a `lesson` from `teach`, or just `{ lineId, barcode }`.
     */
    async takeBackMatch(context, receiptId, lesson) {
        const { lineId, barcode } = lesson;
        const delivery = await context.openDelivery(receiptId);
        const line = context.lineOf(delivery, lineId);
        const link = hasBarcode(line, barcode) ? null : context.catalogue.boxLinkFor(barcode);
        const cameOfIt = ({ scannedCode }) =>
            matchAsTaught(scannedCode, [line], barcode, link).adds.length > 0;
        const reversed = delivery.lines
            .filter(({ productId }) => productId === line.productId)
            .map((twin) => reverseOn(twin, delivery, context.userId, cameOfIt));
        const reversals = reversed.flatMap((twin) => twin.reversals);
        const changes = [
            ...scanChanges(context, receiptId, reversals),
            ...forgettingChanges(context, line, link, lesson),
            ...reversed.flatMap((twin) => restoringChanges(delivery.receipt, twin, lesson)),
        ];
        await context.commit(...changes.filter(Boolean));
        return { adds: addsOf(reversals) };
    },
};
