import { mode } from 'd3-array';
import { findLabels } from '../../header/labels.js';
import { multiplies } from '../arithmetic.js';
import { countOf, sum } from '../lists.js';
import { readOtherwise } from './numbers.js';
import { textOf } from './tokens.js';

const LEAST_LEAD = 1.5;
const MOST_ROWS_IN_A_HEADER = 40;
const SHORTEST_TELLING_LABEL = 5;

function markOfMost(numbers) {
    const [points, commas] = ['.', ','].map((one) =>
        sum(numbers, ({ mark, decimals }) => (mark === one) * (decimals === 1 ? 1 : 3)),
    );
    if (points > LEAST_LEAD * commas) return '.';
    return commas > LEAST_LEAD * points ? ',' : null;
}

/** Where money has no cents, only the arithmetic shows that "4.555" is thousands and so the decimal mark a comma. */
function markThatMultiplies(rows) {
    const isUnclear = ({ number }) => number?.otherwise;
    const asThousands = (token) =>
        isUnclear(token) ? { ...token, number: readOtherwise(token.number) } : token;
    const unclear = rows.map((row) => row.tokens).filter((tokens) => tokens.some(isUnclear));
    const worksOut = (tokens) => multiplies(tokens, { plainly: true });
    if (countOf(unclear, (tokens) => worksOut(tokens.map(asThousands))) <= countOf(unclear, worksOut)) {
        return null;
    }
    return unclear[0].find(isUnclear).number.mark === '.' ? ',' : '.';
}

/** Spanish has a comma in some countries and a point in others. */
function markOfLanguage(rows) {
    const languages = rows
        .slice(0, MOST_ROWS_IN_A_HEADER)
        .flatMap(({ tokens, isOcr }) => findLabels(textOf(tokens), isOcr))
        .flatMap(({ language, key }) => (language && key.length >= SHORTEST_TELLING_LABEL ? language : []));
    const language = mode(languages);
    if (!language || language === 'es') return null;
    return language === 'en' ? '.' : ',';
}

const asGrouped = (number) => ({ ...number, mark: undefined, otherwise: null });

/** Reads numbers such as "3.180" by the document's decimal mark. They are `guessed` where little shows it. */
export function settleNumbers(rows) {
    const tokens = rows.flatMap((row) => row.tokens).filter((token) => token.number?.mark);
    const unclear = tokens.filter(({ number }) => number.otherwise);
    if (!unclear.length) return;

    const clear = tokens.map(({ number }) => number).filter(({ otherwise }) => !otherwise);
    const [shown, usual] = [markOfMost(clear) ?? markThatMultiplies(rows), markOfLanguage(rows)];
    // A clause or a standard, such as "3.1" or "1.4301", has its point in every language.
    const areClauses = clear.length > 0 && !clear.some(({ decimals }) => [2, 3].includes(decimals));
    const mark = areClauses && usual === ',' ? usual : (shown ?? usual);
    for (const token of unclear) {
        if (mark && token.number.mark !== mark) {
            token.number = readOtherwise(token.number);
            // Other languages' programs may print a quantity the English way, but not the reverse.
            if (shown === '.' && usual === '.' && token.confidence === 1) {
                token.number = asGrouped(token.number);
            }
        }
        token.number.guessed =
            Boolean(token.number.otherwise) && (!shown || mark !== shown || clear.length === 1);
    }
}
