import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);
const manifest = require.resolve('expo/package.json');
const CLI = path.resolve(path.dirname(manifest), require(manifest).bin.expo);

/** Runs an Expo command in `project` without touching the network, and resolves to what it printed. */
export async function runExpo(project, args, env = {}) {
    const { stdout } = await promisify(execFile)(process.execPath, [CLI, ...args], {
        cwd: project,
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...env },
        maxBuffer: Infinity,
    });
    return stdout;
}
