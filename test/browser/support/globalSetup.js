import { buildPreview } from '@tallybay/dev/previewHost/build.js';

export default () => buildPreview({ onStart: () => console.log('Bundling the app for the browser…') });
