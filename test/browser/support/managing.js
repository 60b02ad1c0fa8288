import { readFile } from 'node:fs/promises';

/** A page with the few moves that the manager's specs repeat. */
export function withMoves(page) {
    const button = (name) => page.getByRole('button', { name, exact: true });
    return {
        page,
        button,
        tap: (name) => button(name).click(),
        tab: (name) => page.getByRole('tab', { name }).click(),
        text: (words) => page.getByText(words, { exact: true }).filter({ visible: true }),

        /** Taps a button and gives the file that it shares. */
        async shareBy(name) {
            const [download] = await Promise.all([page.waitForEvent('download'), button(name).click()]);
            return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
        },
    };
}
