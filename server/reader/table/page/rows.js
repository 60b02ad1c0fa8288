import { multiplies } from '../arithmetic.js';
import { median } from '../lists.js';
import { settleNumbers } from './decimalMark.js';
import { markFooters } from './footers.js';
import { boxAround, heightOf, middleOf } from './geometry.js';
import { groupWords } from './grouping.js';
import { unfoldHalves } from './halves.js';
import { sumKindOf } from './openings.js';
import { withRuling } from './ruling.js';
import { tokenise } from './tokenise.js';
import { textOf } from './tokens.js';

const BANNER = /^[-*=#]{2}.*[-*=#]{2}$|^>>/;

/** Rules, specks in a photo, and the "1 2 3 4" that some forms print under their headings. */
function isClutter(tokens, isOcr) {
    const numbersColumns =
        tokens.length > 3 && tokens.every((token, at) => token.spelling === String(at + 1));
    return numbersColumns || !tokens.some((token) => token.number || token.spelling.length > (isOcr ? 1 : 0));
}

/** Marks the 8 of "8 x Oat drink" and of "8 x 1l", but not of "8 x 6". */
function markMultipliers(tokens) {
    tokens.forEach((token, at) => {
        const hasSign = tokens[at + 1]?.tight && /^([x×]|of:)$/i.test(tokens[at + 1].text);
        const next = tokens[at + (hasSign ? 2 : 1)];
        const timesFigure = next?.tight && next.number && !next.number.unit;
        if (token.number && (hasSign || token.number.timesAfter) && !timesFigure) token.isMultiplier = true;
    });
}

function toRow({ words, isRuledOff }, page, isOcr) {
    const { tokens, characterWidth } = tokenise(words, isOcr);
    if (isClutter(tokens, isOcr)) return [];
    markMultipliers(tokens);
    const sumKind = sumKindOf(tokens);
    const isSum = (token, at) =>
        token.kind === 'number' &&
        (!token.tight ||
            token.number.decimals >= 2 ||
            tokens[at - 1].text.endsWith(':') ||
            (at === tokens.length - 1 && at <= 3 && !token.number.unit));
    return {
        tokens,
        page,
        isOcr,
        isRuledOff,
        characterWidth,
        middle: median(tokens.map(middleOf)),
        height: median(tokens.map(heightOf)),
        sumKind,
        isBanner: BANNER.test(textOf(words)),
        endsItems: Boolean(sumKind) && (tokens.length <= 2 || tokens.some(isSum)),
        ...boxAround(tokens),
    };
}

/** The rows of print of a whole document, in reading order. One `multiplies` if it holds a product and its factors. */
export function readRows(pages) {
    const rows = pages.flatMap((page, at) =>
        withRuling(unfoldHalves(groupWords(page)), page.rules).flatMap((row) =>
            toRow(row, at, page.origin === 'ocr'),
        ),
    );
    settleNumbers(rows);
    rows.forEach((row, index) => {
        const factors = multiplies(row.tokens, { plainly: true }) ?? multiplies(row.tokens) ?? [];
        for (const token of factors) token.isFactor = true;
        Object.assign(row, { index, multiplies: factors.length > 0 });
    });
    markFooters(rows, pages);
    return rows;
}
