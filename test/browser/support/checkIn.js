import { expect } from '@playwright/test';

/** Runs in the page, and notes the name of each sound that the app starts. */
function noteSounds() {
    const { play } = HTMLAudioElement.prototype;
    globalThis.sounds = [];
    HTMLAudioElement.prototype.play = function noted() {
        globalThis.sounds.push(/sounds\/(\w+)/.exec(this.src)[1]);
        return play.call(this);
    };
}

/** Opens a receipt's Scan screen from the Receipts list, and gives the means to work it. */
export async function openCheckIn(page, { invoiceNumber }) {
    const handheld = page.getByLabel('Handheld scanner');
    await page
        .evaluate(() => globalThis.sounds?.splice(0))
        .then((noted) => noted ?? page.evaluate(noteSounds));
    await page.getByRole('button', { name: `${invoiceNumber},` }).click();
    await expect(handheld).toBeFocused();
    return {
        page,
        handheld,
        strip: page.getByRole('status', { name: 'Last scan' }),
        sheet: page.getByRole('dialog'),
        rows: page.getByRole('button', { name: /, (To count|Partial|Correct|Over|Extra)$/ }),
        row: (description) => page.getByRole('button', { name: `${description}, ` }),
        tap: (name) => page.getByRole('button', { name }).click(),
        /** Types as a handheld does, into whatever has the focus. */
        scan: (code, ending = '\n') => page.keyboard.type(code + ending),
        sounds: () => page.evaluate(() => globalThis.sounds),
    };
}
