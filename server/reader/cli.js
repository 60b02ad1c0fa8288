import { createReadStream } from 'node:fs';
import { constants } from 'node:os';
import { resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { LIMITS } from '@tallybay/rules';
import { failedReading } from './causes.js';
import { createReader } from './index.js';

// There is no API here to give way to.
const reader = createReader({ priority: constants.priority.PRIORITY_NORMAL });

async function readFile(file) {
    let bytes;
    try {
        // npm runs scripts from the project's root, and names the folder it was started in as INIT_CWD.
        const path = resolve(
            process.env.npm_lifecycle_event === 'read-invoice' ? process.env.INIT_CWD : '',
            file,
        );
        // One byte over the limit is enough for the refusal.
        bytes = await buffer(createReadStream(path, { end: LIMITS.fileBytes }));
    } catch (error) {
        return failedReading({
            code: 'cannot-open',
            message: `The file cannot be opened (${error.message}).`,
        });
    }
    return reader.read([bytes]);
}

const files = process.argv.slice(2);
if (!files.length) {
    console.error('Usage: npm run -s read-invoice -- FILE…\nPrints one line of JSON for each PDF or photo.');
    process.exitCode = 2;
}
for (const file of files) {
    const { pages, peakMemoryBytes, trace, ...reading } = await readFile(file);
    if (trace) console.error(trace);
    console.log(JSON.stringify({ file, ...reading }));
}
await reader.close();
