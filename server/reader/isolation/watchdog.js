// Runs on its own thread, so it still acts when the main one is stuck in a loop or in native code.
// Resident size counts native and WebAssembly memory too, which V8's heap limit does not.
import { workerData } from 'node:worker_threads';

const { memoryBytes, parentId } = workerData;

setInterval(() => {
    if (process.memoryUsage.rss() > memoryBytes || process.ppid !== parentId) {
        process.kill(process.pid, 'SIGKILL');
    }
}, 100);
