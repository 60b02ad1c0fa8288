import { countOf, shareOf, tally } from '../table/lists.js';
import { boxAround, middleOf } from '../table/page/geometry.js';
import { groupWords } from '../table/page/grouping.js';
import { countTheSame, isTrusted, pairLoosely } from './compareLines.js';

const MOST_TRUSTED = 0.2;
const LEAST_SHARE = { lines: 0.3, quantities: 0.8, numbers: 0.25, inOrder: 0.85 };
const LEAST = { lines: 2, numbers: 6 };
const TELLING_NUMBER = { digits: 3, times: 2 };

/** The longer numbers among a page's lines, in reading order. A tax rate or a common price tells nothing. */
function tellingNumbers({ page, lines }) {
    const { top, bottom } = boxAround(lines.map(({ region }) => region));
    const numbers = groupWords(page)
        .flat()
        .filter((word) => middleOf(word) > top * page.height && middleOf(word) < bottom * page.height)
        .map(({ text }) => text.replace(/\D/g, ''))
        .filter((digits) => digits.length >= TELLING_NUMBER.digits);
    return [...tally(numbers)].filter(([, times]) => times <= TELLING_NUMBER.times).map(([digits]) => digits);
}

/** A week's invoice lists the same goods and prices on every page, and only the quantities tell them apart. */
function agreeInQuantities(kept, other) {
    const pairs = pairLoosely(kept.lines, other.lines);
    return (
        countOf(pairs, (pair) => countTheSame(...pair)) >=
        Math.max(LEAST.lines, LEAST_SHARE.lines * other.lines.length, LEAST_SHARE.quantities * pairs.length)
    );
}

/** Blur spoils most names and codes. The numbers that it spares still come in the order of the sharp photo's. */
export function isBlurredPhotoOf(kept, other) {
    if (shareOf(other.lines, isTrusted) > MOST_TRUSTED || !agreeInQuantities(kept, other)) return false;

    const [sharp, blurred] = [kept, other].map(tellingNumbers);
    const places = blurred.map((digits) => sharp.indexOf(digits)).filter((place) => place >= 0);
    return (
        places.length >= Math.max(LEAST.numbers, LEAST_SHARE.numbers * blurred.length) &&
        shareOf(places.slice(1), (place, before) => place > places[before]) >= LEAST_SHARE.inOrder
    );
}
