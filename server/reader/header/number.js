import { LIMITS } from '@tallybay/rules';
import { findDates } from './calendar.js';
import { findLabels, linksToDate, opensCode } from './labels.js';
import { bestOf, labelBefore, wordsBefore } from './sheet.js';
import { spelling } from './spelling.js';
import { parseTaxNumber } from './taxNumbers.js';
import { relevanceOf } from './title.js';

const LEAD_IN = /^[\s.:;,#°º№*_=–—-]+/;
const SERIES = /^\p{Lu}{1,5}[-/.]?$|^\p{Lu}+([-/]\p{Lu}+)+[-/]?$/u;
const LONE_CODE = /^(?=.*\d{3})(?=.*[\p{Lu}/])[\p{Lu}\d/-]{5,24}$/u;
const JOINER = /^[-–/]$/;
const AMOUNT = /^(?!20\d\d\.)[\d.,]*\d[.,]\d\d$|[%€$£@]|^\d\d?:\d\d/;

const startsWithDate = (text) => findDates(text)[0]?.start === 0;
const isLabel = (token) =>
    findLabels(token).some(
        ({ field, start, end }) => field !== 'title' && end - start >= Math.max(2, token.length - 1),
    );

/** The document number that a text starts with: "FT 2026/14" from ": FT 2026/14 of 3 May". */
function leadingNumber(text) {
    const tokens = text
        .replace(/\p{No}/gu, ' ')
        .replace(LEAD_IN, '')
        .trim()
        .split(/\s+/)
        .slice(0, 8);
    const first = tokens.findIndex((token) => /\d/.test(token));
    const series = tokens.slice(0, Math.max(0, first));
    if (first < 0 || series.filter((token) => !JOINER.test(token)).length > 2 || AMOUNT.test(tokens[first]))
        return null;
    if (
        !series.every(
            (token) => JOINER.test(token) || (SERIES.test(token) && !isLabel(token) && !linksToDate(token)),
        )
    )
        return null;

    const goesOn = (at) =>
        /^[\p{Lu}\d/-]+$/u.test(tokens[at] ?? '') && !startsWithDate(tokens.slice(at).join(' '));
    let end = first + 1;
    while (!/[,;]$/.test(tokens[end - 1])) {
        if (JOINER.test(tokens[end]) && goesOn(end + 1) && /\d|^.{1,3}$/.test(tokens[end + 1])) end += 2;
        else if (goesOn(end) && /\d|^\/./.test(tokens[end])) end += 1;
        else break;
    }
    const number = tokens
        .slice(0, end)
        .join(' ')
        .replace(/[.,;:*/-]+$/, '')
        .replace(/^([^(]*)\)$/, '$1');
    return number.length <= LIMITS.invoiceNumberLength && !/:|^\(/.test(number) ? number : null;
}

/** What a label's own line says before the value: a remark in brackets, or the label in another language. */
const withoutAside = (text) =>
    text.replace(
        /^[\s.]*(\([^)]*\)|([/|&]|(and|e|y|et|und|en|i|και) )[^\d:]*:|[/|]\s*\p{L}+\p{Ll}[\p{Ll} .]*(?=\s|$))/u,
        '',
    );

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
    if (isFragment || before?.of === 'other' || (before?.field === 'party' && !of)) return 0;
    // "Invoice (copy) no. 12" names the paper earlier in the phrase.
    const paper = of
        ? label
        : phrase.labels.find((other) => other.field === 'title' && other.end <= label.start);
    const strayWords = wordsBefore({ phrase, start: (paper ?? label).start }).length;
    const standing = 1.5 * sheet.prominenceOf(phrase) - 3 * sheet.depthOf(phrase);
    if (!paper) {
        return (
            (label.isVague ? 3.8 : 6) +
            (isNear(phrase, title, sheet) ? 1.5 : 0) +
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
    const above = sheet.phrases.findLast(
        (other) =>
            other.top < phrase.top &&
            other.bottom > phrase.top - phrase.size &&
            Math.abs(other.left - phrase.left) < phrase.size,
    );
    return Boolean(above) && !(sheet.leftOf(above)?.right > label.phrase.left) && !sheet.captionOf(phrase);
}

function candidateAt({ place, phrase, text }, label, sheet) {
    const isTitle = label.field === 'title';
    const rest = withoutAside(label.phrase.text.slice(label.end));
    const inline = opensCode(label, phrase.text)
        ? phrase.text.slice(phrase.text.lastIndexOf(' ', label.start) + 1)
        : rest;
    const value = leadingNumber(place === 'inline' ? inline : text);
    if (!value) return [];

    let doubt = 0;
    if (startsWithDate(value) || startsWithDate(text.replace(LEAD_IN, '')))
        doubt += place === 'inline' && /\//.test(value) ? 2 : 6;
    if (place !== 'inline') {
        const after = text.slice(text.indexOf(value) + value.length);
        // A number with more words after it is rather an address or a row of the table.
        if (/^[\s,]*\p{L}{3}/u.test(after) && !findDates(after).length) doubt += 4;
        if (/\p{L}{3}/u.test(rest) && !findLabels(rest).some(({ of }) => of !== 'other'))
            doubt += label.of && !isTitle ? 2 : 5;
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
    if (!title) return [];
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
        .concat(unlabelledCandidates(sheet, title));
    const isRepeated = ({ value, phrase }) =>
        candidates.some((other) => other.value === value && other.phrase !== phrase);
    return bestOf(
        candidates.map((one) => ({ ...one, score: one.score + (isRepeated(one) ? 0.5 : 0) })),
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
