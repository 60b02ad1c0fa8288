export { draftDetails, findRepeated, invoiceFormSchema, suggestSuppliers } from './details.js';
export { fieldInDoubt, otherReadingIn } from './doubts.js';
export { draftEdits, NO_EDITS } from './edits.js';
export { linesToConfirm } from './lessons.js';
export { readingState } from './readingState.js';
export { createDraftTable } from './table.js';
export { readTaxCode } from './taxCode.js';
