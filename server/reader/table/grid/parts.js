import { pairs } from 'd3-array';
import { isPositionOrFlag } from '../items/bareCodes.js';
import { entriesOf } from '../items/cuts.js';
import { gtinIn, isLoneCapitals, looksLikeCode } from '../items/codes.js';
import { isMoney } from '../items/times.js';
import { best, takeWhile } from '../lists.js';
import { chanceOf, UNLIKELY } from '../opinion/chances.js';
import { heightOf, widthOf } from '../page/geometry.js';
import { hasText, isWord, lettersIn, phrasesOf, textOf } from '../page/tokens.js';
import { HEADING_WORDS } from '../vocabulary/headingWords.js';

const MOST_ROWS_TO_A_LABEL = 8;
const LEAST_LENGTH_TO_WRAP = 10;
const WIDEST_LEADING = 0.7;
const LEAST_ROOM_IN_CHARACTERS = 3;
const STACKED_WITH_CODES = ['buyer', 'aside', 'barcode', 'taxCode'];

const endsInHyphen = (tokens) => /\S[-_/]$/.test(textOf(tokens));

/** A code's cell without the unit of a quantity to its left, or a speck that stands apart from the code. */
function withoutStrays(line, { code, quantity }) {
    const startsWithUnit = quantity?.left < code.left && line[0].kind === 'unit' && line[0].tight;
    const phrases = phrasesOf(line.length > 1 && startsWithUnit ? line.slice(1) : line);
    const telling = phrases.filter((phrase) => phrase.some(({ text }) => text.length > 1));
    return (telling.length ? telling : phrases).flat();
}

/** A wrapped cell may end the row that a note begins. */
const standsBesideNote = ([token], { tokens }) =>
    tokens.length > 1 && token === tokens.at(-1) && !token.tight;

/** What an item's rows hold in a column, beside its name. */
const linesIn = (column, entries) =>
    entries
        .filter((entry) => column && (!entry.isNote || standsBesideNote(entry.cells.get(column), entry.row)))
        .map(({ cells, name }) => cells.get(column).filter((token) => !name.includes(token)))
        .filter((line) => line.length);

/** Whether the second line of a cell is the rest of a code that did not fit on the first. */
function continuesCode([first, second], { code, columns }) {
    if (
        second?.length !== 1 ||
        second[0].tight ||
        second[0].top - first[0].bottom > WIDEST_LEADING * heightOf(first[0])
    ) {
        return false;
    }
    const [start, rest] = [textOf(first), textOf(second)];
    if (gtinIn(start) || gtinIn(rest) || /[(:]/.test(start + rest)) return false;
    if (endsInHyphen(first)) return true;
    if (
        rest.length > start.length ||
        rest === start ||
        second[0].number?.decimals > 0 ||
        /\p{Ll}/u.test(rest) ||
        code.meanings.some((one) => STACKED_WITH_CODES.includes(one))
    ) {
        return false;
    }
    const charactersTo = (edge) => (edge - first.at(-1).right) / (widthOf(second[0]) / rest.length);
    const next = columns[columns.indexOf(code) + 1];
    return (
        charactersTo(next?.left) < LEAST_ROOM_IN_CHARACTERS ||
        (start.length >= LEAST_LENGTH_TO_WRAP && charactersTo(code.right) <= 2)
    );
}

/** An item's rows from the one that starts its code: the main row, where the table has its codes there. */
function fromOwnCode(entries, { code, usual }) {
    const at = entries.findIndex((entry) => entry.isItem);
    const [own] = entries[at].cells.get(code);
    const above = entries[at - 1]?.cells.get(code) ?? [];
    const startsHere =
        usual.includes(code) &&
        !(['makerCode', 'buyerCode'].includes(code.lowerRole) && code.lowerRole !== code.role) &&
        looksLikeCode(own?.text ?? '') &&
        !(above.length === 1 && isLoneCapitals(above) && chanceOf(above[0], 'code') > UNLIKELY) &&
        !endsInHyphen(above);
    return startsHere ? entries.slice(at) : entries;
}

const lotsOverCodes = ({ columns }) =>
    columns.find(({ role, lowerRole }) => role === 'aside' && lowerRole === 'code');

/** With no column of their own, codes may share the barcode's, or stand under a lot or a position. */
function lodgedCodes(entries, layout) {
    const [shared, barcode] = [lotsOverCodes(layout), layout.barcode];
    const isPromised = (shared ?? barcode)?.meanings.includes('code');
    const namesKind = ({ text, spelling }) =>
        text.startsWith('(') && HEADING_WORDS.meaningOf(spelling) !== 'taxCode';
    const isCode = ([{ text }, more]) =>
        (!more || namesKind(more)) &&
        (looksLikeCode(text) || (isPromised && /^\d{4}/.test(text))) &&
        !/\d{11}/.test(text);
    const [first] = layout.columns;
    const others = entries.filter(({ isItem }) => !isItem);
    const underPositions = linesIn(first.meanings.includes('position') && first, others).filter(
        ([token]) => !isPositionOrFlag(token),
    );
    return [...linesIn(shared, others), ...linesIn(barcode, entries), ...underPositions]
        .filter(isCode)
        .map((line) => line.slice(0, 1));
}

function codeLinesOf(entries, layout) {
    if (!layout.code) return lodgedCodes(entries, layout);
    const lines = linesIn(layout.code, fromOwnCode(entries, layout)).map((line) =>
        withoutStrays(line, layout),
    );
    const { meanings, role } = layout.code;
    if (role === 'barcode' && lines.length > 1 && gtinIn(textOf(linesIn(layout.code, entries).flat()))) {
        return [];
    }
    const isOwnSecond = ['buyer', 'maker'].some(
        (other) => meanings.includes(other) && meanings.indexOf('supplier') > meanings.indexOf(other),
    );
    const codes = lines.filter(([{ text }]) => looksLikeCode(text) && !gtinIn(text));
    if (isOwnSecond && codes.length > 1) return codes.slice(1);
    const rests = takeWhile(lines.slice(1), (line, at) => continuesCode([lines[at], line], layout));
    if (!rests.length) return lines;
    const [first] = lines;
    return [first.with(-1, { ...first.at(-1), text: first.at(-1).text + rests.map(textOf).join('') })];
}

const isPrice = (token) => isMoney(token) && (!token.tight || token.isFactor);

/**
 * An item's lines of text, as far as the first note under its name. Rows with figures of their own, and then
 * notes, count only if nothing else names it.
 */
function nameLinesOf(entries) {
    const start = Math.max(
        entries.findIndex((entry) => entry.isItem),
        entries.findIndex((entry) => entry.hasName && !entry.hasFigures),
    );
    const unnoted = takeWhile(entries, (entry, at) => at <= start || !entry.isNote).filter(
        (entry) => !entry.isNote,
    );
    const choices = [
        unnoted.filter((entry) => !entry.hasFigures || (entry.hasName && !entry.row.tokens.some(isPrice))),
        unnoted,
    ];
    return (choices.find((some) => some.some((entry) => entry.hasName)) ?? entries).map(
        (entry) => entry.name,
    );
}

/** With no column for names, one may follow its item in a box labelled "Description". */
function labelledName({ following }) {
    const rows = following.slice(0, MOST_ROWS_TO_A_LABEL).map(({ row }) => phrasesOf(row.tokens));
    const [, start] =
        rows.find(
            ([[label, more], value]) =>
                value && !more && HEADING_WORDS.meaningOf(label.spelling) === 'description',
        ) ?? [];
    return (
        start && rows.flat().filter(([{ left }]) => Math.abs(left - start[0].left) < heightOf(start[0]) / 2)
    );
}

/** The wordiest text of an item whose name is not in its column, as when it runs on from the code. */
function strayedName(entries) {
    const phrase = best(
        entries.filter((entry) => !entry.isNote).flatMap(({ row }) => phrasesOf(row.tokens)),
        lettersIn,
    );
    return hasText(phrase) ? phrase.slice(phrase.findIndex(isWord)) : null;
}

/** Sorts the text of an item's rows into what `readIdentities` takes. */
export function partsOf(block, layout) {
    const entries = entriesOf(block);
    const { code, barcode, isCodeWeak, codeSource } = layout;
    const nameLines = (!layout.names.length && labelledName(block)) || nameLinesOf(entries);
    const strayed = nameLines.some((line) => line.length) ? null : strayedName(entries);
    const [codeCell, barcodeCell] = [code, barcode].map((column) => linesIn(column, entries).flat());
    const barcodesAreCodes =
        !code && barcode?.meanings.includes('code') && !barcode.meanings.includes('barcode');
    return {
        nameLines: strayed ? [strayed] : nameLines,
        codeLines: codeLinesOf(entries, layout).map((line) =>
            line.filter((token) => !strayed?.includes(token)),
        ),
        codeCell: barcodesAreCodes ? barcodeCell : codeCell,
        isCodeWeak,
        codeSource: codeSource ?? (lotsOverCodes(layout) && 'stated'),
        expectsCode: layout.hasCodesInNames,
        barcodeCell: code?.role === 'barcode' && gtinIn(textOf(codeCell)) ? codeCell : barcodeCell,
        runs: [
            codeCell,
            // A label may end one line of a name, and its value start the next.
            ...pairs(nameLines, (upper, lower) => [...upper.slice(-2), ...lower.slice(0, 1)]).filter(
                (run) => run.length === 3 && /[.:]$/.test(run[1].text),
            ),
            ...entries.flatMap(({ isItem, row }) => (isItem ? phrasesOf(row.tokens) : [row.tokens])),
        ],
    };
}
