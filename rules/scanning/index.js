export { barcodeKey } from './barcodeKey.js';
export { checkDigit, isGtin } from './gtin.js';
export { createBurstWatch, createScanCutter, textEdit } from './keystrokes.js';
export { likelyLines } from './likelyLines.js';
export { scannedBarcode } from './readScan.js';
export { matchScan, resolveScan } from './resolveScan.js';
export { describeBarcode, scaleLabelChoices } from './scaleLabel.js';
export { indexBoxLinks, indexLines } from './scanIndex.js';
export { createSightings } from './sightings.js';
