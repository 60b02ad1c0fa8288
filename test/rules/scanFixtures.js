import { checkDigit, resolveScan } from '@tallybay/rules';

export const gtin = (digits) => digits + checkDigit(digits);

export const OIL = gtin('400638133393');
export const OIL_14 = `0${OIL}`;
export const OIL_CASE = gtin('1400638133393');
export const RICE = gtin('871234500021');

export const line = (id, fields) => ({
    id,
    productId: `product-${id}`,
    code: `code-${id}`,
    barcode: null,
    unit: 'pcs',
    expectedQty: 100,
    receivedQty: 0,
    isExtra: false,
    ...fields,
});

/** A scan's result in short, such as "box a+10 b+2". */
export function scan(text, lines, boxLinks = []) {
    const { outcome, adds } = resolveScan(text, { lines, boxLinks });
    return [outcome, ...adds.map(({ lineId, qty }) => `${lineId}+${qty}`)].join(' ');
}
