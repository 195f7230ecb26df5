import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

export async function violationsOn(page: Page) {
  // Loading axe again at each stop would take longer than running it.
  const isLoaded = await page.evaluate(() => 'axe' in window);
  const axeSource = isLoaded ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    // The app has no frames, so axe need not open a second page to join their results.
    .setLegacyMode()
    .options({
      runOnly: WCAG_22_AA,
      rules: { region: { enabled: true } },
      resultTypes: ['violations'],
    })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
  );
}
