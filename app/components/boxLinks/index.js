export { BoxLinkSheets } from './BoxLinkSheets.js';
export { FoundList } from './FoundList.js';
export { BoxRow, ProductRow } from './rows.js';
