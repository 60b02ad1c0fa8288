import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { API_REFERENCE_FILE, apiReference } from '@tallybay/dev/apiReference/page.js';

test('the API reference matches the routes (npm run api-reference)', async () => {
    assert.equal(await readFile(API_REFERENCE_FILE, 'utf8'), apiReference());
});
