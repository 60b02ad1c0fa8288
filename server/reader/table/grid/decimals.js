import { MONEY_ROLES } from '../headings/roles.js';
import { countOf, shareOf } from '../lists.js';
import { readingsOf, readOtherwise } from '../page/numbers.js';

const ROUND_THOUSANDS = 1000;
const LEAST_SHARE_WITH_THREE_DECIMALS = 0.4;

const lacksMark = ({ text }, decimals) => /^\d+$/.test(text) && text.length > decimals;
const hasThree = ({ decimals }) => decimals === 3;
const isRound = (number) => readingsOf(number).every(({ value }) => Number.isInteger(value));

/**
 * How many `decimals` a number such as "3.180" has in a column with these figures, where the others tell: quantities
 * and money are often written differently. It `isSettled` if that holds though OCR confuses points with commas.
 */
export function decimalsOf(figures, { role }, { isOcr, isPerThousand, isWeighed }) {
    const numbers = figures.map(({ number }) => number);
    const unclear = numbers.filter((number) => number.otherwise);
    const clear = numbers.filter((number) => !number.otherwise);
    const isMoney = MONEY_ROLES.includes(role);
    if (!unclear.length || (isPerThousand && !isMoney && !clear.length)) return {};
    // Of "2.500" and "75,000" only one can be thousands, and the document's decimal mark says which.
    if (!isOcr && unclear.some(({ mark }) => mark !== unclear[0].mark)) return {};
    // Where every cell reads like "12,000", few are thousands.
    const areMostlyRound = !clear.length && unclear.length > 2 && countOf(unclear, isRound) > 1 && !isMoney;
    if (areMostlyRound || (isOcr && clear.some(hasThree))) return { decimals: 3, isSettled: true };

    const hasWhole = clear.some(({ decimals, value }) => !decimals && value < ROUND_THOUSANDS);
    const mayBeThousands = hasWhole && unclear.some(isRound);
    if (isOcr && !mayBeThousands && shareOf(numbers, hasThree) > LEAST_SHARE_WITH_THREE_DECIMALS) {
        return { decimals: 3 };
    }
    const marked = clear.filter(({ mark }) => mark);
    if (!isOcr && marked.some(({ mark }) => mark === unclear[0].mark)) return { decimals: 3 };
    if (marked.length) {
        return (!isOcr || mayBeThousands) && unclear.every(({ mark }) => mark !== marked[0].mark)
            ? { decimals: 0 }
            : {};
    }
    // Among whole numbers it is a whole number too, unless it may be a weight.
    const areRound = isWeighed ? unclear.every(isRound) : unclear.some(isRound);
    return clear.length && (isMoney || !unclear[0].decimals || areRound) ? { decimals: 0 } : {};
}

/** How many decimals a column's figures have, if all have as many but for a few that OCR gave with no mark. */
export function fixedDecimalsOf(figures) {
    const marked = figures.filter(({ number }) => number.decimals);
    const decimals = marked[0]?.number.decimals;
    const conforms = (token) => token.number.decimals === decimals || lacksMark(token, decimals);
    const isUsual = marked.length >= Math.max(2, figures.length / 2);
    return decimals > 1 && isUsual && figures.every(conforms) ? decimals : undefined;
}

/** A token's number as its column reads it. */
export function numberIn(token, { decimals, isSettled, fixedDecimals }) {
    const { number } = token;
    if (lacksMark(token, fixedDecimals)) {
        const otherwise = { value: number.value / 10 ** fixedDecimals, decimals: fixedDecimals };
        return { ...readOtherwise({ ...number, otherwise }), guessed: true };
    }
    const reading = readingsOf(number).find((one) => one.decimals === decimals) ?? number;
    if (token.confidence < 1 && !isSettled) {
        return reading === number ? number : { ...reading, guessed: true };
    }
    // A column settles what the document leaves open, but may be wrong to overrule its decimal mark.
    return reading.decimals === decimals
        ? { ...reading, guessed: reading !== number && !number.guessed && decimals > 0 }
        : reading;
}
