import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export async function axeFindings(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)}\n${failureSummary}`),
  );
}

/** Checks again for a while, since text that is still fading in has too little contrast. */
export async function expectAccessible(page: Page) {
  let findings = await axeFindings(page);
  for (let tries = 0; findings.length > 0 && tries < 2; tries += 1) {
    await page.waitForTimeout(500);
    findings = await axeFindings(page);
  }
  expect(findings).toEqual([]);
}
