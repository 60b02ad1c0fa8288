export { PageCamera } from './PageCamera.js';
export { PhotoSheet } from './PhotoSheet.js';
export { PhotoTray } from './PhotoTray.js';
export { SourceChoices } from './SourceChoices.js';
