export { LineFormSheet } from './LineFormSheet.js';
