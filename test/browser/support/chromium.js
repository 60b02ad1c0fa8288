import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-GB' };

// A full Chromium otherwise starts two more renderers for each window's address bar, and calls home.
// This list takes the place of Playwright's own.
const UNWANTED_FEATURES = [
    ...[
        'WebUIOmniboxPopup',
        'WebUIOmniboxAimPopup',
        'WebUIOmniboxFullPopup',
        'PreloadTopChromeWebUI',
        'InitialWebUI',
    ],
    ...[
        'AimEnabled',
        'LensOverlay',
        'MediaRouter',
        'NetworkTimeServiceQuerying',
        'OptimizationHints',
        'PreconnectToSearch',
    ],
    ...[
        'AvoidUnnecessaryBeforeUnloadCheckSync',
        'DestroyProfileOnBrowserClose',
        'HttpsUpgrades',
        'PaintHolding',
    ],
];

export const LEAN_CHROMIUM = [`--disable-features=${UNWANTED_FEATURES}`];

/** The browser named by `CHROMIUM_PATH`, or else the one on the PATH. */
export function findChromium() {
    const folders = process.env.PATH.split(path.delimiter);
    const candidates = NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)));
    const found = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
    if (!found) throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');
    return found;
}
