export { Chip } from './Chip.js';
export { Field } from './Field.js';
export { FormField } from './FormField.js';
export { SearchField } from './SearchField.js';
export { Segments } from './Segments.js';
export { ToggleRow } from './ToggleRow.js';
