import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** axe works on timers, so the clock has to be running. */
export async function seriousFaults(page: Page) {
    const { violations } = await new AxeBuilder({ page }).analyze();
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}
