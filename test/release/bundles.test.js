import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { runExpo } from '@tallybay/dev/runExpo.js';

const APP = path.resolve(import.meta.dirname, '../../app');
const API_URL = 'https://api.tallybay.example';
const BROWSER_ONLY = /node_modules\/(react-native-web|idb-keyval|barcode-detector|zxing-wasm)\//;
// Hermes has no compiler for Linux on Arm.
const BYTECODE = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

const output = await mkdtemp(path.join(tmpdir(), 'tallybay-release-'));
const read = (file) => readFile(path.join(output, file));
const exportFor = (EXPO_PUBLIC_API_URL) =>
    runExpo(APP, ['export', '--source-maps', '--output-dir', output, ...BYTECODE], { EXPO_PUBLIC_API_URL });

before(() => exportFor(API_URL));
after(() => rm(output, { recursive: true }));

for (const platform of ['android', 'ios']) {
    test(`the ${platform} bundle holds the app, the rules and the server's address, and no stand-in`, async () => {
        const { bundle } = JSON.parse(await read('metadata.json')).fileMetadata[platform];
        const { sources } = JSON.parse(await read(`${bundle}.map`));
        const folders = new Set(sources.map((source) => /^\/([^/]+)\//.exec(source)?.[1]).filter(Boolean));

        assert.deepEqual([...folders].sort(), ['app', 'node_modules', 'rules']);
        assert.deepEqual(
            sources.filter((source) => BROWSER_ONLY.test(source)),
            [],
        );
        assert.ok(sources.includes('/app/device/crashReporter.js'));
        assert.ok((await read(bundle)).includes(API_URL));
    });
}

test('a release build refuses a server address that is missing or not HTTPS', async () => {
    for (const address of ['http://api.tallybay.example', '']) {
        await assert.rejects(exportFor(address), /needs EXPO_PUBLIC_API_URL/);
    }
});
