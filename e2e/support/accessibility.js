// Checks what a page shows with axe-core.
import { expect } from '@playwright/test';
import axe from 'axe-core';

async function seriousFindings(page) {
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })));
}

export async function expectAccessible(page) {
  // Evaluated rather than added as a script, which the page's security policy would refuse.
  await page.evaluate(axe.source);
  // Text that is still fading in has too little contrast, so a finding has to last.
  await expect.poll(() => seriousFindings(page), { message: 'accessibility findings' }).toEqual([]);
}
