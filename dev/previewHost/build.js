import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { runExpo } from '../runExpo.js';

const ROOT = path.resolve(import.meta.dirname, '../..');
const SOURCES = ['app', 'rules', 'dev/preview', 'dev/public'];
const SETTINGS = ['dev/app.json', 'package-lock.json'];
const NOT_SOURCE = new Set(['node_modules', '.expo', 'dist', 'android', 'ios']);

export const BUILD_FOLDER = path.join(ROOT, 'dev/dist');
const STAMP = path.join(BUILD_FOLDER, 'sources.sha256');

async function filesUnder(folder) {
    const entries = await readdir(path.join(ROOT, folder), { withFileTypes: true });
    const found = entries
        .filter((entry) => !NOT_SOURCE.has(entry.name))
        .map((entry) =>
            entry.isDirectory() ? filesUnder(`${folder}/${entry.name}`) : `${folder}/${entry.name}`,
        );
    return (await Promise.all(found)).flat();
}

async function fingerprint() {
    const hash = createHash('sha256');
    for (const file of [SETTINGS, ...(await Promise.all(SOURCES.map(filesUnder)))].flat().sort()) {
        hash.update(file).update(await readFile(path.join(ROOT, file)));
    }
    return hash.digest('hex');
}

async function exportIfChanged(onStart) {
    const sources = await fingerprint();
    if (sources === (await readFile(STAMP, 'utf8').catch(() => null))) return;
    onStart?.();
    // Left unminified, it builds faster and its stack traces can be read.
    await runExpo(path.join(ROOT, 'dev'), ['export', '--platform', 'web', '--no-minify']);
    await writeFile(STAMP, sources);
}

let underWay = null;

/** Bundles the preview into `BUILD_FOLDER`, unless it was last built from the same sources. */
export function buildPreview({ onStart } = {}) {
    underWay ??= exportIfChanged(onStart).finally(() => (underWay = null));
    return underWay;
}
