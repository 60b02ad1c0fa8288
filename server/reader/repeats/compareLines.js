import { foldText, TRUSTED_CONFIDENCE } from '@tallybay/rules';

export const keyOf = (text) => foldText(text).replace(/[^\p{L}\d]/gu, '');
export const isTrusted = (line) => line.confidence >= TRUSTED_CONFIDENCE;

function fingerprint(line) {
    const name = keyOf(line.description);
    return {
        line,
        id: keyOf(line.code || line.barcode),
        digits: name.replace(/\D/g, ''),
        pairs: new Set([...name].map((_, index) => name.slice(index, index + 2))),
    };
}

const likeness = (a, b) =>
    [...a.pairs].filter((pair) => b.pairs.has(pair)).length / Math.max(a.pairs.size, b.pairs.size);
const shareId = (a, b) => a.id !== '' && a.id === b.id;
const isCasesOf = (cases, pieces) =>
    cases.unit === 'case' &&
    pieces.unit !== 'case' &&
    cases.quantity * (cases.packSize ?? pieces.packSize) === pieces.quantity;
export const countTheSame = (a, b) => a.quantity === b.quantity || isCasesOf(a, b) || isCasesOf(b, a);
const shareQuantity = (a, b) => countTheSame(a.line, b.line);

const areEqual = (a, b) =>
    shareQuantity(a, b) && (a.id && b.id ? shareId(a, b) : a.digits === b.digits && likeness(a, b) > 0.8);
const areAlike = (a, b) => shareId(a, b) || likeness(a, b) > (shareQuantity(a, b) ? 0.6 : 0.85);
const areFaintlyAlike = (a, b) => likeness(a, b) > 0.3;

const CLOSE = [areEqual, areAlike];
const LOOSE = [...CLOSE, (a, b) => shareQuantity(a, b) && areFaintlyAlike(a, b), areFaintlyAlike];

/** Pairs off the lines that fit each test in turn. Gives each test's `pairs`, and the second page's `own` lines. */
function pairInTurn(firstLines, secondLines, tests) {
    const free = new Set(firstLines.map(fingerprint));
    const own = new Set(secondLines.map(fingerprint));
    const pairOff = (fits) =>
        [...own].flatMap((second) => {
            const first = [...free].find((candidate) => fits(candidate, second));
            if (!first) return [];
            free.delete(first);
            own.delete(second);
            return [[first.line, second.line]];
        });
    return { pairs: tests.map(pairOff), own: [...own].map(({ line }) => line) };
}

/**
 * Pairs off the lines of two pages. `equal` pairs agree, `alike` pairs name the same goods but differ in
 * quantity or code, and `own` holds the second page's lines that have no partner.
 */
export function compareLines(firstLines, secondLines) {
    const { pairs, own } = pairInTurn(firstLines, secondLines, CLOSE);
    const [equal, alike] = pairs;
    return { equal, alike, own };
}

/** The pairs of `compareLines`, and then those that share only a little of the name. */
export const pairLoosely = (firstLines, secondLines) =>
    pairInTurn(firstLines, secondLines, LOOSE).pairs.flat();
