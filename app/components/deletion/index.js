export { DeletionNotice } from './DeletionNotice.js';
