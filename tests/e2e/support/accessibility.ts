import type { Page } from '@playwright/test';
import axeCore, { type RunOptions } from 'axe-core';

declare const axe: typeof axeCore;

/** The theme changes only colors, so the dark pass skips every other rule. */
const RUN_OPTIONS_BY_SCHEME: Record<'light' | 'dark', RunOptions> = {
  light: {},
  dark: { runOnly: ['color-contrast'] },
};

/** Must follow each page load. */
export async function injectAxe(page: Page): Promise<void> {
  await page.evaluate(axeCore.source);
}

/** Describes each serious or critical axe violation within selector, in the light and the dark theme. */
export async function listViolations(page: Page, selector = 'html'): Promise<string[]> {
  const descriptions: string[] = [];
  // Starting with the current theme saves one render of every mounted screen.
  const isDark = await page.evaluate(() => document.documentElement.style.colorScheme === 'dark');
  for (const colorScheme of isDark ? (['dark', 'light'] as const) : (['light', 'dark'] as const)) {
    await page.emulateMedia({ colorScheme });
    await page.waitForFunction((scheme) => document.documentElement.style.colorScheme === scheme, colorScheme);
    const violations = await page.evaluate(
      async ({ context, options }) =>
        (await axe.run(context, { ...options, resultTypes: ['violations'], selectors: false })).violations,
      { context: selector, options: RUN_OPTIONS_BY_SCHEME[colorScheme] },
    );
    for (const { id, impact, nodes } of violations) {
      if (impact !== 'serious' && impact !== 'critical') continue;
      descriptions.push(...nodes.map((node) => `${id} (${colorScheme}): ${node.html} ${node.failureSummary}`));
    }
  }
  return descriptions;
}
