import { findDates } from './calendar.js';
import { findLabels, namesOrder, opensCode } from './labels.js';
import { answersOtherLabel, isBesideDate, isNear, scoreLabel } from './numberLabel.js';
import { leadingNumber, startsWithDate, withoutAside, withoutLookalikes } from './numberText.js';
import { bestOf, wordsBefore } from './sheet.js';
import { spelling } from './spelling.js';
import { parseTaxNumber } from './taxNumbers.js';

const REST_OF_A_TITLE = /^\.?(( \p{L}{2,3})? \p{L}{5,}\.?){1,2}( n[ro°º]?(?!\p{L}))?/iu;
const LONE_CODE = /^(?=.*\d{3})(?=.*[\p{Lu}/])[\p{Lu}\d/-]{5,24}$/u;

/** Whether a phrase is a line of a block, such as an address, that merely runs past the label. */
function isInOtherBlock(phrase, label, sheet) {
    const above = sheet.lineAbove(phrase);
    return Boolean(above) && !(sheet.leftOf(above)?.right > label.phrase.left) && !sheet.captionOf(phrase);
}

function doubtBelow({ value, phrase }, label, sheet) {
    // A bare "No." may head the column of the rows' own numbers, or of the articles'.
    const isColumn =
        !label.of &&
        !isBesideDate(label.phrase, sheet) &&
        (/^0*10?( (?!0)|$)/.test(value) || sheet.headsTable(label.phrase));
    return (sheet.captionOf(phrase) ? 3 : 0.6) + (isColumn ? 5 : 0);
}

function candidateAt({ place, phrase, text }, label, sheet) {
    const isTitle = label.field === 'title';
    const rest = withoutAside(label.phrase.text.slice(label.end), label);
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
    let doubt =
        opensCode(label, label.phrase.text) && phrase.words.length > 2
            ? 3 + wordsBefore(label).length * 2
            : 0;
    if (startsWithDate(value) || startsWithDate(text)) {
        // Polish invoices are numbered within their month, as "12/03/2026".
        const mayBeNumber = place === 'inline' || sheet.labels.some(({ key }) => key === 'datawystawienia');
        doubt += mayBeNumber && /\//.test(value) ? 2 : 6;
    }
    const isShort = spelling(value).length < 3;
    const after = text.slice(text.indexOf(value) + value.length);
    // A number with more words after it is rather an address, a row of the table or the term of "Bill 30 days".
    if ((place !== 'inline' || isShort) && /^[\s,]*\p{L}{3}/u.test(after) && !findDates(after).length) {
        doubt += 4;
    }
    if (place !== 'inline') {
        if (/\p{L}{3}/u.test(rest) && !findLabels(rest).some(({ of }) => of !== 'other')) {
            doubt += label.of && !isTitle ? 2 : 5;
        }
        if (isTitle && answersOtherLabel(phrase, sheet)) doubt += 4;
        if (isTitle && !/^ ?:/.test(rest + text)) doubt += /^\d\d? ?\/ ?\d\d?$/.test(value) ? 6 : 1.5;
    }
    if (place === 'beside') {
        const gap = (phrase.left - label.phrase.right) / sheet.width;
        doubt += 4 * Math.max(0, gap - 0.1) + (isInOtherBlock(phrase, label, sheet) ? 1 : 0);
    }
    if (place === 'below') doubt += doubtBelow({ value, phrase }, label, sheet);
    if (isShort) doubt += 1;
    return { value, phrase, doubt };
}

/** Some delivery slips have only their number for a title, or have it after words that we do not know. */
function headlineCandidate(phrase, sheet) {
    const { text, labels } = phrase;
    const value = LONE_CODE.test(text)
        ? text
        : /^(?:\p{L}{2,} ){1,3}(\S*\d{5}\S*|\d+\/[\d/]+)$/u.exec(text)?.[1];
    return value && !labels.some(({ of }) => of === 'other') && !findDates(text).length
        ? { value, phrase, score: 3.5 - sheet.depthOf(phrase) }
        : [];
}

/** A last resort: a code in the title after words we do not know, or standing by itself near the title. */
function unlabelledCandidates(sheet, title) {
    if (!title) return sheet.headlines.flatMap((phrase) => headlineCandidate(phrase, sheet));
    const inTitle = leadingNumber(title.phrase.text.slice(title.end).replace(REST_OF_A_TITLE, ''));
    const isLoneCode = (phrase) =>
        LONE_CODE.test(phrase.text) &&
        isNear(phrase, title, sheet) &&
        !sheet.captionOf(phrase) &&
        !sheet.headsTable(sheet.above(phrase) ?? phrase) &&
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

/** A paper with no number of its own, such as a web shop's slip, goes by that of its order. */
function orderCandidates(sheet, title) {
    const isHeadline = (phrase) =>
        sheet.prominenceOf(phrase) > 0.2 || phrase.text.includes('#') || sheet.depthOf(phrase) < 0.01;
    // OCR may have missed the label of the paper's own number.
    const isUnnumbered =
        sheet.origin === 'text' &&
        !sheet.labels.some(({ field, of }) => field === 'number' && of && of !== 'other');
    const callsItselfOrder = sheet.headlines.some(({ labels }) => labels.some(namesOrder));
    return sheet.labels
        .filter((label) => label.field !== 'date' && namesOrder(label))
        .filter(({ phrase }) => (title ? isUnnumbered : callsItselfOrder || isHeadline(phrase)))
        .flatMap((label) => sheet.placesFor(label).flatMap((place) => candidateAt(place, label, sheet)))
        .map((candidate) => ({ ...candidate, score: -candidate.doubt }));
}

/** The number within a Brazilian invoice's access key, which tells it from those of the instalments. */
const keyedNumberOn = (sheet) =>
    sheet.phrases
        .map(({ text }) => /(?<!\d)\d{20}[56]5\d{3}(\d{9})\d{10}(?!\d)/.exec(text.replace(/[ .]/g, ''))?.[1])
        .find(Boolean);

/** The invoice's or delivery note's own number: `{value, phrase, score}`, or null. */
export function findNumber(sheet, title) {
    const candidates = sheet.labels
        .filter(({ field }) => ['number', 'title'].includes(field))
        .flatMap((label) => {
            const score = scoreLabel(label, sheet, title);
            if (!score) return [];
            return sheet
                .placesFor(label)
                .flatMap((place) => candidateAt(place, label, sheet))
                .map((candidate) => ({ ...candidate, score: score - candidate.doubt }));
        })
        .concat(unlabelledCandidates(sheet, title));
    const isRepeated = ({ value, phrase }) =>
        candidates.some((other) => other.value === value && other.phrase !== phrase);
    // In "No.  LS 4471", the short title is the number's series.
    const lacksSeries = ({ value, phrase }) =>
        candidates.some(
            (other) => other.phrase === phrase && other.score >= 3 && other.value.endsWith(` ${value}`),
        );
    const keyed = Number(keyedNumberOn(sheet));
    const isKeyed = ({ value }) => Number(spelling(value)) === keyed;
    return (
        bestOf(
            candidates
                .filter((one) => !lacksSeries(one))
                .map((one) => ({
                    ...one,
                    score:
                        one.score +
                        (isRepeated(one) ? 0.5 : 0) +
                        (isKeyed(one) ? 8 : 0) -
                        (sheet.isAmongFigures(one.phrase) ? 5 : 0),
                })),
            3,
        ) ?? bestOf(orderCandidates(sheet, title), -1.5)
    );
}

/** The number as it is cited, with the point of sale where that is printed apart. */
export function fullNumber({ value: read }, sheet) {
    const value = sheet.origin === 'ocr' ? withoutLookalikes(read) : read;
    const label = sheet.labels.find(({ field }) => field === 'pointOfSale');
    const point =
        label &&
        sheet
            .placesFor(label)
            .map(({ text }) => leadingNumber(text))
            .find(Boolean);
    return /^\d{4,5}-\d{8}$/.test(`${point}-${value}`) ? `${point}-${value}` : value;
}
