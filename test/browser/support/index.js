import { test as base, expect } from '@playwright/test';
import { servePreview } from '@tallybay/dev/previewHost/serve.js';
import { taxServicesFetch } from '@tallybay/dev/standIns/taxServices.js';
import { openShop } from '../../support/client.js';
import { startTestServer } from '../../support/server.js';
import { createCamera } from './camera.js';
import { LEAN_CHROMIUM } from './chromium.js';
import { startPhone } from './phone.js';

export { expectAccessible } from './accessibility.js';
export { expect };

const PER_WORKER = { scope: 'worker' };

export const test = base.extend({
    serverOptions: [{ fetch: taxServicesFetch }, { ...PER_WORKER, option: true }],

    /** The real server, on a database and an inbox of its own. */
    server: [
        async ({ serverOptions }, provide) => {
            const server = await startTestServer(serverOptions);
            await provide(server);
            await server.close();
        },
        PER_WORKER,
    ],

    previewUrl: [
        async ({ server }, provide) => {
            const preview = await servePreview({ apiUrl: server.url });
            await provide(preview.url);
            await preview.stop();
        },
        PER_WORKER,
    ],

    /** Every phone of a test looks through this one camera. */
    camera: [
        // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
        async ({}, provide) => {
            const camera = await createCamera();
            await provide(camera);
            await camera.remove();
        },
        PER_WORKER,
    ],

    launchOptions: [
        ({ launchOptions, camera }, provide) =>
            provide({ ...launchOptions, args: [...LEAN_CHROMIUM, ...camera.chromiumArgs] }),
        PER_WORKER,
    ],

    /** An API client for the manager of a new business. */
    manager: async ({ server }, provide) => provide(await openShop(server)),

    /** `openPhone(options)` gives a page; see `startPhone`. Any fault on it fails the test. */
    async openPhone({ browser, server, previewUrl, camera }, provide) {
        const faults = [];
        const setting = { browser, previewUrl, onFault: (fault) => faults.push(fault) };
        await provide((options) => startPhone(setting, options));

        await Promise.all(browser.contexts().map((context) => context.close()));
        await Promise.all([camera.clear(), server.sql('DELETE FROM rate_limits')]);
        expect(faults).toEqual([]);
    },
});
