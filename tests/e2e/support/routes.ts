import { readdirSync } from 'node:fs';
import path from 'node:path';

import { LIST_NAMES } from '@cartload/domain/entities/lists';
import { expect, type Page } from '@playwright/test';

const APP_DIRECTORY = path.join(__dirname, '../../../src/app');
/** Layouts, special files, and the route that closes itself for a signed-in user. */
const EXCLUDED_FILE_PATTERN = /_layout|^\+|^sign-in/;

/** Returns a path for every route file, with each dynamic segment filled from the demo season. */
export function listRoutePaths(transactionId: string): string[] {
  const dynamicPaths: Record<string, string[]> = {
    '/destinations/[id]': ['/destinations/destination-bin-3'],
    '/lists/[listName]': ['/lists/fields'],
    '/lists/[listName]/[id]': ['/lists/fields/field-creek'],
    '/lists/[listName]/new': LIST_NAMES.map((listName) => `/lists/${listName}/new`),
    '/team/carts/[id]': ['/team/carts/cart-2'],
    '/transactions/[id]': [`/transactions/${transactionId}`],
    '/transactions/split/[id]': [`/transactions/split/${transactionId}`],
    '/transfers/[id]': ['/transfers/transfer-1'],
  };
  return readdirSync(APP_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.tsx') && !EXCLUDED_FILE_PATTERN.test(fileName))
    .map(
      (fileName) =>
        `/${fileName
          .replaceAll(path.sep, '/')
          .replace('(tabs)/', '')
          .replace(/(\/?index)?\.tsx$/, '')}`,
    )
    .flatMap((route) => {
      const paths = route.includes('[') ? dynamicPaths[route] : [route];
      if (!paths) throw new Error(`dynamicPaths has no entry for the route ${route}`);
      return paths;
    });
}

/** Opens routePath through the browser's history, without a page load, and waits for the screen's content. */
export async function openRoute(page: Page, routePath: string): Promise<void> {
  await page.evaluate(async (url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise(requestAnimationFrame);
  }, routePath);
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expect(page).toHaveURL(routePath);
}
