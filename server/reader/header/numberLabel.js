import { greatest } from 'd3-array';
import { opensCode } from './labels.js';
import { STREET } from './nameWords.js';
import { labelBefore, wordsBefore } from './sheet.js';
import { spelling } from './spelling.js';
import { relevanceOf } from './title.js';

const MOST_HEADLINE_WORDS = 4;
const MOST_CHARACTERS_TO_A_TITLE = 60;

export function isNear(phrase, title, sheet) {
    if (!title) return false;
    const across = Math.max(phrase.left - title.phrase.right, title.phrase.left - phrase.right);
    const lines = Math.abs(phrase.top - title.phrase.top) / sheet.usualSize;
    return lines < 3 || (lines < 12 && across < 0.15 * sheet.width);
}

export const isBesideDate = (phrase, sheet) =>
    [sheet.leftOf(phrase), sheet.rightOf(phrase)].some((neighbour) =>
        neighbour?.labels.some(({ field, of }) => field === 'date' && !of),
    );

/** Whether a phrase stands in one column with the date's label, as the header's other labels do. */
const isUnderOrOverDate = (phrase, sheet) =>
    sheet.labels.some(
        ({ field, phrase: date }) =>
            field === 'date' &&
            Math.abs(date.left - phrase.left) < phrase.size / 2 &&
            Math.abs(date.top - phrase.top) < 8 * phrase.size,
    );

function isOtherLabel(phrase, sheet) {
    const { text, words, labels } = phrase;
    if (/\d/.test(text) || words.length > 3) return false;
    if (labels.some(({ of, field }) => of === 'other' || field === 'party')) return true;
    const isOwn = labels.some(
        ({ field, of, isVague }) =>
            field === 'title' || (field === 'number' && !isVague && (of || words.length === 1)),
    );
    // OCR may have garbled the number's own label.
    return (
        !isOwn && sheet.origin === 'text' && (isUnderOrOverDate(phrase, sheet) || sheet.isInTableRow(phrase))
    );
}

/** Whether a value has a label of its own, such as "Customer" or "Route", to its left or over it. */
export function answersOtherLabel(phrase, sheet) {
    const isOther = (near) => near && isOtherLabel(near, sheet);
    const left = sheet.leftOf(phrase);
    return (
        (isOther(left) && phrase.left - left.right < 0.4 * sheet.width) ||
        isOther(sheet.above({ ...phrase, right: phrase.words[0].right }))
    );
}

/** Whether a word is a title's initials, or its main word or short for that: "D/N", "Proforma" or "Ft.". */
function echoes(noun, { words }) {
    const spelled = words.map(({ text }) => spelling(text)).filter((word) => word.length > 2);
    const initials = spelled.map(([first]) => first).join('');
    const shortens = new RegExp(`^${[...noun].join('.{0,3}')}`);
    return (
        [initials, spelled.at(-1)].includes(noun) ||
        (noun.length > 1 && shortens.test(greatest(spelled, (word) => word.length) ?? ''))
    );
}

const nounAfter = ({ phrase, end }) => /^[ .°]*(\p{L}[^\d: ]+) ?(:|$)/u.exec(phrase.text.slice(end))?.[1];

/** Whether a label whose noun we do not know repeats what the paper calls itself. */
function repeatsHeadline(label, sheet, title) {
    const noun = spelling(wordsBefore(label).at(-1) ?? nounAfter(label)).slice(0, 12);
    const headlines = title ? [title.phrase] : sheet.headlines;
    return (
        Boolean(noun) &&
        headlines.some(
            (headline) =>
                headline !== label.phrase &&
                headline.words.length <= MOST_HEADLINE_WORDS &&
                echoes(noun, headline),
        )
    );
}

/** Whether a label is spelled by chance within "S/N", an address with no number, or initials such as "R.G.S.". */
function isFragment({ key, start, end, phrase: { text } }) {
    const isInitial = /(^| |\.)\p{Lu}\.$/u.test(text.slice(0, start)) || /^\.\p{Lu}\./u.test(text.slice(end));
    return (key.length <= 2 && isInitial) || (key.length === 1 && /[^\s.(]/.test(text[start - 1] ?? ''));
}

/** How likely a label is to name the paper's own number. */
export function scoreLabel(label, sheet, title) {
    const { field, of, key, phrase } = label;
    // A waybill or a quotation has that for its own number.
    if (of === 'other') {
        const isNamedIn = ({ text }) => spelling(text).length > 4 && key.includes(spelling(text));
        return !title && sheet.headlines.some(isNamedIn) ? 7 : 0;
    }
    const before = labelBefore(label);
    // Codes such as "N2041" and "REN-12" spell a label by chance.
    const opensArticleCode =
        (field === 'number'
            ? /^\p{Lu}{1,3}-?\d+$/u.test(phrase.text)
            : opensCode(label, phrase.text) && title) &&
        (sheet.isInTableRow(phrase) || !isNear(phrase, title, sheet));
    if (
        isFragment(label) ||
        opensArticleCode ||
        before?.of === 'other' ||
        (before?.field === 'party' && !of)
    ) {
        return 0;
    }
    // "Invoice (copy) no. 12" names the paper earlier in the phrase.
    const paper = of
        ? label
        : phrase.labels.find(
              (other) =>
                  other.field === 'title' &&
                  other.end <= label.start &&
                  label.start - other.end < MOST_CHARACTERS_TO_A_TITLE &&
                  !/, \p{Ll}+ $/u.test(phrase.text.slice(other.end, label.start)),
          );
    const strayWords = wordsBefore({ phrase, start: (paper ?? label).start }).length;
    const standing = 1.5 * sheet.prominenceOf(phrase) - 3 * sheet.depthOf(phrase);
    if (!paper) {
        if (STREET.test(phrase.text.replace(/\S*\d\S*|\b\p{Lu}{2}\b/gu, ''))) return 0;
        // "Cra 68 No. 41-46" and "Casal Novo, n.º 9" are streets, where "Series 2 No. 41" is not.
        const followsStreet =
            phrase.labels[0].start === label.start &&
            /^(?!s[eé]ri)\p{L}+\.? (\d+\p{L}?|\D+,) $/iu.test(phrase.text.slice(0, label.start));
        const isAmongLabels = isBesideDate(phrase, sheet) || isUnderOrOverDate(phrase, sheet);
        if (!label.isVague && repeatsHeadline(label, sheet, title)) return 9.5 + standing;
        return (
            (label.isVague ? 3.8 + (isAmongLabels ? 1.2 : 0) : 6) +
            (isNear(phrase, title, sheet) || isBesideDate(phrase, sheet) ? 1.5 : 0) +
            standing -
            (strayWords || followsStreet || nounAfter(label) ? 4.6 : 0)
        );
    }
    // A paper with a title of its own only cites a "voucher" or a "ticket".
    const isCited = title && paper.field === 'title' && paper.of === 'document';
    // "100 nF" and "Reno" spell the short labels of other languages.
    const isForeign = title && of === 'invoice' && key.length <= 4 && label.language !== title.language;
    return (
        (field === 'title' ? 2 : 4) -
        (isForeign ? 3 : 0) -
        (isCited ? 2 : 0) +
        7 * relevanceOf(paper, title) +
        standing -
        Math.min(3.5, (of === 'document' ? 3.5 : 1.5) * strayWords)
    );
}
