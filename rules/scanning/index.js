export { barcodeKey } from './barcodeKey.js';
export { checkDigit, isGtin } from './gtin.js';
