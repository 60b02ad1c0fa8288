export { DraftPage } from './DraftPage.js';
