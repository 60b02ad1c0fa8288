import { shareOf } from '../lists.js';
import { asDigits } from '../page/numbers.js';
import { isNote } from '../page/openings.js';
import { textOf } from '../page/tokens.js';
import { HEADING_WORDS } from '../vocabulary/headingWords.js';
import { findBareCodes, isPositionOrFlag } from './bareCodes.js';
import { gtinIn, labelledValues, withoutPunctuation } from './codes.js';

const NOTE_ON_KIND = /(?<=.) ?\(\p{L}{3}.*$/u;
const LEAST_SHARE_NUMBERED = 0.75;
const LEAST_DIGITS_OF_A_BARE_GTIN = 12;

const asOne = (tokens) => ({
    text: textOf(tokens),
    confidence: Math.min(...tokens.map((token) => token.confidence)),
});

function asCode(tokens) {
    const { text, confidence } = asOne(tokens);
    return {
        text: text
            .replace(/ ?_ ?/g, '_')
            .replace(NOTE_ON_KIND, '')
            .replace(/^[[(*]([^)]+)[\])*]$| [-–.]$|[:,]$/, '$1'),
        confidence,
    };
}

function findBarcode({ barcodeCell = [], runs }, labelled) {
    const claimed = new Set(
        labelled.filter(({ role }) => ['aside', 'taxCode'].includes(role)).flatMap(({ tokens }) => tokens),
    );
    const stated = [
        ...barcodeCell,
        ...(barcodeCell.length > 1 ? [asOne(barcodeCell)] : []),
        ...labelled.filter(({ role }) => role === 'barcode').map(({ value }) => value),
    ];
    const bare = runs
        .flat()
        .filter(
            (token) =>
                !claimed.has(token) &&
                token.text.length >= LEAST_DIGITS_OF_A_BARE_GTIN &&
                gtinIn(token.text)?.length >= LEAST_DIGITS_OF_A_BARE_GTIN,
        );
    const token = [...stated, ...bare].find(({ text }) => gtinIn(text));
    return {
        token,
        barcode: token ? gtinIn(token.text) : null,
        badBarcode: token
            ? undefined
            : stated.map(({ text }) => asDigits(withoutPunctuation(text))).find((text) => /\d{7}/.test(text)),
    };
}

/** In a cell where each line has a label, the line that is labelled as the description. */
function statedName(lines) {
    const labelLength = (line) => line.slice(0, 2).findIndex(({ text }) => text.endsWith(':')) + 1;
    if (!lines.length || !labelLength(lines[0])) return undefined;
    const stated = lines.find(
        (line) => labelLength(line) && HEADING_WORDS.meaningOf(line[0].spelling) === 'description',
    );
    return stated && [stated.slice(labelLength(stated))];
}

function readParts(parts) {
    const labelled = parts.runs.flatMap(labelledValues);
    const { token: barcodeToken, ...barcode } = findBarcode(parts, labelled);
    const taken = new Set([
        barcodeToken,
        ...labelled.filter(({ role }) => role !== 'aside').flatMap(({ tokens }) => tokens),
    ]);
    const labelledAs = (...roles) => labelled.find(({ role }) => roles.includes(role))?.value;
    const cell = (parts.codeLines ?? [])
        .map((line) => line.filter((token) => !taken.has(token)))
        .find((line) => line.some((token) => token.kind !== 'mark') && !/^\(\D*$/.test(textOf(line)));
    const named = labelledAs('supplierCode') ?? labelledAs('code', 'item');
    const isSure = cell && !parts.isCodeWeak && !(named && taken.has(parts.codeLines[0][0]));
    const code = isSure ? asCode(cell) : named;
    const lines = parts.nameLines
        .filter((line) => line.length)
        .filter((line, at) => at === 0 || !isNote(line))
        .map((line, at) =>
            line.filter((token) => token !== barcodeToken && (!taken.has(token) || (cell && at === 0))),
        )
        .filter((line) => line.some((token) => token.kind !== 'mark'));
    // A supplier may use the barcode as its code, and one long code in ten passes for a barcode.
    const barcodeAsCode = parts.codeCell?.includes(barcodeToken) ? barcodeToken : undefined;
    return {
        ...barcode,
        code,
        lastResort: cell ? asCode(cell) : barcodeAsCode,
        lines: statedName(lines) ?? lines,
    };
}

/**
 * Reads the code, barcode and description of each item of a table.
 * @param {{nameLines: object[][], runs: object[][], codeLines?, codeCell?, barcodeCell?}[]} items
 *     `runs` holds all of an item's tokens, in the orders in which a label may precede its value
 */
export function readIdentities(items) {
    const read = items.map(readParts);
    const bareCodes = findBareCodes(read);
    return read.map(({ code: stated, lastResort, lines, ...barcode }, at) => {
        const code = stated ?? (bareCodes[at] ? asCode(bareCodes[at]) : lastResort);
        const precedesCode = (token, index, all) =>
            index === 0 && isPositionOrFlag(token) && bareCodes[at]?.includes(all[1]);
        const nameTokens = lines
            .flat()
            .filter((token, ...place) => !bareCodes[at]?.includes(token) && !precedesCode(token, ...place));
        return {
            ...barcode,
            code: code?.text ?? '',
            codeConfidence: code?.confidence ?? 1,
            description: textOf(nameTokens).replace(/^[-–—•*:|/\s]+|[-–—•:|/,\s]+$/g, ''),
            nameTokens,
        };
    });
}

/** Takes off the running numbers 1, 2, 3 where they touch each item's code, or else its description. */
export function withoutPositions(identities) {
    const rest = (text, at) => new RegExp(`^0*${at + 1}[.)]? ?(.+)`).exec(text)?.[1];
    const field = ['code', 'description'].find(
        (name) => shareOf(identities, (one, at) => rest(one[name], at)) >= LEAST_SHARE_NUMBERED,
    );
    return identities.map((one, at) =>
        field ? { ...one, [field]: rest(one[field], at) ?? one[field] } : one,
    );
}
