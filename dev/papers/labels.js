import { spell } from '@tallybay/server/reader/table/vocabulary/lexicon.js';
import { pairs } from 'd3-array';

const LEAST_COVERED = 0.6;

const key = (text) => spell(text ?? '');
const withoutPadding = (barcode) => key(barcode).replace(/^0+/, '');

function covers(read, wanted) {
    const letterPairs = pairs(key(wanted), (a, b) => a + b);
    return (
        letterPairs.filter((pair) => key(read).includes(pair)).length >= LEAST_COVERED * letterPairs.length
    );
}

export const agreesButForCodes = (line, { quantity, altQuantity, description, goods }) =>
    (!goods || [quantity, altQuantity].includes(line.quantity)) && covers(line.description, description);

/** A label with no code allows any, since the paper prints none or leaves open which it is. */
const hasCodesOf = (line, { code, barcode }) =>
    (!code || code === barcode || key(code) === key(line.code)) &&
    (!barcode || withoutPadding(barcode) === withoutPadding(line.barcode));

const agreesWholly = (line, label) =>
    agreesButForCodes(line, label) && (!label.goods || hasCodesOf(line, label));

/** For each line that was read, the label that it agrees with, if any. A label serves one line. */
export function pairWithLabels(lines, labels, agrees = agreesWholly) {
    const free = new Set(labels.toSorted((a, b) => b.goods - a.goods));
    return lines.map((line) => {
        const label = [...free].find((one) => agrees(line, one));
        free.delete(label);
        return label;
    });
}
