export { Consequences } from './Consequences.js';
export { DeletionNotice } from './DeletionNotice.js';
