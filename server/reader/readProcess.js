import { serveTasks } from './isolation/serve.js';
import { readDocument } from './pipeline.js';

serveTasks(async ({ files, ...options }, onProgress) => ({
    ...(await readDocument(files, { ...options, onProgress })),
    peakMemoryBytes: process.resourceUsage().maxRSS * 1024,
}));
