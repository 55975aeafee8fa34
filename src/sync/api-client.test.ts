import { HOUR_MS } from '@cartload/domain/durations';

import { enableFakeClock } from '../../tests/support/clock';
import { insertTransaction } from '../../tests/support/records';
import {
  dropRequest,
  interceptRequests,
  recordRequestPaths,
  startDevice,
  startSignedInDevice,
} from '../../tests/support/sync';
import { setUpSyncFixture } from '../../tests/support/sync-fixture';
import { isPlanRequiredError } from './api-error';

const fixture = setUpSyncFixture();
let device;

beforeEach(async () => {
  enableFakeClock();
  device = await startSignedInDevice(fixture.app, fixture.email);
});

function expireSessionToken() {
  jest.setSystemTime(Date.now() + 2 * HOUR_MS);
}

function revokeSession() {
  return fixture.store.sessions.deleteRows({ deviceId: device.deviceId });
}

test('refreshes once after a 401 and repeats the request', async () => {
  const paths = recordRequestPaths(device.services);
  expireSessionToken();
  await expect(device.api.callRoute('getAccount', {})).resolves.toMatchObject({ email: fixture.email });
  expect(paths).toEqual(['/me', '/auth/refresh', '/me']);
});

test('concurrent requests share one refresh', async () => {
  const paths = recordRequestPaths(device.services);
  expireSessionToken();
  await Promise.all([device.api.callRoute('getAccount', {}), device.api.callRoute('getAccount', {})]);
  expect(paths.filter((path) => path === '/auth/refresh')).toHaveLength(1);
});

test('a rejected refresh signs out and keeps the records', async () => {
  await revokeSession();
  await device.write(insertTransaction);
  await device.sync.syncNow();
  expect(device.session.getState()).toEqual({ status: 'signedOut', account: null });
  expect(await device.listRecords('transactions')).toHaveLength(1);
});

test('a refresh that fails on the network is repeated by the next request', async () => {
  expireSessionToken();
  const removeInterceptor = interceptRequests(device.services, '/auth/refresh', dropRequest);
  await expect(device.api.callRoute('getAccount', {})).rejects.toMatchObject({ code: 'unreachable' });
  removeInterceptor();
  await expect(device.api.callRoute('getAccount', {})).resolves.toMatchObject({ email: fixture.email });
});

test('a 401 from a Wi-Fi login page does not sign out', async () => {
  interceptRequests(device.services, '/', async () => new Response('<html>Log in</html>', { status: 401 }));
  expect(await device.sync.syncNow()).toBe(false);
  expect(device.session.getState().status).toBe('signedIn');
});

test('a read error from secure storage does not sign out', async () => {
  const getItem = jest.spyOn(device.services.secureStorage, 'getItem').mockRejectedValue(new Error('Device is locked'));
  const restartedDevice = await startDevice(device.services);
  expect(await restartedDevice.sync.syncNow()).toBe(false);
  getItem.mockRestore();
  expect(await restartedDevice.sync.syncNow()).toBe(true);
});

test('a database restored without its tokens returns to Sign-in', async () => {
  device.services.secureStorage.items.clear();
  const restartedDevice = await startDevice(device.services);
  await restartedDevice.sync.syncNow();
  expect(restartedDevice.session.getState().status).toBe('signedOut');
});

test('a refresh that completes after a sign-out stores no tokens', async () => {
  expireSessionToken();
  interceptRequests(device.services, '/auth/refresh', (forwardRequest) =>
    forwardRequest().finally(device.accountActions.signOut),
  );
  await Promise.allSettled([device.api.callRoute('getAccount', {})]);
  expect(device.services.secureStorage.items.has('cartload.tokens')).toBe(false);
});

test('a 403 for the plan is a plan-required error', async () => {
  expect(await device.api.callRoute('getLiveCarts', {}).catch(isPlanRequiredError)).toBe(true);
});

test('substitutes params into the path', async () => {
  const paths = recordRequestPaths(device.services);
  await Promise.allSettled([device.api.callRoute('removeMember', { params: { uid: 'user-2' } })]);
  expect(paths).toEqual(['/team/members/user-2']);
});
