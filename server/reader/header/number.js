import { findDates } from './calendar.js';
import { findLabels, numbersOrder, opensCode } from './labels.js';
import { STREET } from './nameWords.js';
import { leadingNumber, startsWithDate, withoutAside } from './numberText.js';
import { bestOf, labelBefore, wordsBefore } from './sheet.js';
import { spelling } from './spelling.js';
import { parseTaxNumber } from './taxNumbers.js';
import { relevanceOf } from './title.js';

const LONE_CODE = /^(?=.*\d{3})(?=.*[\p{Lu}/])[\p{Lu}\d/-]{5,24}$/u;

function isNear(phrase, title, sheet) {
    if (!title) return false;
    const across = Math.max(phrase.left - title.phrase.right, title.phrase.left - phrase.right);
    const lines = Math.abs(phrase.top - title.phrase.top) / sheet.usualSize;
    return lines < 3 || (lines < 12 && across < 0.15 * sheet.width);
}

function scoreLabel(label, sheet, title) {
    const { field, of, key, phrase } = label;
    const before = labelBefore(label);
    // Spain's "S/N" marks an address with no number.
    const isFragment = key.length === 1 && /[^\s.(]/.test(phrase.text[label.start - 1] ?? '');
    // Codes such as "N2041" and "REN-12" spell a label by chance.
    const opensArticleCode =
        field === 'number' &&
        /^\p{Lu}{1,3}-?\d+$/u.test(phrase.text) &&
        (sheet.isInTableRow(phrase) || !isNear(phrase, title, sheet));
    if (isFragment || opensArticleCode || before?.of === 'other' || (before?.field === 'party' && !of)) {
        return 0;
    }
    // "Invoice (copy) no. 12" names the paper earlier in the phrase.
    const paper = of
        ? label
        : phrase.labels.find((other) => other.field === 'title' && other.end <= label.start);
    const strayWords = wordsBefore({ phrase, start: (paper ?? label).start }).length;
    const standing = 1.5 * sheet.prominenceOf(phrase) - 3 * sheet.depthOf(phrase);
    if (!paper) {
        if (STREET.test(phrase.text.replace(/\S*\d\S*|\b\p{Lu}{2}\b/gu, ''))) return 0;
        const isBeforeDate = sheet.rightOf(phrase)?.labels.some((next) => next.field === 'date' && !next.of);
        return (
            (label.isVague ? 3.8 : 6) +
            (isNear(phrase, title, sheet) || isBeforeDate ? 1.5 : 0) +
            standing -
            (strayWords ? 4 : 0)
        );
    }
    return (
        (field === 'title' ? 2 : 4) + 7 * relevanceOf(paper, title) + standing - Math.min(3, 1.5 * strayWords)
    );
}

/** Whether a phrase is a line of a block, such as an address, that merely runs past the label. */
function isInOtherBlock(phrase, label, sheet) {
    const above = sheet.lineAbove(phrase);
    return Boolean(above) && !(sheet.leftOf(above)?.right > label.phrase.left) && !sheet.captionOf(phrase);
}

function candidateAt({ place, phrase, text }, label, sheet) {
    const isTitle = label.field === 'title';
    const rest = withoutAside(label.phrase.text.slice(label.end));
    const inline = opensCode(label, phrase.text)
        ? phrase.text.slice(phrase.text.lastIndexOf(' ', label.start) + 1)
        : rest;
    // "Invoice no./Customer no.: 412 / 10442"
    const isFirstOfTwo = label.phrase.labels.some(
        ({ of, start }) => of === 'other' && /^[. ]*\/ ?$/.test(label.phrase.text.slice(label.end, start)),
    );
    const printed = leadingNumber(place === 'inline' ? inline : text);
    const value = isFirstOfTwo ? printed?.replace(/ ?\/[^/]*$/, '') : printed;
    if (!value) return [];

    // Among other words, "RG100" is more likely part of an article's name.
    let doubt = opensCode(label, label.phrase.text) && phrase.words.length > 2 ? 3 : 0;
    if (startsWithDate(value) || startsWithDate(text)) {
        doubt += place === 'inline' && /\//.test(value) ? 2 : 6;
    }
    if (place !== 'inline') {
        const after = text.slice(text.indexOf(value) + value.length);
        // A number with more words after it is rather an address or a row of the table.
        if (/^[\s,]*\p{L}{3}/u.test(after) && !findDates(after).length) doubt += 4;
        if (/\p{L}{3}/u.test(rest) && !findLabels(rest).some(({ of }) => of !== 'other')) {
            doubt += label.of && !isTitle ? 2 : 5;
        }
        if (isTitle) doubt += /^\d\d? ?\/ ?\d\d?$/.test(value) ? 6 : 1.5;
    }
    if (place === 'beside') {
        const gap = (phrase.left - label.phrase.right) / sheet.width;
        doubt += 4 * Math.max(0, gap - 0.1) + (isInOtherBlock(phrase, label, sheet) ? 1 : 0);
    }
    if (place === 'below') {
        doubt += sheet.captionOf(phrase) ? 3 : 0.6;
        // Under a bare "No." stands the first row's own number.
        if (!label.of && /^0*10?\b/.test(value)) doubt += 4;
    }
    if (spelling(value).length < 3) doubt += 1;
    return { value, phrase, doubt };
}

/** A last resort: a code in the title after words we do not know, or standing by itself near the title. */
function unlabelledCandidates(sheet, title) {
    if (!title) {
        // Some delivery slips have only their number for a title.
        return sheet.phrases
            .filter(
                (phrase) =>
                    LONE_CODE.test(phrase.text) &&
                    sheet.prominenceOf(phrase) > 0.5 &&
                    !findDates(phrase.text).length,
            )
            .map((phrase) => ({ value: phrase.text, phrase, score: 3.5 - sheet.depthOf(phrase) }));
    }
    const inTitle = leadingNumber(
        title.phrase.text.slice(title.end).replace(/^( \p{L}{5,}){1,2}( n[ro°º]?(?!\p{L}))?/iu, ''),
    );
    const isLoneCode = (phrase) =>
        LONE_CODE.test(phrase.text) &&
        isNear(phrase, title, sheet) &&
        !sheet.captionOf(phrase) &&
        !parseTaxNumber(phrase.text).isValid;
    return [
        { value: inTitle, phrase: title.phrase },
        ...sheet.phrases.filter(isLoneCode).map((phrase) => ({ value: phrase.text, phrase })),
    ]
        .filter(
            ({ value, phrase }) =>
                value && (!findDates(value).length || (phrase === title.phrase && value.includes('/'))),
        )
        .filter(
            ({ phrase }) =>
                phrase === title.phrase ||
                !sheet.labels.some(
                    (label) =>
                        label.of === 'other' &&
                        sheet.placesFor(label).some((place) => place.phrase === phrase),
                ),
        )
        .map((one) => ({
            ...one,
            score:
                (one.phrase === title.phrase ? 5 + 3 * sheet.prominenceOf(one.phrase) : 3.5) -
                Math.abs(one.phrase.top - title.phrase.top) / sheet.height,
        }));
}

/** A paper with no title of its own, such as a web shop's slip, goes by the number of its order. */
function orderCandidates(sheet, title) {
    const isHeadline = (phrase) => sheet.prominenceOf(phrase) > 0.2 || phrase.text.includes('#');
    return sheet.labels
        .filter((label) => !title && numbersOrder(label) && isHeadline(label.phrase))
        .flatMap((label) => sheet.placesFor(label).flatMap((place) => candidateAt(place, label, sheet)))
        .map((candidate) => ({ ...candidate, score: 3.2 - candidate.doubt / 5 }));
}

/** The number within a Brazilian invoice's access key, which tells it from those of the instalments. */
const keyedNumberOn = (sheet) =>
    sheet.phrases
        .map(({ text }) => /(?<!\d)\d{20}[56]5\d{3}(\d{9})\d{10}(?!\d)/.exec(text.replace(/[ .]/g, ''))?.[1])
        .find(Boolean);

/** The invoice's or delivery note's own number: `{value, phrase, score}`, or null. */
export function findNumber(sheet, title) {
    const candidates = sheet.labels
        .filter(({ field, of }) => ['number', 'title'].includes(field) && of !== 'other')
        .flatMap((label) => {
            const score = scoreLabel(label, sheet, title);
            return sheet
                .placesFor(label)
                .flatMap((place) => candidateAt(place, label, sheet))
                .map((candidate) => ({ ...candidate, score: score - candidate.doubt }));
        })
        .concat(unlabelledCandidates(sheet, title), orderCandidates(sheet, title));
    const isRepeated = ({ value, phrase }) =>
        candidates.some((other) => other.value === value && other.phrase !== phrase);
    const keyed = Number(keyedNumberOn(sheet));
    const isKeyed = ({ value }) => Number(spelling(value)) === keyed;
    return bestOf(
        candidates.map((one) => ({
            ...one,
            score: one.score + (isRepeated(one) ? 0.5 : 0) + (isKeyed(one) ? 8 : 0),
        })),
        3,
    );
}

/** The number as it is cited, with the point of sale where that is printed apart. */
export function fullNumber({ value }, sheet) {
    const label = sheet.labels.find(({ field }) => field === 'pointOfSale');
    const point =
        label &&
        sheet
            .placesFor(label)
            .map(({ text }) => leadingNumber(text))
            .find(Boolean);
    return /^\d{4,5}-\d{8}$/.test(`${point}-${value}`) ? `${point}-${value}` : value;
}
