import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { fitsUnit } from '../quantity.js';
import {
    amountField,
    barcodeField,
    blankAsNull,
    dayField,
    idField,
    momentField,
    piecesPerBoxField,
    requiredText,
    scanField,
    textField,
    textOrEmpty,
    unitField,
} from './fields.js';

export const lineFields = {
    code: textOrEmpty(LIMITS.codeLength),
    barcode: blankAsNull(barcodeField),
    description: requiredText(LIMITS.descriptionLength, 'Enter a description'),
    expectedQty: amountField.min(0, 'The expected quantity must be more than 0'),
    unit: unitField,
    packSize: piecesPerBoxField.nullable(),
    billedCases: amountField.positive().nullable(),
    note: blankAsNull(textField(LIMITS.noteLength)),
};

/** What is wrong with a line's expected quantity, or null. */
export function expectedQtyProblem({ expectedQty, unit, isExtra }) {
    if (isExtra) return expectedQty === 0 ? null : 'An extra line expects 0';
    if (expectedQty <= 0) return 'The expected quantity must be more than 0';
    return fitsUnit(expectedQty, unit) ? null : 'Only kilos and litres take decimals';
}

/** Why a line cannot take these changed fields, or null. Its `receivedQty` is what it would then count. */
export function lineEditProblem(line, fields, { isBoxCode }) {
    if (isBoxCode) return 'That barcode is a box’s. Use the one on a single piece';
    if (fields.unit && !fitsUnit(line.receivedQty, fields.unit)) {
        return line.unit === 'pcs'
            ? 'The pieces counted do not make whole cases. Change the count first'
            : 'The count has decimals, which only kilos and litres take';
    }
    return expectedQtyProblem({ ...line, ...fields });
}

const line = z
    .object({
        ...lineFields,
        id: idField,
        productId: idField.nullish(),
        code: lineFields.code.default(''),
        barcode: lineFields.barcode.default(null),
        unit: unitField.default('pcs'),
        packSize: lineFields.packSize.default(null),
        billedCases: lineFields.billedCases.default(null),
        note: lineFields.note.default(null),
        isExtra: z.boolean().default(false),
        casesArePieces: z.boolean().optional().describe('What the invoice called cases are single pieces'),
        packedAs: z
            .int()
            .min(0)
            .max(LIMITS.piecesPerBox.max)
            .optional()
            .describe('The pieces per billed unit that a person corrected; 0 for cases of unknown size'),
        isCodeShared: z.boolean().optional().describe('Other goods of the supplier have the same code'),
        readAs: z
            .object({ code: lineFields.code, description: lineFields.description })
            .optional()
            .describe('What the reader gave, if a person corrected it'),
    })
    .superRefine((fields, context) => {
        const message = expectedQtyProblem(fields);
        if (message) context.addIssue({ code: 'custom', path: ['expectedQty'], message });
    });

const sawOpen = z
    .boolean()
    .optional()
    .describe(
        'The sender’s phone still showed the receipt open, so this is taken even if it has been closed since',
    );

export const invoiceFields = {
    invoiceNumber: textOrEmpty(LIMITS.invoiceNumberLength),
    invoiceDate: blankAsNull(dayField),
    supplierName: textOrEmpty(LIMITS.nameLength),
    supplierVat: blankAsNull(textField(LIMITS.vatLength)),
};

export const receiptEditSchema = z.object({ ...invoiceFields, supplierId: idField.nullable() }).partial();

export const receiptSchema = receiptEditSchema.extend({
    id: idField,
    source: z.enum(['photo', 'pdf', 'qr', 'manual']),
    status: z.enum(['draft', 'receiving']),
    createdAt: momentField.optional(),
    sawOpen,
    lines: z
        .array(z.unknown())
        .max(LIMITS.linesPerReceipt, `A receipt holds at most ${LIMITS.linesPerReceipt} lines`)
        .pipe(z.array(line))
        .refine((lines) => new Set(lines.map(({ id }) => id)).size === lines.length, 'Two lines share an id')
        .optional()
        .describe('Left out, a draft’s own lines are confirmed'),
});

export const newLineSchema = z.object({ line, sawOpen });

export const lineEditSchema = z
    .object(lineFields)
    .partial()
    .extend({
        productId: idField.optional().describe('A known product that the line turned out to be'),
        sawOpen,
    });

const scanEvent = z
    .object({
        id: idField,
        lineId: idField.nullish(),
        scannedCode: scanField.nullish(),
        qtyAdded: amountField,
        perCase: z
            .int()
            .min(1)
            .max(LIMITS.piecesPerBox.max)
            .nullish()
            .describe('How many of the counted units made a billed case; 1 if cases were counted'),
        kind: z.enum(['unit', 'box', 'manual', 'undo']),
        deviceId: textField(100).nullish(),
        at: momentField,
        scanId: idField.nullish().describe('Shared by the events of one scan that was split over lines'),
        undoes: idField.nullish().describe('The event that an undo reverses'),
        typedQty: amountField.min(0).nullish().describe('The total that was typed'),
        seen: z.array(idField).max(100).nullish().describe('The typed quantities that this one replaces'),
    })
    .refine(({ kind, qtyAdded }) => qtyAdded >= 0 || kind === 'manual' || kind === 'undo', {
        path: ['qtyAdded'],
        error: 'A scan cannot be negative',
    })
    .refine(({ kind, undoes }) => !undoes || kind === 'undo', {
        path: ['undoes'],
        error: 'Only an undo reverses an event',
    });

export const scanEventsSchema = z.object({
    events: z
        .array(z.unknown())
        .max(LIMITS.eventsPerUpload, `Send at most ${LIMITS.eventsPerUpload} events at a time`)
        .pipe(z.array(scanEvent)),
});

export const actSchema = z.object({ id: idField.describe('The id of this act'), at: momentField.optional() });

export const invoiceQrSchema = z.object({
    text: z.string('Must be text').max(LIMITS.invoiceQrLength, 'That is longer than any QR code'),
    receiptId: idField.optional().describe('A draft that takes the result as its reading'),
});

// PostgreSQL takes fewer years and offsets than ISO 8601 can write.
const boundField = momentField
    .refine((moment) => moment >= '1900' && moment < '4000', 'Not a valid date and time')
    .transform((moment) => new Date(moment).toISOString());

export const receiptSearchSchema = z
    .object({
        search: textField(LIMITS.nameLength),
        status: z.enum(['open', 'closed']),
        outcome: z.enum(['complete', 'short', 'discrepancies']),
        attention: z.enum(['unreported', 'failedSend', 'changedAfterClosing']),
        supplierId: idField.or(z.literal('none')),
        shortProductId: idField.describe('Only receipts on which this product is short'),
        closedFrom: boundField,
        closedBefore: boundField,
        after: idField.describe('The last receipt of the page before'),
    })
    .partial();
