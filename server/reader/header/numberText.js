import { LIMITS } from '@tallybay/rules';
import { findDates } from './calendar.js';
import { findLabels, linksToDate } from './labels.js';

const LEAD_IN = /^[\s.:;,#°º№*_=–—-]+/;
const SERIES = /^\p{Lu}{1,5}[-/.]?$|^\p{Lu}+([-/]\p{Lu}+)+[-/]?$/u;
const JOINER = /^[-–/]$/;
const AMOUNT = /^(?!20\d\d\.)[\d.,]*\d[.,]\d\d$|[%€$£@]|^\d\d?:\d\d/;

export const startsWithDate = (text) => findDates(text.replace(LEAD_IN, ''))[0]?.start === 0;
const isLabel = (token) =>
    token === 'N.' ||
    findLabels(token).some(
        ({ field, start, end }) => field !== 'title' && end - start >= Math.max(2, token.length - 1),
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
    return number.length <= LIMITS.invoiceNumberLength && !/:|^\((?!\p{L}\))/u.test(number) ? number : null;
}

/** What a label's own line says before the value: a remark in brackets, or the label in another language. */
export const withoutAside = (text) =>
    text.replace(
        /^[\s.]*(\([^)]*\)(?!\p{Lu})|([/|&]|(and|e|y|et|und|en|i|και) )[^\d:]*:|[/|]\s*\p{L}+\p{Ll}[\p{Ll} .]*(?=\s|$))/u,
        '',
    );
