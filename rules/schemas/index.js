export * from './accounts.js';
export * from './boxLinkForm.js';
export * from './catalogue.js';
export * from './fields.js';
export * from './receipts.js';
export * from './reports.js';
