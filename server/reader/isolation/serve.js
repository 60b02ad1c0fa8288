import { Worker } from 'node:worker_threads';

/** Where an error arose, without its message, which may quote the document. */
const traceOf = (error) => [error?.name, ...(error?.stack?.match(/^ +at .*/gm) ?? [])].join('\n');

/** Makes this process one of a pool's children: it answers each task with `await work(task, onProgress)`. */
export function serveTasks(work) {
    const [memoryBytes, parentId] = process.argv.slice(2).map(Number);
    new Worker(new URL('./watchdog.js', import.meta.url), { workerData: { memoryBytes, parentId } });

    process.on('message', async (task) => {
        try {
            const result = await work(task, (progress) => process.send({ progress }));
            process.send({ result });
        } catch (error) {
            process.send({ breakdown: 'crashed', trace: traceOf(error) });
        }
    });
    // A terminal or a service manager signals the whole group. The parent decides when its children end.
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
}
