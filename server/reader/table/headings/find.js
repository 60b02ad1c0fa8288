import { isMoney } from '../items/times.js';
import { best, countOf, shareOf, splitRuns } from '../lists.js';
import { boxAround } from '../page/geometry.js';
import { namesPaper } from '../page/openings.js';
import { isWord, phrasesOf } from '../page/tokens.js';
import { meaningsIn, readLoosely, termsOf } from './roles.js';

const MOST_ROWS_EITHER_SIDE = 2;
const MOST_TERMS_IN_A_CELL = 4;
const WIDEST_PITCH = 1.9;
const MOST_SHARE_OF_FIGURES = 1 / 6;
// The share of its words that must be heading words: in any row, and in one that is a single phrase.
const LEAST_KNOWN_SHARE = { row: 0.4, phrase: 0.7 };

// The second row of an item may say "per pack" too.
const ALSO_IN_ITEMS = ['qualifier', 'each', 'unit', 'pack', 'cases', 'pieces'];

const TOPICS = {
    name: ['description', 'item', 'code', 'barcode'],
    count: ['quantity', 'shipped', 'ordered', 'pieces', 'cases', 'weight'],
    price: ['price'],
    amount: ['amount', 'total'],
    unit: ['unit'],
};

/** Whether a token is data, unlike the numbers in "VAT 20%", "Price per 100" and "Discount 2". */
function isFigure({ kind, number, text, tight }, at, tokens) {
    if (!number) return kind === 'code' && /\d{3}/.test(text);
    const numbersHeading = tight && /^[1-3]$/.test(text) && tokens[at - 1].kind !== 'unit';
    return !number.percent && !/^10+$/.test(text) && !numbersHeading;
}

/** A number with a cell of its own marks an item, however like headings its words are. OCR may make one of a speck. */
const isCount = (token, at, tokens) =>
    token.kind === 'number' &&
    isFigure(token, at, tokens) &&
    (!token.tight || (at === 1 && tokens[0].kind === 'unit')) &&
    (token.confidence === 1 || tokens[at + 1]?.kind === 'unit');

function knownShare(terms) {
    const words = terms.filter((term) => term.meanings.length || term.tokens[0].spelling.length > 2);
    return words.length ? shareOf(words, (term) => term.meanings.length) : 1;
}

/** The second row of an item may read like headings, as "SKU: A1" beside "pcs" does. */
const continuesItem = (row, above) =>
    countOf(above?.tokens ?? [], isMoney) > 1 &&
    !row.isRuledOff &&
    row.page === above.page &&
    row.middle - above.middle < WIDEST_PITCH * row.height &&
    above.tokens.some((token) => isWord(token) && Math.abs(token.left - row.left) < row.characterWidth / 2);

const isLabelAndValue = (terms) => terms.slice(0, -1).some((term) => term.tokens.at(-1).text.endsWith(':'));

/** A row with its phrases as lists of terms, if it is made of heading words. */
function toLine(row) {
    if (
        row.tokens.filter(isFigure).length / row.tokens.length > MOST_SHARE_OF_FIGURES ||
        row.tokens.some(isCount)
    ) {
        return [];
    }
    const withBox = (term) => ({ ...term, ...boxAround(term.tokens) });
    const phrases = phrasesOf(row.tokens).map((phrase) => termsOf(phrase).map(withBox));
    return shareOf(phrases, isLabelAndValue) >= 0.5 || knownShare(phrases.flat()) < LEAST_KNOWN_SHARE.row
        ? []
        : { row, phrases };
}

function topicsOf(lines) {
    const meanings = meaningsIn(lines.flatMap((line) => line.phrases.flat()));
    return new Set(
        Object.keys(TOPICS).filter((topic) => TOPICS[topic].some((one) => meanings.includes(one))),
    );
}

const termCount = (line) =>
    countOf(line.phrases.flat(), ({ meanings }) => meanings.some((one) => one !== 'qualifier'));
const isInCells = ({ phrases }) =>
    phrases.length > 2 ||
    phrases.every(
        (terms) =>
            knownShare(terms) >= LEAST_KNOWN_SHARE.phrase ||
            (phrases.length > 1 && terms.length <= MOST_TERMS_IN_A_CELL),
    );

/** "Your ref" beside "Our order" is no code beside an ordered quantity. */
const areReferences = (lines) =>
    !meaningsIn(lines.flatMap((line) => line.phrases.flat())).some(
        (meaning) =>
            [...TOPICS.name, ...TOPICS.count].includes(meaning) && !['code', 'ordered'].includes(meaning),
    );

const withLooseTerms = ({ row, phrases }, isOcr) => ({
    row,
    phrases: phrases.map((terms) => terms.map((term) => readLoosely(term, isOcr))),
});

/** Makes a heading of the fullest of a run of lines, with those around it that complete its cells. */
function toHeading(run) {
    const main = best(run, (line) => 2 * topicsOf([line]).size + termCount(line));
    const telling = new Set(
        meaningsIn(main.phrases.flat()).filter((meaning) => !ALSO_IN_ITEMS.includes(meaning)),
    );
    if (!isInCells(main) || termCount(main) < 2 || !telling.size) return [];
    const hasLabels = ({ row }) => row.tokens.some(({ text }) => text.endsWith(':'));
    const completes = (line) =>
        isInCells(line) &&
        !line.row.tokens.some(({ text }) => /\d{5}/.test(text)) &&
        (hasLabels(main) || !hasLabels(line)) &&
        (line.phrases.length > 1 ||
            (line.phrases[0].length <= MOST_TERMS_IN_A_CELL && !namesPaper(line.row)));
    const at = run.indexOf(main);
    const lines = run
        .filter(
            (line, index) =>
                line === main || (Math.abs(index - at) <= MOST_ROWS_EITHER_SIDE && completes(line)),
        )
        .map((line) => withLooseTerms(line, false));

    const topics = topicsOf(lines);
    const hasMoney = topics.has('price') || topics.has('amount');
    const opensItems = topics.has('name')
        ? (topics.has('count') && !areReferences(lines)) || hasMoney
        : hasMoney && topics.has('count') && topics.size > 2;
    return {
        rows: lines.map((line) => line.row),
        lines: lines.map((line) => withLooseTerms(line, line.row.isOcr).phrases),
        topics,
        opensItems,
        isCertain:
            main.phrases.length > 2 ||
            (opensItems && !hasLabels(main) && (termCount(main) > 2 || main.phrases.length > 1)),
    };
}

/**
 * Finds the bands of column headings and marks their rows. One that `opensItems` may stand over goods; the
 * others (a tax summary, delivery details) show only that the goods have ended.
 * @returns {{rows: object[], lines: object[][][], topics: Set<string>, opensItems: boolean}[]} `lines` holds each
 *     row's phrases, as lists of terms
 */
export function markHeadings(rows) {
    const apart = ({ row }, { row: above }) =>
        row.index !== above.index + 1 ||
        row.page !== above.page ||
        row.middle - above.middle > WIDEST_PITCH * row.height;
    const headings = splitRuns(rows.flatMap(toLine), apart)
        .flatMap(toHeading)
        .filter(
            ({ topics, rows: [first] }) => topics.size > 3 || !continuesItem(first, rows[first.index - 1]),
        );
    for (const heading of headings.filter(({ isCertain }) => isCertain)) {
        for (const row of heading.rows) Object.assign(row, { isHeading: true, endsItems: true });
    }
    return headings;
}
