export { InvoiceStrip } from './InvoiceStrip.js';
export { PageThumb, PaperTile } from './PageThumb.js';
export { PageTurner } from './PageTurner.js';
export { PageView } from './PageView.js';
