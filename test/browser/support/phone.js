import { STORAGE_PLACE } from '@tallybay/dev/preview/storage.js';
import { VAULT_KEY } from '@tallybay/dev/preview/vault.js';
import { PHONE } from './chromium.js';

/** Runs in the page, and leaves what a sign-in would. */
function storeSession({ vaultKey, database, table, token, profile }) {
    localStorage.setItem(vaultKey, token);
    return new Promise((resolve, reject) => {
        const opening = indexedDB.open(database);
        opening.onupgradeneeded = () =>
            opening.result.createObjectStore(table).put(JSON.stringify(profile), 'tallybay:profile');
        opening.onsuccess = () => resolve(opening.result.close());
        opening.onerror = () => reject(opening.error);
    });
}

function watchForFaults(context, previewUrl, onFault) {
    context.on('weberror', (failure) => onFault(failure.error().stack || failure.error().message));
    context.on('console', (message) => message.text().startsWith('Crash report:') && onFault(message.text()));
    context.on('request', (request) => {
        const url = request.url();
        if (url.startsWith('http') && !url.startsWith(`${previewUrl}/`)) onFault(`Outside request: ${url}`);
    });
}

/**
 * Opens the app in a browser context of its own. `as` is an API client whose user is signed in
 * already; other options go to the context. Page errors and outside requests go to `onFault`.
 */
export async function startPhone({ browser, previewUrl, onFault }, { as: client, ...contextOptions } = {}) {
    const context = await browser.newContext({ ...PHONE, permissions: ['camera'], ...contextOptions });
    watchForFaults(context, previewUrl, onFault);
    const page = await context.newPage();
    if (client) {
        await page.goto(`${previewUrl}/favicon.png`);
        const session = { token: client.token, profile: await client.get('/me') };
        await page.evaluate(storeSession, { vaultKey: VAULT_KEY, ...STORAGE_PLACE, ...session });
    }
    await page.goto(previewUrl);
    return page;
}
