import { z } from 'zod';
import { inPieces, isMultipliedOut } from './invoiceLines.js';
import { LIMITS } from './limits.js';
import { formatQuantity, parseQuantity } from './quantity.js';
import { isGtin } from './scanning/index.js';
import { expectedQtyProblem, lineFields, piecesPerBoxField } from './schemas/index.js';

/** A line as the texts of its form, in the unit that the invoice bills. */
export function lineFormValues(line = {}) {
    const inCases = isMultipliedOut(line);
    const quantity = inCases ? line.billedCases : line.expectedQty;
    return {
        description: line.description ?? '',
        quantity: quantity ? String(quantity) : '',
        unit: inCases ? 'case' : (line.unit ?? 'pcs'),
        packSize: inCases ? String(line.packSize) : '',
        code: line.code ?? '',
        barcode: line.barcode ?? '',
    };
}

function casesInPieces(typed, packSize) {
    // Half a case is a whole number of pieces, but "1.000" may as well be a thousand cases.
    const { quantity, error } = parseQuantity(typed, /[.,]\d{3}/.test(typed) ? 'case' : 'kg');
    if (error) return { error };
    const fields = inPieces({ unit: 'case', expectedQty: quantity }, packSize);
    if (fields) return { fields };
    return quantity * packSize > LIMITS.quantity
        ? { error: `The most is ${formatQuantity(LIMITS.quantity)} pieces` }
        : { error: 'That is not a whole number of pieces' };
}

function inOwnUnit(typed, unit) {
    const { quantity, error } = parseQuantity(typed, unit);
    const fields = {
        unit,
        expectedQty: quantity,
        billedCases: null,
        ...(unit === 'case' && { packSize: null }),
    };
    return error ? { error } : { fields };
}

/** The `fields` that a typed quantity, unit and pieces per case give a line, or the `error` and its `path`. */
export function readAmount({ quantity, unit, packSize }) {
    const perCase =
        unit === 'case' &&
        packSize.trim() &&
        piecesPerBoxField.safeParse(/^\s*\d+\s*$/.test(packSize) ? Number(packSize) : NaN);
    if (perCase.error) return { path: 'packSize', error: perCase.error.issues[0].message };
    const amount = perCase ? casesInPieces(quantity, perCase.data) : inOwnUnit(quantity, unit);
    const error = amount.error ?? expectedQtyProblem(amount.fields);
    return error ? { path: 'quantity', error } : amount;
}

/** People copy the spaces that are printed between a barcode's digits. */
function withoutGaps(typed) {
    const digits = typed.replace(/[\s-]/g, '');
    return isGtin(digits) ? digits : typed;
}

const wording = z.object({
    description: lineFields.description,
    quantity: z.string(),
    unit: lineFields.unit,
    packSize: z.string(),
    code: lineFields.code,
    barcode: z.string().overwrite(withoutGaps).pipe(lineFields.barcode),
});

/** Turns `lineFormValues` back into a line's fields. */
export const lineFormSchema = wording
    .superRefine((values, context) => {
        const { path, error } = readAmount(values);
        if (error) context.addIssue({ code: 'custom', path: [path], message: error });
    })
    .transform(({ description, code, barcode, ...amount }) => ({
        description,
        code,
        barcode,
        ...readAmount(amount).fields,
    }));

/** The same for an extra line, which expects nothing. */
export const extraLineFormSchema = wording.omit({ quantity: true, packSize: true });
