import { LIMITS } from '@tallybay/rules';
import { findDates } from './calendar.js';
import { findLabels, linksToDate } from './labels.js';

const LEAD_IN = /^(?:[\s.:;,#°ºª№*_=|[–—\uFFFD-]|Â(?=[°º]))+/;
const SERIES = /^\p{Lu}{1,5}[-/.]?$|^(Fa|Fv|Inv)$|^\p{Lu}+([-/]\p{Lu}+)+[-/]?$/u;
const JOINER = /^[-–/]$/;
const AMOUNT = /^(?!20\d\d\.)[\d.,]*\d[.,]\d\d$|[%€$£@]|^\d\d?:\d\d|^\d\.\d$/;
const PAGE_COUNT = /^(- \d\/\d|\d\d? (of|de|di|von|van|sur|z) \d\d?)$/;
const ACCOUNT_OR_KEY = /( \d{4}){4}/;
const JOINED_DATE = /\/\d\d\.\d\d\.\d{4}$/;

export const startsWithDate = (text) => findDates(text.replace(LEAD_IN, ''))[0]?.start === 0;
const isLabel = (token) =>
    token === 'N.' ||
    findLabels(token).some(
        ({ field, key, start, end }) =>
            field !== 'title' && key !== 'dt' && end - start >= Math.max(2, token.length - 1),
    );

/** The document number that a text starts with: "FT 2026/14" from ": FT 2026/14 of 3 May". */
export function leadingNumber(text) {
    const tokens = text
        .replace(/\p{No}/gu, ' ')
        .replace(LEAD_IN, '')
        .trim()
        .split(/\s+/)
        .slice(0, 8);
    const first = tokens.findIndex((token) => /\d/.test(token));
    const series = tokens.slice(0, Math.max(0, first));
    if (first < 0 || series.filter((token) => !JOINER.test(token)).length > 2 || AMOUNT.test(tokens[first])) {
        return null;
    }
    if (
        !series.every(
            (token) => JOINER.test(token) || (SERIES.test(token) && !isLabel(token) && !linksToDate(token)),
        )
    ) {
        return null;
    }

    const from = (at) => tokens.slice(at).join(' ');
    const goesOn = (at) => /^[\p{Lu}\d/-]+$/u.test(tokens[at] ?? '') && !startsWithDate(from(at));
    const followsSlash = (at) => tokens[at - 1].endsWith('/') && /^\d+\.\d{3}$/.test(tokens[at]);
    let end = first + 1;
    while (!/[,;]$/.test(tokens[end - 1]) && !PAGE_COUNT.test(from(end))) {
        if (JOINER.test(tokens[end]) && goesOn(end + 1) && /\d|^.{1,3}$/.test(tokens[end + 1])) end += 2;
        else if (tokens[end] === 'bis' || followsSlash(end)) end += 1;
        else if (goesOn(end) && /\d|^\/./.test(tokens[end])) end += 1;
        else break;
    }
    const number = tokens
        .slice(0, end)
        .join(' ')
        .replace(/[.,;:*/|\]-]+$/, '')
        .replace(JOINED_DATE, '')
        .replace(/^([^(]*)\)$/, '$1');
    const isOther = ACCOUNT_OR_KEY.test(number) || /:|^\/|^\((?!\p{L}\))/u.test(number);
    return number.length <= LIMITS.invoiceNumberLength && !isOther ? number : null;
}

const ASIDE =
    /^[\s.]*(\([^)]*\)(?!\p{Lu})|([/|&]|(and|e|y|et|und|en|i|και) )[^\d:]*:|[/|]\s*\p{L}+\p{Ll}[\p{Ll} .]*(?=\s|$)|\p{Lo}[\p{Lo} ]+)/u;
const REMARK = /^[^\d:]{2,40}:/;

/** A label's own line without what it says before the value: a remark, or the label in another language. */
export function withoutAside(text, { field, of }) {
    const remark = field === 'number' && REMARK.exec(text)?.[0];
    const isRemark =
        remark &&
        (of || !/\S \p{L}/u.test(remark.replace(LEAD_IN, ''))) &&
        findLabels(remark).every((label) => label.field === 'number' && !label.of);
    return isRemark ? text.slice(remark.length) : text.replace(ASIDE, '');
}

/** Mends what OCR confuses: a letter between digits is a digit, and an "l" before capitals is an "I". */
export const withoutLookalikes = (number) =>
    number
        .replace(/(?<=[\d/-])[OΟ](?=\d)/g, '0')
        .replace(/(?<=\d)[Il](?=\d)/g, '1')
        .replace(/(?<!\p{Ll})l(?=\p{Lu})/gu, 'I');
