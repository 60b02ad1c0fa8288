import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { drawInvoice, drawPdf } from '../fixtures/documents/index.js';

const ROOT = join(import.meta.dirname, '../..');
const readInvoice = (files, cwd) =>
    promisify(execFile)('npm', ['--prefix', ROOT, 'run', '-s', 'read-invoice', '--', ...files], { cwd });

test('the command prints one JSON line for each file, good or bad, and nothing else', async (t) => {
    const folder = await mkdtemp(join(tmpdir(), 'tallybay-'));
    t.after(() => rm(folder, { recursive: true }));
    await writeFile(join(folder, 'notes.pdf'), 'not a PDF');
    await writeFile(join(folder, 'my invoice.pdf'), await drawPdf(drawInvoice));

    const { stdout } = await readInvoice(['missing.pdf', 'notes.pdf', 'my invoice.pdf'], folder);
    const results = stdout
        .trimEnd()
        .split('\n')
        .map((line) => JSON.parse(line));
    assert.deepEqual(
        results.map(({ file, status, failure, invoiceNumber, lines }) => [
            file,
            status,
            failure?.code,
            invoiceNumber,
            lines.length,
        ]),
        [
            ['missing.pdf', 'failed', 'cannot-open', null, 0],
            ['notes.pdf', 'failed', 'unsupported-type', null, 0],
            ['my invoice.pdf', 'done', undefined, 'A-7731', 3],
        ],
    );
    const { code, barcode, description, quantity, unit, confidence } = results[2].lines[0];
    assert.deepEqual(
        [code, barcode, description, quantity, unit, confidence >= 0.8],
        ['TEA-210', null, 'Green tea tin', 12, 'pcs', true],
    );
});

test('with no files it explains itself', () =>
    assert.rejects(readInvoice([], ROOT), { code: 2, stdout: '', stderr: /Usage/ }));
