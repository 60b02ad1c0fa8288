export * from './limits.js';
export * from './quantity.js';
export * from './scanning/index.js';
export * from './text.js';
export * from './units.js';
