import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';

/** A button by its whole name, or by a pattern for part of it. */
export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const tap = (page, name) => button(page, name).click();

/** A page with the moves that every spec repeats. */
export function withMoves(page) {
    const field = (name) => page.getByRole('textbox', { name, exact: true });
    const tapFor = async (event, name) => (await Promise.all([page.waitForEvent(event), tap(page, name)]))[0];

    return {
        page,
        button: (name) => button(page, name),
        tap: (name) => tap(page, name),
        tab: (name) => page.getByRole('tab', { name }).click(),
        field,
        text: (words) => page.getByText(words, { exact: true }).filter({ visible: true }),
        row: (description) => page.getByRole('button', { name: `${description}, ` }),

        /** Types a code as a handheld does, once the screen listens for one. */
        async scan(code) {
            await expect(field('Handheld scanner')).toBeFocused();
            await page.keyboard.type(`${code}\n`);
        },

        /** Taps a button and hands `files` to the picker that it opens. */
        pick: async (name, files) => (await tapFor('filechooser', name)).setFiles(files),

        /** Taps a button and gives the file that it shares. */
        async shareBy(name) {
            const download = await tapFor('download', name);
            return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
        },
    };
}
