import { z } from 'zod';
import { LIMITS } from '../limits.js';
import {
    barcodeField,
    blankAsNull,
    emailField,
    idField,
    piecesPerBoxField,
    requiredText,
    textField,
} from './fields.js';

export const supplierEditSchema = z
    .object({
        name: requiredText(LIMITS.nameLength, 'Enter the supplier’s name'),
        vatNumber: blankAsNull(textField(LIMITS.vatLength)),
        email: blankAsNull(emailField),
    })
    .partial();

export const supplierSchema = supplierEditSchema.required({ name: true }).extend({ id: idField.optional() });

export const productBarcodeSchema = z.object({ barcode: barcodeField });

export const boxLinkSchema = z.object({
    id: idField.optional(),
    boxBarcode: barcodeField,
    productId: idField,
    piecesPerBox: piecesPerBoxField,
});

export const boxLinkEditSchema = boxLinkSchema.pick({ productId: true, piecesPerBox: true }).partial();

export const pageSchema = z.object({ after: idField.optional().describe('The last id of the page before') });
