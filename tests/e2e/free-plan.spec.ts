import { createRouteCaller, signInClient } from '../../dev/server/injected-client';
import { editRecord } from '../support/server-records';
import {
  collectErrors,
  getButton,
  getHeading,
  getTableRows,
  getVisibleText,
  openSidebarPage,
  waitForBackup,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { signInDesktop } from './support/google';

test.use({ licenseCount: 0 });

test('the table has no control that edits', async ({ desktop }) => {
  await openSidebarPage(desktop, 'Transactions');
  await expect(getTableRows(desktop).first()).toContainText('lb');
  await expect(desktop.getByRole('checkbox')).toHaveCount(0);
  await expect(getButton(desktop, 'Add load')).toBeHidden();
});

test('a load opens without inputs', async ({ page, farm }) => {
  await signInDesktop(page, farm.email, `/transactions/${farm.transactions[0]!.id}`);
  await expect(getHeading(page, /^Load \d+/)).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(getButton(page, /Save|Delete|Split/)).toHaveCount(0);
});

test('the server refuses a write from the desktop’s session', async ({ page, farm, server }) => {
  const pullRequest = page.waitForRequest('/sync/pull*');
  await signInDesktop(page, farm.email);
  const sessionToken = (await pullRequest).headers().authorization!.replace('Bearer ', '');
  const records = { transactions: [editRecord(farm.transactions[0]!, { weightLb: 1000 })] };
  const push = createRouteCaller(server.app, sessionToken)('pushRecords', {
    body: { farmId: farm.client.account.farmId, records },
  });
  await expect(push).rejects.toMatchObject({ statusCode: 403 });
});

test('the view-only notice leads to the plans', async ({ desktop }) => {
  await expect(getVisibleText(desktop, 'View only.')).toBeVisible();
  await getButton(desktop, 'Upgrade to edit').click();
  await expect(desktop).toHaveURL('/upgrade');
});

test('the locked Team page logs no error', async ({ desktop }) => {
  const errors = collectErrors(desktop);
  await openSidebarPage(desktop, 'Team');
  await getButton(desktop, 'See plans').click();
  await expect(getHeading(desktop, 'Upgrade')).toBeVisible();
  expect(errors).toEqual([]);
});

test('a first sign-in on the desktop creates no cart and leaves the backup to a phone', async ({ page, server }) => {
  await signInDesktop(page, 'desktop-first@example.com');
  await waitForBackup(page);
  const phoneClient = await signInClient(server.app, 'desktop-first@example.com');
  const { account, records } = await phoneClient.callRoute('pullRecords');
  expect(account.device.access).toBe('full');
  expect(records.carts ?? []).toEqual([]);
});
