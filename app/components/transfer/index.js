export { ImportGuide } from './ImportGuide.js';
export { ImportPreview } from './ImportPreview.js';
export { ImportRun } from './ImportRun.js';
export { changesIn } from './PreviewSummary.js';
