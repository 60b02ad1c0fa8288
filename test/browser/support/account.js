import { STORAGE_PLACE } from '@tallybay/dev/preview/storage.js';
import { tap } from './moves.js';

export const answer = (page, name) => tap(page.getByRole('alertdialog'), name);

/** Opens the Settings tab, and then one of its rows. */
export async function openSettings(page, row) {
    await page.getByRole('tab', { name: 'Settings' }).click();
    if (row) await tap(page, new RegExp(`^${row}`));
}

/** The code in the mail that `ask()` has sent to an address. */
export async function mailedCode({ inbox }, email, ask) {
    const earlier = new Set(inbox.mailsTo(email));
    await ask();
    const mail = await inbox.waitFor(email, (sent) => !earlier.has(sent) && /^\d{6}/.test(sent.subject));
    return mail.subject.slice(0, 6);
}

/** All that the app has stored on a phone, as one text. */
export const storedOn = (page) =>
    page.evaluate(async ({ database, table }) => {
        const resultOf = (request) =>
            new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
        const values = (await resultOf(indexedDB.open(database))).transaction(table).objectStore(table);
        return JSON.stringify([
            localStorage,
            await Promise.all([values.getAllKeys(), values.getAll()].map(resultOf)),
        ]);
    }, STORAGE_PLACE);
