import { gtinIn, looksLikeCode } from '../items/codes.js';
import { findTimes, isFigure, isMoney } from '../items/times.js';
import { best, splitRuns } from '../lists.js';
import { boxAround, overlap, widthOf } from '../page/geometry.js';
import { hasText, isWord, lettersIn, phrasesOf, textOf } from '../page/tokens.js';

const WIDEST_GAP_IN_A_NAME = 2.5;
const LEAST_LENGTH_TO_WRAP = 14;
const LEAST_WORDS_IN_A_REMARK = 9;
const LEAST_LETTERS_BESIDE_A_COUNT = 7;

function textIn({ row, cells, isItem }, { names, code, position, columns }) {
    const inColumns = names.flatMap((column) => cells.get(column));
    if (isItem) return inColumns;
    const startsName = (token) => Math.abs(token.left - names[0]?.start) < row.characterWidth / 2;
    const homeOf = (token) => columns.find((column) => cells.get(column).includes(token));
    const isNear = (token, before) =>
        token.tight ||
        (token.left - before.right < WIDEST_GAP_IN_A_NAME * row.characterWidth && !homeOf(token).isHeaded);
    const isName = (phrase) => {
        if (!names.length) return lettersIn(phrase) > 2 || (!code && !phrase.some(isMoney));
        if (startsName(phrase[0]) || phrase.some((token) => inColumns.includes(token))) return true;
        // A row of its own under the figures may start anywhere, unless it is the wrapped cell of another column.
        const home = homeOf(phrase[0]);
        if (home === code && !code.isHeaded && names[0].isTight) return true;
        return (
            names[0].isEmpty &&
            lettersIn(phrase) > 2 &&
            (home === code || home.holdsFigures || !home.isHeaded || overlap(home, boxAround(phrase)) <= 0)
        );
    };
    return splitRuns(
        row.tokens.filter((token, at) => !(at === 0 && token.number && homeOf(token) === position)),
        (token, before) =>
            !isNear(token, before) ||
            (before.kind !== 'word' && (startsName(token) || (!token.tight && !before.tight))),
    )
        .filter(isName)
        .flat();
}

/** Whether a row is a sentence that runs on across the columns of figures. */
export function isRemark({ tokens }, { quantity }) {
    const crosses = (phrase) => phrase[0].left < quantity?.left && phrase.at(-1).right > quantity.right;
    return phrasesOf(tokens).some(
        (phrase) =>
            phrase.length >= LEAST_WORDS_IN_A_REMARK && crosses(phrase) && /[.:!]$/.test(phrase.at(-1).text),
    );
}

/** The tokens of a row that are part of an item's name. */
export function nameIn(entry, layout) {
    const name = textIn(entry, layout);
    const times = isFigure(name[0]) && findTimes(entry.row.tokens);
    return times?.count === name[0] && lettersIn(name) < LEAST_LETTERS_BESIDE_A_COUNT ? [] : name;
}

/** Whether the second line of a cell is the rest of a code that did not fit on the first. */
function continuesCode(first, second, column, { columns }) {
    if (
        second?.length !== 1 ||
        gtinIn(second[0].text) ||
        gtinIn(textOf(first)) ||
        /[(:]/.test(textOf([...first, ...second]))
    )
        return false;
    if (/.[-_/]$/.test(first.at(-1).text)) return true;
    const characterWidth = widthOf(second[0]) / second[0].text.length;
    const room = (columns[columns.indexOf(column) + 1]?.left ?? Infinity) - first.at(-1).right;
    return (
        (room < 3 * characterWidth ||
            (textOf(first).length >= LEAST_LENGTH_TO_WRAP &&
                first.at(-1).right >= column.right - characterWidth)) &&
        second[0].text.length < textOf(first).length &&
        !/\p{Ll}/u.test(second[0].text) &&
        !column.meanings.some((meaning) => ['buyer', 'aside', 'barcode', 'taxCode'].includes(meaning))
    );
}

/** An item's rows from the one that starts its code: the main row, where the table has its codes there. */
function fromOwnCode(entries, { code, usual }) {
    const at = entries.findIndex((entry) => entry.isItem);
    const isWrapped = /.[-_/]$/.test(textOf(entries[at - 1]?.cells.get(code) ?? []));
    const [own] = entries[at].cells.get(code);
    return usual.includes(code) &&
        own &&
        looksLikeCode(own.text) &&
        !isWrapped &&
        entries[at - 1]?.cells.get(code).length !== 1
        ? entries.slice(at)
        : entries;
}

/** An item's lines of text. Rows with figures of their own, and then notes, count only if nothing else names it. */
function nameLinesOf(entries) {
    const unnoted = entries.filter((entry) => !entry.isNote);
    const choices = [unnoted.filter((entry) => !entry.hasFigures), unnoted];
    return (choices.find((some) => some.some((entry) => entry.hasName)) ?? entries).map(
        (entry) => entry.name,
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
export function partsOf(entries, layout) {
    const { code, barcode } = layout;

    const linesIn = (column, some = entries) =>
        some
            .map((entry) =>
                (entry.cells.get(column) ?? []).filter(
                    (token) => !entry.name.includes(token) && !entry.isNote,
                ),
            )
            .filter((line) => line.length);
    // With no column of their own, codes may share the barcode's.
    const codeLines = code
        ? linesIn(code, fromOwnCode(entries, layout))
        : linesIn(barcode).filter(([{ text }, more]) => !more && looksLikeCode(text) && !/\d{11}/.test(text));
    if (code && continuesCode(codeLines[0], codeLines[1], code, layout)) {
        const [first, [rest]] = codeLines;
        codeLines.splice(0, 2, [
            ...first.slice(0, -1),
            { ...first.at(-1), text: first.at(-1).text + rest.text },
        ]);
    }
    const nameLines = nameLinesOf(entries);
    const strayed = nameLines.some((line) => line.length) ? null : strayedName(entries);
    return {
        nameLines: strayed ? [strayed] : nameLines,
        codeLines: strayed
            ? codeLines.map((line) => line.filter((token) => !strayed.includes(token)))
            : codeLines,
        codeCell: linesIn(
            code ??
                (barcode?.meanings.includes('code') && !barcode.meanings.includes('barcode')
                    ? barcode
                    : undefined),
        ).flat(),
        isCodeWeak: layout.isCodeWeak,
        barcodeCell: linesIn(barcode).flat(),
        runs: [
            linesIn(code).flat(),
            ...entries.flatMap(({ isItem, row }) => (isItem ? phrasesOf(row.tokens) : [row.tokens])),
        ],
    };
}
