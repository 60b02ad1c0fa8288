export { BarcodeField } from './BarcodeField.js';
export { GuardedField } from './GuardedField.js';
export { LineFormSheet } from './LineFormSheet.js';
export { MissedLineSheet } from './MissedLineSheet.js';
