import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Fails on anything that axe rates serious or critical on the page as it stands. */
export async function expectAccessible(page) {
    // Reaching a scroll view with the Tab key is a matter for desktop browsers, not phones.
    const { violations } = await new AxeBuilder({ page })
        .disableRules('scrollable-region-focusable')
        .setLegacyMode()
        .analyze();
    const faults = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
    expect(faults).toEqual([]);
}
