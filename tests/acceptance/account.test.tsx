import { act, screen } from '@testing-library/react-native';

import { redirectSystemPath } from '@/app/+native-intent';
import { createDeviceCart } from '@/db/repositories/carts';

import { signInClient } from '../../dev/server/injected-client';
import { insertTransaction } from '../support/records';
import { advanceTime, enterText, pressButton } from '../support/screens/interactions';
import { renderApp } from '../support/screens/render-app';
import { renderConnectedCart } from '../support/screens/render-cart';
import { signInAs, workerServer } from '../support/screens/worker-server';
import { createConnectedServices, recordRequestPaths } from '../support/sync';
import { grantLicenses, listServerRecords } from '../support/sync-server';
import { createTestEmail } from '../support/test-email';

const SCALE = { scaleDeviceId: 'scale-1', scaleName: 'Scale' };
let email;

beforeEach(() => {
  email = createTestEmail();
});

function createFreshInstall() {
  const services = createConnectedServices(workerServer);
  services.googleSignIn.presetEmail = email;
  return { services, prepareRuntime: async () => undefined };
}

function listServerTransactions() {
  return listServerRecords(workerServer, email, 'transactions');
}

async function deleteAccountElsewhere() {
  await (await signInClient(workerServer, email)).callRoute('deleteAccount');
}

describe('an unload in airplane mode', () => {
  async function recordOfflineUnload() {
    const app = await renderConnectedCart(signInAs(email));
    await act(async () => app.services.network.setOnline(false));
    await app.settleAt(2000);
    await advanceTime(10_000);
    return app;
  }

  test('is saved, and the chip reads "Saved offline"', async () => {
    const { listRecords } = await recordOfflineUnload();
    expect(await listRecords('transactions')).toMatchObject([{ weightLb: 28_000, syncState: 'pending' }]);
    expect(screen.getByRole('button', { name: 'Saved offline' })).toBeOnTheScreen();
  });

  test('reaches the server when the network returns', async () => {
    const { services } = await recordOfflineUnload();
    await act(async () => services.network.setOnline(true));
    await advanceTime(100);
    expect(await listServerTransactions()).toMatchObject([{ weightLb: 28_000 }]);
    expect(screen.getByRole('button', { name: 'Backed up' })).toBeOnTheScreen();
  });
});

describe('Sign-in', () => {
  test('hides the tabs on a fresh install', async () => {
    await renderApp(createFreshInstall());
    expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  test('"Use without account" is remembered and makes no requests', async () => {
    const install = createFreshInstall();
    const paths = recordRequestPaths(install.services);
    await renderApp(install);
    await pressButton('Use without account');
    await renderApp(install);
    expect(screen.getByRole('button', { name: 'No backup' })).toBeOnTheScreen();
    expect(paths).toEqual([]);
  });

  test('continues to the deep link that opened the app', async () => {
    await renderApp({ ...createFreshInstall(), initialUrl: '/account' });
    await pressButton('Continue with Google');
    expect(await screen.findByLabelText('Farm name')).toBeOnTheScreen();
  });

  test('returns to the screen that opened it', async () => {
    const { services } = createFreshInstall();
    const { getPathname } = await renderApp({ services, initialUrl: '/backup' });
    await pressButton('Sign in to back up');
    await pressButton('Continue with Google');
    expect(await screen.findByText('Backed up')).toBeOnTheScreen();
    expect(getPathname()).toBe('/backup');
  });

  test('explains an unreachable server', async () => {
    const install = createFreshInstall();
    install.services.network.setOnline(false);
    await renderApp(install);
    await pressButton('Continue with Google');
    expect(screen.getByText(/couldn’t reach its server/)).toBeOnTheScreen();
  });

  test('returns when the server ends the session, and unloads are still recorded', async () => {
    const { runtime, settleAt, listRecords } = await renderConnectedCart(signInAs(email));
    await deleteAccountElsewhere();
    await act(runtime.sync.syncNow);
    await settleAt(2000);
    await advanceTime(10_000);
    expect(screen.getByText('Sign in again to keep backing up')).toBeOnTheScreen();
    expect(await listRecords('transactions')).toMatchObject([{ weightLb: 28_000 }]);
  });

  test('in the middle of an unload does not lose it', async () => {
    const { scale } = await renderConnectedCart(createFreshInstall());
    const durationMs = scale.unload(28_000, 1400);
    await advanceTime(durationMs / 2);
    await pressButton('Continue with Google');
    await advanceTime(durationMs / 2 + 15_000);
    expect(await listServerTransactions()).toMatchObject([{ weightLb: 28_000, loadNumber: 1 }]);
  });

  test('keeps Google’s redirect, and no other link, from the router', () => {
    expect(redirectSystemPath({ path: 'com.cartload.app:/oauthredirect?code=1' })).toBeNull();
    expect(redirectSystemPath({ path: 'cartload://totals' })).toBe('cartload://totals');
  });
});

describe('Backup', () => {
  test.each(['/', '/sign-in'])('lets a second free device that signs in at %s take the backup', async (initialUrl) => {
    await signInClient(workerServer, email, { deviceName: 'Old iPad' });
    await renderApp({ ...createFreshInstall(), initialUrl });
    await pressButton('Continue with Google');
    expect(await screen.findByText('Your backup is on “Old iPad”')).toBeOnTheScreen();
    await pressButton('Move backup to this device');
    await pressButton('Move backup');
    expect(await screen.findByText('Backed up')).toBeOnTheScreen();
  });

  test('states the waiting records and the last backup time in Settings', async () => {
    const { services, write } = await renderApp({ ...signInAs(email), initialUrl: '/settings' });
    await act(async () => services.network.setOnline(false));
    await write(insertTransaction);
    expect(await screen.findByText(/^1 record waiting\sLast backup: Today, 2:40\sPM$/)).toBeOnTheScreen();
  });

  test('"Back up now" syncs at once', async () => {
    const { services } = await renderApp({ ...signInAs(email), initialUrl: '/backup' });
    const paths = recordRequestPaths(services);
    await pressButton('Back up now');
    expect(paths).toEqual(['/sync/pull']);
  });

  test('"Back up now" confirms a complete backup', async () => {
    await renderApp({ ...signInAs(email), initialUrl: '/backup' });
    await pressButton('Back up now');
    expect(await screen.findByText('The backup is up to date.')).toBeOnTheScreen();
  });

  test('"Back up now" reports a failure', async () => {
    const { services } = await renderApp({ ...signInAs(email), initialUrl: '/backup' });
    await act(async () => services.network.setOnline(false));
    await pressButton('Back up now');
    expect(await screen.findByText(/The backup didn’t finish/)).toBeOnTheScreen();
  });

  test('lists a rejected load and opens it', async () => {
    async function seedRejectedLoad(scope) {
      await insertTransaction(scope, { id: 'rejected', loadNumber: 7 });
      await scope.driver.executeQuery('UPDATE transactions SET moisture_pct = 99', []);
    }
    const { getPathname } = await renderApp({ ...signInAs(email), seed: seedRejectedLoad, initialUrl: '/backup' });
    await pressButton(/Load 7/);
    expect(getPathname()).toBe('/transactions/rejected');
  });
});

describe('Account', () => {
  async function createTwoCarts(scope) {
    await createDeviceCart(scope, 'device-1', SCALE);
    await createDeviceCart(scope, 'device-2', SCALE);
  }

  test('saves the farm and cart names', async () => {
    const { runtime } = await renderApp({ seed: createTwoCarts, initialUrl: '/account' });
    await enterText('Farm name', ' Olson Farms ');
    await enterText('Name of Cart 2', 'Brent');
    await pressButton('Save changes');
    expect(runtime.farmData.catalog.getState()).toMatchObject({
      farm: { name: 'Olson Farms' },
      carts: [{ name: 'Brent' }, { name: 'Cart 1' }],
    });
    expect(screen.queryByRole('button', { name: 'Save changes' })).toBeNull();
  });

  test('refuses a cart name that is in use', async () => {
    await renderApp({ seed: createTwoCarts, initialUrl: '/account' });
    await enterText('Name of Cart 2', 'cart 1');
    await pressButton('Save changes');
    expect(screen.getAllByText('Give each cart its own name.')).toHaveLength(2);
  });

  test('sign-out states how many records are not backed up', async () => {
    const { services, write } = await renderApp({ ...signInAs(email), initialUrl: '/account' });
    await act(async () => services.network.setOnline(false));
    await write(insertTransaction);
    await write(insertTransaction);
    await pressButton('Sign out');
    expect(screen.getByText(/2 records are not backed up yet/)).toBeOnTheScreen();
  });

  test('sign-out returns to Sign-in', async () => {
    await renderApp({ ...signInAs(email), initialUrl: '/account' });
    await pressButton('Sign out');
    await pressButton('Sign out');
    expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
  });

  test('deletion removes the backup and keeps the device’s records', async () => {
    const { listRecords } = await renderApp({ ...signInAs(email), seed: insertTransaction, initialUrl: '/account' });
    expect(await listServerTransactions()).toHaveLength(1);
    await pressButton('Delete account');
    await pressButton('Delete account');
    expect(await listServerTransactions()).toEqual([]);
    expect(await listRecords('transactions')).toHaveLength(1);
  });
});

test('a removed member is told why the farm changed', async () => {
  const ownerEmail = createTestEmail();
  await grantLicenses(workerServer, ownerEmail, 3);
  const owner = await signInClient(workerServer, ownerEmail);
  const { code } = await owner.callRoute('createInvite');
  const { runtime } = await renderApp(signInAs(email));
  await act(() => runtime.accountActions.joinTeam(code, { shouldMoveRecords: false }));

  await owner.callRoute('removeMember', { params: { uid: runtime.session.getState().account.uid } });
  await advanceTime(30_000);

  expect(await screen.findByText('You are no longer on the team')).toBeOnTheScreen();
});
