import { insertTransaction } from '../../tests/support/records';
import {
  createConnectedServices,
  recordRequestPaths,
  startDevice,
  startSignedInDevice,
  syncDevices,
} from '../../tests/support/sync';
import { setUpSyncFixture } from '../../tests/support/sync-fixture';
import { grantLicenses, listServerRecords } from '../../tests/support/sync-server';
import { createTestEmail } from '../../tests/support/test-email';
import { getBackupState } from './backup-summary';

const fixture = setUpSyncFixture();
let desktop;
let requestPaths;

beforeEach(async () => {
  const tablet = await startSignedInDevice(fixture.app, fixture.email);
  await tablet.write(insertTransaction);
  await syncDevices(tablet);

  const services = createConnectedServices(fixture.app, { clientType: 'desktop' });
  requestPaths = recordRequestPaths(services);
  services.googleSignIn.launchEmail = fixture.email;
  desktop = await startDevice(services);
  await new Promise((resolve) => desktop.session.subscribe(resolve));
  await syncDevices(desktop);
});

function listTransactionRowsOfAllFarms() {
  return desktop.services.sqlDriver.executeQuery('SELECT id FROM transactions', []);
}

async function expireSessionWithUnsentEdit() {
  await grantLicenses(fixture.app, fixture.email, 1);
  await fixture.store.sessions.deleteRows({ deviceId: desktop.deviceId });
  await desktop.write(insertTransaction);
  await desktop.sync.syncNow();
}

test('signs in with the ID token of the launch and downloads the farm', async () => {
  expect(await desktop.listRecords('transactions')).toHaveLength(1);
});

test('stores no tokens', () => {
  expect(desktop.services.secureStorage.items.size).toBe(0);
});

test('continues the session from the cookie after a reload', async () => {
  const reloadedDesktop = await startDevice(desktop.services);
  expect(await reloadedDesktop.sync.syncNow()).toBe(true);
});

test('pushes nothing on the free plan', () => {
  expect(requestPaths).not.toContain('/sync/push');
  expect(getBackupState(true, desktop.sync.status.getState())).toBe('backedUp');
});

test('keeps pulling when Pro lapses before an edit is sent', async () => {
  await grantLicenses(fixture.app, fixture.email, 1);
  await syncDevices(desktop);
  await grantLicenses(fixture.app, fixture.email, 0);
  await desktop.write(insertTransaction);
  await syncDevices(desktop);
  expect(getBackupState(true, desktop.sync.status.getState())).toBe('unsentEdits');
});

test('cannot be used without an account', async () => {
  await expect(desktop.signInFlow.continueWithoutAccount()).rejects.toThrow('requires an account');
});

test('sign-out deletes the farm’s records', async () => {
  await desktop.accountActions.signOut();
  expect(await listTransactionRowsOfAllFarms()).toEqual([]);
});

test('sign-out ends the session on the server', async () => {
  await desktop.accountActions.signOut();
  expect(await fixture.store.sessions.listRows({ deviceId: desktop.deviceId })).toEqual([]);
});

test('sign-out fails offline, because the cookie would stay valid', async () => {
  desktop.services.network.setOnline(false);
  await expect(desktop.accountActions.signOut()).rejects.toMatchObject({ code: 'unreachable' });
});

test('an unsent edit survives an expired session', async () => {
  await expireSessionWithUnsentEdit();
  await desktop.signIn(fixture.email);
  expect(await listServerRecords(fixture.app, fixture.email, 'transactions')).toHaveLength(2);
});

test('another user’s sign-in deletes the records of an expired session', async () => {
  await expireSessionWithUnsentEdit();
  await desktop.signIn(createTestEmail());
  expect(await listTransactionRowsOfAllFarms()).toEqual([]);
});
