import { barcodeKey, isGtin, LIMITS, piecesPerBoxField, recogniseUnit, withoutUnseen } from '@tallybay/rules';
import { BadRow, quoted } from './faults.js';

// Among them are a spreadsheet's marks for a formula that failed: #N/A, #NV, #Δ/Υ, #REF!
const STANDS_FOR_NOTHING = /^([-–—?]*|0|#?n\/?a|none|null|#nv|#\p{L}\/\p{L}!?|#¡?\p{L}+!)$/iu;
const SCIENTIFIC = /^\d([.,]\d+e\+?|e\+)\d+$/i;
const ZERO_DECIMALS = /[.,]0{1,2}$/;

/** A cell's value without what keeps it text in a spreadsheet; empty if it only marks a gap. */
function valueOf(cell) {
    const value = withoutUnseen(cell)
        .trim()
        .replace(/^="(.*)"$|^'/, '$1');
    return STANDS_FOR_NOTHING.test(value) ? '' : value;
}

function limited(text, name, most) {
    if (text.length > most) throw new BadRow(`The ${name} is longer than ${most} characters.`);
    return text;
}

function readCode(cell, name, most) {
    const code = valueOf(cell);
    if (!SCIENTIFIC.test(code)) return limited(code, name, most);
    throw new BadRow(
        `A spreadsheet shortened the ${name} to ${quoted(code)}. Format that column as text and enter it again.`,
    );
}

function readBarcode(text, name) {
    const digits = text.replace(ZERO_DECIMALS, '').replace(/[ .,'’-]/g, '');
    if (isGtin(digits)) return digits;
    // A spreadsheet drops a UPC's leading zero, and the check digit confirms it.
    if (digits.length === 11 && isGtin(`0${digits}`)) return `0${digits}`;
    if (/^\d{12,14}$/.test(digits)) throw new BadRow(`The ${name} ${quoted(text)} has a wrong digit.`);
    if (/\d/.test(text) && !/[\s,;|]/.test(text)) return text;
    throw new BadRow(`The ${name} ${quoted(text)} is not one that can be scanned.`);
}

function readBarcodes(cell) {
    const text = readCode(cell, 'barcode', LIMITS.scanLength);
    const parts = text.split(/[\s,;|/]+/).filter(Boolean);
    return parts.every(isGtin) ? parts : [readBarcode(text, 'barcode')];
}

/** Takes "24", "x24", "24 pcs" and "24 x 330 ml". */
function readPieces(cell, boxBarcode) {
    const text = valueOf(cell);
    const count = text.replace(/ (?=\d{3})/, '').replace(/ ?[x×*] ?[\d.,]+ ?([km]?g|[cm]?l|oz)$/i, '');
    const [, number, unit] = /^[x×]? ?([\d.,]+) ?(\D*)$/i.exec(count) ?? [];
    const digits = number?.replace(ZERO_DECIMALS, '');
    const isMeasure = unit && recogniseUnit(unit) !== 'pcs';
    const pieces = /^\d+$/.test(digits) && !isMeasure ? Number(digits) : NaN;
    // "Pack size" also holds the likes of "500 g" and "each", which say nothing of a box.
    if (!boxBarcode && (!/\d/.test(text) || isMeasure || pieces <= 1)) return null;
    if (!text) throw new BadRow('It has a box barcode, but not the pieces in the box.');
    if (piecesPerBoxField.safeParse(pieces).success) return pieces;
    const { min, max } = LIMITS.piecesPerBox;
    throw new BadRow(
        `The pieces in a box must be a whole number from ${min} to ${max}, not ${quoted(text)}.`,
    );
}

/** A row's cells, by field, as checked values. */
export function readRow({
    code = '',
    description,
    barcode = '',
    supplier = '',
    boxBarcode = '',
    pieces = '',
}) {
    if (!description) throw new BadRow('It has no description.');
    const boxText = readCode(boxBarcode, 'box barcode', LIMITS.scanLength);
    const row = {
        code: readCode(code, 'code', LIMITS.codeLength),
        description: limited(description, 'description', LIMITS.descriptionLength),
        barcodes: readBarcodes(barcode),
        supplier: limited(valueOf(supplier), 'supplier’s name', LIMITS.nameLength),
        boxBarcode: boxText && readBarcode(boxText, 'box barcode'),
        pieces: readPieces(pieces, boxText),
    };
    if (!row.code && !row.barcodes.length) throw new BadRow('It has neither a code nor a barcode.');
    if (boxText && row.barcodes.map(barcodeKey).includes(barcodeKey(row.boxBarcode))) {
        throw new BadRow('The box has the same barcode as a single item.');
    }
    return row;
}
