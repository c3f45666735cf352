import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { Phone } from './Phone';

async function findSeriousViolations(page: Page, ruleIds?: string[]) {
  const { violations } = await new AxeBuilder({ page })
    // One pass in the page; the default mode opens a second page for each check.
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'], runOnly: ruleIds })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
}

/** It retries, since contrast is too low during a fade. */
function expectNoViolations(page: Page, ruleIds?: string[]) {
  return expect
    .poll(() => findSeriousViolations(page, ruleIds), {
      intervals: [500, 2000],
      timeout: 30_000,
    })
    .toEqual([]);
}

/** Fails on a serious or critical axe violation in either theme. Only contrast depends on the theme. */
export async function expectAccessible(page: Page) {
  const phone = new Phone(page);
  await expectNoViolations(page);
  await phone.setState({ colorScheme: 'dark' });
  await expectNoViolations(page, ['color-contrast']);
  await phone.setState({ colorScheme: null });
}
