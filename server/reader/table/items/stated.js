import { meaningsIn, roleOf, termsOf } from '../headings/roles.js';
import { best } from '../lists.js';
import { chanceOf, FAINT } from '../opinion/chances.js';
import { asDigits } from '../page/numbers.js';
import { isNote } from '../page/openings.js';
import { textOf } from '../page/tokens.js';
import { HEADING_WORDS } from '../vocabulary/headingWords.js';
import { gtinIn, LEAST_DIGITS_OF_A_BARE_GTIN, withoutPunctuation } from './codes.js';
import { isNaming, labelledValues } from './labelled.js';
import { chargeNamed } from './notGoods.js';

const NOTE_ON_KIND = /(?<=.) ?\(\p{L}{3}.*$/u;

const asOne = (tokens) => ({
    text: textOf(tokens),
    confidence: Math.min(...tokens.map((token) => token.confidence)),
});

/** Whether a note such as "(TARIC)" after a code says that it is not the supplier's. */
const isOfOtherKind = ([, ...note]) =>
    note[0]?.text.startsWith('(') &&
    ['taxCode', 'buyerCode', 'makerCode'].includes(roleOf(meaningsIn(termsOf(note))));

/** A speck in a photo is not, nor is a word that titles the next group of goods. */
function mayBeRestOfCode([token, more]) {
    if (!token || more || (token.text.length === 1 && token.confidence < 1)) return false;
    return !/^\p{L}{6,}$/u.test(token.text) || chanceOf(token, 'code') > FAINT;
}

export function asCode(tokens) {
    const { text, confidence } = asOne(tokens);
    return {
        text: text
            .replace(/ ?_ ?/g, '_')
            .replace(NOTE_ON_KIND, '')
            .replace(/^[[(*]([^)]+)[\])*]$| [-–.]$|[:,]$|\)$(?<!\(.*)/, '$1'),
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
                /^97[89]|^[^-]+$/.test(withoutPunctuation(token.text)) &&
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

/** Where the code has a cell of its own, a "Model 12" in the first line of a name is part of it. */
function nameLinesWithout(taken, nameLines, { barcodeToken, hasCodeCell }) {
    const lines = nameLines.filter((line) => line.length);
    const keepsLabels = (line, at) => hasCodeCell && at === 0 && (isNaming(line) || lines.length === 1);
    return lines
        .filter((line, at) => at === 0 || !isNote(line))
        .map((line, at) =>
            line.filter((token) => token !== barcodeToken && (!taken.has(token) || keepsLabels(line, at))),
        )
        .filter((line) => line.some((token) => token.kind !== 'mark'));
}

/** What one item's cells and labels say of its code, barcode and name. */
export function readStated(parts) {
    const labelled = parts.runs.flatMap(labelledValues);
    const { token: barcodeToken, ...barcode } = findBarcode(parts, labelled);
    const taken = new Set([
        barcodeToken,
        ...labelled.filter(({ role }) => role !== 'aside').flatMap(({ tokens }) => tokens),
    ]);
    const labelledAs = (...roles) =>
        best(
            labelled.filter(({ role }) => roles.includes(role)),
            ({ value }) => Number(value.text !== barcodeToken?.text),
        )?.value;
    const cell = best(
        (parts.codeLines ?? [])
            .map((line) => line.filter((token) => !taken.has(token)))
            .filter((line) => line.some((token) => token.kind !== 'mark') && !/^\(\D*$/.test(textOf(line))),
        (line) => Number(!isOfOtherKind(line)),
    );
    const suppliers = labelledAs('supplierCode');
    const named = suppliers ?? labelledAs('code', 'item');
    const inCell = cell && {
        ...asCode(cell),
        source: /^\d\d?$/.test(textOf(cell)) ? 'placed' : parts.codeSource,
    };
    const isSure =
        cell &&
        !parts.isCodeWeak &&
        !(named && (taken.has(parts.codeLines[0][0]) || /^\d{1,3}$/.test(inCell.text)));
    const code = isSure ? inCell : named && { ...named, source: suppliers ? 'owned' : 'stated' };
    const lines = nameLinesWithout(taken, parts.nameLines, { barcodeToken, hasCodeCell: isSure });
    // A supplier may use the barcode as its code, and one long code in ten passes for a barcode.
    const barcodeAsCode = parts.codeCell?.includes(barcodeToken) ? barcodeToken : undefined;
    return {
        ...barcode,
        code,
        lastResort: inCell ?? (barcodeAsCode && { ...barcodeAsCode, source: 'placed' }),
        asides: labelled.filter(({ role }) => role === 'aside').flatMap(({ tokens }) => tokens),
        hasMoreInCodeCell:
            isSure &&
            parts.codeLines
                .slice(1)
                .some((line) => mayBeRestOfCode(line) && !taken.has(line[0]) && !cell.includes(line[0])),
        isCharge: Boolean(chargeNamed(textOf(lines.flat()))),
        expectsCode: parts.expectsCode,
        hasLabelledValue: Boolean(labelledAs('unknown')),
        lines: statedName(lines) ?? lines,
    };
}
