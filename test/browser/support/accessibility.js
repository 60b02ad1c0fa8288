import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { size } from '@tallybay/app/utils/tokens.js';

// The row around a native switch flips it too, so the switch itself may be smaller.
const CONTROLS =
    'button, [role=tab], [role=radio], [role=checkbox], div[role=switch], input:not([role=switch]), textarea';

/** Runs in the page. */
const smallerThan = (controls, least) =>
    controls
        .filter(
            (control) =>
                control.checkVisibility({ opacityProperty: true }) && !control.closest('[aria-hidden=true]'),
        )
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < least)
        .map(
            (control) =>
                `target-size: ${control.ariaLabel ?? control.outerHTML} is ${control.offsetWidth} × ${control.offsetHeight}`,
        );

/** Fails on anything that axe rates serious or critical, and on any control too small for a gloved thumb. */
export async function expectAccessible(page) {
    // Reaching a scroll view with the Tab key is a matter for desktop browsers, not phones.
    const { violations } = await new AxeBuilder({ page })
        .disableRules('scrollable-region-focusable')
        .setLegacyMode()
        .analyze();
    const faults = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
    const tooSmall = await page.locator(CONTROLS).evaluateAll(smallerThan, size.target);
    expect([...faults, ...tooSmall]).toEqual([]);
}
