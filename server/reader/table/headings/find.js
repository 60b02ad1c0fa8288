import { countOf, shareOf, splitRuns } from '../lists.js';
import { boxAround } from '../page/geometry.js';
import { phrasesOf } from '../page/tokens.js';
import { meaningsIn, termsOf } from './roles.js';

const MOST_ROWS = 5;
const MOST_TERMS_IN_A_CELL = 4;
const WIDEST_PITCH = 1.9;
const LEAST_KNOWN_SHARE = 0.4;

const TOPICS = {
    name: ['description', 'item', 'code', 'barcode'],
    count: ['quantity', 'shipped', 'ordered', 'pieces', 'cases', 'weight'],
    price: ['price'],
    amount: ['amount', 'total'],
    unit: ['unit'],
};

/** A row's phrases as lists of terms, if it is made of heading words and holds no figures. */
function headingPhrases(row) {
    const figures = row.tokens.filter(
        (token) =>
            token.number &&
            !token.number.percent &&
            !/^10+$/.test(token.text) &&
            !(token.tight && /^[1-3]$/.test(token.text)),
    );
    const codes = countOf(row.tokens, (token) => token.kind === 'code' && /\d{3}/.test(token.text));
    if (figures.length + codes > row.tokens.length / 6) return null;
    const phrases = phrasesOf(row.tokens).map((phrase) =>
        termsOf(phrase).map((term) => ({ ...term, ...boxAround(term.tokens) })),
    );
    const isLabelled = (terms) => terms.slice(0, -1).some((term) => term.tokens.at(-1).text.endsWith(':'));
    if (shareOf(phrases, isLabelled) > 0.5) return null;
    const worded = phrases
        .flat()
        .filter((term) => term.meanings.length || term.tokens[0].spelling.length > 2);
    const isKnown = worded.length
        ? shareOf(worded, (term) => term.meanings.length) >= LEAST_KNOWN_SHARE
        : true;
    return isKnown ? phrases : null;
}

function topicsOf(lines) {
    const meanings = meaningsIn(lines.flatMap((line) => line.phrases.flat()));
    return new Set(
        Object.keys(TOPICS).filter((topic) => TOPICS[topic].some((one) => meanings.includes(one))),
    );
}

const knownTerms = (line) =>
    countOf(line.phrases.flat(), ({ meanings }) => meanings.some((one) => one !== 'qualifier'));

/** Of a run of rows of heading words, the fullest one and those that complete its cells. */
function trimBand(lines) {
    const main = lines.reduce((a, b) =>
        topicsOf([b]).size * 2 + knownTerms(b) > topicsOf([a]).size * 2 + knownTerms(a) ? b : a,
    );
    const completesCell = ([terms]) =>
        terms.length <= MOST_TERMS_IN_A_CELL &&
        shareOf(terms, (term) => term.meanings.length || term.tokens[0].spelling.length < 3) > 0.6;
    const belongs = (line) => line === main || line.phrases.length > 1 || completesCell(line.phrases);
    const at = lines.indexOf(main);
    return lines.filter((line, index) => Math.abs(index - at) <= MOST_ROWS / 2 && belongs(line));
}

function toHeading(lines) {
    const topics = topicsOf(lines);
    const terms = Math.max(...lines.map(knownTerms));
    const hasMoney = topics.has('price') || topics.has('amount');
    const isSpread = lines.some(
        (line) => line.phrases.length > 1 || shareOf(line.phrases[0], (term) => term.meanings.length) > 0.7,
    );
    const opensItems = topics.has('name')
        ? topics.has('count') || hasMoney
        : hasMoney && topics.has('count') && topics.size > 2;
    return {
        rows: lines.map((line) => line.row),
        lines: lines.map((line) => line.phrases),
        topics,
        isHeading: isSpread && terms >= 2,
        opensItems,
        isBarrier:
            (opensItems && (terms > 2 || lines.some((line) => line.phrases.length > 1))) ||
            lines.some((line) => line.phrases.length > 2),
    };
}

/**
 * Finds the bands of column headings and marks their rows.
 * One that `opensItems` may stand over goods; the others (a tax summary,
 * delivery details) show only that the goods have ended. `lines` holds each row's phrases, as lists of terms.
 */
export function markHeadings(rows) {
    const lines = rows.map((row) => ({ row, phrases: headingPhrases(row) })).filter((line) => line.phrases);
    const apart = ({ row }, { row: above }) =>
        row.index !== above.index + 1 ||
        row.page !== above.page ||
        row.middle - above.middle > WIDEST_PITCH * row.height;
    const headings = splitRuns(lines, apart)
        .map(trimBand)
        .map(toHeading)
        .filter((heading) => heading.isHeading);
    for (const heading of headings.filter(({ isBarrier }) => isBarrier)) {
        for (const row of heading.rows) Object.assign(row, { isHeading: true, endsItems: true });
    }
    return headings;
}
