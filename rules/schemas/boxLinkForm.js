import { z } from 'zod';
import { scannedBarcode } from '../scanning/index.js';
import { boxLinkSchema } from './catalogue.js';

const { boxBarcode, piecesPerBox } = boxLinkSchema.shape;

/** A box link as it is typed. */
export const boxLinkFormSchema = z.object({
    boxBarcode: z.preprocess((text) => scannedBarcode(text) ?? '', boxBarcode),
    productId: z.guid('Choose the product in this box'),
    piecesPerBox: z.preprocess((text) => /^\s*\d+\s*$/.test(text) && Number(text), piecesPerBox),
});
