import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp): Locator {
  return page.getByRole('heading', { name, exact: true });
}

/** Covered screens stay in the document, so this ignores hidden matches. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}

export async function waitForBackup(page: Page): Promise<void> {
  await expect(getButton(page, 'Backed up')).toBeVisible();
}

export async function openSidebarPage(page: Page, name: string): Promise<void> {
  const link = page.getByRole('navigation').getByRole('link', { name });
  await link.click();
  await expect(link).toHaveAttribute('aria-current', 'page');
}

/** The rendered rows of the Transactions table, without its header. */
export function getTableRows(page: Page): Locator {
  return page.getByRole('grid').locator('tbody').getByRole('row');
}

/** Changes the weight of the table's first load, and returns to the table. */
export async function correctFirstLoad(page: Page, weightText: string): Promise<void> {
  await openSidebarPage(page, 'Transactions');
  await getTableRows(page).filter({ hasText: 'lb' }).first().click();
  await page.getByRole('textbox', { name: 'Weight' }).fill(weightText);
  await getButton(page, 'Save changes').click();
  await expect(getTableRows(page).first()).toContainText(weightText);
}

/** Collects console errors, which include Content Security Policy violations, and uncaught exceptions. */
export function collectErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  page.on('pageerror', (error) => errors.push(String(error)));
  return errors;
}
