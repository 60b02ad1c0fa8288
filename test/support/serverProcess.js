import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const ENTRY = fileURLToPath(new URL('../../server/index.js', import.meta.url));

/** The production entry in a process of its own, with only the given environment. */
export async function startServerProcess(environment) {
    const child = spawn(process.execPath, [ENTRY], { env: environment, stdio: ['ignore', 'pipe', 'pipe'] });
    const ended = once(child, 'close').then(([code]) => code);
    const logs = [];
    createInterface({ input: child.stderr }).on('line', (line) => logs.push(line));
    const port = await new Promise((resolve, reject) => {
        createInterface({ input: child.stdout }).on('line', (line) => {
            logs.push(line);
            if (line.includes('"msg":"ready"')) resolve(JSON.parse(line).port);
        });
        ended.then((exitCode) => reject(Object.assign(new Error(logs.join('\n')), { exitCode })));
    });
    return {
        url: `http://127.0.0.1:${port}`,
        port,
        logs,
        /** Resolves to the exit code. */
        stop(signal = 'SIGTERM') {
            child.kill(signal);
            return ended;
        },
    };
}
