import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // One pass in the page; the default mode opens a second page for each check.
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
}

/** Fails on a serious or critical axe violation. It retries, since contrast is too low during a fade. */
export async function expectAccessible(page: Page) {
  await expect
    .poll(() => findSeriousViolations(page), {
      intervals: [500, 2000],
      timeout: 30_000,
    })
    .toEqual([]);
}
