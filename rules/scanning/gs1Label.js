import { LIMITS } from '../limits.js';
import { fromThousandths, toThousandths } from '../quantity.js';
import { readElements } from './gs1Elements.js';
import { toGtin14 } from './gtin.js';

const DIGITAL_LINK = /^https?:\/\/[^?#\s]+?\/(?:01|gtin)\/(\d+)(?:\/[^?#]*)?(?:\?([^#]*))?(?:#.*)?$/i;
const BRACKETED_AI = /[([](\d{2,4})[)\]]/;

/** Net measures by the first three digits of their AI; the fourth is the number of decimals. */
const MEASURES = {
    kg: { 310: 1, 320: 0.45359237, 357: 0.028349523125 },
    l: { 315: 1, 316: 1000, 360: 0.946352946, 361: 3.785411784 },
};

function fieldsOf(text) {
    const link = DIGITAL_LINK.exec(text);
    if (link) return [['01', link[1]], ...(link[2] ?? '').split('&').map((pair) => pair.split('='))];
    const [before, ...parts] = text.split(BRACKETED_AI);
    if (before) return /0[12]\d{14}/.test(text) ? readElements(text) : [];
    return parts.flatMap((ai, place) => (place % 2 ? [] : [[ai, parts[place + 1].replace(/ /g, '')]]));
}

const countable = (quantity) => (quantity > 0 && quantity <= LIMITS.quantity ? quantity : undefined);

function measure(fields, unit) {
    for (const [stem, factor] of Object.entries(MEASURES[unit])) {
        const [ai, value] = fields.find(([name]) => name.length === 4 && name.startsWith(stem)) ?? [];
        if (!/^\d{6}$/.test(value)) continue;
        return countable(fromThousandths(toThousandths((value * factor) / 10 ** ai[3])));
    }
    return undefined;
}

/**
 * What a GS1-128, GS1 DataMatrix or Digital Link says, as one entry for each GTIN on it: the item's own
 * first, then that of its contents. Any other text gives none.
 * @returns {{gtin: string, copies?: number, pieces?: number, kg?: number, l?: number, countLost: boolean}[]}
 *   `copies` is how many of that GTIN there are (AI 37), `pieces` how many pieces it holds (AI 30).
 */
export function readGs1Label(text) {
    const fields = fieldsOf(text);
    const only = (wanted) => {
        const values = new Set(fields.filter(([ai]) => ai === wanted).map(([, value]) => value));
        const [value] = values;
        return values.size === 1 && /^\d+$/.test(value) ? value : '';
    };
    const [own, contents] = [toGtin14(only('01')), toGtin14(only('02'))];
    const [pieces, copies] = [countable(Number(only('30'))), countable(Number(only('37')))];
    const amounts = { pieces, kg: measure(fields, 'kg'), l: measure(fields, 'l') };
    return [
        {
            gtin: own,
            ...amounts,
            copies: contents && contents !== own ? undefined : copies,
            countLost: false,
        },
        { gtin: contents, ...amounts, copies, countLost: !copies && !pieces },
    ].filter(({ gtin }) => gtin);
}
