import { LIMITS } from '../limits.js';
import { isGtin } from './gtin.js';

const format = (ais, shortest, longest, characters) => ({
    ai: new RegExp(`^(?:${ais})`),
    shortest,
    longest,
    characters,
});
const digits = (ais, shortest, longest = shortest) => format(ais, shortest, longest, /^\d+$/);
const text = (ais, longest) => format(ais, 1, longest, /^\S+$/);

/** The application identifiers (AIs) found on goods and pallets, by the shape of their value. */
const FORMATS = [
    digits('00|8006|801[78]|8026', 18),
    digits('0[1-3]|8001', 14),
    digits('1[1-35-7]|3[1-6]\\d\\d|7006|8005', 6),
    digits('20', 2),
    digits('30|37', 1, 8),
    digits('242', 1, 6),
    digits('39\\d\\d', 1, 18),
    digits('402', 17),
    digits('41[0-7]|7001', 13),
    digits('42[246]', 3),
    digits('42[35]', 3, 15),
    digits('7003', 10),
    digits('700[47]|8008', 1, 12),
    text('10|21|22|243|254|420|71[0-7]|702[0-2]|8002|8012', 20),
    text('421|427|700[589]|701[01]', 12),
    text('235|24[01]|25[0135]|40[013]|7023|70[34]\\d|72\\d\\d|800[34]|801[013]|8020|90', 30),
    text('43\\d\\d|811\\d|8200|9[1-9]', 90),
];

const isCount = (ai) => ai === '30' || ai === '37';

function isValid(ai, value) {
    if (ai === '01' || ai === '02') return isGtin(value);
    return !isCount(ai) || Number(value) <= LIMITS.quantity;
}

/**
 * Each way to read one field from the start of `elements`, whose separators are spaces, longest first.
 * `closed` marks the reading that GS1's rules give: a fixed length, or a value that runs to a separator.
 */
export function leadingFields(elements) {
    const found = FORMATS.find(({ ai }) => ai.test(elements));
    if (!found) return [];
    const [ai] = found.ai.exec(elements);
    const fields = [];
    const longest = Math.min(found.longest, elements.length - ai.length);
    for (let length = longest; length >= found.shortest; length -= 1) {
        const value = elements.slice(ai.length, ai.length + length);
        if (!found.characters.test(value) || !isValid(ai, value)) continue;
        const after = elements.slice(ai.length + length);
        // A count of five digits or more has more likely swallowed the next field.
        const isLast = after === '' && !(isCount(ai) && Number(value) > LIMITS.piecesPerBox.max);
        const closed = found.shortest === found.longest || after[0] === ' ' || isLast;
        fields.push({ ai, value, closed, rest: after.replace(/^[ !%&*,;?_]/, '') });
    }
    return fields;
}
