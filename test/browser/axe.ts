import type { AxeResults } from 'axe-core';
import type { Page } from 'playwright-core';
import axe from 'axe-core';

/** Every rule runs, but axe does not take the time to describe what passed. */
const RUN_AXE = 'axe.run({ resultTypes: ["violations"] })';

/** Every serious or critical fault that axe finds on the page, in either theme. */
export async function seriousFaults(page: Page): Promise<string[]> {
  await page.evaluate(`if (!window.axe) { ${axe.source} }`);
  const faults: string[] = [];
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // A colour that is still changing would be judged halfway.
    await page.waitForFunction(() => document.getAnimations().length === 0);
    const { violations } = await page.evaluate<AxeResults>(RUN_AXE);
    for (const { id, impact, nodes } of violations) {
      if (impact === 'serious' || impact === 'critical') {
        faults.push(`${id} in ${colorScheme}: ${nodes[0]?.html} ${nodes[0]?.failureSummary}`);
      }
    }
  }
  return faults;
}
