import { createNodeServices } from '../../dev/node/create-node-services';
import { enableFakeClock } from '../../tests/support/clock';
import { insertTransaction } from '../../tests/support/records';
import {
  dropRequest,
  interceptRequests,
  recordRequestPaths,
  startDevice,
  startSignedInDevice,
  stopDevices,
} from '../../tests/support/sync';
import { setUpSyncFixture } from '../../tests/support/sync-fixture';
import { getBackupState } from './backup-summary';

const fixture = setUpSyncFixture();
let device;

beforeEach(async () => {
  enableFakeClock();
  device = await startSignedInDevice(fixture.app, fixture.email);
});

function hangRequest(_forwardRequest, { signal }) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

/** Returns an array that receives the time of each request, in seconds from now. */
function recordRequestTimes(interceptor) {
  const startMs = Date.now();
  const timesS = [];
  interceptRequests(device.services, '/', (...args) => {
    timesS.push((Date.now() - startMs) / 1000);
    return interceptor(...args);
  });
  return timesS;
}

test('a device without an account makes no requests', async () => {
  await stopDevices();
  const services = createNodeServices();
  const paths = recordRequestPaths(services);
  const localDevice = await startDevice(services);
  await localDevice.signInFlow.continueWithoutAccount();
  await localDevice.write(insertTransaction);
  await jest.advanceTimersByTimeAsync(600_000);
  expect(paths).toEqual([]);
});

test('syncs 30 s after the last sync', async () => {
  const timesS = recordRequestTimes(dropRequest);
  await jest.advanceTimersByTimeAsync(30_000);
  expect(timesS).toEqual([30]);
});

test('a write starts a sync without any timer', async () => {
  const paths = recordRequestPaths(device.services);
  await device.write(insertTransaction);
  await new Promise(setImmediate);
  expect(paths[0]).toBe('/sync/push');
});

test('retries back off from 5 s to 5 min', async () => {
  const timesS = recordRequestTimes(dropRequest);
  await device.sync.syncNow();
  await jest.advanceTimersByTimeAsync(1_000_000);
  expect(timesS).toEqual([0, 5, 15, 35, 75, 155, 315, 615, 915]);
});

test('coming online cancels the backoff', async () => {
  const timesS = recordRequestTimes(dropRequest);
  await device.sync.syncNow();
  await jest.advanceTimersByTimeAsync(400_000);
  device.services.network.setOnline(false);
  device.services.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(5000);
  expect(timesS.slice(-3)).toEqual([315, 400, 405]);
});

test('a request times out after 10 s', async () => {
  const timesS = recordRequestTimes(hangRequest);
  await device.write(insertTransaction);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(timesS).toEqual([0, 10 + 5]);
});

test('a write ends an overdue request while timers are paused', async () => {
  const timesS = recordRequestTimes(hangRequest);
  await device.write(insertTransaction);
  await new Promise(setImmediate);
  jest.setSystemTime(Date.now() + 60_000);
  await device.write(insertTransaction);
  await new Promise(setImmediate);
  expect(timesS).toEqual([0, 60]);
});

describe('while timers are paused, background ticks', () => {
  async function emitTicks(durationMs) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 5000) {
      jest.setSystemTime(Date.now() + 5000);
      device.services.backgroundExecution.emitTick();
      await new Promise(setImmediate);
    }
  }

  test('start the periodic sync and its retries', async () => {
    const timesS = recordRequestTimes(dropRequest);
    await emitTicks(60_000);
    expect(timesS).toEqual([30, 35, 45]);
  });

  test('end an overdue request', async () => {
    const timesS = recordRequestTimes(hangRequest);
    await emitTicks(50_000);
    expect(timesS).toEqual([30, 30 + 10 + 5]);
  });
});

test('a write commits while a request hangs', async () => {
  interceptRequests(device.services, '/', hangRequest);
  await device.write(insertTransaction);
  await new Promise(setImmediate);
  await device.write(insertTransaction);
  expect(await device.listRecords('transactions')).toHaveLength(2);
});

test('a 5xx leaves the record pending and the state offline', async () => {
  interceptRequests(device.services, '/', async () =>
    Response.json({ code: 'internalError', message: '' }, { status: 500 }),
  );
  await device.write(insertTransaction);
  await device.sync.syncNow();
  expect(await device.listRecords('transactions')).toMatchObject([{ syncState: 'pending' }]);
  expect(getBackupState(true, device.sync.status.getState())).toBe('offline');
});

test('a full disk is reported as a storage failure', async () => {
  device.services.sqlDriver.isDiskFull = true;
  await device.sync.syncNow();
  expect(getBackupState(true, device.sync.status.getState())).toBe('storageFailure');
});

test('an offline restart keeps the account and the last backup time', async () => {
  const { lastSyncedAt } = device.sync.status.getState();
  device.services.network.setOnline(false);
  const restartedDevice = await startDevice(device.services);
  expect(restartedDevice.session.getState()).toMatchObject({ status: 'signedIn', account: { email: fixture.email } });
  expect(restartedDevice.sync.status.getState().lastSyncedAt).toBe(lastSyncedAt);
});
