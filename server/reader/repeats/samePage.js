import { shareOf } from '../table/lists.js';
import { groupWords } from '../table/page/grouping.js';
import { textOf } from '../table/page/tokens.js';
import { isBlurredPhotoOf } from './blurredPhoto.js';
import { compareLines, countTheSame, isTrusted, keyOf } from './compareLines.js';

const LEAST_SHARE = { equal: 0.3, alike: 0.7 };
const MOST_SHARE = { conflicts: 0.34, otherQuantities: 0.05, newWords: 0.2, marks: 0.3 };
const TELLING_WORD = { length: 4, confidence: 0.95 };

const COPY_MARK =
    /^(origina|oryginal|origineel|cop(y|ia|ie)$|kopi[ae]$|(du|tri|quadru)pli[ck]|zweitschrift|durchschlag|exempla|ejemplar|πρωτοτυπο|αντιγραφο)/;
// Portuguese counts its copies: "2ª via".
const COPY_COUNT = /^\d\.?ª$/;
const CLOCK_TIME = /^\d\d?:\d\d/;
const PAGE_NUMBER =
    /(?<!\p{L})(?:page|p[aá]g(?:ina)?|seite|blatt|blad|hoja|folha|strona|σελ(?:[ιί]δα)?)[ .:]*(\d\d?)(?![\d.,])/iu;

/** The words that one page has more often than the other. */
function differingWords(a, b) {
    const counts = new Map();
    for (const { text } of a.words) counts.set(text, (counts.get(text) ?? 0) + 1);
    for (const { text } of b.words) counts.set(text, (counts.get(text) ?? 0) - 1);
    return [...counts].filter(([, count]) => count).map(([text]) => text);
}

const marksCopy = (text) => COPY_COUNT.test(text) || COPY_MARK.test(keyOf(text));

/** Exact text may differ only by a time of printing, or by a mark such as "Copy" or "Office" over the same lines. */
function isPrintedAgain(kept, other) {
    const differences = differingWords(kept.page, other.page).filter((text) => !CLOCK_TIME.test(text));
    if (!differences.length) return true;
    const isMarked =
        differences.length < MOST_SHARE.marks * other.page.words.length &&
        (differences.every((text) => !/\d/.test(text)) || differences.some(marksCopy));
    return (
        isMarked &&
        compareLines(kept.lines, other.lines).equal.length === Math.max(kept.lines.length, other.lines.length)
    );
}

const pageNumberOf = ({ page }) => PAGE_NUMBER.exec(groupWords(page).map(textOf).join('\n'))?.[1];

const copyMarksOf = ({ page }) =>
    [...new Set(page.words.map(({ text }) => COPY_MARK.exec(keyOf(text))?.[1]))].sort().join('');

/** A last page may have only a few lines, all like earlier ones. Its totals and its foot tell it from a part of a page. */
function isShorterPage(kept, other) {
    if (other.lines.length >= LEAST_SHARE.alike * kept.lines.length) return false;
    const seen = kept.page.words.map(({ text }) => keyOf(text)).join('');
    const telling = other.page.words
        .filter(({ confidence }) => confidence > TELLING_WORD.confidence)
        .map(({ text }) => keyOf(text))
        .filter((key) => key.length >= TELLING_WORD.length);
    return shareOf([...new Set(telling)], (key) => !seen.includes(key)) > MOST_SHARE.newWords;
}

/** The pages of an original and its copy may be numbered through. */
function isNumberedApart(kept, other) {
    const [first, second] = [kept, other].map(pageNumberOf);
    return first && second && first !== second && copyMarksOf(kept) === copyMarksOf(other);
}

function hasSameLines(kept, other) {
    const { equal, alike } = compareLines(kept.lines, other.lines);
    // OCR is seldom sure and wrong, so more than a few sure differences make it another page.
    const conflicts = alike.filter((pair) => pair.every(isTrusted));
    const inQuantity = conflicts.filter((pair) => !countTheSame(...pair));
    const share = (pairs) => pairs.length / other.lines.length;
    return (
        share(equal) >= LEAST_SHARE.equal &&
        share(equal) + share(alike) >= LEAST_SHARE.alike &&
        share(conflicts) <= MOST_SHARE.conflicts &&
        share(inQuantity) <= MOST_SHARE.otherQuantities
    );
}

const isPhotographedAgain = (kept, other) =>
    (hasSameLines(kept, other) || isBlurredPhotoOf(kept, other)) &&
    !isNumberedApart(kept, other) &&
    !isShorterPage(kept, other);

/** Whether two `{page, lines}` are one page of the invoice. */
export const isSamePage = (kept, other) =>
    kept.page.origin === 'text' && other.page.origin === 'text'
        ? isPrintedAgain(kept, other)
        : isPhotographedAgain(kept, other);
