import { fromThousandths, toThousandths } from '../quantity.js';
import { barcodeKey } from './barcodeKey.js';

// A taught label is stored as a barcode such as "SCALE:2112345XWWWW:G": the item's seven digits, then what
// each of the next five is (W for weight, X for anything, or a fixed 0), then what the weight is counted in.
const TAUGHT = /^SCALE:(\d{7})([0XW][XW]{4}):(G|DAG|CLB)$/;
const KILOGRAMS = { G: 0.001, DAG: 0.01, CLB: 0.0045359237 };

// GS1's weighted products for the digit that verifies a four-digit price or weight.
const VERIFIER_PRODUCTS = ['0246891357', '0246891357', '0369258147', '0594837261'];
const verifierOf = (digits) =>
    String((3 * VERIFIER_PRODUCTS.reduce((sum, row, place) => sum + Number(row[digits[place]]), 0)) % 10);

const valueDigits = (gtin) => gtin.slice(8, 13);

/** The seven digits that name the item, given the key of a scale label or of a taught one; else undefined. */
export const scaleItem = (key) => (/^0((?:02|2\d)\d{5})\d{6}$/.exec(key) ?? TAUGHT.exec(key))?.[1];

export const isTaughtScaleLabel = (key) => TAUGHT.test(key);

/** Reads one of an item's labels as taught: `{weight}`, `{}` if it carries none, or null if it does not fit. */
export function readScaleLabel(gtin, taught) {
    const [, , mask, step] = TAUGHT.exec(taught);
    const value = valueDigits(gtin);
    if (mask[0] === '0' && value[0] !== '0') return null;
    const steps = Number([...value].filter((_, place) => mask[place] === 'W').join(''));
    return steps ? { weight: fromThousandths(toThousandths(steps * KILOGRAMS[step])) } : {};
}

function possibleMasks(value) {
    if (verifierOf(value.slice(1)) !== value[0]) return ['WWWWW'];
    // A 0 may be the verifier or part of the weight, so it teaches nothing about labels that differ there.
    return value[0] === '0' ? ['0WWWW'] : ['XWWWW', 'WWWWW'];
}

/**
 * For a code with a scale prefix (02, 20–29): the weights that it may carry, the usual one first, each with
 * the barcode to remember if the user confirms it, and the barcode to remember if it carries none.
 * @returns {{weights: {weight: number, barcode: string}[], weightless: string} | null}
 */
export function scaleLabelChoices(code) {
    const gtin = barcodeKey(code);
    const item = scaleItem(gtin);
    if (!item || isTaughtScaleLabel(gtin)) return null;
    const steps = item.startsWith('02') ? ['G', 'CLB', 'DAG'] : ['G', 'DAG'];
    const weights = steps
        .flatMap((step) => possibleMasks(valueDigits(gtin)).map((mask) => `SCALE:${item}${mask}:${step}`))
        .map((barcode) => ({ barcode, ...readScaleLabel(gtin, barcode) }))
        .filter(({ weight }) => weight);
    return { weights, weightless: `SCALE:${item}XXXXX:G` };
}

/** A stored barcode as people read it. */
export const describeBarcode = (barcode) =>
    isTaughtScaleLabel(barcode) ? `Scale labels ${scaleItem(barcode)}…` : barcode;
