import { isProduct } from '../arithmetic.js';
import { COUNT_ROLES, meaningsIn, roleOf } from '../headings/roles.js';
import { isPackSize, packSizeIn } from '../items/packSize.js';
import { overlap } from '../page/geometry.js';
import { parseNumber } from '../page/numbers.js';
import { textOf } from '../page/tokens.js';
import { measureOf } from '../vocabulary/measures.js';
import { numberWithRole } from './proof.js';

const FRACTIONS = { '1/4': 0.25, '1/2': 0.5, '3/4': 0.75, '¼': 0.25, '½': 0.5, '¾': 0.75 };
const STROKED = /^(?:(\d{1,3})\/(\d{1,2}|\p{L}+)|(\d*)([¼½¾]))$/u;

function readStroked(row, token, meanings) {
    const [, cases, loose, whole, sign] = STROKED.exec(token.text);
    const before = row.tokens[row.tokens.indexOf(token) - 1];
    const asNumber = (value) => ({ kind: 'number', number: parseNumber(String(value)) });
    const fraction = FRACTIONS[sign ?? token.text];
    const [shippedAt, orderedAt] = ['shipped', 'ordered'].map((meaning) => meanings.indexOf(meaning));
    if (Math.min(shippedAt, orderedAt) >= 0 && Number(loose) >= 0) {
        Object.assign(token, asNumber(shippedAt < orderedAt ? cases : loose));
    } else if (fraction && !whole && token.tight && /^\d{1,4}$/.test(before.text)) {
        Object.assign(before, asNumber(before.number.value + fraction), { right: token.right });
        row.tokens.splice(row.tokens.indexOf(token), 1);
    } else if (fraction && (sign || !meanings.includes('cases'))) {
        Object.assign(token, asNumber(Number(whole ?? 0) + fraction));
    } else if (measureOf(loose)) Object.assign(token, asNumber(cases + loose));
    else if (!token.tight && Number(loose)) {
        Object.assign(token, asNumber(cases)).number.loose = Number(loose);
    }
}

/**
 * Under a heading for quantities, reads "1 1/2" as a fraction and "2/6" as two cases and six `loose` pieces, or
 * under "Delivered / Ordered" as two.
 */
export function readStrokedCounts({ heading, stretches }) {
    const terms = (heading?.lines.flat(2) ?? []).filter(({ meanings }) =>
        COUNT_ROLES.includes(roleOf(meanings)),
    );
    for (const row of stretches.flat()) {
        for (const token of row.tokens.filter(({ number, text }) => !number && STROKED.test(text))) {
            const meanings = meaningsIn(terms.filter((one) => overlap(one, token) > 0));
            if (meanings.length) readStroked(row, token, meanings);
        }
    }
}

/**
 * The pieces of a row that bills whole cases and loose ones, in one cell or in two. The size of a case comes from
 * the price and amount, else from its column or the name.
 */
export function casesWithLoose({ row, numbers }, layout) {
    const own = numbers.get(layout.quantity);
    const pieces = own?.unit === 'pcs' ? own : numberWithRole(numbers, 'pieces');
    const loose = own?.loose ?? pieces?.value;
    const cases = own?.loose ? own : (numberWithRole(numbers, 'cases') ?? pieces);
    if (!loose || !(own?.loose || layout.columns.some(({ role }) => role === 'cases'))) return undefined;

    const [price, amount] = [numbers.get(layout.price), numbers.get(layout.amount)];
    const piecesAt = (size) => (cases === pieces ? 0 : cases.value * size) + loose;
    const fits = (size) => isPackSize(size) && size > loose;
    const stated = [numberWithRole(numbers, 'pack')?.value, packSizeIn(textOf(row.tokens))].filter(fits);
    const billed = amount?.value / price?.value;
    const implied = own?.loose ? [(billed - loose) / cases.value, loose / (billed - cases.value)] : [];
    const proven = [...stated, ...implied.map(Math.round).filter(fits)].find(
        (size) =>
            billed && [piecesAt(size), piecesAt(size) / size].some((one) => isProduct(one, price, amount)),
    );
    // Columns that are both always filled give the same goods twice.
    const saysBoth = !own?.loose && [cases, pieces].every(({ column }) => layout.usual.includes(column));
    const packSize = proven ?? (billed || cases === pieces || saysBoth ? undefined : stated[0]);
    return (
        packSize && {
            count: { ...cases, value: piecesAt(packSize), unit: 'pcs', loose: undefined, isSum: true },
            evidence: proven ? 'proven' : 'printed',
        }
    );
}
