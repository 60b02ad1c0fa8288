import { expect } from '@playwright/test';
import { withMoves } from './moves.js';

const ENTER = { key: 'Enter', text: '\r', windowsVirtualKeyCode: 13 };

/** Runs in the page, and notes the name of each sound that the app starts. */
function noteSounds() {
    const { play } = HTMLMediaElement.prototype;
    globalThis.sounds = [];
    HTMLAudioElement.prototype.play = function noted() {
        globalThis.sounds.push(/sounds\/(\w+)/.exec(this.src)[1]);
        // A phone has its sounds bundled, but a browser may go offline before it has fetched them.
        return play.call(this).catch((error) => navigator.onLine && Promise.reject(error));
    };
}

/** Opens a receipt's Scan screen from the Receipts list, and gives the means to work it. */
export async function openCheckIn(page, { invoiceNumber }) {
    const handheld = page.getByLabel('Handheld scanner');
    await page.evaluate(noteSounds);
    await page.getByRole('button', { name: `${invoiceNumber},` }).click();
    await expect(handheld).toBeFocused({ timeout: 60_000 });
    const browser = await page.context().newCDPSession(page);
    function press(character) {
        const key = character === '\n' ? ENTER : { key: character, text: character };
        return browser.send('Input.dispatchKeyEvent', { type: 'keyDown', ...key });
    }
    return {
        ...withMoves(page),
        handheld,
        strip: page.getByRole('status', { name: 'Last scan' }),
        sheet: page.getByRole('dialog'),
        rows: page.getByRole('button', { name: /, (To count|Partial|Correct|Over|Extra)$/ }),
        /** Types as a handheld does: into whatever has the focus, and without waiting for the app. */
        scan: (code, ending = '\n') => Promise.all([...(code + ending)].map(press)),
        sounds: () => page.evaluate(() => globalThis.sounds),
    };
}
