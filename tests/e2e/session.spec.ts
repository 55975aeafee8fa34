import type { Page } from '@playwright/test';

import {
  correctFirstLoad,
  getButton,
  getHeading,
  getTableRows,
  getVisibleText,
  waitForBackup,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { signInDesktop } from './support/google';

async function makeUnsentEdit(page: Page): Promise<void> {
  await page.route('/sync/push', (route) => route.abort());
  await correctFirstLoad(page, '27,501');
  await expect(getButton(page, 'Saved offline')).toBeVisible();
}

/** Asks to close page, and returns what happened first. */
async function requestClose(page: Page): Promise<string> {
  const outcome = new Promise<string>((resolve) => {
    page.once('dialog', (dialog) => dialog.dismiss().then(() => resolve(dialog.type())));
    page.once('close', () => resolve('closed'));
  });
  await page.close({ runBeforeUnload: true });
  return outcome;
}

async function requestSignOut(page: Page): Promise<void> {
  await getButton(page, 'Account').click();
  await getButton(page, 'Sign out').click();
}

/** Returns everything that the site stores in the browser, including the bytes of its database files. */
function readStoredText(page: Page): Promise<string> {
  return page.evaluate(async () => {
    async function readEntry(handle: FileSystemHandle): Promise<string> {
      if (handle instanceof FileSystemFileHandle) return (await handle.getFile()).text();
      const children = await Array.fromAsync((handle as FileSystemDirectoryHandle).values());
      return (await Promise.all(children.map(readEntry))).join();
    }
    return JSON.stringify([localStorage, sessionStorage]) + (await readEntry(await navigator.storage.getDirectory()));
  });
}

test.describe('closing the tab', () => {
  test('warns while an edit is unsent', async ({ desktop }) => {
    await makeUnsentEdit(desktop);
    expect(await requestClose(desktop)).toBe('beforeunload');
  });

  test('does not warn once the edit is sent', async ({ desktop }) => {
    await correctFirstLoad(desktop, '27,501');
    await waitForBackup(desktop);
    expect(await requestClose(desktop)).toBe('closed');
  });

  test('warns while a form has unsaved text', async ({ page, farm }) => {
    await signInDesktop(page, farm.email, '/lists/trucks/new');
    await page.getByRole('textbox', { name: 'Name' }).pressSequentially('Blue semi');
    expect(await requestClose(page)).toBe('beforeunload');
  });
});

test.describe('signing out', () => {
  test('removes the farm’s data and the cookie from the browser', async ({ desktop, context, farm }) => {
    const farmValues = ['North 80', farm.email, farm.client.account.farmId];
    const listStoredValues = async () => {
      const storedText = await readStoredText(desktop);
      return farmValues.filter((value) => storedText.includes(value));
    };
    expect(await listStoredValues()).toEqual(farmValues);

    await requestSignOut(desktop);
    await getButton(desktop.getByRole('dialog'), 'Sign out').click();
    await expect(getButton(desktop, 'Continue with Google')).toBeVisible();
    expect(await listStoredValues()).toEqual([]);
    expect(await context.cookies()).toEqual([]);
  });

  test('sends an unsent edit first', async ({ desktop }) => {
    await makeUnsentEdit(desktop);
    await desktop.unroute('/sync/push');
    await requestSignOut(desktop);
    await expect(desktop.getByRole('dialog')).toContainText('Everything is backed up');
  });

  test('asks before discarding an edit that cannot be sent', async ({ desktop }) => {
    await makeUnsentEdit(desktop);
    await requestSignOut(desktop);
    await expect(desktop.getByRole('dialog')).toContainText('1 record is not backed up yet');
  });
});

test.describe('a second tab', () => {
  test('takes over with "Use here", and the first can take back', async ({ desktop, context }) => {
    const secondTab = await context.newPage();
    await secondTab.goto('/totals');
    await expect(getHeading(secondTab, 'Cartload is open in another tab')).toBeVisible();
    await getButton(secondTab, 'Use here').click();
    await expect(getHeading(secondTab, 'Totals')).toBeVisible();

    await getButton(desktop, 'Use here').click();
    await expect(getVisibleText(desktop, 'Season total')).toBeVisible();
    await expect(getButton(secondTab, 'Use here')).toBeVisible();
  });

  test('sends the first tab’s unsent edit', async ({ desktop, context }) => {
    await makeUnsentEdit(desktop);
    const secondTab = await context.newPage();
    await secondTab.goto('/transactions');
    await getButton(secondTab, 'Use here').click();
    await expect(getTableRows(secondTab).first()).toContainText('27,501');
    await waitForBackup(secondTab);
  });
});
